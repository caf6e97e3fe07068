import { sumBy } from '@/domain/collections';
import type { PlanarPoint } from '@/domain/geo/projection';

import { MAX_DETOUR_RATIO, MIN_RIDE_M } from './limits';
import type { Pattern, TrackPoint } from './network/types';

export interface Ride<Point extends TrackPoint = TrackPoint> {
  pattern: Pattern;
  board: Point;
  alight: Point;
  distanceM: number;
}

const SQUARED_DETOUR_RATIO = MAX_DETOUR_RATIO ** 2;

/** `distanceM` is negative if `alight` precedes `board` on a pattern that is not a loop. */
export function createRide<Point extends TrackPoint>(
  pattern: Pattern,
  board: Point,
  alight: Point,
): Ride<Point> {
  const { isLoop, lengthM } = pattern.track;
  const deltaM = alight.offsetM - board.offsetM;
  return { pattern, board, alight, distanceM: isLoop && deltaM < 0 ? deltaM + lengthM : deltaM };
}

export function getRouteSequenceId(rides: Ride[]): string {
  return rides.map((ride) => ride.pattern.route.id).join('>');
}

/** Checks the minimum ride length and the loop guard. */
export function isRideAllowed(board: PlanarPoint, alight: PlanarPoint, distanceM: number): boolean {
  if (distanceM < MIN_RIDE_M) return false;
  const deltaX = alight.x - board.x;
  const deltaY = alight.y - board.y;
  return distanceM * distanceM <= SQUARED_DETOUR_RATIO * (deltaX * deltaX + deltaY * deltaY);
}

/** Applies the loop guard to a whole trip, from its first boarding to its last alighting. */
export function isDetour(rides: Ride[]): boolean {
  if (rides.length < 2) return false;
  const totalDistanceM = sumBy(rides, (ride) => ride.distanceM);
  return !isRideAllowed(rides[0].board, rides[rides.length - 1].alight, totalDistanceM);
}
