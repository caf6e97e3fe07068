import { UNREACHABLE_COST, WALK_COST_PER_M } from '../cost';
import { WALK_SPEED_M_PER_MIN } from '../duration';
import { MAX_ACCESS_WALK_M, MAX_LONG_WALK_M, MAX_RIDE_COUNT } from '../limits';
import { avoidUnconfirmedRoutes, type Query } from '../query';
import { selectAlternatives, type ListedTrip } from './alternatives';
import { isDuplicate } from './duplicates';
import { ALTERNATIVE_MARGIN, findAllDrafts, findDrafts, resolveDraft } from './findTrips';
import {
  isAirconUpgrade,
  losesNearTie,
  MAX_EXTRA_DURATION_MIN,
  MAX_EXTRA_WALK_M,
  outranks,
} from './gains';
import {
  buildWalkOnlyTrip,
  type Trip,
  type TripDraft,
  type TripMetrics,
  type TripSummary,
} from './trip';

/** At this rate, walking 400 m less pays for one more ride. */
const LOW_WALK_COST_PER_M = 6 * WALK_COST_PER_M;

/** Keeps the trips that walk about as little as the best, since one of them may be quicker. */
const LOW_WALK_MARGIN = 50 * LOW_WALK_COST_PER_M;

/** How much further than to the nearest stop the first low-walk search walks at each end. */
const NARROW_WALK_SLACK_M = 100;

/** Beyond `MAX_EXTRA_DURATION_MIN`, each further minute must save this much walking. */
const WALK_SAVING_M_PER_MIN = 50;

/** Returns the trip to recommend among `drafts`, which are cheapest first. */
function findBestTrip(query: Query, drafts: TripDraft[]): Trip | null {
  return drafts.reduce<Trip | null>((best, draft) => {
    if (!best) return resolveDraft(query, draft);
    const isBetter = (trip: TripSummary): boolean =>
      outranks(trip.metrics, best.metrics, query.ridePreference) && !isDuplicate(trip, best);
    const trip = isBetter(draft) && resolveDraft(query, draft);
    return trip && isBetter(trip) ? trip : best;
  }, null);
}

/** Returns trips with a modern ride at any cost, if the rider prefers one and `best` has none. */
function findAirconDrafts(query: Query, best: TripMetrics): TripDraft[] {
  if (query.ridePreference !== 'aircon' || best.hasModernRide) return [];
  const bounds = { costLimit: UNREACHABLE_COST, costMargin: UNREACHABLE_COST };
  return Array.from({ length: best.rideCount }, (_, index) => index + 1)
    .flatMap((rideCount) => findDrafts(query, { ...bounds, rideCount }))
    .filter(({ metrics }) => metrics.hasModernRide);
}

/** Returns the whole walk if it is quicker than `best`, or little longer than its walking. */
function findLongWalk(query: Query, best: TripMetrics): Trip | null {
  const maxQuickerWalkM = (best.durationMin - 1) * WALK_SPEED_M_PER_MIN;
  const maxWalkM = Math.max(maxQuickerWalkM, best.walkM + MAX_EXTRA_WALK_M);
  return buildWalkOnlyTrip(query, Math.min(maxWalkM, MAX_LONG_WALK_M));
}

function findMatchingDraft(
  query: Query,
  drafts: TripDraft[],
  isMatch: (metrics: TripMetrics) => boolean,
): TripDraft | undefined {
  return drafts.find((draft) => {
    const trip = isMatch(draft.metrics) && resolveDraft(query, draft);
    return trip && isMatch(trip.metrics);
  });
}

/** A search among the routes nearest to each endpoint is quick and mostly succeeds, so it is first. */
function listLowWalkQueries(query: Query, maxTotalWalkM: number): Query[] {
  const narrowWalkM = query.from.shortestWalkM + query.to.shortestWalkM + NARROW_WALK_SLACK_M;
  const isMuchNarrower = narrowWalkM + NARROW_WALK_SLACK_M < maxTotalWalkM;
  return (isMuchNarrower ? [narrowWalkM, maxTotalWalkM] : [maxTotalWalkM]).map((walkM) => ({
    ...query,
    walkCostPerM: LOW_WALK_COST_PER_M,
    maxTotalWalkM: walkM,
  }));
}

/**
 * Returns a trip that walks much less than `best`, with at most one more ride. If `drafts` have
 * none, it searches again with walking weighted more.
 */
