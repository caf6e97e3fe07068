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
 * Returns the shortest paths from the anchors of `source`. A path may enter any private street, but
 * leaves only those that `source` is inside, so that none serves as a shortcut. A lower bound on the
 * distance left after an arc, `estimateRemainingM`, confines the tree to the paths toward one point.
 *
 * This is Bellman-Ford with a FIFO queue. Within a walk's radius it revisits so few nodes that it
 * takes 0.6 of the time of Dijkstra's algorithm on a binary heap.
 */
export function buildShortestPathTree(
  graph: StreetGraph,
  source: SnappedPoint,
  maxDistanceM: number,
  estimateRemainingM?: (arc: number) => number,
): ShortestPathTree {
  const { firstArcs, nextArcs, targetNodes, lengthsM, exitFlags } = graph;
  const sourceEdges = source.anchors.map((anchor) => anchor.edgeIndex);
  const openExits = findConnectedExits(graph, sourceEdges);
  const labelsByNode = new Map<number, PathLabel>();
  const queue: PathLabel[] = [];

  for (const sourceAnchor of source.anchors) {
    for (const { node, distanceM, arcToNode } of listNodeLinks(graph, sourceAnchor)) {
      if (distanceM >= (labelsByNode.get(node)?.distanceM ?? maxDistanceM)) continue;
      const label = { distanceM, arc: arcToNode, previous: null, sourceAnchor };
      labelsByNode.set(node, label);
      queue.push(label);
    }
  }

  // Iteration over an array includes the elements that are appended during it.
  for (const previous of queue) {
    const node = targetNodes[previous.arc];
    if (labelsByNode.get(node) !== previous) continue;
    if (previous.distanceM + (estimateRemainingM?.(previous.arc) ?? 0) > maxDistanceM) continue;
    for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
      const distanceM = previous.distanceM + lengthsM[arc];
      if (distanceM >= (labelsByNode.get(targetNodes[arc])?.distanceM ?? maxDistanceM)) continue;
      if (exitFlags[arc] && !openExits.has(arc)) continue;
      const label = { distanceM, arc, previous, sourceAnchor: previous.sourceAnchor };
      labelsByNode.set(targetNodes[arc], label);
      queue.push(label);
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
