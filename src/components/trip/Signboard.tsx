import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { RouteLine } from '@/domain/dataset/types';
import { createStylesHook } from '@/hooks/useTheme';
import { formatSignboard } from '@/i18n/format';
import { radii, spacing } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';

interface SignboardProps {
  route: RouteLine;
  size?: 'small' | 'large';
}

/** The plate in the jeep's windscreen, which is how a rider recognises the route. */
export function Signboard({ route, size = 'small' }: SignboardProps): ReactElement {
  const styles = useStyles();
  const isLarge = size === 'large';
  const lettering = (
    <AppText
      color="onSignboard"
      isCentered={isLarge}
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      style={[styles.lettering, isLarge ? styles.largeLettering : styles.smallLettering]}
    >
      {formatSignboard(route)}
    </AppText>
  );

  if (!isLarge) return <View style={[styles.plate, styles.smallPlate]}>{lettering}</View>;
  return (
    <View style={[styles.plate, styles.largePlate]}>
      <View style={styles.pinstripe}>{lettering}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  plate: { borderWidth: 1, borderColor: colors.signboardBorder, backgroundColor: colors.signboard },
  smallPlate: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 3, borderRadius: radii.chip },
  largePlate: { padding: 4, borderRadius: radii.tile },
  pinstripe: {
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.brand,
    borderRadius: radii.chip,
  },
  lettering: { fontFamily: fontFamilies.bold, textTransform: 'uppercase' },
  smallLettering: { fontSize: 11, lineHeight: 16, letterSpacing: 0.5 },
  largeLettering: { fontSize: 21, lineHeight: 26, letterSpacing: 1 },
}));
