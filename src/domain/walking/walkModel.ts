import type { LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';

import type { AttachedStops } from './streets/anchors';
import type { WalkContext } from './streets/walkContext';
import type { WalkManeuver } from './types';

export interface Walk {
  /** The length of `geometry`. */
  distanceM: number;
  /** In walking order, from exactly the start point to exactly the end point. */
  geometry: LatLng[];
  isStraightLine: boolean;
  /**
   * Lazy, because the planner discards most of the walks that it measures. `vehicleBearingDeg` is the
   * direction of the vehicle that the walker has just left.
   */
  getManeuvers: (vehicleBearingDeg?: number) => WalkManeuver[];
}

/** Parallel arrays in no particular order. Each stop appears once; distances are integers. */
export interface NearbyStops {
  stopIndexes: number[];
  distancesM: number[];
}

/** The shortest walks from and to one root point. A walk beyond the distance limit is null. */
export interface WalkTree {
  nearbyStops: NearbyStops;
  findWalkTo: (routePoint: LatLng) => Walk | null;
  findWalkFrom: (routePoint: LatLng) => Walk | null;
}

/** Walking queries over a fixed list of stops. A walk is equally long in both directions. */
export interface WalkRouter {
  /** Returns the whole metres between two stops, or infinity if that exceeds `maxDistanceM`. */
  measureStopWalkM: (fromIndex: number, toIndex: number, maxDistanceM: number) => number;
  /** The tree stays valid across later calls: a search holds one for each endpoint. */
  buildWalkTree: (root: LatLng, maxDistanceM: number) => WalkTree;
  /** Returns the shortest walk between two route points, or null if it exceeds `maxDistanceM`. */
  findWalk: (from: LatLng, to: LatLng, maxDistanceM: number) => Walk | null;
  /** Like `findWalk`, between two pins. Unlike a route point, a pin can lie off the street. */
  findDirectWalk: (from: LatLng, to: LatLng, maxDistanceM: number) => Walk | null;
  /** The street graph with the stops attached; null in the straight-line model. */
  streets: { context: WalkContext; stopTable: AttachedStops } | null;
}

/** Measures walks for the planner: by straight lines, or along the streets of a map pack. */
export interface WalkModel {
  /** `stops` are points on the route paths, about 100 m apart. */
  buildRouter: (stops: LatLng[]) => IncrementalTask<WalkRouter>;
}
