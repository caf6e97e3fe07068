/** Follows the rider from one position to the next. */
import { isOffLeg, updateDeviation } from './deviation';
import { createDropOff, hasWalkedAway, updateDropOff } from './dropOff';
import { applyMatches, createProgress, updateProgress } from './legProgress';
import { locateRider } from './locateRider';
import { isNearPath, isOnPath, matchPath, mayFollowPath } from './matchPath';
import type { Position } from './position';
import { isStepComplete } from './stepCompletion';
import {
  findStepBeforeBoarding,
  isStepInDoubt,
  narrowSearchRange,
  widenSearchRange,
} from './stepConfidence';
import { getActivity, isRideStep, isRidingStep } from './steps';
import { GET_READY_DISTANCE_M, LONG_GAP_S, SIGNAL_TIMEOUT_S } from './thresholds';
import type { GuidanceSession, Itinerary, LegProgress, RideStep, Step } from './types';

/** A rider who reappears this far along a later ride may be on its vehicle. */
const NEXT_RIDE_STARTED_M = 30;

function enterStep(
  { steps }: Itinerary,
  session: GuidanceSession,
  stepIndex: number,
  position: Position,
): GuidanceSession {
  const [previousStep, step] = [steps[session.trackedStepIndex], steps[stepIndex]];
  const isSamePath = step.path === previousStep.path;
  const matches = isSamePath ? session.progress.matches : matchPath(step.path, position);
  // A short transfer is over within a fix or two, so what concerns the last ride outlasts a step.
  const { previousRide } = step;
  const isSameTransfer = previousRide === previousStep.previousRide;
  return {
    ...session,
    trackedStepIndex: stepIndex,
    progress: applyMatches(step, createProgress(step), position, matches),
    deviation: null,
    dropOff: isSameTransfer
      ? session.dropOff
      : previousRide && createDropOff(previousRide, position, false),
    isAlighting: session.isAlighting && isSameTransfer && !isRidingStep(step),
  };
}

/** Moves to the step that `position` belongs to, if it contradicts the tracked one. */
function correctStep(
  itinerary: Itinerary,
  session: GuidanceSession,
  position: Position,
): GuidanceSession {
  const trackedStep = itinerary.steps[session.trackedStepIndex];
  const step =
    findStepBeforeBoarding(itinerary, session, position) ??
    (isStepInDoubt(trackedStep, session, position)
      ? locateRider(itinerary, session, position)
      : null);
  if (!step || step === trackedStep) return session;

  const minStepIndex = Math.min(session.searchRange.minStepIndex, step.index);
  const searchRange = { ...session.searchRange, minStepIndex, isStepConfirmed: false };
  const located = enterStep(itinerary, { ...session, searchRange }, step.index, position);
  return isStepComplete(step, located, position)
    ? enterStep(itinerary, located, step.index + 1, position)
    : located;
}

/** Moves to the next step permanently. */
function commitStep(
  itinerary: Itinerary,
  session: GuidanceSession,
  position: Position,
): GuidanceSession {
  const minStepIndex = session.trackedStepIndex + 1;
  const searchRange = { ...session.searchRange, minStepIndex };
  return enterStep(itinerary, { ...session, searchRange }, minStepIndex, position);
}

/** Checks whether the rider, now at the end of `ride`, has left its jeep before. */
function hasAlreadyAlighted(
  { steps }: Itinerary,
  ride: RideStep,
  session: GuidanceSession,
  position: Position,
): boolean {
  const { motion, elapsedS } = position;
  if (motion === 'walking' && session.deviation) return true;
  if (elapsedS < SIGNAL_TIMEOUT_S) return false;
  const isApproaching = motion === 'vehicle' && session.progress.remainingM > 0;
  if (elapsedS >= LONG_GAP_S && !isApproaching) return true;
  if (motion !== 'vehicle' && !isNearPath(ride.routePaths, position)) return true;

  return steps.slice(ride.index + 1, -1).some((step) => {
    const [match] = getActivity(step) === 'walking' ? [] : matchPath(step.path, position);
    return (
      isOnPath(match, position) &&
      mayFollowPath(match, position) &&
      match.offsetM >= NEXT_RIDE_STARTED_M
    );
  });
}

