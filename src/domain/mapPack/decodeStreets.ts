import { decode } from '@mapbox/polyline';

import type { LatLng } from '@/domain/geo/coordinates';
import { createProjection, measurePlanarDistanceM } from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { SegmentGrid } from './segmentGrid';
import type { MapPack, StreetLabel, StreetNetwork } from './types';

const VERTICES_PER_SLICE = 1000;

export interface DecodedStreets {
  labels: StreetLabel[];
  /** The first vertex of each street, followed by the total vertex count. */
  firstVertices: number[];
  network: StreetNetwork;
}

/** Throws if the edge table does not cover the streets exactly, or refers to a missing node. */
export function* decodeStreets(pack: MapPack): IncrementalTask<DecodedStreets> {
  const network = allocateNetwork(pack);
  const labels: StreetLabel[] = [];
  const firstVertices = [0];
  let vertexCount = 0;
  let edgeCount = 0;
  let sliceEnd = 0;

  for (const { name, roadClass, isTrack = false, isPrivate = false, paths } of pack.streetGroups) {
    const label = { name, roadClass, isTrack, isPrivate };
    for (const encodedPath of paths) {
      if (vertexCount >= sliceEnd) {
        sliceEnd = vertexCount + VERTICES_PER_SLICE;
        yield;
      }
      const path = decode(encodedPath);
      const street = { streetIndex: labels.length, firstVertex: vertexCount, path, isPrivate };
      addVertices(network, street);
      edgeCount = addEdges(network, street, pack.edges, edgeCount);
      vertexCount += path.length;
      labels.push(label);
      firstVertices.push(vertexCount);
    }
  }

  const expectedEdgeCount = pack.edges.segmentCounts.length;
  if (edgeCount !== expectedEdgeCount) {
    throw new Error(`Map pack has ${expectedEdgeCount} edges, but its streets use ${edgeCount}`);
  }
  return { labels, firstVertices, network };
}

interface StreetRecord {
  streetIndex: number;
  firstVertex: number;
  path: LatLng[];
  isPrivate: boolean;
}

function allocateNetwork(pack: MapPack): StreetNetwork {
  const paths = pack.streetGroups.flatMap((group) => group.paths);
  if (paths.length === 0) throw new Error('Map pack has no streets');
  const edgeCount = pack.edges.segmentCounts.length;
  const vertexCount = pack.edges.segmentCounts.reduce((sum, count) => sum + count, paths.length);
  if (pack.nodeCount > 2 * edgeCount) {
    throw new Error(`Map pack nodeCount ${pack.nodeCount} exceeds the ends of ${edgeCount} edges`);
  }
  return {
    nodeCount: pack.nodeCount,
    vertices: {
      lats: new Float64Array(vertexCount),
      lngs: new Float64Array(vertexCount),
      offsetsM: new Float64Array(vertexCount),
      edgeIndexes: new Int32Array(vertexCount),
    },
    edges: {
      streetIndexes: new Int32Array(edgeCount),
      startVertices: new Int32Array(edgeCount),
      endVertices: new Int32Array(edgeCount),
      startNodes: new Int32Array(edgeCount),
      endNodes: new Int32Array(edgeCount),
    },
    gradeSeparatedEdges: new Set(
      pack.gradeSeparatedEdges.map((edgeIndex) => checkIndex('edge', edgeIndex, edgeCount)),
    ),
    privateEdges: new Set(),
    projection: createProjection(decode(paths[0])[0]),
    segmentGrid: new SegmentGrid(vertexCount),
  };
}

function addVertices(network: StreetNetwork, street: StreetRecord): void {
  const { streetIndex, firstVertex, path } = street;
  if (path.length < 2) throw new Error(`Map pack street ${streetIndex} has no segment`);
  const { lats, lngs, offsetsM } = network.vertices;
  const points = path.map(network.projection.project);
  for (let index = 0; index < path.length; index++) {
    const vertex = firstVertex + index;
    lats[vertex] = path[index][0];
    lngs[vertex] = path[index][1];
    if (index === 0) continue;
    const lengthM = measurePlanarDistanceM(points[index - 1], points[index]);
    offsetsM[vertex] = offsetsM[vertex - 1] + lengthM;
  }
  network.segmentGrid.addPath(firstVertex, points);
}

/** Adds the edges that cover `street`, from `firstEdge` on, and returns the next edge's index. */
function addEdges(
  { edges, vertices, nodeCount, privateEdges }: StreetNetwork,
  { streetIndex, firstVertex, path, isPrivate }: StreetRecord,
  { segmentCounts, startNodes, endNodes }: MapPack['edges'],
  firstEdge: number,
): number {
  const lastVertex = firstVertex + path.length - 1;
  let edgeIndex = firstEdge;
  for (let vertex = firstVertex; vertex < lastVertex; edgeIndex++) {
    const endVertex = vertex + segmentCounts[edgeIndex];
    if (!Number.isInteger(endVertex) || endVertex <= vertex || endVertex > lastVertex) {
      throw new Error(`Map pack edge ${edgeIndex} does not fit street ${streetIndex}`);
    }
    edges.streetIndexes[edgeIndex] = streetIndex;
    edges.startVertices[edgeIndex] = vertex;
    edges.endVertices[edgeIndex] = endVertex;
    edges.startNodes[edgeIndex] = checkIndex('node', startNodes[edgeIndex], nodeCount);
    edges.endNodes[edgeIndex] = checkIndex('node', endNodes[edgeIndex], nodeCount);
    if (isPrivate) privateEdges.add(edgeIndex);
    for (; vertex < endVertex; vertex++) vertices.edgeIndexes[vertex] = edgeIndex;
  }
  return edgeIndex;
}

function checkIndex(kind: 'node' | 'edge', index: number, count: number): number {
  if (Number.isInteger(index) && index >= 0 && index < count) return index;
  throw new Error(`Map pack refers to ${kind} ${index}, but has ${count} ${kind}s`);
}
