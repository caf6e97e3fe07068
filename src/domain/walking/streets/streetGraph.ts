import type { PlanarPoint } from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetNetwork } from '@/domain/mapPack/types';

const EDGES_PER_SLICE = 4000;

export const NO_ARC = -1;

/**
 * Adjacency lists, linked through typed arrays. An arc is an edge with a direction: arc `2e`
 * follows the vertex order of edge `e`, and arc `2e + 1` runs against it.
 */
export interface StreetGraph {
  /** For each node, the first arc that leaves it. */
  firstArcs: Int32Array;
  /** For each arc, the next one that leaves the same node, or `NO_ARC`. */
  nextArcs: Int32Array;
  targetNodes: Int32Array;
  lengthsM: Float64Array;
  privateEdges: Set<number>;
  /** 1 for each arc that leads from a private street onto a public one. */
  exitFlags: Uint8Array;
}

export function getArcEdge(arc: number): number {
  return Math.floor(arc / 2);
}

export function isForwardArc(arc: number): boolean {
  return arc % 2 === 0;
}

export function getEdgeArcs(edgeIndex: number): { forwardArc: number; backwardArc: number } {
  return { forwardArc: 2 * edgeIndex, backwardArc: 2 * edgeIndex + 1 };
}

export function getArcEnd(
  { edges, vertices, projection }: StreetNetwork,
  arc: number,
): PlanarPoint {
  const vertex = (isForwardArc(arc) ? edges.endVertices : edges.startVertices)[getArcEdge(arc)];
  return projection.project([vertices.lats[vertex], vertices.lngs[vertex]]);
}

export function* buildStreetGraph(network: StreetNetwork): IncrementalTask<StreetGraph> {
  const { startNodes, endNodes, startVertices, endVertices } = network.edges;
  const { offsetsM } = network.vertices;
  const arcCount = 2 * startNodes.length;
  const firstArcs = new Int32Array(network.nodeCount).fill(NO_ARC);
  const nextArcs = new Int32Array(arcCount);
  const targetNodes = new Int32Array(arcCount);
  const lengthsM = new Float64Array(arcCount);

  function addArc(arc: number, sourceNode: number, targetNode: number, lengthM: number): void {
    targetNodes[arc] = targetNode;
    lengthsM[arc] = lengthM;
    nextArcs[arc] = firstArcs[sourceNode];
    firstArcs[sourceNode] = arc;
  }

  for (let edgeIndex = 0; edgeIndex < startNodes.length; edgeIndex++) {
    if (edgeIndex % EDGES_PER_SLICE === 0) yield;
    const { forwardArc, backwardArc } = getEdgeArcs(edgeIndex);
    const lengthM = offsetsM[endVertices[edgeIndex]] - offsetsM[startVertices[edgeIndex]];
    addArc(forwardArc, startNodes[edgeIndex], endNodes[edgeIndex], lengthM);
    addArc(backwardArc, endNodes[edgeIndex], startNodes[edgeIndex], lengthM);
  }

  const { privateEdges } = network;
  const exitFlags = new Uint8Array(arcCount);
  const graph = { firstArcs, nextArcs, targetNodes, lengthsM, privateEdges, exitFlags };
  yield* flagExits(graph);
  return graph;
}

function* flagExits(graph: StreetGraph): IncrementalTask<void> {
  const isPublicArc = (arc: number): boolean => !graph.privateEdges.has(getArcEdge(arc));
  for (const edgeIndex of graph.privateEdges) {
    for (const arc of Object.values(getEdgeArcs(edgeIndex))) {
      if (listFollowingArcs(graph, arc).some(isPublicArc)) graph.exitFlags[arc] = 1;
    }
    yield;
  }
}

/** Returns the exit arcs that private streets alone connect to any of `edgeIndexes`. */
export function findConnectedExits(graph: StreetGraph, edgeIndexes: number[]): Set<number> {
  const exitArcs = new Set<number>();
  const reachedEdges = new Set(edgeIndexes.filter((index) => graph.privateEdges.has(index)));
  // Iteration over a Set includes the elements that are added during it.
  for (const edgeIndex of reachedEdges) {
    for (const arc of Object.values(getEdgeArcs(edgeIndex))) {
      if (graph.exitFlags[arc]) exitArcs.add(arc);
      else listFollowingArcs(graph, arc).forEach((next) => reachedEdges.add(getArcEdge(next)));
    }
  }
  return exitArcs;
}

/** Returns the arcs that leave the target node of `arc`. */
function listFollowingArcs(
  { firstArcs, nextArcs, targetNodes }: StreetGraph,
  arc: number,
): number[] {
  const arcs: number[] = [];
  for (let next = firstArcs[targetNodes[arc]]; next !== NO_ARC; next = nextArcs[next]) {
    arcs.push(next);
  }
  return arcs;
}
