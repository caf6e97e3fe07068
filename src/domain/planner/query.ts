import { toLatLng } from '@/domain/geo/coordinates';
import type { PlanarPoint } from '@/domain/geo/projection';
import type { PlaceRef } from '@/domain/places/types';
import type { WalkTree } from '@/domain/walking/walkModel';

import { resolveFareTable, WALK_COST_PER_M, type FareTable } from './cost';
import { MAX_ACCESS_WALK_M, RELAXED_WALK_TOLERANCE, type WalkTolerance } from './limits';
import type { RouteIndex } from './routeIndex';
import type { PlanRequest } from './types';

export interface QueryEndpoint {
  place: PlaceRef;
  position: PlanarPoint;
  walkTree: WalkTree;
  /** The walk to the nearest stop; infinite if the tree reaches none. */
  shortestWalkM: number;
  /** The longest walk between the endpoint and a ride. */
  maxWalkM: number;
}

/** A request resolved against an index. */
export interface Query extends Omit<PlanRequest, 'from' | 'to'> {
  index: RouteIndex;
  fareTable: FareTable;
  from: QueryEndpoint;
  to: QueryEndpoint;
  walkTolerance: WalkTolerance;
  walkCostPerM: number;
  /** The search may skip trips whose walks add up to more. */
  maxTotalWalkM: number;
}

export function createQueryEndpoint(
  index: RouteIndex,
  place: PlaceRef,
  walkTree: WalkTree,
  maxWalkM: number,
): QueryEndpoint {
  return {
    place,
    position: index.projection.project(toLatLng(place)),
    walkTree,
    shortestWalkM: Math.min(...walkTree.nearbyStops.distancesM),
    maxWalkM,
  };
}

export function resolveEndpoint(
  index: RouteIndex,
  place: PlaceRef,
  maxWalkM: number,
): QueryEndpoint {
  const radiusM = maxWalkM + RELAXED_WALK_TOLERANCE.accessM;
  const walkTree = index.walkRouter.buildWalkTree(toLatLng(place), radiusM);
  return createQueryEndpoint(index, place, walkTree, maxWalkM);
}

export function createQuery(index: RouteIndex, request: PlanRequest): Query {
  return {
    ...request,
    index,
    fareTable: resolveFareTable(index.dataset, request.travelDate, request.ridePreference),
    from: resolveEndpoint(index, request.from, MAX_ACCESS_WALK_M),
    to: resolveEndpoint(index, request.to, MAX_ACCESS_WALK_M),
    walkTolerance: RELAXED_WALK_TOLERANCE,
    walkCostPerM: WALK_COST_PER_M,
    maxTotalWalkM: Infinity,
  };
}

export function avoidUnconfirmedRoutes(query: Query): Query {
  const routes = query.index.dataset.routes.filter((route) => route.isUnconfirmed);
  return { ...query, avoidedRouteIds: [...query.avoidedRouteIds, ...routes.map(({ id }) => id)] };
}
