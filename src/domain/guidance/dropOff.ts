/**
 * Whether the rider got off. Where two routes share a street, staying on the first jeep looks like
 * riding the second, except that the rider never stopped.
 */
import { findMinBy } from '@/domain/collections';
import type { LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';

import { isNearPath } from './matchPath';
import type { Position } from './position';
import { LONG_STOP_S, ON_PATH_DISTANCE_M } from './thresholds';
import type { DropOff, RideStep } from './types';

/** The least time in which a rider gets off one vehicle and onto the next. */
const MIN_TRANSFER_S = 12;

/** A stop within this distance of the drop-off, plus the accuracy, counts in full. */
const STOP_ZONE_M = { before: 15, around: 30 };

/** Further away it is more likely a stop in traffic. */
const DISTANT_STOP = { radiusM: 100, weight: MIN_TRANSFER_S / LONG_STOP_S };

/** A shorter interval between two positions at vehicle speed cannot hide a stop. */
const MIN_UNSEEN_STOP_S = 4;

const CRUISING_SPEED_MPS = 8;

/** A rider who is this far from the jeep's route, or has been slow for this long, has got off. */
const OFF_JEEP = { distanceM: 75, slowDurationS: 180 };

/** Each interchangeable route has its own drop-off. */
export function findNearestDropOff({ path }: RideStep, position: Position): LatLng {
  return findMinBy(path.endPoints, (point) => measureDistanceM(point, position.point));
}

/** Returns for how much of the time since the previous position the rider may have stood. */
function estimateSlowDurationS({ motion, elapsedS, displacementM, speedMps }: Position): number {
  if (motion !== 'vehicle') return elapsedS;
  if (elapsedS < MIN_UNSEEN_STOP_S) return 0;
  // Over a few seconds the reported speed holds, so a crawl in traffic is not taken for a stop.
  const drivingSpeedMps = speedMps && elapsedS < MIN_TRANSFER_S ? speedMps : CRUISING_SPEED_MPS;
  return Math.max(0, elapsedS - displacementM / drivingSpeedMps);
}

function getStopWeight(ride: RideStep, position: Position): number {
  const { point, accuracyM, elapsedS, displacementM } = position;
  // An unseen stop may have been anywhere since the previous position.
  const marginM = accuracyM + (elapsedS >= MIN_UNSEEN_STOP_S ? displacementM : 0);
  const distanceM = measureDistanceM(findNearestDropOff(ride, position), point) - marginM;
  if (distanceM > DISTANT_STOP.radiusM) return 0;

  const isAtDropOff =
    distanceM <= STOP_ZONE_M.around &&
    ride.path
      .findPasses(point, STOP_ZONE_M.around + marginM)
      .some((pass) => pass.remainingM <= STOP_ZONE_M.before + marginM);
  return isAtDropOff ? 1 : DISTANT_STOP.weight;
}

/** Returns null once the rider cannot be on the jeep any more. */
export function updateDropOff(dropOff: DropOff, position: Position): DropOff | null {
  const { ride } = dropOff;
  if (!isNearPath(ride.routePaths, position, OFF_JEEP.distanceM)) return null;
  if (position.slowDurationS >= OFF_JEEP.slowDurationS) return null;

  const stopDurationS =
    dropOff.stopDurationS + getStopWeight(ride, position) * estimateSlowDurationS(position);
  // The jeep may have set the rider down further on.
  const longStopS = position.slowDurationS >= LONG_STOP_S ? position.slowDurationS : 0;
  return { ...dropOff, stopDurationS: Math.max(stopDurationS, longStopS) };
}

/** A rider who reached the drop-off unseen, or without a known speed, may have got off already. */
export function createDropOff(ride: RideStep, position: Position, isSeen: boolean): DropOff | null {
  if (!isNearPath(ride.routePaths, position, OFF_JEEP.distanceM)) return null;
  const minStopS = position.motion === 'unknown' ? MIN_TRANSFER_S : 0;
  const stopDurationS = isSeen ? Math.max(minStopS, estimateSlowDurationS(position)) : Infinity;
  return { ride, timeS: position.timeS, stopDurationS };
}

export function hasWalkedAway(ride: RideStep, position: Position): boolean {
  const distanceM = measureDistanceM(findNearestDropOff(ride, position), position.point);
  return position.motion === 'walking' && distanceM > ON_PATH_DISTANCE_M + position.toleranceM;
}

export function mayHaveAlighted(dropOff: DropOff | null): boolean {
  return dropOff === null || dropOff.stopDurationS >= MIN_TRANSFER_S;
}
