import { COST_PER_POINT, UNREACHABLE_COST } from '../cost';
import { MAX_RIDE_COUNT, type WalkTolerance } from '../limits';
import { STOP_RADIUS_M } from '../network/stops';
import type { Query } from '../query';
import { getRouteSequenceId, isDetour, measureDetourRatio } from '../ride';
import { isDuplicate } from './duplicates';
import { createTripDraft, type Trip, type TripDraft } from './trip';
import { findCandidates } from '../search/findCandidates';
import type { SearchBounds } from '../search/types';

/** How much more than the best trip an alternative may cost: the equivalent of a 900 m walk. */
export const ALTERNATIVE_MARGIN = 9 * COST_PER_POINT;

/** How much more than the best trip an alternative with more rides may cost. */
const EXTRA_RIDE_MARGIN = 3 * COST_PER_POINT;

/** A stop lies up to `STOP_RADIUS_M` from the routes that share it. */
const STRICT_WALK_TOLERANCE: WalkTolerance = { accessM: -STOP_RADIUS_M, transferM: -STOP_RADIUS_M };

/** Refinement does not take a trip from over this ratio to within the loop guard. */
const CERTAIN_DETOUR_RATIO = 2.7;

const MAX_FOUND_TRIP_COUNT = 3;

/** Returns the exact trip of `draft`, or null if it breaks a walk limit or the loop guard. */
export function resolveDraft({ allowsDetour }: Query, draft: TripDraft): Trip | null {
  const trip = draft.refine();
  return trip && (allowsDetour || !isDetour(trip.rides)) ? trip : null;
}

/** Keeps only the cheapest trip of a route sequence, so none is shifted to pass the loop guard. */
function findDistinctDrafts(query: Query, bounds: SearchBounds): TripDraft[] {
  const candidates = findCandidates(query, bounds);
  const sequenceIds = candidates.map((candidate) => getRouteSequenceId(candidate.rides));
  return candidates
    .filter((_, index) => sequenceIds.indexOf(sequenceIds[index]) === index)
    .filter(({ rides }) => query.allowsDetour || measureDetourRatio(rides) < CERTAIN_DETOUR_RATIO)
    .map((candidate) => createTripDraft(query, candidate));
}

/** Returns trips of one ride count, starting with the cheapest. */
export function findDrafts(query: Query, bounds: SearchBounds): TripDraft[] {
  const drafts = findDistinctDrafts(query, bounds);
  const best = drafts.find((draft) => !draft.refine() || resolveDraft(query, draft));
  if (!best || best.refine()) return drafts;

  // A candidate just over a walk limit hides costlier ones within it, which strict limits reveal.
  const strictQuery = { ...query, walkTolerance: STRICT_WALK_TOLERANCE };
  return findDistinctDrafts(strictQuery, bounds).concat(drafts);
}

/** Returns the trips of every ride count that are near enough to the best, cheapest first. */
export function findAllDrafts(
  query: Query,
  costMargin: number,
  initialCostLimit = UNREACHABLE_COST,
): TripDraft[] {
  const allDrafts: TripDraft[] = [];
  let costLimit = initialCostLimit;
  for (let rideCount = 1; rideCount <= MAX_RIDE_COUNT; rideCount++) {
    const drafts = findDrafts(query, { rideCount, costLimit, costMargin });
    const best = drafts.find((draft) => resolveDraft(query, draft));
    if (best) costLimit = Math.min(costLimit, best.metrics.cost + EXTRA_RIDE_MARGIN);
    allDrafts.push(...drafts);
  }
  return allDrafts.sort((a, b) => a.searchCost - b.searchCost);
}

/** Returns up to three distinct trips by jeep that cost under `costLimit`, cheapest first. */
export function findTrips(query: Query, costLimit: number): Trip[] {
  const trips: Trip[] = [];
  for (const draft of findAllDrafts(query, ALTERNATIVE_MARGIN, costLimit)) {
    if (trips.length === MAX_FOUND_TRIP_COUNT) break;
    if (trips.some((other) => isDuplicate(draft, other))) continue;
    const trip = resolveDraft(query, draft);
    if (trip && !trips.some((other) => isDuplicate(trip, other))) trips.push(trip);
  }
  return trips.sort((a, b) => a.metrics.cost - b.metrics.cost);
}
