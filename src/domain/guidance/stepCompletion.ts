import { measureDistanceM } from '@/domain/geo/distance';

import { mayHaveAlighted } from './dropOff';
import { measureTravelledM } from './legProgress';
import { isOnPath, isPlausible, mayFollowPath, type PathMatch } from './matchPath';
import { isSlow, type Position } from './position';
import { measureDistanceFromStartM, measureDistanceToEndM } from './steps';
import { FINAL_APPROACH_M, LEVEL_DISTANCE_M, LONG_STOP_S, STEP_END_RADIUS_M } from './thresholds';
import type { GuidanceSession, LegProgress, RideStep, Step } from './types';

const BOARDED_DISTANCE_M = { inVehicle: 60, otherwise: 150 };

/** A pedestrian this close to the end is there, by whichever way. */
const SHORTCUT_RADIUS_M = 15;

function isWithinEndRadius(step: Step, match: PathMatch, position: Position): boolean {
  if (match.remainingM > FINAL_APPROACH_M) return false;
  // The tolerance widens the circle across the path only, so that it makes no step end earlier.
  const toleranceM = match.remainingM <= STEP_END_RADIUS_M ? position.toleranceM : 0;
  const distanceM = measureDistanceM(position.point, step.path.endPoints[match.pathIndex]);
  return distanceM <= STEP_END_RADIUS_M + toleranceM;
}

function isWalkComplete(step: Step, match: PathMatch | undefined, position: Position): boolean {
  if (!match) return false;
  const isAtEnd = measureDistanceToEndM(step, position) + position.toleranceM <= SHORTCUT_RADIUS_M;
  return isAtEnd || isWithinEndRadius(step, match, position);
}

function hasBoarded(step: RideStep, session: GuidanceSession, position: Position): boolean {
  const [match] = session.progress.matches;
  if (!isOnPath(match, position) || !mayFollowPath(match, position)) return false;
  if (!mayHaveAlighted(session.dropOff)) return false;

  // The direct distance matters where the ride passes its own boarding point again.
  const travelledM = Math.min(
    measureTravelledM(session.progress),
    measureDistanceFromStartM(step, position),
  );
  if (travelledM >= BOARDED_DISTANCE_M.otherwise) return true;
  const isInVehicle = position.motion === 'vehicle';
  return isInVehicle && travelledM >= BOARDED_DISTANCE_M.inVehicle + position.toleranceM;
}

/**
 * An interchangeable route may turn off before the likeliest route's drop-off. A rider who stops or
 * turns off at that route's own drop-off is taken to be on it.
 */
function isRideComplete(step: Step, matches: PathMatch[], position: Position): boolean {
  const [likeliest] = matches;
  if (!likeliest) return false;
  // A jeep may cross the end's circle between two fixes.
  if (likeliest.remainingM <= LEVEL_DISTANCE_M) return true;
  if (isWithinEndRadius(step, likeliest, position)) return true;

  const hasTurnedOff = !isOnPath(likeliest, position, STEP_END_RADIUS_M);
  const hasStopped = isSlow(position.motion) && likeliest.remainingM <= FINAL_APPROACH_M;
  if (!hasTurnedOff && !hasStopped) return false;
  return matches.some(
    (match) =>
      match.pathIndex !== likeliest.pathIndex &&
      isPlausible(match) &&
      match.remainingM <= LEVEL_DISTANCE_M &&
      match.distanceM <= likeliest.distanceM + STEP_END_RADIUS_M,
  );
}

/** The driver may come by any road, and stop at a gate short of the end. */
function isFeederComplete(step: Step, progress: LegProgress, position: Position): boolean {
  const distanceM = measureDistanceToEndM(step, position);
  if (position.slowDurationS >= LONG_STOP_S) return distanceM <= FINAL_APPROACH_M;
  const radiusM = STEP_END_RADIUS_M + position.toleranceM / 2;
  return progress.remainingM <= FINAL_APPROACH_M && distanceM <= radiusM;
}

export function isStepComplete(step: Step, session: GuidanceSession, position: Position): boolean {
  const { progress } = session;
  switch (step.kind) {
    case 'walk':
      return isWalkComplete(step, progress.matches[0], position);
    case 'wait':
      return hasBoarded(step, session, position);
    case 'ride':
      return isRideComplete(step, progress.matches, position);
    case 'feeder':
      return isFeederComplete(step, progress, position);
    case 'arrival':
      return false;
  }
}
