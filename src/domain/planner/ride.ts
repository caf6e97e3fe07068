import { sumBy } from '@/domain/collections';
import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';

import { MAX_DETOUR_RATIO, MIN_RIDE_M, STAND_RADIUS_M } from './limits';
import type { Pattern, Track, TrackPoint } from './network/types';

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

/** Checks that `point` is not on the way into or out of a nearby stand. */
export function canBoardAt({ stands, isLoop, lengthM }: Track, point: TrackPoint): boolean {
  if (stands.some((stand) => stand.offsetM === point.offsetM)) return true;
  return stands.every((stand) => {
    const deltaM = Math.abs(point.offsetM - stand.offsetM);
    const trackDistanceM = isLoop ? Math.min(deltaM, lengthM - deltaM) : deltaM;
    const isAnotherPass = trackDistanceM > STAND_RADIUS_M * MAX_DETOUR_RATIO;
    return isAnotherPass || measurePlanarDistanceM(stand, point) > STAND_RADIUS_M;
  });
}

/** Returns the distance ridden over the straight line from first boarding to last alighting. */
export function measureDetourRatio(rides: Ride[]): number {
  const straightLineM = measurePlanarDistanceM(rides[0].board, rides[rides.length - 1].alight);
  return sumBy(rides, (ride) => ride.distanceM) / straightLineM;
}

/** Applies the loop guard to a whole trip. */
export function isDetour(rides: Ride[]): boolean {
  return rides.length > 1 && measureDetourRatio(rides) > MAX_DETOUR_RATIO;
}
