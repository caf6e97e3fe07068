import { isDropOffNear } from './legProgress';
import type { Deviation, GuidanceSession, Itinerary } from './types';

/** A change that the rider is told about by voice, vibration or screen reader. */
export type Cue = 'getOff' | 'step' | 'maneuver' | 'getReady' | 'signalLost' | Deviation;

/** Returns the cues for the change from `previous` to `current`, in speaking order. */
export function findCues(
  { steps }: Itinerary,
  previous: GuidanceSession | null,
  current: GuidanceSession,
): Cue[] {
  if (!previous) return ['step'];

  const step = steps[current.stepIndex];
  const isNewStep = current.stepIndex !== previous.stepIndex;
  const wasDropOffNear = !isNewStep && isDropOffNear(step, previous.progress);

  const cues: Cue[] = [];
  if (current.isAlighting && current.alightedAt !== previous.alightedAt) cues.push('getOff');
  if (isNewStep) cues.push('step');
  else if (current.progress.maneuverIndex > previous.progress.maneuverIndex) cues.push('maneuver');
  if (isDropOffNear(step, current.progress) && !wasDropOffNear) cues.push('getReady');
  if (current.deviation && current.deviation !== previous.deviation) cues.push(current.deviation);
  if (current.state === 'signalLost' && previous.state !== 'signalLost') cues.push('signalLost');
  return cues;
}
