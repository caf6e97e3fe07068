import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';

import { isDropOffNear } from './legProgress';
import { isInVehicle, isOnPath, matchFix, type PathMatch } from './matchFix';
import { measureDistanceToEndM } from './stepAdvance';
import { getActivity, isRideStep } from './steps';
import { MAX_REGRESSION_M, MAX_WARNING_ACCURACY_M } from './thresholds';
import type { Deviation, GuidanceSession, LegProgress, RideStep, Step } from './types';

/** A vehicle that follows its route this far beyond either end of a ride is not on the ride. */
const OVERRUN_DISTANCE_M = 100;

/** Below the off-route distance, so that noise around that threshold does not toggle the warning. */
const REJOIN_DISTANCE_M = 100;

/** For this long after a drop-off, a moving rider is assumed to be in the same vehicle. */
const SAME_VEHICLE_TIMEOUT_MS = 120_000;

function isBeyondDropOff(step: RideStep, fix: LocationFix): boolean {
  const boardingPoint = toLatLng(step.leg.from);
  const spanM = measureDistanceM(boardingPoint, toLatLng(step.leg.to));
  const distanceFromStartM = measureDistanceM(boardingPoint, fix.point);
  return distanceFromStartM > Math.max(spanM, measureDistanceToEndM(step, fix));
}

function isStillOnPreviousRide(step: Step, session: GuidanceSession, fix: LocationFix): boolean {
  const { alightedAt, lastFixAt } = session;
  const isRecent = alightedAt !== null && lastFixAt - alightedAt <= SAME_VEHICLE_TIMEOUT_MS;
  if (!step.previousRide || !(isRecent || getActivity(step) === 'walking')) return false;
  return isOnPath(matchFix(step.previousRide.routePaths, fix));
}

/** Classifies the fix of a vehicle that has left the current leg. */
function findOverrun(step: Step, session: GuidanceSession, fix: LocationFix): Deviation | null {
  // The rider pressed Next before the end of the ride.
  if (step.previousRide && isOnPath(matchFix(step.previousRide.path, fix))) return null;
  if (isStillOnPreviousRide(step, session, fix)) return 'pastDropOff';

  if (!isRideStep(step)) return null;
  if (!isOnPath(matchFix(step.routePaths, fix))) return null;
  if (isDropOffNear(step, session.progress) || isBeyondDropOff(step, fix)) return 'pastDropOff';
  const travelledM = step.path.lengthM - session.progress.minRemainingM;
  return getActivity(step) === 'waiting' || travelledM < OVERRUN_DISTANCE_M ? 'wrongWay' : null;
}

function isReturningAlongRide(step: Step, progress: LegProgress, match: PathMatch | null): boolean {
  if (!isRideStep(step) || !match?.isReversed) return false;
  return match.remainingM - progress.minRemainingM >= MAX_REGRESSION_M;
}

function detectDeviation(
  step: Step,
  session: GuidanceSession,
  fix: LocationFix,
  match: PathMatch | null,
): Deviation | null {
  if (fix.accuracyM > MAX_WARNING_ACCURACY_M) return null;
  if (isReturningAlongRide(step, session.progress, match)) return 'wrongWay';

  const hasVehicleLeftLeg = isInVehicle(fix) && !isOnPath(match, OVERRUN_DISTANCE_M);
  const overrun = hasVehicleLeftLeg ? findOverrun(step, session, fix) : null;
  return overrun ?? (match === null && getActivity(step) !== 'arrived' ? 'offLeg' : null);
}

function hasRecovered({ deviation, progress }: GuidanceSession, match: PathMatch | null): boolean {
  if (deviation === 'offLeg') return isOnPath(match, REJOIN_DISTANCE_M);
  if (!match || !isOnPath(match)) return false;
  const regressionM = match.remainingM - progress.minRemainingM;
  return deviation === 'pastDropOff' || regressionM < MAX_REGRESSION_M / 2;
}

/**
 * Returns the deviation after `fix`. `match` is the position of `fix` on the current leg, and
 * `session.progress` is the progress before `fix`.
 */
export function updateDeviation(
  step: Step,
  session: GuidanceSession,
  fix: LocationFix,
  match: PathMatch | null,
): Deviation | null {
  const ongoing = hasRecovered(session, match) ? null : session.deviation;
  // Only `offLeg` can turn into a more specific deviation.
  if (ongoing && ongoing !== 'offLeg') return ongoing;
  return detectDeviation(step, session, fix, match) ?? ongoing;
}
