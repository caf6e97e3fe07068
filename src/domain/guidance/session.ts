import { applyFix, enterStep } from './applyFix';
import { createProgress } from './legProgress';
import { getActivity } from './steps';
import { SIGNAL_TIMEOUT_MS } from './thresholds';
import type { Guidance, GuidanceEvent, GuidanceSession, Itinerary, Step } from './types';

const ALIGHTING_TIMEOUT_MS = 30_000;

export function createSession({ option, steps }: Itinerary, nowMs: number): GuidanceSession {
  return {
    optionId: option.id,
    stepIndex: 0,
    state: 'active',
    lastFixAt: nowMs,
    fix: null,
    lastOnLegAt: null,
    progress: createProgress(steps[0], null),
    deviation: null,
    alightedAt: null,
    isAlighting: false,
    manualOverride: null,
  };
}

export function getCurrentStep({ itinerary, session }: Guidance): Step {
  return itinerary.steps[session.stepIndex];
}

function expireAlighting(session: GuidanceSession, nowMs: number): GuidanceSession {
  const { isAlighting, alightedAt } = session;
  const hasExpired = alightedAt !== null && nowMs - alightedAt >= ALIGHTING_TIMEOUT_MS;
  return isAlighting && hasExpired ? { ...session, isAlighting: false } : session;
}

function applyEvent(
  itinerary: Itinerary,
  session: GuidanceSession,
  event: GuidanceEvent,
): GuidanceSession {
  const { stepIndex } = session;
  switch (event.type) {
    case 'fix':
      return applyFix(itinerary, session, event.fix, event.nowMs);
    case 'tick':
      return expireAlighting(session, event.nowMs);
    case 'trackingStart':
      return { ...session, lastFixAt: event.nowMs, lastOnLegAt: null };
    case 'next':
      if (stepIndex === itinerary.steps.length - 1) return session;
      return enterStep(itinerary, session, stepIndex + 1);
    case 'previous':
      if (stepIndex === 0) return session;
      return {
        ...enterStep(itinerary, session, stepIndex - 1),
        lastOnLegAt: null,
        manualOverride: { origin: null },
      };
  }
}

function deriveState(
  { steps }: Itinerary,
  session: GuidanceSession,
  event: GuidanceEvent,
): GuidanceSession['state'] {
  if (getActivity(steps[session.stepIndex]) === 'arrived')
    return session.deviation ? 'offRoute' : 'ended';

  const isSignalLost =
    'nowMs' in event
      ? event.nowMs - session.lastFixAt >= SIGNAL_TIMEOUT_MS
      : session.state === 'signalLost';
  if (isSignalLost) return 'signalLost';
  return session.deviation ? 'offRoute' : 'active';
}

/** The guidance state machine. Returns `session` itself when `event` changes nothing. */
export function reduceSession(
  itinerary: Itinerary,
  session: GuidanceSession,
  event: GuidanceEvent,
): GuidanceSession {
  const nextSession = applyEvent(itinerary, session, event);
  const state = deriveState(itinerary, nextSession, event);
  if (state === nextSession.state) return nextSession;
  return { ...nextSession, state, fix: state === 'signalLost' ? null : nextSession.fix };
}
