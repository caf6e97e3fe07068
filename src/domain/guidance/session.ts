import { measureDistanceM } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';

import { findTrackingCues } from './cues';
import { createFixFilter, filterFix, findOverdueOutlier } from './fixFilter';
import { createProgress } from './legProgress';
import type { Position } from './position';
import { getActivity, isRideStep } from './steps';
import { SIGNAL_TIMEOUT_S } from './thresholds';
import { confirmTransfer, showUnconfirmedPosition, trackPosition } from './tracking';
import type { Guidance, GuidanceEvent, GuidanceSession, Itinerary, Step } from './types';

const SIGNAL_TIMEOUT_MS = SIGNAL_TIMEOUT_S * 1000;
const ALIGHTING_TIMEOUT_MS = 30_000;

/** The screen returns to the tracked step this far from where the rider chose another. */
const PREVIEW_RADIUS_M = 200;

export function createSession({ option, steps }: Itinerary, nowMs: number): GuidanceSession {
  return {
    optionId: option.id,
    state: 'active',
    stepIndex: 0,
    previewOrigin: null,
    filter: createFixFilter(nowMs),
    fix: null,
    lastRawFixAt: null,
    lastFixAt: nowMs,
    signalProblem: null,
    isLocating: false,
    trackedStepIndex: 0,
    progress: createProgress(steps[0]),
    searchRange: { minStepIndex: 0, maxTripOffsetM: Infinity, isStepConfirmed: false },
    deviation: null,
    overrunM: 0,
    dropOff: null,
    alightedAt: null,
    isAlighting: false,
  };
}

/** Creates the session of a trip that is under way. It says nothing until it has found the rider. */
export function createResumedSession(itinerary: Itinerary, nowMs: number): GuidanceSession {
  return { ...createSession(itinerary, nowMs), isLocating: true };
}

/** Returns the step on screen. */
export function getCurrentStep({ itinerary, session }: Guidance): Step {
  return itinerary.steps[session.stepIndex];
}

function hasRideAhead({ steps }: Itinerary, session: GuidanceSession): boolean {
  return steps.slice(session.trackedStepIndex).some(isRideStep);
}

/** Tracks the rider, and shows their step unless they chose another and nothing has happened. */
function applyPosition(
  itinerary: Itinerary,
  previous: GuidanceSession,
  position: Position,
): GuidanceSession {
  const isEndedManually =
    previous.state === 'ended' && previous.stepIndex !== previous.trackedStepIndex;
  if (isEndedManually && !hasRideAhead(itinerary, previous)) return { ...previous, fix: position };

  const session = position.isConfirmed
    ? trackPosition(itinerary, previous, position)
    : showUnconfirmedPosition(itinerary, previous, position);
  if (session.stepIndex === session.trackedStepIndex) return session;

  const previewOrigin = session.previewOrigin ?? position.point;
  const isPreviewOver =
    session.trackedStepIndex !== previous.trackedStepIndex ||
    findTrackingCues(previous, session).length > 0 ||
    measureDistanceM(previewOrigin, position.point) > PREVIEW_RADIUS_M;
  return isPreviewOver
    ? { ...session, stepIndex: session.trackedStepIndex }
    : { ...session, previewOrigin };
}

function applyFix(
  itinerary: Itinerary,
  previous: GuidanceSession,
  fix: LocationFix,
  nowMs: number,
): GuidanceSession {
  const { filter, position, isSignalUsable } = filterFix(previous.filter, fix, nowMs);
  const lastFixAt = isSignalUsable ? nowMs : previous.lastFixAt;
  const session = { ...previous, filter, lastRawFixAt: nowMs, lastFixAt };
  return position ? applyPosition(itinerary, session, position) : session;
}

function applyTick(itinerary: Itinerary, session: GuidanceSession, nowMs: number): GuidanceSession {
  const position = session.signalProblem ? null : findOverdueOutlier(session.filter, nowMs);
  const isNewPosition = position !== null && position.timeS !== session.fix?.timeS;
  return isNewPosition ? applyPosition(itinerary, session, position) : session;
}

function showStep(
  { steps }: Itinerary,
  session: GuidanceSession,
  stepIndex: number,
): GuidanceSession {
  const hasArrived = session.state === 'ended' && session.stepIndex === session.trackedStepIndex;
  const isShown = stepIndex === session.stepIndex && !session.isLocating;
  if (hasArrived || !steps[stepIndex] || isShown) return session;
  return { ...session, stepIndex, previewOrigin: null, isAlighting: false, isLocating: false };
}

function applyEvent(
  itinerary: Itinerary,
  session: GuidanceSession,
  event: GuidanceEvent,
): GuidanceSession {
  switch (event.type) {
    case 'fix':
      return applyFix(itinerary, session, event.fix, event.nowMs);
    case 'tick':
      return applyTick(itinerary, session, event.nowMs);
    case 'trackingStart': {
      const filter = { ...session.filter, track: [], candidateTrack: [] };
      return { ...session, filter, lastFixAt: event.nowMs };
    }
    case 'next':
      return showStep(itinerary, session, session.stepIndex + 1);
    case 'previous':
      return showStep(itinerary, session, session.stepIndex - 1);
    case 'confirmTransfer':
      return confirmTransfer(itinerary, session);
    case 'showStep':
      return showStep(itinerary, session, event.stepIndex);
  }
}

function findSignalProblem(
  { lastFixAt, lastRawFixAt }: GuidanceSession,
  nowMs: number,
): GuidanceSession['signalProblem'] {
  if (nowMs - lastFixAt < SIGNAL_TIMEOUT_MS) return null;
  return lastRawFixAt !== null && nowMs - lastRawFixAt < SIGNAL_TIMEOUT_MS ? 'weak' : 'lost';
}

function applyTimeouts(session: GuidanceSession, nowMs: number): GuidanceSession {
  const signalProblem = findSignalProblem(session, nowMs);
  const isAlighting =
    session.isAlighting && nowMs - (session.alightedAt ?? 0) < ALIGHTING_TIMEOUT_MS;
  if (signalProblem === session.signalProblem && isAlighting === session.isAlighting)
    return session;
  return signalProblem
    ? { ...session, signalProblem, isAlighting, fix: null, isLocating: false }
    : { ...session, signalProblem, isAlighting };
}

function deriveState(itinerary: Itinerary, session: GuidanceSession): GuidanceSession['state'] {
  if (getActivity(itinerary.steps[session.stepIndex]) === 'arrived') {
    if (session.deviation === 'pastDropOff' && session.fix) return 'offRoute';
    // Looking ahead to the arrival must not end a trip that has alerts to come.
    if (!session.fix || !hasRideAhead(itinerary, session)) return 'ended';
  }
  if (session.signalProblem) return 'signalLost';
  return session.deviation ? 'offRoute' : 'active';
}

/** The guidance state machine. Returns `session` itself when `event` changes nothing. */
export function reduceSession(
  itinerary: Itinerary,
  session: GuidanceSession,
  event: GuidanceEvent,
): GuidanceSession {
  const updated = applyEvent(itinerary, session, event);
  const nextSession = 'nowMs' in event ? applyTimeouts(updated, event.nowMs) : updated;
  const state = deriveState(itinerary, nextSession);
  return state === nextSession.state ? nextSession : { ...nextSession, state };
}
