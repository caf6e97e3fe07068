import { appendValue } from '@/domain/collections';
import type { LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { straightLineWalkModel } from '../straightLineWalkModel';
import type { NearbyStops, WalkRouter } from '../walkModel';
import type { AttachedStops } from './anchors';
import { findPath, listNodeLinks, type ShortestPathTree } from './shortestPaths';
import { snapRoutePoint } from './snapRoutePoint';
import { isDirectlyWalkable } from './streetWalk';
import type { WalkContext } from './walkContext';

const STOPS_PER_SLICE = 50;

interface StopTable extends AttachedStops {
  /** The largest gap between a stop and its street; infinite if a route leaves the pack. */
  maxGapM: number;
  straightLineRouter: WalkRouter;
}

export function* buildStopTable(
  context: WalkContext,
  points: LatLng[],
): IncrementalTask<StopTable> {
  const table: StopTable = {
    stops: [],
    linksByNode: new Map(),
    stopIndexesByEdge: new Map(),
    maxGapM: 0,
    straightLineRouter: yield* straightLineWalkModel.buildRouter(points),
  };
  for (let stopIndex = 0; stopIndex < points.length; stopIndex++) {
    if (stopIndex % STOPS_PER_SLICE === 0) yield;
    const stop = snapRoutePoint(context, points[stopIndex]);
    table.stops.push(stop);
    table.maxGapM = Math.max(table.maxGapM, stop.gapM);
    for (const anchor of stop.anchors) {
      appendValue(table.stopIndexesByEdge, anchor.edgeIndex, stopIndex);
      for (const { node, distanceM } of listNodeLinks(context.graph, anchor)) {
        appendValue(table.linksByNode, node, { stopIndex, distanceM });
      }
    }
  }
  return table;
}

/** Returns the stops within the limit of `tree`, at the distances that `findTreeWalk` gives. */
export function collectNearbyStops(
  context: WalkContext,
  table: StopTable,
  tree: ShortestPathTree,
): NearbyStops {
  const { source, maxDistanceM } = tree;
  const distancesByStop = new Map<number, number>();

  function addStop(stopIndex: number, distanceM: number): void {
    if (distanceM <= (distancesByStop.get(stopIndex) ?? maxDistanceM)) {
      distancesByStop.set(stopIndex, distanceM);
    }
  }

  tree.labelsByNode.forEach((label, node) => {
    table.linksByNode.get(node)?.forEach((link) => {
      addStop(link.stopIndex, label.distanceM + link.distanceM);
    });
  });

  // A stop on the source's own edge is reached without passing a node.
  for (const { edgeIndex } of source.anchors) {
    for (const stopIndex of table.stopIndexesByEdge.get(edgeIndex) ?? []) {
      const path = findPath(context.graph, tree, table.stops[stopIndex]);
      if (path) addStop(stopIndex, path.distanceM);
    }
  }

  const directRadiusM = Math.min(maxDistanceM, source.gapM + table.maxGapM);
  const { nearbyStops } = table.straightLineRouter.buildWalkTree(source.point, directRadiusM);
  nearbyStops.stopIndexes.forEach((stopIndex, index) => {
    if (isDirectlyWalkable(context, source, table.stops[stopIndex])) {
      addStop(stopIndex, nearbyStops.distancesM[index]);
    }
  });

  return {
    stopIndexes: Array.from(distancesByStop.keys()),
    distancesM: Array.from(distancesByStop.values(), Math.round),
  };
}
