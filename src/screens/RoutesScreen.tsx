import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { LocationProblem } from '@/components/location/LocationProblem';
import { RouteFilterChips } from '@/components/routes/RouteFilterChips';
import { RouteList } from '@/components/routes/RouteList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_ACCESS_WALK_M } from '@/domain/planner/limits';
import {
  EMPTY_ROUTE_FILTER,
  listRoutes,
  sortActiveRoutes,
  type RouteFilter,
  type RouteListItem,
} from '@/domain/routes/listRoutes';
import { buildRouteSearchIndex, type RouteSearchIndex } from '@/domain/routes/routeSearchIndex';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDistance } from '@/i18n/format';
import { ignoreAbortError, runInSlices } from '@/services/runInSlices';
import { spacing } from '@/theme/metrics';

/** Returns the rows for `filter`. The search index is built in the background on first use. */
function useRouteList(filter: RouteFilter): RouteListItem[] {
  const dataset = useAppStore('dataset', (state) => state.dataset);
  const routes = useMemo(() => sortActiveRoutes(dataset.routes), [dataset]);
  const [index, setIndex] = useState<RouteSearchIndex | null>(null);

  useEffect(() => {
    const build = new AbortController();
    runInSlices(buildRouteSearchIndex(routes, dataset), build.signal).then(
      setIndex,
      ignoreAbortError,
    );
    return () => build.abort();
  }, [routes, dataset]);

  // After a dataset update, the previous routes stay listed until their index is replaced.
  const listedRoutes = index?.routes ?? routes;
  const deferredFilter = useDeferredValue(filter);
  return useMemo(
    () => listRoutes(listedRoutes, index, deferredFilter),
    [listedRoutes, index, deferredFilter],
  );
}

export function RoutesScreen(): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState(EMPTY_ROUTE_FILTER);
  const items = useRouteList(filter);

  function changeFilter(changes: Partial<RouteFilter>): void {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
  }

  const emptyState = (
    <EmptyState
      illustration={<Illustration name="noMatch" width={160} />}
      title={t('routes.noMatch')}
      message={
        filter.nearPoint
          ? t('routes.noneNearbyHint', { distance: formatDistance(MAX_ACCESS_WALK_M) })
          : t('routes.noMatchHint')
      }
    >
      <Button
        variant="tinted"
        label={t('routes.showAll')}
        onPress={() => setFilter(EMPTY_ROUTE_FILTER)}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.routes')} />
      <SearchField
        placeholder={t('routes.searchPlaceholder')}
        value={filter.query}
        onChangeText={(query) => changeFilter({ query })}
        style={styles.searchField}
      />
      <RouteFilterChips filter={filter} onChange={changeFilter} />
      <LocationProblem targets={['nearbyRoutes']} style={styles.locationProblem} />
      <RouteList items={items} emptyState={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  locationProblem: { marginHorizontal: spacing.gutter, marginTop: spacing.xs },
});
