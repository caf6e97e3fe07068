const RIDE_SPEED_M_PER_MIN = 15_000 / 60;
export const WALK_SPEED_M_PER_MIN = 4800 / 60;
const WAIT_PER_RIDE_MIN = 5;

/** Returns whole minutes, including the wait for the vehicle. */
export function estimateRideDurationMin(distanceM: number): number {
  return WAIT_PER_RIDE_MIN + Math.round(distanceM / RIDE_SPEED_M_PER_MIN);
}

/** Returns whole minutes, rounded up so that no walk takes zero minutes. */
export function estimateWalkDurationMin(distanceM: number): number {
  return Math.ceil(distanceM / WALK_SPEED_M_PER_MIN);
}
