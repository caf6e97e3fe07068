import { sumBy } from '@/domain/collections';
import { measureTurnDeg } from '@/domain/geo/compass';
import { measureBearingDeg, measureDistanceM } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';

/** The thresholds apply unchanged up to this accuracy. */
export const GOOD_ACCURACY_M = 25;

const MIN_WALKING_SPEED_MPS = 0.7;

/** Faster than a brisk walk, and slower than a jeep that crawls through traffic. */
const MIN_VEHICLE_SPEED_MPS = 2.1;

const SPEED_WINDOW_S = 3;

/** Drift moves a good fix by less than this within a track's duration. */
const MAX_DRIFT_M = 30;

export type Motion = 'vehicle' | 'walking' | 'stopped' | 'unknown';

/** A fix on the filter's clock. */
export interface TimedFix extends LocationFix {
  timeS: number;
}

/** What the recent fixes, taken together, say about the rider. */
export interface Position extends TimedFix {
  /** False for a fix that no other has confirmed yet. */
  isConfirmed: boolean;
  /** The margin that a poor accuracy adds to a distance threshold. */
  toleranceM: number;
  motion: Motion;
  /** For how long `motion` has been `walking` or `stopped`. */
  slowDurationS: number;
  /** The time since the previous position; Infinity for the first one. */
  elapsedS: number;
  /** The direct distance from the previous position. */
  displacementM: number;
}

export function computeToleranceM({ accuracyM }: LocationFix): number {
  return Math.max(0, accuracyM - GOOD_ACCURACY_M);
}

function isWalkingSpeed(speedMps: number): boolean {
  return speedMps >= MIN_WALKING_SPEED_MPS && speedMps < MIN_VEHICLE_SPEED_MPS;
}

function classifyMotion(track: TimedFix[]): Motion {
  const [first, last] = [track[0], track[track.length - 1]];
  // Android reports a missing speed as 0.
  if (last.speedMps !== null && track.some((fix) => fix.speedMps)) {
    const recentFixes = track.filter(
      (fix) => fix.speedMps !== null && last.timeS - fix.timeS <= SPEED_WINDOW_S,
    );
    const speedMps = sumBy(recentFixes, (fix) => fix.speedMps ?? 0) / recentFixes.length;
    if (speedMps >= MIN_VEHICLE_SPEED_MPS) return 'vehicle';
    // A jeep passes through walking speed whenever it stops or starts.
    const walkingFixes = track.filter((fix) => isWalkingSpeed(fix.speedMps ?? 0));
    return walkingFixes.length > track.length / 2 ? 'walking' : 'stopped';
  }

  const toleranceM = computeToleranceM(last);
  const minTravelledM = measureDistanceM(first.point, last.point) - MAX_DRIFT_M - toleranceM;
  if (minTravelledM > MIN_VEHICLE_SPEED_MPS * (last.timeS - first.timeS)) return 'vehicle';
  return last.speedMps === 0 && toleranceM === 0 ? 'stopped' : 'unknown';
}

/** Only a vehicle's heading is steady enough to use. */
function estimateVehicleHeadingDeg(track: TimedFix[]): number | null {
  const [first, last] = [track[0], track[track.length - 1]];
  if (last.headingDeg !== null) return last.headingDeg;
  const isMeasurable = measureDistanceM(first.point, last.point) > 2 * MAX_DRIFT_M;
  return isMeasurable ? (measureBearingDeg(first.point, last.point) + 360) % 360 : null;
}

/** Returns the position at the last fix of `track`, which must not be empty. */
export function estimatePosition(
  track: TimedFix[],
  previous: Position | null,
  isConfirmed: boolean,
): Position {
  const fix = track[track.length - 1];
  const motion = classifyMotion(track);
  const elapsedS = previous ? fix.timeS - previous.timeS : Infinity;
  const isStillSlow = previous !== null && isSlow(previous.motion) && isSlow(motion);
  return {
    point: fix.point,
    accuracyM: fix.accuracyM,
    speedMps: fix.speedMps,
    timestampMs: fix.timestampMs,
    timeS: fix.timeS,
    headingDeg: motion === 'vehicle' ? estimateVehicleHeadingDeg(track) : fix.headingDeg,
    isConfirmed,
    toleranceM: computeToleranceM(fix),
    motion,
    slowDurationS: isStillSlow ? previous.slowDurationS + elapsedS : 0,
    elapsedS,
    displacementM: previous ? measureDistanceM(previous.point, fix.point) : 0,
  };
}

export function isSlow(motion: Motion): boolean {
  return motion === 'walking' || motion === 'stopped';
}

export type RelativeDirection = 'along' | 'across' | 'against' | 'unknown';

/** Compares the heading of a vehicle with `bearingDeg`. */
export function compareHeading(position: Position, bearingDeg: number): RelativeDirection {
  if (position.motion !== 'vehicle' || position.headingDeg === null) return 'unknown';
  const angleDeg = Math.abs(measureTurnDeg(bearingDeg, position.headingDeg));
  if (angleDeg <= 60) return 'along';
  return angleDeg < 120 ? 'across' : 'against';
}
