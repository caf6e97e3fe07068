import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import {
  listRoutes,
  sortActiveRoutes,
  type RouteFilter,
  type RouteListItem,
} from '@/domain/routes/listRoutes';
import { buildRouteSearchIndex, type RouteSearchIndex } from '@/domain/routes/routeSearchIndex';
import { useAppStore } from '@/hooks/useAppContext';
import { ignoreAbortError, runInSlices } from '@/services/runInSlices';

/** Returns the rows for `filter`. The search index is built in the background on first use. */
export function useRouteList(filter: RouteFilter): RouteListItem[] {
  const dataset = useAppStore('dataset', (state) => state.dataset);
  const routes = useMemo(() => sortActiveRoutes(dataset.routes), [dataset]);
  const [index, setIndex] = useState<RouteSearchIndex | null>(null);

  useEffect(() => {
    const build = new AbortController();
    runInSlices(buildRouteSearchIndex(routes, dataset.landmarks), build.signal).then(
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
