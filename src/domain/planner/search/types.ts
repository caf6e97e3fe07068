import type { Pattern, PatternStop } from '../network/types';
import type { Ride } from '../ride';

/** 1 searches from the origin in driving order; -1 searches from the destination against it. */
export type SearchDirection = 1 | -1;

/** A ride in search order: in a backward search, `start` is where the rider alights. */
export interface SearchRide {
  pattern: Pattern;
  start: PatternStop;
  end: PatternStop;
  /** The total from the search's endpoint to `end`. */
  cost: number;
  previous: SearchRide | undefined;
}

/** A stop of a pattern that the search has reached, where a ride can start. */
export interface Boarding {
  stop: PatternStop;
  /** The stop's offset, negated in a backward search so that it grows in scan order. */
  progressM: number;
  cost: number;
  previous: SearchRide | undefined;
}

/** A trip between stops, before refinement. */
export interface Candidate {
  rides: Ride<PatternStop>[];
  cost: number;
}
