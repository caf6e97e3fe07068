import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteChip } from '@/components/trip/RouteChip';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { RouteLine } from '@/domain/dataset/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

import { useIsRouteAvoided } from './AvoidSwitch';
import { formatFullName } from './formatFullName';
import { listRouteFacts, RouteFacts } from './RouteFacts';

export function RouteHeader({ route }: { route: RouteLine }): ReactElement {
  const t = useTranslate();
  const areas = useAppStore('dataset', (state) => state.dataset.areas);
  const isAvoided = useIsRouteAvoided(route);
  return (
    <View style={styles.header}>
      <View style={layoutStyles.row}>
        <RouteChip route={route} />
        <AppText role="heading" variant="header" style={layoutStyles.fill}>
          {formatFullName(route)}
        </AppText>
      </View>
      <View style={[layoutStyles.wrappingRow, styles.facts]}>
        <RouteFacts facts={listRouteFacts(t, areas, route)} />
        {isAvoided && <Badge tone="warning" icon="ban" label={t('routes.avoided')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  facts: { justifyContent: 'space-between', minHeight: 21 },
});
