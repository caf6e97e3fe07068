import { MAX_ACCESS_WALK_M } from '@/domain/planner/limits';
import type { DistantEndpoint, NoTripCause } from '@/domain/planner/types';

import { formatDistance } from './format';
import type { Translate } from './translate';

function describeDistantEndpoint(t: Translate, distantEndpoint: DistantEndpoint): string {
  const endpoint = t(`results.noTrip.endpoint.${distantEndpoint.endpoint}`);
  const limit = formatDistance(MAX_ACCESS_WALK_M);
  if (distantEndpoint.nearestRouteDistanceM === null) {
    return t('results.noTrip.tooFarOnFoot', { endpoint, limit });
  }

  // Rounded up, so that 803 m does not read as "800 m, 0 m over the limit".
  const distanceM = Math.ceil(distantEndpoint.nearestRouteDistanceM / 10) * 10;
  const excess = formatDistance(distanceM - MAX_ACCESS_WALK_M);
  return t('results.noTrip.tooFar', {
    endpoint,
    limit,
    excess,
    distance: formatDistance(distanceM),
  });
}

export function describeNoTrip(t: Translate, cause: NoTripCause): string {
  switch (cause.kind) {
    case 'tooFarFromRoute':
      return cause.distantEndpoints
        .map((endpoint) => describeDistantEndpoint(t, endpoint))
        .join(' ');
    case 'avoidedRoutes':
      return t('results.noTrip.avoidedRoutes', { count: cause.avoidedRouteCount });
    case 'noMappedPath':
      return t('results.noTrip.noMappedPath', { distance: formatDistance(cause.straightLineM) });
    case 'detourOnly':
    case 'noConnection':
      return t(`results.noTrip.${cause.kind}`);
  }
}
