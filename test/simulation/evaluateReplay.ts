import { buildItinerary } from '@/domain/guidance/itinerary';
import { getActivity } from '@/domain/guidance/steps';
import { getRideLegs } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';

import { replayFixes, type ReplayFrame } from './replayFixes';
import type { TripSample } from './simulateTrip';

/** The alert distance, less four standard deviations of the position noise. */
const ALERT_RANGE_M = 240;

type Frame = ReplayFrame<TripSample>;

export interface ReplayOutcome {
  /** The trip ended, and each ride's wait and drop-off were announced once and in order. */
  isComplete: boolean;
  hasFalseWarning: boolean;
  /** A ride had a fix in alert range, but no alert before its drop-off. */
  hasLateAlert: boolean;
}

function listAnnouncements(frames: Frame[]): string[] {
  return frames.flatMap(({ step, cues }, frameIndex) => {
    const isNewStep = frameIndex === 0 || cues.includes('step');
    return [
      ...(cues.includes('getOff') ? [`alight ${step.previousRide?.legIndex}`] : []),
      ...(isNewStep && getActivity(step) === 'waiting' ? [`board ${step.legIndex}`] : []),
    ];
  });
}

function isAlertLate(frames: Frame[], legIndex: number): boolean {
  const rideFrames = frames.filter(({ fix }) => fix.legIndex === legIndex && fix.remainingM > 0);
  const hasFixInRange = rideFrames.some(({ fix }) => fix.remainingM <= ALERT_RANGE_M);
  const hasAlert = rideFrames.some(
    ({ step, cues }) =>
      (cues.includes('getReady') && step.legIndex === legIndex) ||
      (cues.includes('getOff') && step.previousRide?.legIndex === legIndex),
  );
  return hasFixInRange && !hasAlert;
}

/** Replays the `fixes` of a rider who follows `option`, and compares guidance with the truth. */
export function evaluateReplay(option: TripOption, fixes: TripSample[]): ReplayOutcome {
  const frames = replayFixes(buildItinerary(option), fixes);
  const rideIndexes = getRideLegs(option).map((ride) => option.legs.indexOf(ride));
  const expectedAnnouncements = rideIndexes.flatMap((index) => [
    `board ${index}`,
    `alight ${index}`,
  ]);
  return {
    isComplete:
      frames[frames.length - 1].session.state === 'ended' &&
      listAnnouncements(frames).join() === expectedAnnouncements.join(),
    hasFalseWarning: frames.some(({ session }) => session.deviation !== null),
    hasLateAlert: rideIndexes.some((legIndex) => isAlertLate(frames, legIndex)),
  };
}
