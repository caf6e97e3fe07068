import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { RouteLine } from '@/domain/dataset/types';
import { createStylesHook } from '@/hooks/useTheme';
import { formatSignboard } from '@/i18n/format';
import { radii, spacing } from '@/theme/metrics';

/** The plate in the jeep's windscreen, which is how a rider recognises the route. */
export function Signboard({ route }: { route: RouteLine }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <View style={styles.pinstripe}>
        <AppText
          variant="largeSignboard"
          color="onSignboard"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.lettering}
        >
          {formatSignboard(route)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  plate: {
    padding: 4,
    borderWidth: 1,
    borderColor: colors.signboardBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.signboard,
  },
  pinstripe: {
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.brand,
    borderRadius: radii.chip,
  },
  lettering: { textTransform: 'uppercase' },
}));
