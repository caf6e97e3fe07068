import { sumBy } from '@/domain/collections';
import { toCompassDirection } from '@/domain/geo/compass';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { StreetMap } from '@/domain/mapPack/types';
import { getShortName } from '@/domain/places/landmarkIndex';

import type { WalkSection } from '../streets/pathSections';
import type { WalkContext } from '../streets/walkContext';
import type { TurnKind, TurnReference, WalkManeuver } from '../types';
import { findDepartureReference } from './departure';
import {
  classifyRoadAhead,
  countSideStreets,
  listJunctions,
  sliceJunctions,
  type Junction,
} from './junctions';
import {
  classifyTurn,
  getTurnSide,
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
  reference: TurnReference | null;
}

/**
 * Returns the instructions of a walk. Their distances add up to its rounded length.
 * `vehicleBearingDeg` is the direction of the vehicle that the walker has just left, if any.
 */
export function buildManeuvers(
  context: WalkContext,
  sections: WalkSection[],
  vehicleBearingDeg: number | null = null,
): WalkManeuver[] {
  const steps = splitIntoSteps(context.streetMap, sections);
  const junctions = listJunctions(context.streetMap, sections);
  const turns = listTurns(context.streetMap, selectSignificantSteps(steps), junctions);
  const turnOffsetsM = turns.map(({ kind, step }) => (kind === 'depart' ? 0 : step.startM));
  const boundariesM = [...turnOffsetsM, sumBy(steps, (step) => step.distanceM)].map(Math.round);
  const landmarkNames = turns.map((turn) => findLandmarkName(context, turn, sections[0].points[0]));
  const [walkEnd] = steps[steps.length - 1].points.slice(-1);
  const departureReference = findDepartureReference(context, {
    firstStep: steps[0],
    step: turns[0].step,
    end: context.streetMap.network.projection.unproject(turns.at(1)?.step.points[0] ?? walkEnd),
    endM: boundariesM[1],
    reachesRoad: sections.some(({ streetIndex }) => streetIndex !== null),
    junctions,
    vehicleBearingDeg,
  });

  return turns.map(({ kind, step, reference }, index) => ({
    turn: kind,
    heading: toCompassDirection(measureInitialBearingDeg(step.points)),
    streetName: step.streetName,
    landmarkName: landmarkNames[index] === landmarkNames[index - 1] ? null : landmarkNames[index],
    reference: kind === 'depart' ? departureReference : reference,
    distanceM: boundariesM[index + 1] - boundariesM[index],
  }));
}

/** Lists the changes of direction and of street name. A road's own gentle bends are neither. */
function listTurns(streetMap: StreetMap, steps: ManeuverStep[], junctions: Junction[]): Turn[] {
  const turns: Turn[] = [{ kind: 'depart', step: steps[0], reference: null }];
  for (let index = 1; index < steps.length; index++) {
    const [previous, step] = [steps[index - 1], steps[index]];
    const lastTurnStep = turns[turns.length - 1].step;
    const kind = classifyTurn(previous.points, step.points);
    const junction = sliceJunctions(
      junctions,
      previous.startM + previous.distanceM,
      step.startM,
    ).at(0);

    const hasNewName = step.streetName !== null && step.streetName !== lastTurnStep.streetName;
    const isSlight = kind === 'slightLeft' || kind === 'slightRight';
    const isBend = isSlight && (!junction || step.streetIndex === previous.streetIndex);
    const joinsRoad = previous.streetIndex === null && step.streetIndex !== null;
    if (!hasNewName && !joinsRoad && (kind === 'straight' || isBend)) continue;

    const approach = { previous, junction, junctions, startM: lastTurnStep.startM };
    turns.push({ kind, step, reference: findTurnReference(streetMap, kind, step, approach) });
  }
  return turns;
}

/** The part of a walk between one instruction and the next turn. */
interface TurnApproach {
  /** The step before the turn. */
  previous: ManeuverStep;
  /** The junction at the turn, if there is one. */
  junction: Junction | undefined;
  junctions: Junction[];
  startM: number;
}

function findTurnReference(
  streetMap: StreetMap,
  kind: TurnKind,
  { streetIndex, startM: turnOffsetM }: ManeuverStep,
  { previous, junction, junctions, startM }: TurnApproach,
): TurnReference | null {
  if (streetIndex === null) return { kind: 'leaveRoad' };
  if (previous.streetIndex === null) return { kind: 'joinRoad' };
  const side = getTurnSide(kind);
  if (!side) return null;

  const { roadClass } = streetMap.getStreetLabel(streetIndex);
  const range = { startM, endM: junction?.offsetM ?? turnOffsetM };
  return {
    kind: 'sideStreet',
    ordinal: countSideStreets(junctions, range, side, roadClass) + 1,
    roadAhead: classifyRoadAhead(junction, side),
  };
}

function findLandmarkName(context: WalkContext, turn: Turn, walkStart: LatLng): string | null {
  if (turn.kind === 'depart') return null;
  const corner = context.streetMap.network.projection.unproject(turn.step.points[0]);
  const match = context.landmarkIndex
    .findMatches(corner, MAX_TURN_LANDMARK_DISTANCE_M)
    .find(
      ({ landmark }) =>
        measureDistanceM(walkStart, toLatLng(landmark)) >= MIN_LANDMARK_DISTANCE_FROM_START_M,
    );
  return match ? getShortName(match.landmark) : null;
}
