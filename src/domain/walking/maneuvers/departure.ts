import { measureTurnDeg } from '@/domain/geo/compass';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg } from '@/domain/geo/distance';
import { getShortName } from '@/domain/places/landmarkIndex';

import type { WalkContext } from '../streets/walkContext';
import type { DepartureReference } from '../types';
import { sliceJunctions, type Junction } from './junctions';
import { classifyTurn, measureInitialBearingDeg, type ManeuverStep } from './steps';

/** Anything nearer is beside the walker, and gives no direction. */
const MIN_TARGET_DISTANCE_M = 25;
const SIGHT_DISTANCES_M = { major: 300, minor: 150 };
const MAX_TARGET_ANGLE_DEG = 30;

/** A start nearer to the centre line than this may be on either side of the road. */
const MIN_SETBACK_M = 8;

const MAX_PARALLEL_DEG = 40;

/** The part of a walk before its first turn. */
export interface Departure {
  /** The walk's very first step, which can be too short for an instruction. */
  firstStep: ManeuverStep;
  /** The step that the instruction describes. */
  step: ManeuverStep;
  /** The step after the first turn, if there is one. */
  nextStep: ManeuverStep | undefined;
  junctions: Junction[];
  /** The direction of the vehicle that the walker has just left, if any. */
  vehicleBearingDeg: number | null;
}

function findLandmarkAhead(context: WalkContext, { step }: Departure): DepartureReference | null {
  const start = context.streetMap.network.projection.unproject(step.points[0]);
  const bearingDeg = measureInitialBearingDeg(step.points);
  const match = context.landmarkIndex
    .findMatches(start, SIGHT_DISTANCES_M.major)
    .find(({ landmark, distanceM }) => {
      const turnDeg = measureTurnDeg(bearingDeg, measureBearingDeg(start, toLatLng(landmark)));
      const isInSight = landmark.isMajor || distanceM <= SIGHT_DISTANCES_M.minor;
      const isAhead = Math.abs(turnDeg) <= MAX_TARGET_ANGLE_DEG;
      return isInSight && isAhead && distanceM >= MIN_TARGET_DISTANCE_M;
    });
  return match ? { kind: 'toward', name: getShortName(match.landmark) } : null;
}

function findStreetAhead({ step, nextStep, junctions }: Departure): DepartureReference | null {
  const sightLimitM = step.startM + SIGHT_DISTANCES_M.major;
  const endM = Math.min(nextStep?.startM ?? Infinity, sightLimitM);
  const name = sliceJunctions(junctions, step.startM + MIN_TARGET_DISTANCE_M, endM)
    .flatMap(({ unusedBranches }) => unusedBranches.map((branch) => branch.name))
    .concat(nextStep && nextStep.startM <= sightLimitM ? nextStep.streetName : null)
    .find((streetName) => streetName !== null && streetName !== step.streetName);
  return name ? { kind: 'toward', name } : null;
}

function relateToVehicle({ step, vehicleBearingDeg }: Departure): DepartureReference | null {
  if (vehicleBearingDeg === null || step.streetIndex === null) return null;
  const turnDeg = measureTurnDeg(vehicleBearingDeg, measureInitialBearingDeg(step.points));
  if (Math.abs(turnDeg) <= MAX_PARALLEL_DEG) return { kind: 'withVehicle' };
  if (Math.abs(turnDeg) >= 180 - MAX_PARALLEL_DEG) return { kind: 'againstVehicle' };
  return { kind: turnDeg > 0 ? 'nearSideStreet' : 'farSideStreet' };
}

function relateToRoad({ firstStep, step, nextStep }: Departure): DepartureReference | null {
  if (step.streetIndex === null) return nextStep ? { kind: 'towardRoad' } : null;
  if (firstStep.streetIndex !== null || firstStep.distanceM < MIN_SETBACK_M) return null;
  const turn = classifyTurn(firstStep.points, step.points);
  return turn === 'left' || turn === 'right' ? { kind: 'facingRoad', side: turn } : null;
}

/** Returns the most recognisable thing that gives the first direction, or null if there is none. */
export function findDepartureReference(
  context: WalkContext,
  departure: Departure,
): DepartureReference | null {
  return (
    findLandmarkAhead(context, departure) ??
    relateToVehicle(departure) ??
    findStreetAhead(departure) ??
    relateToRoad(departure)
  );
}
