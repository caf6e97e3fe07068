import { toManilaTime } from '@/domain/dataset/fareRules';

import { isRideLeg } from './tripOption';
import type { TripOption } from './types';

const RIDE_SPEED_M_PER_MIN = 15_000 / 60;
export const WALK_SPEED_M_PER_MIN = 4800 / 60;
const WAIT_PER_RIDE_MIN = 5;
/** An assumption, in Asia/Manila: no route publishes its hours. */
const SERVICE_START_HOUR = 5;
const SERVICE_END_HOUR = 21;

/** Returns whole minutes, including the wait for the vehicle. */
export function estimateRideDurationMin(distanceM: number): number {
  return WAIT_PER_RIDE_MIN + Math.round(distanceM / RIDE_SPEED_M_PER_MIN);
}

/** Returns whole minutes, rounded up so that no walk takes zero minutes. */
export function estimateWalkDurationMin(distanceM: number): number {
  return Math.ceil(distanceM / WALK_SPEED_M_PER_MIN);
}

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
