import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import type { RouteLine } from '@/domain/dataset/types';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { formatRouteName } from '@/i18n/format';

export function useIsRouteAvoided(route: RouteLine): boolean {
  return useAppStore('preferences', (state) => state.avoidedRouteIds.includes(route.id));
}

export function AvoidSwitch({ route }: { route: RouteLine }): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const { playHaptic } = useServices();
  const setRouteAvoided = useAppStore('preferences', (state) => state.setRouteAvoided);

  return (
    <Switch
      // A recycled list row must not animate from the previous route's value.
      key={route.id}
      accessible
      accessibilityLabel={t('routes.avoidRoute', { route: formatRouteName(route) })}
      value={useIsRouteAvoided(route)}
      onValueChange={(isAvoided) => {
        playHaptic('selection');
        setRouteAvoided(route.id, isAvoided);
      }}
      trackColor={{ false: colors.outline, true: colors.brand }}
      thumbColor={colors.onSignboard}
      ios_backgroundColor={colors.outline}
    />
  );
}
