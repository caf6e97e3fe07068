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
  return { firstArcs, nextArcs, targetNodes, lengthsM };
}
