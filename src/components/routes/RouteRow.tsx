import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteChip } from '@/components/trip/RouteChip';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_ACCESS_WALK_M } from '@/domain/planner/limits';
import type { RouteListItem } from '@/domain/routes/listRoutes';
import { MAX_PASSING_DISTANCE_M, type RouteFeature } from '@/domain/routes/routeSearchIndex';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDistance } from '@/i18n/format';
import type { Translate } from '@/i18n/translate';
import { spacing } from '@/theme/metrics';

import { AvoidSwitch, useIsRouteAvoided } from './AvoidSwitch';
import { formatFullName, listRouteFacts, RouteFacts, type RouteFact } from './RouteFacts';

const CHIP_COLUMN_WIDTH = 44;

/** Keeps a rider who stands on the route from reading "0 m away". */
const MIN_SHOWN_DISTANCE_M = 10;

export const ROUTE_TITLE_INSET = spacing.gutter + CHIP_COLUMN_WIDTH + spacing.sm;

function describeFeature(t: Translate, feature: RouteFeature): RouteFact {
  const { name } = feature;
  if (feature.kind === 'street')
    return { text: t('routes.match.street', { name }), icon: 'trail-sign' };
  if (feature.distanceM <= MAX_PASSING_DISTANCE_M) {
    return { text: t('routes.match.landmark', { name }), icon: 'location' };
  }
  const values = { name, distance: formatDistance(feature.distanceM) };
  return feature.distanceM <= MAX_ACCESS_WALK_M
    ? { text: t('routes.match.walk', values), icon: 'walk' }
    : { text: t('routes.match.distant', values), icon: 'location' };
}

/** Returns why the row passed the search and the near-me filter. */
function listReasons(t: Translate, { matchedFeatures, distanceM }: RouteListItem): RouteFact[] {
  const reasons = matchedFeatures.map((feature): RouteFact => ({
    ...describeFeature(t, feature),
    color: 'accent',
  }));
  if (distanceM === null) return reasons;
  const distance = formatDistance(Math.max(distanceM, MIN_SHOWN_DISTANCE_M));
  return [
    ...reasons,
    { text: t('routes.distanceAway', { distance }), icon: 'walk', color: 'accent' },
  ];
}

export function RouteRow({ item }: { item: RouteListItem }): ReactElement {
  const { route } = item;
  const t = useTranslate();
  const styles = useIsCompactLayout() ? stackedStyles : inlineStyles;
  const navigation = useAppNavigation();
  const areas = useAppStore('dataset', (state) => state.dataset.areas);
  const isAvoided = useIsRouteAvoided(route);

  const name = formatFullName(route);
  const facts = listRouteFacts(t, areas, route);
  const notes = listReasons(t, item);
  if (route.isUnconfirmed) notes.push({ text: t('routes.unconfirmed.title'), icon: 'help-circle' });
  if (isAvoided) notes.push({ text: t('routes.avoided'), icon: 'ban', color: 'warning' });
  const description = [...facts, ...notes].map(({ text }) => text).join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${route.code}, ${name}, ${description}`}
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
        style={styles.target}
      >
        <View style={styles.chipColumn}>
          <RouteChip route={route} />
        </View>
        <View style={styles.texts}>
          <AppText color={isAvoided ? 'secondaryText' : 'text'}>{name}</AppText>
          <RouteFacts facts={facts} />
          {notes.length > 0 && <RouteFacts facts={notes} />}
        </View>
      </Touchable>
      <View style={styles.switch}>
        <AvoidSwitch route={route} />
      </View>
    </View>
  );
}

const inlineStyles = StyleSheet.create({
  row: layoutStyles.row,
  target: {
    ...layoutStyles.row,
    flex: 1,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.md,
  },
  chipColumn: { minWidth: CHIP_COLUMN_WIDTH, alignItems: 'center' },
  texts: { flex: 1, gap: spacing.xxs },
  switch: { marginRight: spacing.gutter },
});

/** The chip and the switch share a line above the texts, which get the whole width. */
const stackedStyles = StyleSheet.create({
  row: {},
  target: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  chipColumn: { flexDirection: 'row' },
  texts: { gap: spacing.xxs },
  switch: { position: 'absolute', top: spacing.md, right: spacing.gutter },
});
