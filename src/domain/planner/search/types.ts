import type { RouteLine } from '@/domain/dataset/types';

import type { CostCurve } from '../cost';
import type { Pattern, PatternStop } from '../network/types';
import type { QueryEndpoint } from '../query';
import type { Ride } from '../ride';

/** 1 searches from the origin in driving order; -1 searches from the destination against it. */
export type SearchDirection = 1 | -1;

/** A stop of a pattern that the search has reached, where a ride can start. */
export interface Boarding {
  stop: PatternStop;
  /** The total from the search's endpoint. */
  cost: number;
  /** The walk from `previous`, or from the endpoint. */
  walkM: number;
  previous: SearchRide | undefined;
}

/** A pattern with the stops at which the search can start riding it. */
export interface PatternScan {
  pattern: Pattern;
  curve: CostCurve;
  direction: SearchDirection;
  /** In search order, like `boardings`. */
  stops: PatternStop[];
  boardings: Boarding[];
  cheapestIndex: number;
}

/** A ride in search order: in a backward search, the rider boards at `end`. */
export interface SearchRide {
  scan: PatternScan;
  route: RouteLine;
  start: Boarding;
  end: PatternStop;
  /** The total from the search's endpoint to `end`; a lower bound if the ride is not allowed. */
  cost: number;
}

/** The stops at which the search from one endpoint can start its next ride. */
export interface Frontier {
  endpoint: QueryEndpoint;
  direction: SearchDirection;
  /** The number of rides between the endpoint and the frontier. */
  rideCount: number;
  /** The scans that gave the last of those rides. */
  scans: PatternScan[];
  /** For each stop, the cost of reaching it with no transfer walk. */
  stopCosts: number[];
  /** For each cell, a lower bound on the cost of a boarding in it. */
  cellCosts: number[];
  /** For each pattern, a lower bound on the cost of boarding it. */
  patternCosts: number[];
  /** Returns the cheapest boarding under `maxCost` that has used neither route. */
  findBoarding: (
    stop: PatternStop,
    maxCost: number,
    route: RouteLine,
    otherRoute?: RouteLine,
  ) => Boarding | null;
}

/** A trip between stops, before refinement. */
export interface Candidate {
  rides: Ride<PatternStop>[];
  walkM: number;
  cost: number;
}

export interface SearchBounds {
  rideCount: number;
  costLimit: number;
  /** How much more than the cheapest a candidate may cost. */
  costMargin: number;
}
