import FlatQueue from 'flatqueue';

import type { Anchor, SnappedPoint } from './anchors';
import { findConnectedExits, getEdgeArcs, NO_ARC, type StreetGraph } from './streetGraph';

/** The end of a path, linked backward to its start. */
export interface PathLabel {
  distanceM: number;
  /** The last arc of the path. The first and the last arc are walked only in part. */
  arc: number;
  previous: PathLabel | null;
  sourceAnchor: Anchor;
}

export interface ShortestPathTree {
  source: SnappedPoint;
  maxDistanceM: number;
  labelsByNode: Map<number, PathLabel>;
}

export interface StreetPath extends PathLabel {
  targetAnchor: Anchor;
}

/** The part of an edge between an anchor and one of the edge's nodes. */
interface NodeLink {
  node: number;
  /** Includes the anchor's gap. */
  distanceM: number;
  arcToNode: number;
  arcFromNode: number;
}

export function listNodeLinks(graph: StreetGraph, anchor: Anchor): NodeLink[] {
  const { forwardArc, backwardArc } = getEdgeArcs(anchor.edgeIndex);
  return [
    {
      node: graph.targetNodes[backwardArc],
      distanceM: anchor.gapM + anchor.offsetM,
      arcToNode: backwardArc,
      arcFromNode: forwardArc,
    },
    {
      node: graph.targetNodes[forwardArc],
      distanceM: anchor.gapM + graph.lengthsM[forwardArc] - anchor.offsetM,
      arcToNode: forwardArc,
      arcFromNode: backwardArc,
    },
  ];
}

/**
 * Runs Dijkstra's algorithm from every anchor of `source`. A path may enter any private street, but
 * leaves only those that `source` is inside, so that none serves as a shortcut.
 */
export function buildShortestPathTree(
  graph: StreetGraph,
  source: SnappedPoint,
  maxDistanceM: number,
): ShortestPathTree {
  const { firstArcs, nextArcs, targetNodes, lengthsM, exitFlags } = graph;
  const sourceEdges = source.anchors.map((anchor) => anchor.edgeIndex);
  const openExits = findConnectedExits(graph, sourceEdges);
  const labelsByNode = new Map<number, PathLabel>();
  const queue = new FlatQueue<PathLabel>();

  for (const sourceAnchor of source.anchors) {
    for (const { distanceM, arcToNode } of listNodeLinks(graph, sourceAnchor)) {
      if (distanceM > maxDistanceM) continue;
      queue.push({ distanceM, arc: arcToNode, previous: null, sourceAnchor }, distanceM);
    }
  }

  for (let label = queue.pop(); label; label = queue.pop()) {
    const node = targetNodes[label.arc];
    if (labelsByNode.has(node)) continue;
    labelsByNode.set(node, label);
    for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
      const distanceM = label.distanceM + lengthsM[arc];
      if (distanceM > maxDistanceM || labelsByNode.has(targetNodes[arc])) continue;
      if (exitFlags[arc] && !openExits.has(arc)) continue;
      queue.push({ distanceM, arc, previous: label, sourceAnchor: label.sourceAnchor }, distanceM);
    }
  }
  return { source, maxDistanceM, labelsByNode };
}

/** Returns the shortest path to `target`, or null if it exceeds the tree's limit. */
export function findPath(
  graph: StreetGraph,
  tree: ShortestPathTree,
  target: SnappedPoint,
): StreetPath | null {
  let shortest: StreetPath | null = null;
  for (const targetAnchor of target.anchors) {
    const paths = listPathsViaNodes(graph, tree, targetAnchor);
    for (const path of paths.concat(listPathsWithinEdge(tree.source, targetAnchor))) {
      if (path.distanceM <= (shortest?.distanceM ?? tree.maxDistanceM)) shortest = path;
    }
  }
  return shortest;
}

function listPathsViaNodes(
  graph: StreetGraph,
  tree: ShortestPathTree,
  targetAnchor: Anchor,
): StreetPath[] {
  return listNodeLinks(graph, targetAnchor).flatMap((link) => {
    const previous = tree.labelsByNode.get(link.node);
    if (!previous) return [];
    const { sourceAnchor } = previous;
    const distanceM = previous.distanceM + link.distanceM;
    return { distanceM, arc: link.arcFromNode, previous, sourceAnchor, targetAnchor };
  });
}

function listPathsWithinEdge(source: SnappedPoint, targetAnchor: Anchor): StreetPath[] {
  return source.anchors
    .filter((sourceAnchor) => sourceAnchor.edgeIndex === targetAnchor.edgeIndex)
    .map((sourceAnchor) => {
      const { forwardArc, backwardArc } = getEdgeArcs(sourceAnchor.edgeIndex);
      const advanceM = targetAnchor.offsetM - sourceAnchor.offsetM;
      const distanceM = sourceAnchor.gapM + Math.abs(advanceM) + targetAnchor.gapM;
      const arc = advanceM >= 0 ? forwardArc : backwardArc;
      return { distanceM, arc, previous: null, sourceAnchor, targetAnchor };
    });
}
