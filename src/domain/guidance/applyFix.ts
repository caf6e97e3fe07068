import { measureDistanceM } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';

import { updateDeviation } from './deviation';
import { createProgress, updateProgress } from './legProgress';
import { isInVehicle, isOnPath, matchFix, type PathMatch } from './matchFix';
import { findStepIndex, measureDistanceToEndM } from './stepAdvance';
import { getActivity } from './steps';
import { MAX_TRACKING_ACCURACY_M, OFF_ROUTE_DISTANCE_M } from './thresholds';
import type { GuidanceSession, Itinerary, Step } from './types';

/** Automatic advance resumes this far from where the rider pressed Previous. */
const OVERRIDE_RADIUS_M = 200;

/** It also resumes once the rider is on the chosen step with this much of it ahead. */
const OVERRIDE_RELEASE_REMAINING_M = 100;

/** A rider this far into a walk has got off. */
const ALIGHTED_WALK_M = 50;

/** Moves to `stepIndex`, and discards everything that belonged to the previous step. */
export function enterStep(
  { steps }: Itinerary,
  session: GuidanceSession,
  stepIndex: number,
): GuidanceSession {
  const step = steps[stepIndex];
  const { fix } = session;
  const match = fix && fix.accuracyM <= MAX_TRACKING_ACCURACY_M ? matchFix(step.path, fix) : null;
  return {
    ...session,
    stepIndex,
    progress: createProgress(step, isOnPath(match) ? match : null),
    deviation: null,
    alightedAt: null,
    isAlighting: false,
    manualOverride: null,
  };
}

/** Moves to `stepIndex` because of `fix`. The end of a ride starts the instruction to get off. */
export function advanceToStep(
  itinerary: Itinerary,
  session: GuidanceSession,
  stepIndex: number,
  fix: LocationFix,
): GuidanceSession {
  const nextSession = enterStep(itinerary, session, stepIndex);
  const { previousRide } = itinerary.steps[stepIndex];
  if (!previousRide) return nextSession;

  // A short transfer walk ends within a fix or two, so the instruction outlasts it.
  if (previousRide === itinerary.steps[session.stepIndex].previousRide) {
    return { ...nextSession, alightedAt: session.alightedAt, isAlighting: session.isAlighting };
  }
  const isAtDropOff = measureDistanceToEndM(previousRide, fix) <= OFF_ROUTE_DISTANCE_M;
  return isAtDropOff
    ? { ...nextSession, alightedAt: session.lastFixAt, isAlighting: true }
    : nextSession;
}

function hasLeftDropOffOnFoot(step: Step, fix: LocationFix, match: PathMatch | null): boolean {
  return (
    getActivity(step) === 'walking' && !isInVehicle(fix) && (match?.offsetM ?? 0) >= ALIGHTED_WALK_M
  );
}

function updateManualOverride(
  step: Step,
  { manualOverride }: GuidanceSession,
  fix: LocationFix,
  match: PathMatch | null,
): GuidanceSession['manualOverride'] {
  if (!manualOverride) return null;
  const remainingM =
    getActivity(step) !== 'waiting' && match && isOnPath(match) ? match.remainingM : 0;
  if (remainingM > OVERRIDE_RELEASE_REMAINING_M) return null;

  const origin = manualOverride.origin ?? fix.point;
  return measureDistanceM(origin, fix.point) > OVERRIDE_RADIUS_M ? null : { origin };
}

/** Updates the step, the progress and the deviation. The caller derives `state` from them. */
export function applyFix(
  itinerary: Itinerary,
  previousSession: GuidanceSession,
  fix: LocationFix,
  nowMs: number,
): GuidanceSession {
  const session = { ...previousSession, fix, lastFixAt: nowMs };
  if (fix.accuracyM > MAX_TRACKING_ACCURACY_M) return session;

  const step = itinerary.steps[session.stepIndex];
  const match = matchFix(step.path, fix, session.progress.minRemainingM);
  const stepIndex = findStepIndex(itinerary, session, fix, match);
  const isOnLaterStep = stepIndex > session.stepIndex;
  if (isOnLaterStep && !session.manualOverride) {
    return advanceToStep(itinerary, { ...session, lastOnLegAt: nowMs }, stepIndex, fix);
  }

  return {
    ...session,
    lastOnLegAt: isOnPath(match) ? nowMs : session.lastOnLegAt,
    progress: match ? updateProgress(step, session.progress, match) : session.progress,
    deviation: isOnLaterStep ? null : updateDeviation(step, session, fix, match),
    isAlighting: session.isAlighting && !hasLeftDropOffOnFoot(step, fix, match),
    manualOverride: updateManualOverride(step, session, fix, match),
  };
}
