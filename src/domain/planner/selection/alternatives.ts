import { MAX_OPTION_COUNT } from '../limits';
import type { Query } from '../query';
import type { OptionReason, RidePreference } from '../types';
import { isDuplicate, removeSharedSequences } from './duplicates';
import { resolveDraft } from './findTrips';
import {
  compareByScore,
  GAINS,
  hasGain,
  isAirconUpgrade,
  isMuchHarder,
  MAX_EXTRA_WALK_M,
  ridesNeedlessly,
  type Gain,
} from './gains';
import type { Trip, TripDraft, TripMetrics, TripSummary } from './trip';

/** The walk that the score values at ₱1. */
const WALK_M_PER_PESO = 100;

/** These headlines are superlatives, so no other card may show a lower figure. */
const SUPERLATIVE_METRICS: Partial<Record<Gain, 'displayedWalkM' | 'durationMin' | 'fare'>> = {
  leastWalking: 'displayedWalkM',
  fastest: 'durationMin',
  cheapest: 'fare',
};

export interface ListedTrip {
  trip: Trip;
  reason: OptionReason;
}

interface Comparison {
  recommended: TripMetrics;
  preference: RidePreference;
}

/** A few pesos, or aircon that the rider did not ask for, do not justify a much longer walk. */
function isWorthwhile(gain: Gain, trip: TripMetrics, comparison: Comparison): boolean {
  const { recommended, preference } = comparison;
  if (!hasGain(gain, trip, recommended)) return false;
  if (gain === 'cheapest') {
    const savingM = (recommended.fare - trip.fare) * WALK_M_PER_PESO;
    return trip.walkM - recommended.walkM <= MAX_EXTRA_WALK_M + savingM;
  }
  return gain !== 'aircon' || preference === 'aircon' || isComparable(trip, recommended);
}

/** Checks whether `trip` is about as good as `recommended`. Beside a walk, it must save walking. */
function isComparable(trip: TripMetrics, recommended: TripMetrics): boolean {
  if (isMuchHarder(trip, recommended)) return false;
  return recommended.rideCount > 0
    ? trip.rideCount <= recommended.rideCount
    : trip.rideCount === 1 && hasGain('leastWalking', trip, recommended);
}

/** Returns the reason of each alternative, or null if one has none. No gain heads two cards. */
function findReasons(alternatives: TripSummary[], comparison: Comparison): OptionReason[] | null {
  const { recommended, preference } = comparison;
  const listedMetrics = [recommended, ...alternatives.map((trip) => trip.metrics)];
  const reasons: OptionReason[] = [];
  for (const { metrics } of alternatives) {
    const headline = GAINS.find((gain) => {
      if (reasons.includes(gain) || !isWorthwhile(gain, metrics, comparison)) return false;
      const name = SUPERLATIVE_METRICS[gain];
      return !name || listedMetrics.every((other) => metrics[name] <= other[name]);
    });
    const isNeedless =
      headline !== 'leastWalking' &&
      listedMetrics.some((other) => ridesNeedlessly(metrics, other, preference));
    if (isNeedless || (!headline && !isComparable(metrics, recommended))) return null;
    reasons.push(headline ?? 'anotherJeep');
  }
  return reasons;
}

/**
 * Returns the alternatives to `recommended`, in score order. `drafts` are in order of priority, and
 * each is accepted if every alternative then still has a reason.
 */
export function selectAlternatives(
  query: Query,
  recommended: Trip,
  drafts: TripDraft[],
): ListedTrip[] {
  const comparison = { recommended: recommended.metrics, preference: query.ridePreference };
  const alternatives: Trip[] = [];

  function isEligible(trip: TripSummary): boolean {
    const keepsScoreOrder =
      compareByScore(trip.metrics, recommended.metrics) >= 0 ||
      isAirconUpgrade(recommended.metrics, trip.metrics, query.ridePreference);
    return keepsScoreOrder && !alternatives.some((other) => isDuplicate(other, trip));
  }

  function addIfValid(draft: TripDraft, isValid: (trip: TripSummary) => boolean): void {
    const listedTrips = [recommended, ...alternatives];
    const isAcceptable = (trip: TripSummary): boolean =>
      !listedTrips.some((other) => isDuplicate(trip, other)) && isValid(trip);
    if (listedTrips.length === MAX_OPTION_COUNT || !isAcceptable(draft)) return;

    const exactTrip = resolveDraft(query, draft);
    const trip = exactTrip && listedTrips.reduce(removeSharedSequences, exactTrip);
    if (trip && isEligible(trip) && isAcceptable(trip)) alternatives.push(trip);
  }

  const keepsReasons = (trip: TripSummary): boolean =>
    findReasons([...alternatives, trip], comparison) !== null;
  drafts
    .filter(({ metrics }) => GAINS.some((gain) => isWorthwhile(gain, metrics, comparison)))
    .concat(drafts.filter(({ metrics }) => isComparable(metrics, recommended.metrics)))
    .forEach((draft) => addIfValid(draft, keepsReasons));

  // A list with no alternative gets one backup, for when the recommended jeep does not come.
  const isBackup = ({ metrics }: TripSummary): boolean =>
    metrics.rideCount <= recommended.metrics.rideCount &&
    !ridesNeedlessly(metrics, recommended.metrics, query.ridePreference);
  for (const draft of drafts) {
    if (alternatives.length === 0) addIfValid(draft, isBackup);
  }

  const reasons = findReasons(alternatives, comparison);
  return alternatives
    .map((trip, index): ListedTrip => ({ trip, reason: reasons?.[index] ?? 'anotherJeep' }))
    .sort((a, b) => compareByScore(a.trip.metrics, b.trip.metrics));
}
