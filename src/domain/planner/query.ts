import { toLatLng } from '@/domain/geo/coordinates';
import type { PlanarPoint } from '@/domain/geo/projection';
import type { PlaceRef } from '@/domain/places/types';
import type { WalkTree } from '@/domain/walking/walkModel';

import { resolveFareTable, type FareTable } from './cost';
import type { RouteIndex } from './routeIndex';
import { RELAXED_WALK_LIMITS, type WalkLimits } from './search/walkLimits';
import type { PlanRequest } from './types';

export interface QueryEndpoint {
  place: PlaceRef;
  position: PlanarPoint;
  walkTree: WalkTree;
  /** The walk to the nearest stop; infinite if the tree reaches none. */
  shortestWalkM: number;
}

/** A request resolved against an index. */
export interface Query extends Omit<PlanRequest, 'from' | 'to'> {
  index: RouteIndex;
  fareTable: FareTable;
  from: QueryEndpoint;
  to: QueryEndpoint;
  walkLimits: WalkLimits;
}

function resolveEndpoint(index: RouteIndex, place: PlaceRef): QueryEndpoint {
  const walkTree = index.walkRouter.buildWalkTree(toLatLng(place), RELAXED_WALK_LIMITS.accessM);
  return {
    place,
    position: index.projection.project(toLatLng(place)),
    walkTree,
    shortestWalkM: Math.min(...walkTree.nearbyStops.distancesM),
  };
}

export function createQuery(index: RouteIndex, request: PlanRequest): Query {
  return {
    ...request,
    index,
    fareTable: resolveFareTable(index.dataset, request.travelDate, request.ridePreference),
    from: resolveEndpoint(index, request.from),
    to: resolveEndpoint(index, request.to),
    walkLimits: RELAXED_WALK_LIMITS,
  };
}