function updateStep(
  itinerary: Itinerary,
  session: GuidanceSession,
  position: Position,
): GuidanceSession {
  const step = itinerary.steps[session.trackedStepIndex];
  // After a long gap, a position along the awaited ride may as well belong to a later leg.
  const isStale = getActivity(step) === 'waiting' && position.elapsedS >= LONG_GAP_S;
  if (isStale || !isStepComplete(step, session, position)) {
    return correctStep(itinerary, session, position);
  }
  if (!isRidingStep(step)) return enterStep(itinerary, session, step.index + 1, position);

  const afterRide = commitStep(itinerary, session, position);
  if (hasAlreadyAlighted(itinerary, step, session, position)) {
    return correctStep(itinerary, afterRide, position);
  }
  const dropOff = createDropOff(step, position, true);
  return { ...afterRide, dropOff, alightedAt: session.lastFixAt, isAlighting: true };
}

function updateTrackedProgress(
  step: Step,
  session: GuidanceSession,
  position: Position,
): LegProgress {
  const progress = updateProgress(step, session.progress, position);
  // Moving along a ride's path on foot, or on the wrong jeep, is no evidence of boarding.
  const isOnFoot = position.motion === 'walking' && progress.remainingM > GET_READY_DISTANCE_M;
  const isBeforeBoarding =
    getActivity(step) === 'waiting' && (isOnFoot || session.deviation === 'pastDropOff');
  return isBeforeBoarding ? { ...progress, minOffsetM: progress.offsetM } : progress;
}

/** Updates the step, the progress and the deviation for a confirmed position. */
export function trackPosition(
  itinerary: Itinerary,
  previous: GuidanceSession,
  position: Position,
): GuidanceSession {
  const previousStep = itinerary.steps[previous.trackedStepIndex];
  const progress = updateTrackedProgress(previousStep, previous, position);
  const dropOff = previous.dropOff && updateDropOff(previous.dropOff, position);
  const searchRange = widenSearchRange(previous.searchRange, progress, position);
  const { previousRide } = previousStep;
  const isAlighting =
    previous.isAlighting && !(previousRide && hasWalkedAway(previousRide, position));
  const moved = { ...previous, progress, dropOff, searchRange, isAlighting };
  const session = updateStep(itinerary, moved, position);

  const step = itinerary.steps[session.trackedStepIndex];
  const { deviation, overrunM } = updateDeviation(step, session, position);
  return {
    ...session,
    fix: position,
    isLocating: false,
    searchRange: narrowSearchRange(step, session, position),
    deviation,
    overrunM,
  };
}

/**
 * Shows an unconfirmed position. It may end a walk or raise the off-route banner, both of which
 * cost little if it is wrong, but it never starts, advances or ends a ride.
 */
export function showUnconfirmedPosition(
  itinerary: Itinerary,
  previous: GuidanceSession,
  position: Position,
): GuidanceSession {
  const session = { ...previous, fix: position };
  if (session.isLocating) return session;

  const step = itinerary.steps[session.trackedStepIndex];
  const matched = { ...session, progress: updateProgress(step, session.progress, position) };
  if (isOffLeg(step, matched, position)) {
    const isOnOtherLeg = itinerary.steps.some(({ path }) => isNearPath(path, position));
    return isOnOtherLeg ? session : { ...session, deviation: session.deviation ?? 'offLeg' };
  }
  if (isRideStep(step)) return session;
  return isStepComplete(step, matched, position)
    ? commitStep(itinerary, matched, position)
    : matched;
}

/** Moves to the next ride on confirmation. Following the first jeep's route still undoes it. */
export function confirmTransfer(itinerary: Itinerary, session: GuidanceSession): GuidanceSession {
  const { fix, trackedStepIndex } = session;
  const ride = itinerary.steps.slice(trackedStepIndex).find(isRidingStep);
  if (!fix || !ride || !session.dropOff) return session;
  const dropOff = { ...session.dropOff, stopDurationS: Infinity };
  return enterStep(itinerary, { ...session, dropOff, stepIndex: ride.index }, ride.index, fix);
}
