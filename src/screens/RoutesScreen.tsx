import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { LocationProblem } from '@/components/location/LocationProblem';
import { RouteFilterChips } from '@/components/routes/RouteFilterChips';
import { RouteList } from '@/components/routes/RouteList';
import { useRouteList } from '@/components/routes/useRouteList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_ACCESS_WALK_M } from '@/domain/planner/limits';
import { EMPTY_ROUTE_FILTER, type RouteFilter } from '@/domain/routes/listRoutes';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDistance } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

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
