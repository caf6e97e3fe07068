import type { LocationFix } from '@/domain/geo/locationFix';

import { createProgress } from './legProgress';
import { isOnPath, matchFix } from './matchFix';
import { measureDistanceToEndM } from './stepAdvance';
import { MAX_TRACKING_ACCURACY_M, OFF_ROUTE_DISTANCE_M } from './thresholds';
import type { GuidanceSession, Itinerary } from './types';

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
