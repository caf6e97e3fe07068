/** Jeeps stop on the right-hand side of the road, so anything on their left means a crossing. */
import { findSideOfRoad, measureTurnDeg, type Side } from '@/domain/geo/compass';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';

import type { Leg, RideLeg, WalkLeg, Waypoint } from '../types';

/** A walk that follows the road for longer than this can change sides on the way. */
const MAX_ROADSIDE_WALK_M = 60;

/** On a longer transfer, the next boarding point is out of sight of the drop-off. */
const MAX_SHORT_TRANSFER_M = 120;

/** The two carriageways of a divided road are up to this far apart. */
const MAX_ROAD_WIDTH_M = 30;

const MIN_CORNER_DEG = 45;
const MAX_CORNER_DEG = 135;

/** Where the next jeep stops, as the rider who comes up to its road sees it. */
type BoardingApproach = 'sameSpot' | 'sameSide' | 'acrossRoad' | 'aroundCorner';

/** Returns the side to which `path`, which starts at `waypoint`, leaves the jeep's road. */
function findExitSide(waypoint: Waypoint, path: LatLng[]): Side | null {
  const { roadside } = waypoint;
  if (!roadside) return null;
  const roadPoint = toLatLng(waypoint);
  for (const point of path) {
    const side = findSideOfRoad(roadPoint, roadside.bearingDeg, point);
    if (side || measureDistanceM(roadPoint, point) > MAX_ROADSIDE_WALK_M) return side;
  }
  return null;
}

/** Returns null unless both points are on one road, or on two roads that meet close by. */
function classifyTransfer(from: Waypoint, to: Waypoint, walkM: number): BoardingApproach | null {
  if (!from.roadside || !to.roadside || walkM > MAX_SHORT_TRANSFER_M) return null;
  const { bearingDeg, streetName } = from.roadside;
  const turnDeg = Math.abs(measureTurnDeg(bearingDeg, to.roadside.bearingDeg));
  if (turnDeg > MIN_CORNER_DEG && turnDeg < MAX_CORNER_DEG) {
    const isBend = streetName !== null && streetName === to.roadside.streetName;
    return isBend ? null : 'aroundCorner';
  }
  const isParallelStreet =
    walkM > MAX_ROAD_WIDTH_M && findSideOfRoad(toLatLng(from), bearingDeg, toLatLng(to)) !== null;
  if (isParallelStreet) return null;
  if (turnDeg >= MAX_CORNER_DEG) return 'acrossRoad';
  return walkM === 0 ? 'sameSpot' : 'sameSide';
}

function classifyTransferWalk({ purpose, from, to, distanceM }: WalkLeg): BoardingApproach | null {
  return purpose === 'transfer' ? classifyTransfer(from, to, distanceM) : null;
}

export function isAroundCorner(walk: WalkLeg): boolean {
  return classifyTransferWalk(walk) === 'aroundCorner';
}

/** Checks whether `walk` begins by crossing the road of the jeep that the rider has just left. */
export function startsWithCrossing(walk: WalkLeg): boolean {
  return classifyTransferWalk(walk) === null && findExitSide(walk.from, walk.geometry) === 'left';
}

function findWalkApproach(walk: WalkLeg): BoardingApproach | null {
  const transfer = classifyTransferWalk(walk);
  // The walk's own instruction has already led round the corner.
  if (transfer) return transfer === 'aroundCorner' ? null : transfer;
  const side = findExitSide(walk.to, [...walk.geometry].reverse());
  return side && (side === 'left' ? 'acrossRoad' : 'sameSide');
}

/** Returns null where the side that the rider comes from is unknown. */
export function findBoardingApproach(
  ride: RideLeg,
  previousLeg: Leg | undefined,
): BoardingApproach | null {
  switch (previousLeg?.kind) {
    case 'walk':
      return findWalkApproach(previousLeg);
    case 'ride':
      return classifyTransfer(previousLeg.to, ride.from, 0);
    case 'feeder':
    case undefined:
      return null;
  }
}
