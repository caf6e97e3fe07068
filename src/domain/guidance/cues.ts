import { isOverrun } from './deviation';
import type { Deviation, GuidanceSession } from './types';

/** A change that the rider is told about by voice, vibration or screen reader. */
export type Cue = 'getOff' | 'step' | 'maneuver' | 'getReady' | 'signalLost' | Deviation;

/** A warning that rests on an unconfirmed position is shown, but not announced. */
function getConfirmedDeviation({ fix, deviation }: GuidanceSession): Deviation | null {
  return fix?.isConfirmed ? deviation : null;
}

/** Returns the cues that follow from the rider's movement within a step. */
export function findTrackingCues(previous: GuidanceSession, current: GuidanceSession): Cue[] {
  const isSameStep = current.trackedStepIndex === previous.trackedStepIndex;
  const wasDropOffNear = isSameStep && previous.progress.isDropOffNear;
  const isNewManeuver =
    isSameStep && current.progress.maneuverIndex > previous.progress.maneuverIndex;
  const deviation = getConfirmedDeviation(current);
  // A rider who has left the wrong jeep needs the way back rather than another warning.
  const isReturning = deviation === 'offLeg' && isOverrun(previous.deviation);

  const cues: Cue[] = [];
  if (isReturning || (isNewManeuver && !deviation)) cues.push('maneuver');
  if (current.progress.isDropOffNear && !wasDropOffNear) cues.push('getReady');
  if (deviation && !isReturning && deviation !== getConfirmedDeviation(previous))
    cues.push(deviation);
  return cues;
}

/** Returns the cues for the change from `previous` to `current`, in speaking order. */
export function findCues(previous: GuidanceSession | null, current: GuidanceSession): Cue[] {
  if (current.isLocating) return [];
  if (!previous) return ['step'];

  const trackingCues = findTrackingCues(previous, current);
  const isNewTrackedStep = current.trackedStepIndex !== previous.trackedStepIndex;
  const isNewShownStep = current.stepIndex !== previous.stepIndex;
  const isLocated = previous.isLocating && current.fix !== null;

  const cues: Cue[] = [];
  if (current.isAlighting && current.alightedAt !== previous.alightedAt) cues.push('getOff');
  // An alert that brings the screen back from another step is not delayed by repeating the step.
  if ((isLocated || isNewShownStep) && (isNewTrackedStep || trackingCues.length === 0))
    cues.push('step');
  cues.push(...trackingCues);
  if (current.state === 'signalLost' && !previous.signalProblem) cues.push('signalLost');
  return cues;
}
