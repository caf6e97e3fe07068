import type { LatLng } from '@/domain/geo/coordinates';
import type { StreetNetwork } from '@/domain/mapPack/types';
import { getMatchedPoint, sliceVertices } from '@/domain/mapPack/vertices';

import type { Anchor } from './anchors';
import type { PathLabel, StreetPath } from './shortestPaths';
import { getArcEdge, isForwardArc } from './streetGraph';

/** The part of a walk on one edge, or between a point and its street. */
export interface WalkSection {
  /** Null off the streets. */
  streetIndex: number | null;
  /** At least two points. The first equals the last point of the previous section. */
  points: LatLng[];
}

/** Returns the sections from `from`, along `path`, to `to`. */
export function traceSections(
  network: StreetNetwork,
  from: LatLng,
  path: StreetPath,
  to: LatLng,
): WalkSection[] {
  const { sourceAnchor, targetAnchor } = path;
  const entryPoint = getMatchedPoint(network.vertices, sourceAnchor.match);
  const exitPoint = getMatchedPoint(network.vertices, targetAnchor.match);

  const sections: WalkSection[] = [{ streetIndex: null, points: [exitPoint, to] }];
  for (let label: PathLabel | null = path; label; label = label.previous) {
    const entry = label.previous ? null : sourceAnchor;
    const exit = label === path ? targetAnchor : null;
    const edgeIndex = getArcEdge(label.arc);
    const points = isForwardArc(label.arc)
      ? sliceEdge(network, edgeIndex, entry, exit)
      : sliceEdge(network, edgeIndex, exit, entry).reverse();
    sections.push({ streetIndex: network.edges.streetIndexes[edgeIndex], points });
  }
  sections.push({ streetIndex: null, points: [from, entryPoint] });
  return sections.reverse();
}

/** Returns the edge's points in vertex order. A null anchor stands for that end of the edge. */
function sliceEdge(
  { edges, vertices }: StreetNetwork,
  edgeIndex: number,
  start: Anchor | null,
  end: Anchor | null,
): LatLng[] {
  const firstVertex = start ? start.match.segmentIndex + 1 : edges.startVertices[edgeIndex];
  const lastVertex = end ? end.match.segmentIndex : edges.endVertices[edgeIndex];
  const points = sliceVertices(vertices, firstVertex, lastVertex + 1);
  if (start) points.unshift(getMatchedPoint(vertices, start.match));
  if (end) points.push(getMatchedPoint(vertices, end.match));
  return points;
}

export function reverseSections(sections: WalkSection[]): WalkSection[] {
  return sections
    .map(({ streetIndex, points }) => ({ streetIndex, points: points.slice().reverse() }))
    .reverse();
}

/** Concatenates the sections' points without consecutive repeats. */
export function joinSections(sections: WalkSection[]): LatLng[] {
  const geometry = [sections[0].points[0]];
  for (const { points } of sections) {
    for (let index = 1; index < points.length; index++) {
      const point = points[index];
      const previous = points[index - 1];
      if (point[0] !== previous[0] || point[1] !== previous[1]) geometry.push(point);
    }
  }
  return geometry;
}
