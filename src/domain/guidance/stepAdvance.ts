import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';

import { isInVehicle, isOnPath, matchFix, type PathMatch } from './matchFix';
import { getActivity } from './steps';
import { STEP_END_RADIUS_M } from './thresholds';
import type { GuidanceSession, Itinerary, Step } from './types';

const BOARDED_DISTANCE_M = { inVehicle: 50, otherwise: 150 };

/** A leg may pass beside its end long before it gets there: a loop, or a walk around a wall. */
const FINAL_APPROACH_M = 150;

/** A pedestrian this close to the end is there, by whichever way. */
const SHORTCUT_RADIUS_M = 15;

/** A fix that projects this close to the end of a ride is level with the drop-off, or past it. */
const PASSED_END_TOLERANCE_M = 20;

/** A rider who joins a ride's path on foot this close to its start has not boarded yet. */
const MAX_WAITING_OFFSET_M = 500;

const MAX_TRAVEL_SPEED_MPS = 20;
const REACH_TOLERANCE_M = 200;

export function measureDistanceToEndM({ leg }: Step, fix: LocationFix): number {
  return measureDistanceM(fix.point, toLatLng(leg.to));
}

/** While alighting, the vehicle may still be the previous one, slowing to a stop. */
function isInNextVehicle(session: GuidanceSession, fix: LocationFix): boolean {
  return isInVehicle(fix) && !session.isAlighting;
}

function hasBoarded(
  step: Step,
  session: GuidanceSession,
  fix: LocationFix,
  match: PathMatch,
): boolean {
  const minDistanceM =
    BOARDED_DISTANCE_M[isInNextVehicle(session, fix) ? 'inVehicle' : 'otherwise'];
  // The direct distance matters where the ride passes its own boarding point again.
  const travelledM = Math.min(
    match.offsetM - session.progress.initialOffsetM,
    measureDistanceM(fix.point, toLatLng(step.leg.from)),
  );
  return isOnPath(match) && !match.isReversed && travelledM >= minDistanceM;
}

function isAtLegEnd(step: Step, fix: LocationFix, match: PathMatch): boolean {
  const isFinalApproach = match.remainingM <= FINAL_APPROACH_M;
  return isFinalApproach && measureDistanceToEndM(step, fix) <= STEP_END_RADIUS_M;
}

function isStepComplete(
  step: Step,
  session: GuidanceSession,
  fix: LocationFix,
  match: PathMatch,
): boolean {
  switch (step.kind) {
    case 'feeder':
    case 'walk':
      return isAtLegEnd(step, fix, match) || measureDistanceToEndM(step, fix) <= SHORTCUT_RADIUS_M;
    case 'wait':
      return hasBoarded(step, session, fix, match);
    case 'ride':
      return isAtLegEnd(step, fix, match) || match.remainingM <= PASSED_END_TOLERANCE_M;
    case 'arrival':
      return false;
  }
}

/** Returns the furthest distance along the trip that the rider can have reached. */
function computeMaxTripOffsetM(step: Step, session: GuidanceSession): number {
  if (session.lastOnLegAt === null) return Infinity;
  const elapsedS = (session.lastFixAt - session.lastOnLegAt) / 1000;
  const tripOffsetM = step.tripOffsetM + step.path.lengthM - session.progress.remainingM;
  return tripOffsetM + elapsedS * MAX_TRAVEL_SPEED_MPS + REACH_TOLERANCE_M;
}

/** Returns the index of the first step on a later leg that `fix` is on, or -1. */
function findLaterStepIndex(steps: Step[], session: GuidanceSession, fix: LocationFix): number {
  const currentStep = steps[session.stepIndex];
  const maxTripOffsetM = computeMaxTripOffsetM(currentStep, session);
  return steps.findIndex((step) => {
    const match = step.legIndex > currentStep.legIndex ? matchFix(step.path, fix) : null;
    if (!match || !isOnPath(match)) return false;
    if (step.tripOffsetM + match.offsetM > maxTripOffsetM) return false;
    return (
      getActivity(step) !== 'waiting' ||
      (!isInVehicle(fix) && match.offsetM <= MAX_WAITING_OFFSET_M)
    );
  });
}

/**
 * Returns the index of the step that `fix` belongs to, never an earlier one. `match` is the
 * position of `fix` on the current leg.
 */
export function findStepIndex(
  { steps }: Itinerary,
  session: GuidanceSession,
  fix: LocationFix,
  match: PathMatch | null,
): number {
  const { stepIndex } = session;
  const step = steps[stepIndex];
  if (match && isStepComplete(step, session, fix, match)) return stepIndex + 1;

  // A vehicle keeps to its path. A pedestrian may stray as far as the off-route distance.
  const isRiding = getActivity(step) === 'riding' || isInNextVehicle(session, fix);
  const hasLeftLeg = isRiding ? !isOnPath(match) : match === null;
  return hasLeftLeg ? Math.max(stepIndex, findLaterStepIndex(steps, session, fix)) : stepIndex;
}
