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

interface ReplayOptions<Fix> {
  startSession?: typeof createSession;
  /** Returns the buttons that the rider presses just before `fix`. */
  getButtonEvents?: (fix: Fix) => GuidanceEvent[];
}

/** Runs guidance over `fixes`, each at its own timestamp, and returns the state after each. */
export function replayFixes<Fix extends LocationFix>(
  itinerary: Itinerary,
  fixes: Fix[],
  { startSession = createSession, getButtonEvents }: ReplayOptions<Fix> = {},
): ReplayFrame<Fix>[] {
  let session = startSession(itinerary, fixes[0].timestampMs);
  return fixes.map((fix) => {
    const nowMs = fix.timestampMs;
    const events: GuidanceEvent[] = [
      ...(getButtonEvents?.(fix) ?? []),
      { type: 'tick', nowMs },
      { type: 'fix', fix, nowMs },
    ];
    const cues = events.flatMap((event) => {
      const previousSession = session;
      session = reduceSession(itinerary, session, event);
      return findCues(itinerary, previousSession, session);
    });
    return { fix, session, step: itinerary.steps[session.trackedStepIndex], cues };
  });
}
