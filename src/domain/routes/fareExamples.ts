import type { FareRule, RouteLine } from '@/domain/dataset/types';
import { computeFareQuote } from '@/domain/fares/computeFare';
import type { FareQuote } from '@/domain/fares/types';
import { measurePathLengthM } from '@/domain/geo/distance';

/** Even on a short route, the examples go this far past the base distance to show the rate. */
const MIN_EXTRA_DISTANCE_KM = 2;

export interface FareExample {
  distanceKm: number;
  quote: FareQuote;
}

/** Prices the base distance, an end-to-end ride, and a distance halfway between the two. */
export function listFareExamples(route: RouteLine, rule: FareRule): FareExample[] {
  const pathKm = measurePathLengthM(route.path) / 1000;
  const endToEndKm = route.direction === 'loop' ? pathKm / 2 : pathKm;
  const longestKm = Math.round(Math.max(endToEndKm, rule.baseKm + MIN_EXTRA_DISTANCE_KM));
  return [rule.baseKm, Math.round((rule.baseKm + longestKm) / 2), longestKm].map((distanceKm) => ({
    distanceKm,
    quote: computeFareQuote(rule, distanceKm * 1000),
  }));
}
