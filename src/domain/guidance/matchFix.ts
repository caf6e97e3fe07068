import { toLngLat } from '@/domain/geo/coordinates';
import type { LocationFix } from '@/domain/geo/locationFix';

import type { PathIndex, Segment } from './pathIndex';
import { MIN_VEHICLE_SPEED_MPS, OFF_ROUTE_DISTANCE_M, ON_PATH_DISTANCE_M } from './thresholds';

/**
 * Where a path passes the same point twice, the nearest segment may be the wrong pass. Each
 * candidate therefore costs its distance plus these penalties, in metres. The backward limit
 * exceeds the forward limit, so that a match on an earlier pass corrects itself.
 */
const FORWARD_PENALTY = { perMetre: 0.1, maxM: 60 };
const BACKWARD_PENALTY = { perMetre: 0.5, maxM: 75 };
const REVERSED_PENALTY_M = 80;
const ALTERNATIVE_PENALTY_M = 25;

const MIN_REVERSED_ANGLE_DEG = 120;

export interface PathMatch {
  /** The distance from the fix to the nearest segment. */
  distanceM: number;
  offsetM: number;
  remainingM: number;
  /** True when a vehicle is moving against the direction of the path. */
  isReversed: boolean;
}

export function isInVehicle({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps >= MIN_VEHICLE_SPEED_MPS;
}

function isMovingAgainst(segment: Segment, fix: LocationFix): boolean {
  if (fix.headingDeg === null || !isInVehicle(fix)) return false;
  const angleDeg = Math.abs(((fix.headingDeg - segment.bearingDeg + 540) % 360) - 180);
  return angleDeg >= MIN_REVERSED_ANGLE_DEG;
}

function computeJumpPenaltyM(advanceM: number): number {
  const { perMetre, maxM } = advanceM >= 0 ? FORWARD_PENALTY : BACKWARD_PENALTY;
  return Math.min(Math.abs(advanceM) * perMetre, maxM);
}

/**
 * Returns the most likely position of `fix` along `path`, given the rider's previous position
 * `expectedRemainingM`. Returns null beyond the off-route distance.
 */
export function matchFix(
  path: PathIndex,
  fix: LocationFix,
  expectedRemainingM = path.lengthM,
): PathMatch | null {
  const point = toLngLat(fix.point);
  const match: PathMatch = { distanceM: Infinity, offsetM: 0, remainingM: 0, isReversed: false };
  let minCostM = Infinity;

  for (const segment of path.findSegments(fix.point, OFF_ROUTE_DISTANCE_M)) {
    const { point: nearestPoint, t: fraction } = path.ruler.pointOnLine(segment.ends, point);
    const distanceM = path.ruler.distance(point, nearestPoint);
    const remainingM = segment.remainingM - fraction * segment.lengthM;
    const isReversed = isMovingAgainst(segment, fix);
    const costM =
      distanceM +
      computeJumpPenaltyM(expectedRemainingM - remainingM) +
      (isReversed ? REVERSED_PENALTY_M : 0) +
      (segment.isAlternative ? ALTERNATIVE_PENALTY_M : 0);

    match.distanceM = Math.min(match.distanceM, distanceM);
    if (costM < minCostM) {
      minCostM = costM;
      match.offsetM = segment.offsetM + fraction * segment.lengthM;
      match.remainingM = remainingM;
      match.isReversed = isReversed;
    }
  }
  return match.distanceM <= OFF_ROUTE_DISTANCE_M ? match : null;
}

export function isOnPath(match: PathMatch | null, toleranceM = ON_PATH_DISTANCE_M): boolean {
  return match !== null && match.distanceM <= toleranceM;
}
