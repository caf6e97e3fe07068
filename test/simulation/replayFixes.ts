import type { LocationFix } from '@/domain/geo/locationFix';
import { findCues, type Cue } from '@/domain/guidance/cues';
import { createSession, reduceSession } from '@/domain/guidance/session';
import type { GuidanceEvent, GuidanceSession, Itinerary, Step } from '@/domain/guidance/types';

export interface ReplayFrame<Fix> {
  fix: Fix;
  session: GuidanceSession;
  /** The tracked step. */
  step: Step;
  cues: Cue[];
}

export interface ReplayOptions {
  startSession?: typeof createSession;
  /** Returns the buttons that the rider presses before the next fix. */
  getButtonEvents?: () => GuidanceEvent[];
}

/** Runs guidance over `fixes`, each at its own timestamp, and returns the state after each. */
export function replayFixes<Fix extends LocationFix>(
  itinerary: Itinerary,
  fixes: Fix[],
  { startSession = createSession, getButtonEvents }: ReplayOptions = {},
): ReplayFrame<Fix>[] {
  let session = startSession(itinerary, fixes[0].timestampMs);

  function dispatchEvent(event: GuidanceEvent): Cue[] {
    const previousSession = session;
    session = reduceSession(itinerary, session, event);
    return session === previousSession ? [] : findCues(previousSession, session);
  }

  return fixes.map((fix) => {
    const nowMs = fix.timestampMs;
    const cues = (getButtonEvents?.().flatMap(dispatchEvent) ?? []).concat(
      dispatchEvent({ type: 'tick', nowMs }),
      dispatchEvent({ type: 'fix', fix, nowMs }),
    );
    return { fix, session, step: itinerary.steps[session.trackedStepIndex], cues };
  });
}
