import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { RouteMap } from '@/components/map/RouteMap';
import { ServiceNotices } from '@/components/notices/TravelNotices';
import { FareRuleCard } from '@/components/routes/FareRuleCard';
import { ReportMistake } from '@/components/routes/ReportMistake';
import { RouteItinerary } from '@/components/routes/RouteItinerary';
import { RouteHeader, RouteSummary } from '@/components/routes/RouteSummary';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { MapSheetLayout } from '@/components/ui/MapSheetLayout';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { findRouteFareRules, resolveFareRules } from '@/domain/dataset/fareRules';
import { useAppStore } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClock';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDate } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme/metrics';

/** Shown when a dataset update removes the route while its screen is open. */
function RemovedRoute(): ReactElement {
  const t = useTranslate();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.routes')} hasBackButton />
      <EmptyState
        illustration={<Illustration name="noTrip" />}
        title={t('routes.removed')}
        message={t('routes.removedHint')}
      />
    </Screen>
  );
}

export function RouteDetailScreen({ route: { params } }: ScreenProps<'RouteDetail'>): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const dataset = useAppStore('dataset', (state) => state.dataset);
  const route = dataset.routes.find(({ id, active }) => id === params.routeId && active);
  if (!route) return <RemovedRoute />;

  const rules = findRouteFareRules(resolveFareRules(dataset, today), route);
  return (
    <MapSheetLayout
      renderMap={(padding) => <RouteMap route={route} padding={padding} />}
      collapsedFraction={0.44}
    >
      <View style={styles.content}>
        <RouteHeader route={route} />
        <ServiceNotices routeIds={[route.id]} />
        <RouteSummary route={route} />
        <AppText role="heading" variant="header" style={styles.sectionTitle}>
          {t('routes.fares')}
        </AppText>
        {rules.map((rule) => (
          <FareRuleCard key={rule.id} route={route} rule={rule} />
        ))}
        <AppText role="heading" variant="header" style={styles.sectionTitle}>
          {t('routes.itinerary')}
        </AppText>
        <RouteItinerary route={route} />
        <Hint
          text={t('routes.source', { source: route.source, date: formatDate(t, route.sourceDate) })}
        />
        <ReportMistake route={route} />
      </View>
    </MapSheetLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.sheetGutter },
  sectionTitle: { marginTop: spacing.xs },
});
