import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteChip } from '@/components/trip/RouteChip';
import { Signboard } from '@/components/trip/Signboard';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { Hint } from '@/components/ui/Hint';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import type { RouteLine } from '@/domain/dataset/types';
import { measurePathLengthM } from '@/domain/geo/distance';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDistance } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

import { AvoidSwitch, useIsRouteAvoided } from './AvoidSwitch';
import { formatFullName, listRouteFacts, RouteFacts } from './RouteFacts';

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

const DIRECTION_ICONS = {
  loop: 'repeat',
  bidirectional: 'swap-horizontal',
  oneway: 'arrow-forward',
} as const;

/** The signboard, terminals, length and avoid switch. */
export function RouteSummary({ route }: { route: RouteLine }): ReactElement {
  const t = useTranslate();
  const names = route.terminals.map(({ name }) => name).join(' – ');
  const distance = formatDistance(measurePathLengthM(route.path));

  return (
    <View style={styles.summary}>
      <Signboard route={route} />
      <View style={styles.hints}>
        {names !== '' && <Hint icon="flag-outline" text={t('routes.terminals', { names })} />}
        <Hint
          icon={DIRECTION_ICONS[route.direction]}
          text={t(`routes.length.${route.direction}`, { distance })}
        />
      </View>
      {route.isUnconfirmed && (
        <Notice
          icon="help-circle"
          tone="warning"
          title={t('routes.unconfirmed.title')}
          message={t('routes.unconfirmed.hint')}
        />
      )}
      {route.unmappedEnd && (
        <Notice
          icon="information-circle"
          tone="accent"
          title={t('routes.unmappedEnd.title', { name: route.unmappedEnd })}
          message={t('routes.unmappedEnd.hint', { name: route.unmappedEnd })}
        />
      )}
      {route.pathQuality === 'estimated' && (
        <Notice
          icon="information-circle"
          tone="accent"
          title={t('trip.estimatedPath')}
          message={t('routes.estimatedPathHint')}
        />
      )}
      <Divider />
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AppText>{t('trip.avoidRoute')}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {t('routes.avoidHint')}
          </AppText>
        </View>
        <AvoidSwitch route={route} />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  facts: { justifyContent: 'space-between', minHeight: 21 },
  summary: { gap: spacing.md },
  hints: { gap: 4 },
});
