import { measureTurnDeg, type Side } from '@/domain/geo/compass';
import type { LatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg, measureDistanceM, measurePathLengthM } from '@/domain/geo/distance';
import { findStreetSegments } from '@/domain/mapPack/streetSegments';
import type { RoadClass, StreetMap } from '@/domain/mapPack/types';

import type { WalkSection } from '../streets/pathSections';
import type { RoadAhead } from '../types';

/** Covers the rounding of the pack's coordinates. */
const NODE_RADIUS_M = 0.5;

/** Openings closer together than this, such as the two halves of a divided road, count as one. */
const MIN_JUNCTION_SPACING_M = 15;

const MIN_SIDE_STREET_DEG = 30;
const MIN_T_JUNCTION_DEG = 60;

/** A walker who looks for a street does not count the driveways and footpaths before it. */
const PROMINENCE_BY_ROAD_CLASS: Record<RoadClass, number> = {
  major: 2,
  secondary: 2,
  local: 2,
  service: 1,
  footpath: 0,
};

interface Branch {
  name: string | null;
  roadClass: RoadClass;
  /** Clockwise from the direction in which the walk reaches the junction. */
  turnDeg: number;
}

/** A point where the walker has a choice of ways. */
export interface Junction {
  /** Distance from the start of the walk. */
  offsetM: number;
  /** The ways that the walk neither comes from nor takes. */
  unusedBranches: Branch[];
}

function listUnusedBranches(
  streetMap: StreetMap,
  before: WalkSection,
  after: WalkSection,
): Branch[] {
  const node = after.points[0];
  const isApart = (point: LatLng): boolean => measureDistanceM(node, point) > NODE_RADIUS_M;
  const previousPoint = before.points.filter(isApart).pop();
  const nextPoint = after.points.find(isApart);
  if (!previousPoint || !nextPoint) return [];

  const arrivalBearingDeg = measureBearingDeg(previousPoint, node);
  const usedBearingsDeg = [previousPoint, nextPoint].map((point) => measureBearingDeg(node, point));
  const isUnused = (bearingDeg: number): boolean =>
    usedBearingsDeg.every((usedDeg) => Math.abs(measureTurnDeg(usedDeg, bearingDeg)) > 1);
  return findStreetSegments(streetMap, node, NODE_RADIUS_M).flatMap(
    ({ name, roadClass, start, end }) =>
      [start, end]
        .filter(isApart)
        .map((point) => measureBearingDeg(node, point))
        .filter(isUnused)
        .map((bearingDeg) => ({
          name,
          roadClass,
          turnDeg: measureTurnDeg(arrivalBearingDeg, bearingDeg),
        })),
  );
}

/** Lists the junctions of a walk in order. Its sections on streets meet at the graph's nodes. */
export function listJunctions(streetMap: StreetMap, sections: WalkSection[]): Junction[] {
  const junctions: Junction[] = [];
  let offsetM = 0;
  for (let index = 1; index < sections.length; index++) {
    const [before, after] = [sections[index - 1], sections[index]];
    offsetM += measurePathLengthM(before.points);
    if (before.streetIndex === null || after.streetIndex === null) continue;
    const unusedBranches = listUnusedBranches(streetMap, before, after);
    if (unusedBranches.length > 0) junctions.push({ offsetM, unusedBranches });
  }
  return junctions;
}

/** Returns the junctions from `startM` to `endM`, both included. */
export function sliceJunctions(junctions: Junction[], startM: number, endM: number): Junction[] {
  // Steps and junctions are measured in different projections.
  const toleranceM = 2;
  return junctions.filter(
    ({ offsetM }) => offsetM >= startM - toleranceM && offsetM <= endM + toleranceM,
  );
}

/** Counts the openings on `side`, between `startM` and `endM`, that look like a `roadClass`. */
export function countSideStreets(
  junctions: Junction[],
  { startM, endM }: { startM: number; endM: number },
  side: Side,
  roadClass: RoadClass,
): number {
  const isSideStreet = (branch: Branch): boolean =>
    (side === 'right' ? branch.turnDeg : -branch.turnDeg) > MIN_SIDE_STREET_DEG &&
    PROMINENCE_BY_ROAD_CLASS[branch.roadClass] >= PROMINENCE_BY_ROAD_CLASS[roadClass];

  let count = 0;
  let previousOffsetM = startM;
  for (const { offsetM, unusedBranches } of junctions) {
    const isDistinct = Math.min(offsetM - previousOffsetM, endM - offsetM) > MIN_JUNCTION_SPACING_M;
    if (isDistinct && unusedBranches.some(isSideStreet)) {
      count++;
      previousOffsetM = offsetM;
    }
  }
  return count;
}

/** The road ends where every way that the walker does not take leads to the other side. */
export function classifyRoadAhead(junction: Junction | undefined, side: Side): RoadAhead {
  if (!junction) return 'bends';
  const isOnOtherSide = ({ turnDeg }: Branch): boolean =>
    (side === 'right' ? -turnDeg : turnDeg) > MIN_T_JUNCTION_DEG;
  return junction.unusedBranches.every(isOnOtherSide) ? 'ends' : 'continues';
}
