import { toManilaTime } from '@/domain/dataset/fareRules';

import { isRideLeg } from './tripOption';
import type { TripOption } from './types';

/** An assumption, in Asia/Manila: no route publishes its hours. */
const SERVICE_START_HOUR = 5;
const SERVICE_END_HOUR = 21;

/** Returns true if a rider who leaves at `departureMs` reaches a ride outside the usual hours. */
export function hasLateNightRide({ legs }: Pick<TripOption, 'legs'>, departureMs: number): boolean {
  let legStartMs = departureMs;
  for (const leg of legs) {
    const { hour } = toManilaTime(legStartMs);
    if (isRideLeg(leg) && (hour < SERVICE_START_HOUR || hour >= SERVICE_END_HOUR)) return true;
    legStartMs += leg.durationMin * 60_000;
  }
  return false;
}
