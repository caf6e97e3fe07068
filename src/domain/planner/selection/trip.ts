import { sumBy } from '@/domain/collections';
import { toLatLng } from '@/domain/geo/coordinates';

import { MAX_ACCESS_WALK_M } from '../limits';
import type { Query } from '../query';
import { findInterchangeableRides } from './interchangeableRides';
import { measureTrip, type TripMetrics } from './tripMetrics';
import { refineTrip, type RefinedTrip } from '../refinement/refineTrip';
import type { Ride } from '../ride';
import type { Candidate } from '../search/types';

export interface Trip extends RefinedTrip {
  metrics: TripMetrics;
  /** For each ride, the rides on other routes that can replace it. */
  interchangeableRides: Ride[][];
}

export function buildWalkOnlyTrip({ from, to, fareTable }: Query): Trip | null {
  const walk = from.walkTree.findDirectWalk(toLatLng(to.place));
  if (!walk || walk.distanceM > MAX_ACCESS_WALK_M) return null;
  const metrics = measureTrip([], Math.round(walk.distanceM), fareTable);
  return { rides: [], walks: [walk], metrics, interchangeableRides: [] };
}

/** Returns null if a walk of `candidate`, measured exactly, exceeds its limit. */
export function buildRideTrip(query: Query, candidate: Candidate): Trip | null {
  const refinedTrip = refineTrip(query, candidate.rides);
  if (!refinedTrip) return null;
  const { rides, walks } = refinedTrip;
  const walkM = sumBy(walks, (walk) => Math.round(walk.distanceM));
  return {
    rides,
    walks,
    metrics: measureTrip(rides, walkM, query.fareTable),
    interchangeableRides: rides.map((ride, index) =>
      findInterchangeableRides(query, ride, candidate.rides[index]),
    ),
  };
}
