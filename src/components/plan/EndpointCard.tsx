import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { radii, spacing } from '@/theme/metrics';

import { EndpointField, RAIL_WIDTH } from './EndpointField';

/** The From and To fields with their swap button. */
export function EndpointCard(): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const isEmpty = useAppStore('placeSelection', (state) => !state.from && !state.to);
  const swapEndpoints = useAppStore('placeSelection', (state) => state.swapEndpoints);

  return (
    <Card style={[layoutStyles.row, styles.card]}>
      <View style={layoutStyles.fill}>
        <EndpointField endpoint="from" />
        <Divider inset={RAIL_WIDTH} />
        <EndpointField endpoint="to" />
      </View>
      <IconButton
        icon="swap-vertical"
        variant="inset"
        iconSize={20}
        accessibilityLabel={t('plan.swap')}
        isDisabled={isEmpty}
        onPress={() => {
          playHaptic('selection');
          swapEndpoints();
        }}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.banner,
  },
}));
