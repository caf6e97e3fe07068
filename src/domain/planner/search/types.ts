import type { CostCurve } from '../cost';
import type { Pattern, PatternStop } from '../network/types';
import type { Ride } from '../ride';

/** 1 searches from the origin in driving order; -1 searches from the destination against it. */
export type SearchDirection = 1 | -1;

/** A stop of a pattern that the search has reached, where a ride can start. */
export interface Boarding {
  stop: PatternStop;
  cost: number;
  previous: SearchRide | undefined;
}

/** A pattern with the stops at which the search can start riding it. */
export interface PatternScan {
  pattern: Pattern;
  curve: CostCurve;
  direction: SearchDirection;
  /** In search order. */
  boardings: Boarding[];
}

/** A ride in search order: in a backward search, the rider boards at `end`. */
export interface SearchRide {
  scan: PatternScan;
  route: Pattern['route'];
  start: Boarding;
  end: PatternStop;
  /** The total from the search's endpoint to `end`. */
  cost: number;
  /** False if the ride breaks the loop guard. `cost` is then a lower bound. */
  isAllowed: boolean;
}

/** A trip between stops, before refinement. */
export interface Candidate {
  rides: Ride<PatternStop>[];
  cost: number;
}
