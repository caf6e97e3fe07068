import type { Side } from '@/domain/geo/compass';
import { isCorner, measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';
import type { StreetMap } from '@/domain/mapPack/types';

import type { WalkSection } from '../streets/pathSections';
import type { TurnKind } from '../types';

/** A shorter step, such as the offset of a staggered crossing, gets no instruction. */
const MIN_STREET_STEP_M = 18;
/** The way between a door and the street in front of it needs no instruction. */
const MIN_OFF_STREET_STEP_M = 35;

/** Directions are measured over this length, so that a rounded corner reads as one turn. */
const BEARING_BASELINE_M = 30;

const MAX_STRAIGHT_DEG = 30;
const MAX_SLIGHT_TURN_DEG = 55;
const MAX_TURN_DEG = 160;

/** A part of a walk that stays on one street and has no corner. */
export interface ManeuverStep {
  /** Null off the streets. */
  streetIndex: number | null;
  streetName: string | null;
  points: PlanarPoint[];
  /** Distance from the start of the walk. */
  startM: number;
  distanceM: number;
}

export function splitIntoSteps(streetMap: StreetMap, sections: WalkSection[]): ManeuverStep[] {
  const { project } = streetMap.network.projection;
  const steps: ManeuverStep[] = [];
  let step: ManeuverStep | undefined;
  let position = project(sections[0].points[0]);

  for (const { streetIndex, points } of sections) {
    for (let index = 1; index < points.length; index++) {
      const next = project(points[index]);
      const lengthM = measurePlanarDistanceM(position, next);
      if (step && lengthM === 0) continue;
      if (
        step?.streetIndex !== streetIndex ||
        isCorner(step.points[step.points.length - 2], position, next, MAX_STRAIGHT_DEG)
      ) {
        const streetName = streetIndex === null ? null : streetMap.getStreetLabel(streetIndex).name;
        const startM = step ? step.startM + step.distanceM : 0;
        step = { streetIndex, streetName, points: [position], startM, distanceM: 0 };
        steps.push(step);
      }
      step.points.push(next);
      step.distanceM += lengthM;
      position = next;
    }
  }
  return steps;
}

/** Returns the steps that may need an instruction, at least one. */
export function selectSignificantSteps(steps: ManeuverStep[]): ManeuverStep[] {
  const selectedSteps: ManeuverStep[] = [];
  let skippedSteps: ManeuverStep[] = [];
  for (const step of steps) {
    if (step.distanceM < (step.streetIndex === null ? MIN_OFF_STREET_STEP_M : MIN_STREET_STEP_M)) {
      skippedSteps.push(step);
      continue;
    }
    // Two quick turns to one side would otherwise read as a U-turn on the same street.
    const previous = selectedSteps.at(-1);
    if (
      previous &&
      skippedSteps.length > 0 &&
      classifyTurn(previous.points, step.points) === 'uTurn'
    ) {
      selectedSteps.push(findLongestStep(skippedSteps));
    }
    selectedSteps.push(step);
    skippedSteps = [];
  }
  return selectedSteps.length > 0 ? selectedSteps : [findLongestStep(steps)];
}

function findLongestStep(steps: ManeuverStep[]): ManeuverStep {
  return steps.reduce((longest, step) => (step.distanceM > longest.distanceM ? step : longest));
}

/** Returns the bearing from the first of `points` to the point a baseline further along them. */
export function measureInitialBearingDeg(points: PlanarPoint[]): number {
  let deltaX = 0;
  let deltaY = 0;
  let remainingM = BEARING_BASELINE_M;
  for (let index = 1; index < points.length && remainingM > 0; index++) {
    const lengthM = measurePlanarDistanceM(points[index - 1], points[index]);
    const fraction = Math.min(1, remainingM / lengthM);
    deltaX += (points[index].x - points[index - 1].x) * fraction;
    deltaY += (points[index].y - points[index - 1].y) * fraction;
    remainingM -= lengthM;
  }
  return (Math.atan2(deltaX, deltaY) * 180) / Math.PI;
}

/** Classifies the change of direction between the end of `before` and the start of `after`. */
export function classifyTurn(before: PlanarPoint[], after: PlanarPoint[]): TurnKind {
  const backwardBearingDeg = measureInitialBearingDeg(before.slice().reverse());
  const clockwiseDeg = ((measureInitialBearingDeg(after) - backwardBearingDeg + 360) % 360) - 180;
  const magnitudeDeg = Math.abs(clockwiseDeg);
  if (magnitudeDeg <= MAX_STRAIGHT_DEG) return 'straight';
  if (magnitudeDeg <= MAX_SLIGHT_TURN_DEG) return clockwiseDeg > 0 ? 'slightRight' : 'slightLeft';
  if (magnitudeDeg <= MAX_TURN_DEG) return clockwiseDeg > 0 ? 'right' : 'left';
  return 'uTurn';
}

export function getTurnSide(turn: TurnKind): Side | null {
  if (turn === 'left' || turn === 'slightLeft') return 'left';
  return turn === 'right' || turn === 'slightRight' ? 'right' : null;
}
