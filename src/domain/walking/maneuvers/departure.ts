import { findMinBy } from '@/domain/collections';
import { measureTurnDeg } from '@/domain/geo/compass';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg } from '@/domain/geo/distance';
import { findStreetSegments } from '@/domain/mapPack/streetSegments';
import { getShortName } from '@/domain/places/landmarkIndex';

import type { WalkContext } from '../streets/walkContext';
import type { DepartureReference } from '../types';
import { sliceJunctions, type Junction } from './junctions';
import { classifyTurn, getTurnSide, measureInitialBearingDeg, type ManeuverStep } from './steps';

/** Anything nearer is beside the walker, and gives no direction. */
const MIN_TARGET_DISTANCE_M = 25;
const SIGHT_DISTANCES_M = { major: 300, minor: 150 };
const MAX_TARGET_ANGLE_DEG = 30;
/** A short name is likelier to be a large sign: "Jollibee" wins over the insurance office before it. */
const NAME_COST_M_PER_LETTER = 5;

/** A start nearer to the centre line than this may be on either side of the road. */
const MIN_SETBACK_M = 6;

/** A street this close to the first turn meets the walk there. */
const END_RADIUS_M = 10;

const MAX_PARALLEL_DEG = 40;

/** The part of a walk before its first turn. */
export interface Departure {
  /** The walk's very first step, which can be too short for an instruction. */
  firstStep: ManeuverStep;
  /** The step that the instruction describes. */
  step: ManeuverStep;
  /** The first turn, or the end of a walk without one, and its distance from the start. */
  end: LatLng;
  endM: number;
  /** False for a walk that stays within one compound. */
  reachesRoad: boolean;
  junctions: Junction[];
  /** The direction of the vehicle that the walker has just left, if any. */
  vehicleBearingDeg: number | null;
}

function findLandmarkInLine(
  context: WalkContext,
  { step }: Departure,
  kind: 'toward' | 'awayFrom',
): DepartureReference | null {
  const start = context.streetMap.network.projection.unproject(step.points[0]);
  const bearingDeg = measureInitialBearingDeg(step.points) + (kind === 'toward' ? 0 : 180);
  const matches = context.landmarkIndex
    .findMatches(start, SIGHT_DISTANCES_M.major)
    .filter(({ landmark, distanceM }) => {
      const turnDeg = measureTurnDeg(bearingDeg, measureBearingDeg(start, toLatLng(landmark)));
      const isInSight = landmark.isMajor || distanceM <= SIGHT_DISTANCES_M.minor;
      const isInLine = Math.abs(turnDeg) <= MAX_TARGET_ANGLE_DEG;
      return isInSight && isInLine && distanceM >= MIN_TARGET_DISTANCE_M;
    });
  if (matches.length === 0) return null;

  const best = findMinBy(
    matches,
    ({ landmark, costM }) => costM + NAME_COST_M_PER_LETTER * getShortName(landmark).length,
  );
  return { kind, name: getShortName(best.landmark) };
}

function findStreetAhead(
  { streetMap }: WalkContext,
  departure: Departure,
): DepartureReference | null {
  const { step, junctions, end, endM } = departure;
  const sightLimitM = step.startM + SIGHT_DISTANCES_M.major;
  const startM = step.startM + MIN_TARGET_DISTANCE_M;
  const crossedStreets = sliceJunctions(junctions, startM, Math.min(endM, sightLimitM)).flatMap(
    ({ unusedBranches }) => unusedBranches,
  );
  const endStreets = endM <= sightLimitM ? findStreetSegments(streetMap, end, END_RADIUS_M) : [];
  const name = [...crossedStreets, ...endStreets]
    .map((street) => street.name)
    .find((streetName) => streetName !== null && streetName !== step.streetName);
  return name ? { kind: 'toward', name } : null;
}

function relateToVehicle({ step, vehicleBearingDeg }: Departure): DepartureReference | null {
  if (vehicleBearingDeg === null) return null;
  const turnDeg = measureTurnDeg(vehicleBearingDeg, measureInitialBearingDeg(step.points));
  if (Math.abs(turnDeg) <= MAX_PARALLEL_DEG) return { kind: 'withVehicle' };
  if (Math.abs(turnDeg) >= 180 - MAX_PARALLEL_DEG) return { kind: 'againstVehicle' };
  if (step.streetIndex === null) return { kind: turnDeg > 0 ? 'nearSide' : 'farSide' };
  return { kind: turnDeg > 0 ? 'nearSideStreet' : 'farSideStreet' };
}

function relateToRoad({ firstStep, step, reachesRoad }: Departure): DepartureReference | null {
  const isSetBack = firstStep.streetIndex === null && firstStep.distanceM >= MIN_SETBACK_M;
  if (!isSetBack || !reachesRoad) return null;
  const turn = step === firstStep ? 'straight' : classifyTurn(firstStep.points, step.points);
  if (turn === 'uTurn') return null;
  const side = getTurnSide(turn);
  return side ? { kind: 'facingRoad', side } : { kind: 'towardRoad' };
}

/** Returns the most recognisable thing that gives the first direction, or null if there is none. */
export function findDepartureReference(
  context: WalkContext,
  departure: Departure,
): DepartureReference | null {
  return (
    findLandmarkInLine(context, departure, 'toward') ??
    relateToVehicle(departure) ??
    findStreetAhead(context, departure) ??
    relateToRoad(departure) ??
    findLandmarkInLine(context, departure, 'awayFrom')
  );
}
