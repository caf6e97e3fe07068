/** Searches the walking graph as a vehicle would, so that roads need no index of their own. */
import FlatQueue from 'flatqueue';

import type { LatLng } from '@/domain/geo/coordinates';
import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';
import type { RoadClass, StreetLabel } from '@/domain/mapPack/types';
import {
  isMainRoad,
  createSnappedPoint,
  isAcrossWater,
  listAnchors,
  type Anchor,
  type SnappedPoint,
} from '@/domain/walking/streets/anchors';
import {
  listNodeLinks,
  type PathLabel,
  type ShortestPathTree,
} from '@/domain/walking/streets/shortestPaths';
import {
  findConnectedExits,
  getArcEdge,
  getArcEnd,
  NO_ARC,
} from '@/domain/walking/streets/streetGraph';
import type { WalkContext } from '@/domain/walking/streets/walkContext';

import type { FeederLeg } from '../types';

/** Multiplies a road's length. A tricycle skips car parks, and a shuttle keeps to main roads. */
const ROAD_WEIGHTS_BY_MODE: Record<FeederLeg['mode'], Record<RoadClass, number>> = {
  tricycle: { major: 1, secondary: 1, local: 1, service: 1.3, footpath: Infinity },
  shuttle: { major: 1, secondary: 1.1, local: 3, service: 3, footpath: Infinity },
};

/** Tried in turn. The last is the longest walk to a road. */
const SNAP_RADII_M = [100, 400, 1500];

/** A road that leads to this many junctions is taken as connected without a further search. */
const MIN_CONNECTED_NODE_COUNT = 100;

/** Speeds up A* severalfold. A path can be longer than the shortest by at most this factor. */
const HEURISTIC_WEIGHT = 1.15;

interface RoadLabel extends PathLabel {
  /** True if the path may continue only on main roads. */
  keepsToMainRoads: boolean;
}

interface RoadSearch {
  source: SnappedPoint;
  mode: FeederLeg['mode'];
  /** Directs the search toward one point. */
  target?: PlanarPoint;
  /** Called for each node, nearest first. Returns the distance beyond which the search ends. */
  visitNode: (node: number, label: RoadLabel) => number;
}

function isDrivable({ roadClass, isTrack }: StreetLabel): boolean {
  return roadClass !== 'footpath' && !isTrack;
}

export function isOnRoad({ streetMap }: WalkContext, anchor: Anchor): boolean {
  return isDrivable(streetMap.getStreetLabel(anchor.streetIndex));
}

function getArcStreet({ streetMap }: WalkContext, arc: number): StreetLabel {
  return streetMap.getStreetLabel(streetMap.network.edges.streetIndexes[getArcEdge(arc)]);
}

/**
 * Runs Dijkstra's algorithm, or A* if there is a `target`, on distances weighted by road class.
 * As on foot, a path leaves only those private streets that `source` is inside.
 */
export function searchRoads(
  context: WalkContext,
  { source, mode, target, visitNode }: RoadSearch,
): ShortestPathTree {
  const { graph } = context;
  const { network } = context.streetMap;
  const { firstArcs, nextArcs, targetNodes, lengthsM, exitFlags } = graph;
  const weights = ROAD_WEIGHTS_BY_MODE[mode];
  const [sourceAnchor] = source.anchors;
  const openExits = findConnectedExits(graph, [sourceAnchor.edgeIndex]);
  const labelsByNode = new Map<number, PathLabel>();
  const queue = new FlatQueue<RoadLabel>();

  function enqueueArc(arc: number, distanceM: number, previous: RoadLabel | null): void {
    const keepsToMainRoads = previous !== null && previous.keepsToMainRoads;
    const remainingM = target ? measurePlanarDistanceM(getArcEnd(network, arc), target) : 0;
    queue.push(
      { distanceM, arc, previous, sourceAnchor, keepsToMainRoads },
      distanceM + HEURISTIC_WEIGHT * remainingM,
    );
  }

  for (const link of listNodeLinks(graph, sourceAnchor)) {
    enqueueArc(link.arcToNode, link.distanceM, null);
  }
  let limitM = Infinity;
  while ((queue.peekValue() ?? Infinity) < limitM) {
    const label = queue.pop() as RoadLabel;
    const node = targetNodes[label.arc];
    if (labelsByNode.has(node)) continue;
    labelsByNode.set(node, label);
    limitM = Math.min(limitM, visitNode(node, label));
    for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
      if (labelsByNode.has(targetNodes[arc]) || (exitFlags[arc] && !openExits.has(arc))) continue;
      const street = getArcStreet(context, arc);
      if (label.keepsToMainRoads ? isMainRoad(street) : isDrivable(street)) {
        enqueueArc(arc, label.distanceM + lengthsM[arc] * weights[street.roadClass], label);
      }
    }
  }
  return { source, maxDistanceM: Infinity, labelsByNode };
}

/**
 * Joins `point` to the nearest road that a vehicle can drive to, which excludes one that only
 * footpaths or farm tracks connect. Returns null if no road is within walking distance.
 */
export function snapToRoad(context: WalkContext, point: LatLng): SnappedPoint | null {
  const position = context.streetMap.network.projection.project(point);
  const { startNodes } = context.streetMap.network.edges;
  const isolatedTrees: ShortestPathTree[] = [];

  for (const radiusM of SNAP_RADII_M) {
    for (const anchor of listAnchors(context, position, radiusM)) {
      const node = startNodes[anchor.edgeIndex];
      const isIsolated = isolatedTrees.some((tree) => tree.labelsByNode.has(node));
      if (isIsolated || !isOnRoad(context, anchor) || isAcrossWater(context, position, anchor)) {
        continue;
      }
      const source = createSnappedPoint(point, position, [anchor]);
      const isolatedTree = findIsolatedRoads(context, source);
      if (!isolatedTree) return source;
      isolatedTrees.push(isolatedTree);
    }
  }
  // The pack of a small area may have no main road.
  return isolatedTrees.at(0)?.source ?? null;
}

/** Returns every road that `source` reaches, or null if it reaches the wider network. */
export function findIsolatedRoads(
  context: WalkContext,
  source: SnappedPoint,
): ShortestPathTree | null {
  let nodeCount = 0;
  let isConnected = false;
  const tree = searchRoads(context, {
    source,
    mode: 'tricycle',
    visitNode: (_, { arc }) => {
      nodeCount++;
      isConnected = nodeCount >= MIN_CONNECTED_NODE_COUNT || isMainRoad(getArcStreet(context, arc));
      return isConnected ? 0 : Infinity;
    },
  });
  return isConnected ? null : tree;
}
