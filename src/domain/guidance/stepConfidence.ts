/** How sure guidance is of the tracked step, and where else on the trip the rider can be. */
import { measureTravelledM } from './legProgress';
import { isBacktracking, isNearPath, isOnPath } from './matchPath';
import { isSlow, type Position } from './position';
import { getActivity, isRidingStep, measureDistanceFromStartM } from './steps';
import {
  LEVEL_DISTANCE_M,
  LONG_GAP_S,
  LONG_STOP_S,
  MAX_SPEED_MPS,
  OFF_PATH_DISTANCE_M,
  OFF_ROUTE_DISTANCE_M,
  SIGNAL_TIMEOUT_S,
} from './thresholds';
import type { GuidanceSession, Itinerary, LegProgress, SearchRange, Step } from './types';

/** Moving this far along a step confirms that the rider is on it. */
const STEP_CONFIRMED_M = 150;

/** How far ahead of their matched position the rider may really be. */
const SEARCH_MARGIN_M = 300;

/** A jeep that turns off within this much of the ride was bound the other way. */
const MAX_SHARED_START_M = 300;

/** A feeder may have ended unnoticed once its end is this much further than it has been. */
const FEEDER_RETREAT_M = 200;

function isAtOrigin(step: Step, position: Position): boolean {
  return (
    step.index === 0 &&
    position.motion !== 'vehicle' &&
    measureDistanceFromStartM(step, position) <= OFF_ROUTE_DISTANCE_M
  );
}

/** Extends `range` by what the rider can have travelled unseen, or away from the leg. */
export function widenSearchRange(
  range: SearchRange,
  progress: LegProgress,
  position: Position,
): SearchRange {
  const { elapsedS } = position;
  if (elapsedS < SIGNAL_TIMEOUT_S && isOnPath(progress.matches[0], position)) return range;
  return {
    minStepIndex: range.minStepIndex,
    maxTripOffsetM: range.maxTripOffsetM + elapsedS * MAX_SPEED_MPS,
    isStepConfirmed: range.isStepConfirmed && elapsedS < LONG_GAP_S,
  };
}

export function narrowSearchRange(
  step: Step,
  { searchRange, progress }: GuidanceSession,
  position: Position,
): SearchRange {
  const isStepConfirmed =
    searchRange.isStepConfirmed ||
    measureTravelledM(progress) >= STEP_CONFIRMED_M + position.toleranceM ||
    (position.slowDurationS >= LONG_STOP_S && getActivity(step) === 'waiting') ||
    isAtOrigin(step, position);
  if (!isStepConfirmed) return searchRange;

  // What a short gap added stays, because the rider may have reappeared on an overlapping leg.
  const maxTripOffsetM = Math.max(
    searchRange.isStepConfirmed ? searchRange.maxTripOffsetM : 0,
    step.tripOffsetM + progress.offsetM + SEARCH_MARGIN_M,
  );
  return { minStepIndex: step.index, maxTripOffsetM, isStepConfirmed };
}

/** Checks whether `position` gives a reason to look for the rider on other steps than `step`. */
export function isStepInDoubt(step: Step, session: GuidanceSession, position: Position): boolean {
  const { progress, searchRange } = session;
  const { motion, elapsedS } = position;
  if (isAtOrigin(step, position)) return false;

  const isAfterGap = elapsedS >= (motion === 'vehicle' ? SIGNAL_TIMEOUT_S : LONG_GAP_S);
  const isGuess = !searchRange.isStepConfirmed;
  const [match] = progress.matches;
  switch (step.kind) {
    case 'walk':
    case 'wait':
      if (isAfterGap || (isGuess && motion === 'vehicle')) return true;
      if (isGuess) return !isOnPath(match, position, OFF_PATH_DISTANCE_M);
      // A pedestrian may stray as far as the off-route distance.
      return isSlow(motion) ? !match : !isOnPath(match, position);
    case 'ride':
      if (isAfterGap || !isOnPath(match, position, OFF_PATH_DISTANCE_M)) return true;
      if (motion === 'walking') return isGuess || !isOnPath(match, position);
      return isBacktracking(match, position) || (isGuess && match.direction === 'against');
    case 'feeder': {
      const retreatM = progress.remainingM - progress.minRemainingM - position.toleranceM;
      if (isGuess || isAfterGap) return true;
      return position.slowDurationS >= LONG_STOP_S || retreatM >= FEEDER_RETREAT_M;
    }
    case 'arrival':
      return false;
  }
}

/** Returns the step to go back to, if the rider turns out not to have boarded the tracked ride. */
export function findStepBeforeBoarding(
  { steps }: Itinerary,
  { trackedStepIndex, progress, dropOff }: GuidanceSession,
  position: Position,
): Step | null {
  const step = steps[trackedStepIndex];
  if (!isRidingStep(step)) return null;
  if (position.elapsedS >= SIGNAL_TIMEOUT_S) return null;

  const waitStep = steps[step.index - 1];
  if (progress.offsetM <= LEVEL_DISTANCE_M) return waitStep;
  if (progress.matches.some((match) => isOnPath(match, position, OFF_PATH_DISTANCE_M))) return null;
  if (dropOff) return steps[dropOff.ride.index + 1];
  const isBoundOtherWay =
    progress.offsetM < MAX_SHARED_START_M && isNearPath(step.routePaths, position);
  return isBoundOtherWay ? waitStep : null;
}
