import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg, measureDistanceM } from '@/domain/geo/distance';

import { findNearestDropOff, mayHaveAlighted } from './dropOff';
import { isBacktracking, isNearPath, isOnPath } from './matchPath';
import { compareHeading, type Position } from './position';
import { getReturnTarget } from './steps';
import { LONG_STOP_S, OFF_PATH_DISTANCE_M, OFF_ROUTE_DISTANCE_M } from './thresholds';
import type { Deviation, GuidanceSession, Step } from './types';

/** Below the off-route distance, so that noise around that threshold does not toggle the warning. */
const REJOIN_DISTANCE_M = 100;

/** A rider has left the wrong jeep once they walk or, without a speed, have come some way back. */
const RETURN = { walkingS: 20, distanceM: 40 };

/**
 * A shorter stop at the drop-off is more often traffic than a wait for the next jeep. Without a
 * speed, the time spent driving past the drop-off counts as a stop too.
 */
const TYPICAL_TRANSFER_S = { withSpeed: 25, withoutSpeed: 55 };

const MAX_WALKING_SPEED_MPS = 1.7;

/** A jeep that carries the rider away from the trip. */
interface Overrun {
  deviation: Exclude<Deviation, 'offLeg'>;
  /** The drop-off or the boarding point that the jeep leaves behind. */
  origin: LatLng;
}

export function isOverrun(deviation: Deviation | null): boolean {
  return deviation === 'wrongWay' || deviation === 'pastDropOff';
}

export function isOffLeg(step: Step, session: GuidanceSession, position: Position): boolean {
  switch (step.kind) {
    case 'feeder':
    case 'arrival':
      return false;
    case 'walk':
    case 'wait':
    case 'ride': {
      const { progress, deviation, dropOff } = session;
      const radiusM = deviation === 'offLeg' ? REJOIN_DISTANCE_M : OFF_ROUTE_DISTANCE_M;
      if (progress.matches.some((match) => isOnPath(match, position, radiusM))) return false;
      if (!dropOff) return true;
      const distanceM = measureDistanceM(
        findNearestDropOff(dropOff.ride, position),
        position.point,
      );
      return distanceM > radiusM + position.toleranceM;
    }
  }
}

/** Checks whether the rider may still be on the jeep that they should have left. */
function mayBeOnPreviousJeep(step: Step, { dropOff }: GuidanceSession): boolean {
  switch (step.kind) {
    case 'walk':
    case 'wait':
    case 'arrival':
      return true;
    case 'feeder':
      // A tricycle may follow the jeep's road, whichever road was planned.
      return !mayHaveAlighted(dropOff);
    case 'ride':
      return false;
  }
}

/** Checks whether the rider may be on the step's own jeep, bound the other way. */
function mayBeOnOppositeJeep(step: Step, session: GuidanceSession, position: Position): boolean {
  const [match] = session.progress.matches;
  switch (step.kind) {
    case 'wait': {
      const radiusM = session.deviation === 'wrongWay' ? OFF_PATH_DISTANCE_M : undefined;
      return isNearPath(step.routePaths, position, radiusM);
    }
    case 'ride':
      return match !== undefined && isBacktracking(match, position);
    case 'walk':
    case 'feeder':
    case 'arrival':
      return false;
  }
}

/** Decides between the two jeeps on a street that both serve. */
function isPreviousJeepLikelier(
  { deviation, dropOff }: GuidanceSession,
  position: Position,
): boolean {
  if (isOverrun(deviation) || !dropOff) return deviation === 'pastDropOff';
  if (!mayHaveAlighted(dropOff)) return true;
  const transferS = TYPICAL_TRANSFER_S[position.speedMps ? 'withSpeed' : 'withoutSpeed'];
  return dropOff.stopDurationS < transferS && !isNearPath(dropOff.ride.path, position);
}

/** Returns the overrun that would explain a vehicle at `position`. */
function findOverrun(step: Step, session: GuidanceSession, position: Position): Overrun | null {
  const { dropOff } = session;
  const isWrongWay = mayBeOnOppositeJeep(step, session, position);
  const isPastDropOff =
    dropOff &&
    mayBeOnPreviousJeep(step, session) &&
    (!isWrongWay || isPreviousJeepLikelier(session, position));
  if (isPastDropOff) {
    return { deviation: 'pastDropOff', origin: findNearestDropOff(dropOff.ride, position) };
  }
  return isWrongWay ? { deviation: 'wrongWay', origin: toLatLng(getReturnTarget(step)) } : null;
}

/** Without a speed, a rider who goes off route along a jeep's road is taken to be on the jeep. */
function isInVehicle(
  { origin }: Overrun,
  step: Step,
  session: GuidanceSession,
  position: Position,
): boolean {
  if (position.motion !== 'unknown') return position.motion === 'vehicle';
  const { progress, deviation, dropOff } = session;
  if (progress.matches.length > 0 || deviation === 'offLeg') return false;
  if (!dropOff || isOffLeg(step, session, position)) return true;
  // A rider who has arrived is free to walk on.
  const meanSpeedMps = measureDistanceM(origin, position.point) / (position.timeS - dropOff.timeS);
  return meanSpeedMps > MAX_WALKING_SPEED_MPS;
}

function hasOverrunBegun(
  overrun: Overrun,
  step: Step,
  session: GuidanceSession,
  position: Position,
): boolean {
  const [match] = session.progress.matches;
  const isFollowingLeg =
    isOnPath(match, position, OFF_PATH_DISTANCE_M) &&
    match.direction !== 'against' &&
    mayHaveAlighted(session.dropOff);
  return (
    !isFollowingLeg &&
    isInVehicle(overrun, step, session, position) &&
    measureDistanceM(overrun.origin, position.point) > OFF_PATH_DISTANCE_M + position.toleranceM &&
    compareHeading(position, measureBearingDeg(position.point, overrun.origin)) !== 'along'
  );
}

/** Checks whether the rider walks back, or has got off somewhere on the leg. */
function hasOverrunEnded(overrun: Overrun, session: GuidanceSession, position: Position): boolean {
  const { motion, slowDurationS, toleranceM } = position;
  if (slowDurationS >= LONG_STOP_S && isOnPath(session.progress.matches[0], position)) return true;
  if (motion !== 'unknown') return motion === 'walking' && slowDurationS >= RETURN.walkingS;
  const returnedM = session.overrunM - measureDistanceM(overrun.origin, position.point);
  return returnedM > RETURN.distanceM + toleranceM;
}

/** Returns the deviation at `position`. The rest of `session` already describes that position. */
export function updateDeviation(
  step: Step,
  session: GuidanceSession,
  position: Position,
): Pick<GuidanceSession, 'deviation' | 'overrunM'> {
  const overrun = findOverrun(step, session, position);
  const isOngoing =
    overrun &&
    (overrun.deviation === session.deviation
      ? !hasOverrunEnded(overrun, session, position)
      : hasOverrunBegun(overrun, step, session, position));
  if (!isOngoing) {
    return { deviation: isOffLeg(step, session, position) ? 'offLeg' : null, overrunM: 0 };
  }
  const distanceM = measureDistanceM(overrun.origin, position.point);
  const overrunM =
    position.motion === 'vehicle' ? distanceM : Math.max(session.overrunM, distanceM);
  return { deviation: overrun.deviation, overrunM };
}
