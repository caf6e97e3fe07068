import type { LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM, measurePathLengthM } from '@/domain/geo/distance';
import { measurePlanarDistanceM } from '@/domain/geo/projection';
import type { SnappedPoint } from '@/domain/walking/streets/anchors';
import { joinSections, traceSections } from '@/domain/walking/streets/pathSections';
import {
  findPath,
  listNodeLinks,
  type ShortestPathTree,
} from '@/domain/walking/streets/shortestPaths';
import { snapRoutePoint } from '@/domain/walking/streets/snapRoutePoint';
import type { WalkContext } from '@/domain/walking/streets/walkContext';

import type { RouteIndex } from '../routeIndex';
import type { FeederLeg } from '../types';
import { findIsolatedRoads, isOnRoad, searchRoads, snapToRoad } from './roadSearch';

/** Road length over the straight line. The median to remote places around Bacolod is 1.27. */
export const ROAD_DETOUR_RATIO = 1.3;

/** A pin this near a road is at its door: the pin of a school or a mall is in its middle. */
const MAX_DOOR_GAP_M = 80;

/** A vehicle's way between two points. */
export interface Drive {
  /** The distance weighted by road class, with the gaps between the points and the road. */
  costM: number;
  /** Stops at the road where a point is further from it than `MAX_DOOR_GAP_M`. */
  geometry: LatLng[];
  isStraightLine: boolean;
}

/** The tricycle rides from one point to the nearest jeep routes. */
export interface DriveTree {
  costsByStop: Map<number, number>;
  findDriveTo: (routePoint: LatLng) => Drive | null;
}

interface DriveTreeRequest {
  root: LatLng;
  isStopUsable: (stopIndex: number) => boolean;
  /** How much further than to the nearest usable stop the tree extends. */
  slackM: number;
}

export function measureDriveM({ geometry, isStraightLine }: Drive): number {
  return measurePathLengthM(geometry) * (isStraightLine ? ROAD_DETOUR_RATIO : 1);
}

export function reverseDrive(drive: Drive | null): Drive | null {
  return drive && { ...drive, geometry: [...drive.geometry].reverse() };
}

function estimateDrive(from: LatLng, to: LatLng): Drive {
  const costM = measureDistanceM(from, to) * ROAD_DETOUR_RATIO;
  return { costM, geometry: [from, to], isStraightLine: true };
}

function traceDrive(context: WalkContext, tree: ShortestPathTree, end: SnappedPoint): Drive | null {
  const anchors = end.anchors.filter((anchor) => isOnRoad(context, anchor));
  const path = findPath(context.graph, tree, { ...end, anchors });
  if (!path) return null;
  const sections = traceSections(context.streetMap.network, tree.source.point, path, end.point);
  if (path.sourceAnchor.gapM > MAX_DOOR_GAP_M) sections.shift();
  if (path.targetAnchor.gapM > MAX_DOOR_GAP_M) sections.pop();
  return { costM: path.distanceM, geometry: joinSections(sections), isStraightLine: false };
}

function searchDrive(
  context: WalkContext,
  mode: FeederLeg['mode'],
  [source, target]: SnappedPoint[],
  maxCostM: number,
): Drive | null {
  const links = listNodeLinks(context.graph, target.anchors[0]);
  const tree = searchRoads(context, {
    source,
    mode,
    target: target.position,
    visitNode: (node, label) => {
      const link = links.find((candidate) => candidate.node === node);
      return link ? label.distanceM + link.distanceM : maxCostM;
    },
  });
  return traceDrive(context, tree, target);
}

function findRoadDrive(
  context: WalkContext,
  mode: FeederLeg['mode'],
  [from, to]: LatLng[],
  maxCostM: number,
): Drive | null {
  const source = snapToRoad(context, from);
  const target = snapToRoad(context, to);
  if (!source || !target) return estimateDrive(from, to);

  const drive = searchDrive(context, mode, [source, target], maxCostM);
  if (drive) return drive;
  const isIsolated = [source, target].some((end) => findIsolatedRoads(context, end));
  return isIsolated ? estimateDrive(from, to) : null;
}

/** Like `findDrive`, but returns null if the drive exceeds `maxCostM`. */
export function findDriveWithin(
  { walkRouter: { streets } }: RouteIndex,
  mode: FeederLeg['mode'],
  [from, to]: LatLng[],
  maxCostM: number,
): Drive | null {
  if (measureDistanceM(from, to) > maxCostM) return null;
  const drive = streets
    ? findRoadDrive(streets.context, mode, [from, to], maxCostM)
    : estimateDrive(from, to);
  return drive && drive.costM <= maxCostM ? drive : null;
}

/** Returns the drive between two points. It is an estimate where no mapped road connects them. */
export function findDrive(index: RouteIndex, mode: FeederLeg['mode'], [from, to]: LatLng[]): Drive {
  return findDriveWithin(index, mode, [from, to], Infinity) ?? estimateDrive(from, to);
}

function estimateDriveTree(
  { stops, projection }: RouteIndex,
  { root, isStopUsable, slackM }: DriveTreeRequest,
): DriveTree {
  const position = projection.project(root);
  const costsM = stops.map((stop) => measurePlanarDistanceM(position, stop) * ROAD_DETOUR_RATIO);
  const nearestM = costsM.reduce(
    (minM, costM, stopIndex) => (costM < minM && isStopUsable(stopIndex) ? costM : minM),
    Infinity,
  );
  const costsByStop = new Map<number, number>();
  costsM.forEach((costM, stopIndex) => {
    if (costM <= nearestM + slackM && isStopUsable(stopIndex)) costsByStop.set(stopIndex, costM);
  });
  return { costsByStop, findDriveTo: (routePoint) => estimateDrive(root, routePoint) };
}

/** Returns null if no mapped road leads from the root to a usable stop. */
function buildRoadTree(
  { walkRouter }: RouteIndex,
  { root, isStopUsable, slackM }: DriveTreeRequest,
): DriveTree | null {
  if (!walkRouter.streets) return null;
  const { context, stopTable } = walkRouter.streets;
  const source = snapToRoad(context, root);
  if (!source) return null;

  const costsByStop = new Map<number, number>();
  const isReachable = (stopIndex: number): boolean =>
    isStopUsable(stopIndex) &&
    stopTable.stops[stopIndex].anchors.every((anchor) => isOnRoad(context, anchor));
  let nearestM = Infinity;
  const tree = searchRoads(context, {
    source,
    mode: 'tricycle',
    visitNode: (node, label) => {
      stopTable.linksByNode.get(node)?.forEach(({ stopIndex, distanceM }) => {
        const costM = label.distanceM + distanceM;
        if (costM >= (costsByStop.get(stopIndex) ?? Infinity) || !isReachable(stopIndex)) return;
        costsByStop.set(stopIndex, costM);
        nearestM = Math.min(nearestM, costM);
        // Past one jeep route, a tricycle goes on only to reach a better one. Leaving out the side
        // streets there keeps the search from covering the city.
        label.keepsToMainRoads = true;
      });
      return nearestM + slackM;
    },
  });
  if (costsByStop.size === 0) return null;
  return {
    costsByStop,
    findDriveTo: (routePoint) => traceDrive(context, tree, snapRoutePoint(context, routePoint)),
  };
}

export function buildDriveTree(index: RouteIndex, request: DriveTreeRequest): DriveTree {
  return buildRoadTree(index, request) ?? estimateDriveTree(index, request);
}
