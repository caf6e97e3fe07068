/** Finds the rider on the trip: on resuming, after a gap, or when they have left the tracked step. */
import { findMinBy } from '@/domain/collections';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';

import { isOverrun } from './deviation';
import { mayHaveAlighted } from './dropOff';
import { isNearPath, isOnPath, matchPath, mayFollowPath, type PathMatch } from './matchPath';
import { isSlow, type Position } from './position';
import {
  getActivity,
  isRidingStep,
  measureDistanceFromStartM,
  measureDistanceToEndM,
} from './steps';
import {
  FINAL_APPROACH_M,
  OFF_ROUTE_DISTANCE_M,
  SIGNAL_TIMEOUT_S,
  STEP_END_RADIUS_M,
} from './thresholds';
import type { GuidanceSession, Itinerary, Step } from './types';

/** A rider who joins a ride's path on foot this close to its start has not boarded yet. */
const MAX_WAITING_OFFSET_M = 500;

/** Nearer to a drop-off than this, a vehicle may as well be the next jeep, setting off. */
const MIN_RIDE_REMAINING_M = 55;

/** A driver's choice of road makes a feeder leg at most this long. */
const MAX_FEEDER_LENGTH = { ratio: 1.5, baseM: 500 };

/** Checks whether a rider at `match`, on the path of `step`, may be doing what the step asks. */
function fitsActivity(
  step: Step,
  match: PathMatch,
  { trackedStepIndex, searchRange, dropOff }: GuidanceSession,
  position: Position,
): boolean {
  const { motion, toleranceM } = position;
  const isWaitingAtStart = motion !== 'vehicle' && match.offsetM <= STEP_END_RADIUS_M + toleranceM;
  // A stationary rider on a confirmed step has not boarded another ride.
  const isOnFoot =
    motion === 'walking' ||
    (motion === 'stopped' && searchRange.isStepConfirmed && step.index !== trackedStepIndex);
  switch (step.kind) {
    case 'walk':
      return motion !== 'vehicle';
    case 'wait':
      return (
        isWaitingAtStart ||
        (isOnFoot && match.offsetM <= Math.min(MAX_WAITING_OFFSET_M, match.remainingM))
      );
    case 'ride':
      return (
        !isOnFoot &&
        mayFollowPath(match, position) &&
        match.offsetM > STEP_END_RADIUS_M &&
        (step.index === trackedStepIndex || match.remainingM > MIN_RIDE_REMAINING_M) &&
        (step === dropOff?.ride || mayHaveAlighted(dropOff))
      );
    case 'feeder':
      return isWaitingAtStart;
    case 'arrival':
      return false;
  }
}

function findStepOnPath(
  steps: Step[],
  session: GuidanceSession,
  position: Position,
): Step | undefined {
  const candidates = steps.filter((step) => {
    const isTracked = step.index === session.trackedStepIndex;
    const [match] = isTracked ? session.progress.matches : matchPath(step.path, position);
    return (
      isOnPath(match, position) &&
      step.tripOffsetM + match.offsetM <= session.searchRange.maxTripOffsetM &&
      fitsActivity(step, match, session, position)
    );
  });
  // Where legs overlap, a rider who is not seen in a vehicle is taken to be on foot.
  return candidates.find((step) => !isRidingStep(step)) ?? candidates[0];
}

/** A straight-line walk, or the way from another route's drop-off, runs beside the planned path. */
function isNearStep(step: Step, position: Position): boolean {
  return getActivity(step) === 'waiting'
    ? measureDistanceFromStartM(step, position) <= OFF_ROUTE_DISTANCE_M + position.toleranceM
    : isNearPath(step.path, position, OFF_ROUTE_DISTANCE_M);
}

/** Returns the length of the leg by way of `position`, as a fraction of its greatest length. */
function measureDetourFraction(step: Step, position: Position): number {
  const lengthM = measureDistanceFromStartM(step, position) + measureDistanceToEndM(step, position);
  return lengthM / (step.leg.distanceM * MAX_FEEDER_LENGTH.ratio + MAX_FEEDER_LENGTH.baseM);
}

function findFeederStep(steps: Step[], position: Position): Step | undefined {
  const candidates = steps.filter(
    (step) => getActivity(step) === 'takingFeeder' && measureDetourFraction(step, position) <= 1,
  );
  if (candidates.length === 0) return undefined;
  return findMinBy(candidates, (step) => measureDetourFraction(step, position));
}

function isBeyondDropOff(step: Step, position: Position): boolean {
  if (!isRidingStep(step)) return false;
  const spanM = measureDistanceM(toLatLng(step.leg.from), toLatLng(step.leg.to));
  const distanceToEndM = measureDistanceToEndM(step, position);
  return (
    measureDistanceFromStartM(step, position) > Math.max(spanM, distanceToEndM) &&
    isNearPath(step.routePaths, position)
  );
}

/** Guesses the step of a rider who was not followed to `position`, and is on no leg's path. */
function guessStep(
  itinerary: Itinerary,
  steps: Step[],
  session: GuidanceSession,
  position: Position,
): Step | undefined {
  const { trackedStepIndex, progress, isLocating } = session;
  if (progress.matches.length > 0) return itinerary.steps[trackedStepIndex];

  const nearbySteps = steps.filter((step) => isNearStep(step, position));
  const nearbyStep = nearbySteps.find((step) => !isRidingStep(step));
  const isUnderWay = isLocating || trackedStepIndex > 0 || position.motion === 'vehicle';
  if (nearbyStep || !isUnderWay) return nearbyStep;

  const passedRide = steps.filter((step) => isBeyondDropOff(step, position)).at(-1);
  return (
    findFeederStep(steps, position) ??
    nearbySteps.at(0) ??
    (passedRide && itinerary.steps[passedRide.index + 1])
  );
}

/** Returns the step that the rider is on at `position`, if it is any. */
export function locateRider(
  itinerary: Itinerary,
  session: GuidanceSession,
  position: Position,
): Step | undefined {
  const { trackedStepIndex, searchRange, progress } = session;
  const isAfterGap = position.elapsedS >= SIGNAL_TIMEOUT_S;
  const steps = itinerary.steps.slice(searchRange.minStepIndex, -1);
  if (isOverrun(session.deviation) && !isAfterGap && position.motion !== 'walking') {
    // The wrong jeep may drive along a later leg, which does not put the rider on that leg.
    const earlierSteps = steps.filter((step) => step.index < trackedStepIndex);
    return findStepOnPath(earlierSteps, session, position);
  }

  const step = findStepOnPath(steps, session, position);
  if (step) return step;
  const activity = getActivity(itinerary.steps[trackedStepIndex]);
  if (!searchRange.isStepConfirmed || (isAfterGap && activity !== 'takingFeeder')) {
    return guessStep(itinerary, steps, session, position);
  }

  // The rider may find the next tricycle or shuttle before they reach its planned pickup.
  const mayHaveChangedVehicle =
    !isSlow(position.motion) &&
    (activity === 'walking' || progress.minRemainingM <= FINAL_APPROACH_M);
  const nextStep = itinerary.steps[trackedStepIndex + 1];
  return mayHaveChangedVehicle ? findFeederStep([nextStep], position) : undefined;
}
