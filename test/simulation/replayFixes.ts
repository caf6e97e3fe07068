import type { LocationFix } from '@/domain/geo/locationFix';
import { findCues, type Cue } from '@/domain/guidance/cues';
import { createSession, reduceSession } from '@/domain/guidance/session';
import type { GuidanceSession, Itinerary, Step } from '@/domain/guidance/types';

export interface ReplayFrame<Fix> {
  fix: Fix;
  session: GuidanceSession;
  step: Step;
  cues: Cue[];
}

/** Runs guidance over `fixes`, each at its own timestamp, and returns the state after each. */
export function replayFixes<Fix extends LocationFix>(
  itinerary: Itinerary,
  fixes: Fix[],
): ReplayFrame<Fix>[] {
  let session = createSession(itinerary, 0);
  return fixes.map((fix) => {
    const previousSession = session;
    const nowMs = fix.timestampMs;
    session = reduceSession(itinerary, session, { type: 'tick', nowMs });
    session = reduceSession(itinerary, session, { type: 'fix', fix, nowMs });
    const cues = findCues(itinerary, previousSession, session);
    return { fix, session, step: itinerary.steps[session.stepIndex], cues };
  });
}