function findEasierDraft(
  query: Query,
  best: TripMetrics,
  drafts: TripDraft[],
): TripDraft | undefined {
  const maxTotalWalkM = best.walkM - MAX_EXTRA_WALK_M;
  const maxRideCount = Math.min(best.rideCount + 1, MAX_RIDE_COUNT);
  const maxDurationMin = best.durationMin + MAX_EXTRA_DURATION_MIN;
  const isEasier = ({ walkM, rideCount, durationMin }: TripMetrics): boolean =>
    walkM <= maxTotalWalkM &&
    rideCount <= maxRideCount &&
    durationMin <= maxDurationMin + (best.walkM - walkM) / WALK_SAVING_M_PER_MIN;
  const computeLowWalkCost = ({ cost, walkM }: TripMetrics): number =>
    cost + walkM * (LOW_WALK_COST_PER_M - WALK_COST_PER_M);

  function findBestMatch(candidates: TripDraft[]): TripDraft | undefined {
    const sorted = [...candidates].sort(
      (a, b) => computeLowWalkCost(a.metrics) - computeLowWalkCost(b.metrics),
    );
    const quickDrafts = sorted.filter(({ metrics }) => metrics.durationMin <= maxDurationMin);
    return findMatchingDraft(query, quickDrafts.concat(sorted), isEasier);
  }

  const costLimit = computeLowWalkCost(best) + ALTERNATIVE_MARGIN;
  let easierDraft = findBestMatch(drafts);
  for (const lowWalkQuery of listLowWalkQueries(query, maxTotalWalkM)) {
    for (let rideCount = Math.max(1, best.rideCount); rideCount <= maxRideCount; rideCount++) {
      easierDraft ??= findBestMatch(
        findDrafts(lowWalkQuery, { rideCount, costLimit, costMargin: LOW_WALK_MARGIN }),
      );
    }
  }
  return easierDraft;
}

function findConfirmedDraft(query: Query, drafts: TripDraft[]): TripDraft | undefined {
  const isConfirmed = (metrics: TripMetrics): boolean => !metrics.hasUnconfirmedRoute;
  return (
    findMatchingDraft(query, drafts, isConfirmed) ??
    findMatchingDraft(query, findAllDrafts(avoidUnconfirmedRoutes(query), 0), isConfirmed)
  );
}

/** The trip that walks least is exempt from the rule against longer rides, so it wins on score. */
function shouldRecommendEasierTrip(query: Query, easier: TripMetrics, best: TripMetrics): boolean {
  return (
    easier.score < best.score &&
    !losesNearTie(easier, best) &&
    !isAirconUpgrade(best, easier, query.ridePreference)
  );
}

/** Adds the easier and the confirmed trip to `drafts`, and returns the list of options. */
function completeList(query: Query, best: Trip, drafts: TripDraft[]): ListedTrip[] {
  const easierDraft = findEasierDraft(query, best.metrics, drafts);
  const easier = easierDraft?.refine();
  const recommended =
    easier && shouldRecommendEasierTrip(query, easier.metrics, best.metrics) ? easier : best;
  const confirmedDraft = recommended.metrics.hasUnconfirmedRoute
    ? findConfirmedDraft(query, drafts)
    : undefined;
  const firstDrafts = [confirmedDraft, easierDraft].filter((draft) => draft !== undefined);
  return [
    { trip: recommended, reason: 'recommended' },
    ...selectAlternatives(query, recommended, firstDrafts.concat(drafts)),
  ];
}

/** Returns the recommended trip, then its alternatives in score order. */
export function selectTrips(query: Query): ListedTrip[] {
  const shortWalk = buildWalkOnlyTrip(query, MAX_ACCESS_WALK_M);
  const costLimit = shortWalk ? shortWalk.metrics.cost : UNREACHABLE_COST;
  const drafts = findAllDrafts(query, ALTERNATIVE_MARGIN, costLimit);
  const lowestScoring = findBestTrip(query, drafts);
  if (!lowestScoring) return shortWalk ? completeList(query, shortWalk, drafts) : [];

  const airconTrip = findBestTrip(query, findAirconDrafts(query, lowestScoring.metrics));
  const bestRide = airconTrip ?? lowestScoring;
  const walk = shortWalk ?? findLongWalk(query, bestRide.metrics);
  const best = walk && walk.metrics.score <= bestRide.metrics.score ? walk : bestRide;
  return completeList(query, best, drafts);
}
