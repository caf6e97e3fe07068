import { toCompassDirection } from '@/domain/geo/compass';

import type { WalkSection } from '../streets/pathSections';
import type { WalkContext } from '../streets/walkContext';
import type { TurnKind, WalkManeuver } from '../types';
import { groupSections, type WalkStep } from './steps';
import { classifyTurn, measureInitialBearingDeg } from './turns';

/** A shorter step, such as the offset of a staggered crossing, gets no instruction. */
const MIN_STREET_STEP_M = 18;
/** The way between a door and the street in front of it needs no instruction. */
const MIN_OFF_STREET_STEP_M = 35;
const MAX_TURN_LANDMARK_DISTANCE_M = 50;

/** Returns the instructions of a walk. Their distances add up to its rounded length. */
export function buildManeuvers(context: WalkContext, sections: WalkSection[]): WalkManeuver[] {
  const steps = groupSections(context.streetMap, sections);
  const announcedSteps = selectAnnouncedSteps(steps);

  const maneuvers: WalkManeuver[] = [];
  let previousStep: WalkStep | null = null;
  let maneuverStartM = 0;
  let walkedM = 0;
  for (const step of steps) {
    if (announcedSteps.includes(step)) {
      const turn = previousStep ? classifyTurn(previousStep.points, step.points) : 'depart';
      if (!continuesManeuver(maneuvers[maneuvers.length - 1], turn, step)) {
        maneuverStartM = previousStep ? Math.round(walkedM) : 0;
        maneuvers.push(createManeuver(context, turn, step));
      }
      previousStep = step;
    }
    walkedM += step.distanceM;
    if (previousStep) {
      maneuvers[maneuvers.length - 1].distanceM = Math.round(walkedM) - maneuverStartM;
    }
  }
  return maneuvers;
}

function selectAnnouncedSteps(steps: WalkStep[]): WalkStep[] {
  const longSteps = steps.filter(
    ({ streetIndex, distanceM }) =>
      distanceM >= (streetIndex === null ? MIN_OFF_STREET_STEP_M : MIN_STREET_STEP_M),
  );
  if (longSteps.length > 0) return longSteps;
  return [steps.reduce((longest, step) => (step.distanceM > longest.distanceM ? step : longest))];
}

function continuesManeuver(maneuver: WalkManeuver, turn: TurnKind, step: WalkStep): boolean {
  return (
    turn === 'straight' && (step.streetName === null || step.streetName === maneuver.streetName)
  );
}

function createManeuver(context: WalkContext, turn: TurnKind, step: WalkStep): WalkManeuver {
  const corner = context.streetMap.network.projection.unproject(step.points[0]);
  const landmark =
    turn === 'depart'
      ? null
      : context.landmarkIndex.findLandmark(corner, MAX_TURN_LANDMARK_DISTANCE_M);
  return {
    turn,
    heading: toCompassDirection(measureInitialBearingDeg(step.points)),
    streetName: step.streetName,
    landmarkName: landmark?.name ?? null,
    distanceM: 0,
  };
}
