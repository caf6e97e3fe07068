import { sumBy } from '@/domain/collections';
import { toCompassDirection } from '@/domain/geo/compass';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';

import type { WalkSection } from '../streets/pathSections';
import type { WalkContext } from '../streets/walkContext';
import type { TurnKind, WalkManeuver } from '../types';
import {
  classifyTurn,
  measureInitialBearingDeg,
  selectSignificantSteps,
  splitIntoSteps,
  type ManeuverStep,
} from './steps';

const MAX_TURN_LANDMARK_DISTANCE_M = 50;
/** A landmark this close to the start is the place being left, which does not locate a turn. */
const MIN_LANDMARK_DISTANCE_FROM_START_M = 15;

interface Turn {
  kind: TurnKind;
  /** The step that follows the turn. */
  step: ManeuverStep;
}

/** Returns the instructions of a walk. Their distances add up to its rounded length. */
export function buildManeuvers(context: WalkContext, sections: WalkSection[]): WalkManeuver[] {
  const steps = splitIntoSteps(context.streetMap, sections);
  const turns = listTurns(selectSignificantSteps(steps));
  const turnOffsetsM = turns.map(({ kind, step }) => (kind === 'depart' ? 0 : step.startM));
  const boundariesM = [...turnOffsetsM, sumBy(steps, (step) => step.distanceM)].map(Math.round);
  const landmarkNames = turns.map((turn) => findLandmarkName(context, turn, sections[0].points[0]));

  return turns.map(({ kind, step }, index) => ({
    turn: kind,
    heading: toCompassDirection(measureInitialBearingDeg(step.points)),
    streetName: step.streetName,
    landmarkName: landmarkNames[index] === landmarkNames[index - 1] ? null : landmarkNames[index],
    distanceM: boundariesM[index + 1] - boundariesM[index],
  }));
}

/** Lists the changes of direction and of street name. A street's own gentle bends are neither. */
function listTurns(steps: ManeuverStep[]): Turn[] {
  const turns: Turn[] = [{ kind: 'depart', step: steps[0] }];
  for (let index = 1; index < steps.length; index++) {
    const previous = steps[index - 1];
    const step = steps[index];
    const kind = classifyTurn(previous.points, step.points);
    const isNamed = step.streetName !== null;
    const hasNewName = isNamed && step.streetName !== turns[turns.length - 1].step.streetName;
    const isSlight = kind === 'slightLeft' || kind === 'slightRight';
    const isBend = isSlight && step.streetIndex === previous.streetIndex;
    if (hasNewName || !(kind === 'straight' || isBend)) turns.push({ kind, step });
  }
  return turns;
}

function findLandmarkName(context: WalkContext, turn: Turn, walkStart: LatLng): string | null {
  if (turn.kind === 'depart') return null;
  const corner = context.streetMap.network.projection.unproject(turn.step.points[0]);
  const landmark = context.landmarkIndex.findLandmark(corner, MAX_TURN_LANDMARK_DISTANCE_M);
  if (!landmark) return null;
  const distanceFromStartM = measureDistanceM(walkStart, toLatLng(landmark));
  return distanceFromStartM >= MIN_LANDMARK_DISTANCE_FROM_START_M ? landmark.name : null;
}
