import { sumBy } from '@/domain/collections';
import { estimateRideDurationMin, estimateWalkDurationMin } from '@/domain/planner/duration';
import type { WalkManeuver } from '@/domain/walking/types';

import { getManeuverOffsetsM } from './legProgress';
import { measureDistanceToEndM } from './stepAdvance';
import { getManeuvers } from './steps';
import type { GuidanceSession, Itinerary, Step } from './types';

export interface NextManeuver {
  maneuver: WalkManeuver;
  /** The distance to the turn; for a departure, the distance to walk in its direction. */
  distanceM: number;
}

export interface TripProgress {
  remainingM: number;
  remainingMin: number;
  /** From 0 to 1, by distance. */
  completedFraction: number;
}

/** Returns the distance to the end of the step's leg: along it, or direct while off it. */
export function getLegRemainingM(step: Step, session: GuidanceSession): number {
  const { deviation, fix, progress } = session;
  const directDistanceM = deviation && fix ? measureDistanceToEndM(step, fix) : null;
  switch (step.kind) {
    case 'wait':
      return step.path.lengthM - progress.initialOffsetM;
    case 'feeder':
    case 'walk':
    case 'ride':
      return directDistanceM ?? progress.remainingM;
    case 'arrival':
      return directDistanceM ?? 0;
  }
}

/** Returns null off the leg, after the last turn, and on a step without maneuvers. */
export function findNextManeuver(step: Step, session: GuidanceSession): NextManeuver | null {
  const { maneuverIndex, remainingM } = session.progress;
  const maneuver = getManeuvers(step).at(maneuverIndex);
  if (!maneuver || session.deviation) return null;

  const targetOffsetM =
    maneuver.turn === 'depart' ? maneuver.distanceM : getManeuverOffsetsM(step)[maneuverIndex];
  const offsetM = step.path.lengthM - remainingM;
  return { maneuver, distanceM: Math.max(0, targetOffsetM - offsetM) };
}

function estimateStepDurationMin(step: Step, remainingM: number): number {
  switch (step.kind) {
    case 'feeder':
      return estimateRideDurationMin(remainingM);
    case 'walk':
    case 'arrival':
      return estimateWalkDurationMin(remainingM);
    case 'wait':
      return estimateRideDurationMin(remainingM);
    case 'ride': {
      const elapsedWaitMin = estimateRideDurationMin(0);
      return estimateRideDurationMin(remainingM) - elapsedWaitMin;
    }
  }
}

export function getTripProgress(itinerary: Itinerary, session: GuidanceSession): TripProgress {
  const step = itinerary.steps[session.stepIndex];
  const legRemainingM = getLegRemainingM(step, session);
  const laterLegs = itinerary.option.legs.slice(step.legIndex + 1);
  const completedM = step.tripOffsetM + Math.max(0, step.path.lengthM - legRemainingM);
  return {
    remainingM: legRemainingM + sumBy(laterLegs, (leg) => leg.distanceM),
    remainingMin:
      estimateStepDurationMin(step, legRemainingM) + sumBy(laterLegs, (leg) => leg.durationMin),
    completedFraction: completedM / itinerary.lengthM,
  };
}
