import type { LatLng } from '@/domain/geo/coordinates';

import type { SegmentMatch } from './segmentGrid';
import type { VertexTable } from './types';

/** Returns the value of a vertex column at the matched point of a segment. */
export function interpolateColumn(column: Float64Array, match: SegmentMatch): number {
  const startValue = column[match.segmentIndex];
  return startValue + (column[match.segmentIndex + 1] - startValue) * match.fraction;
}

export function getMatchedPoint({ lats, lngs }: VertexTable, match: SegmentMatch): LatLng {
  return [interpolateColumn(lats, match), interpolateColumn(lngs, match)];
}

/** Returns the vertices from `startVertex` up to, but excluding, `endVertex`. */
export function sliceVertices(
  { lats, lngs }: VertexTable,
  startVertex: number,
  endVertex: number,
): LatLng[] {
  const points: LatLng[] = [];
  for (let vertex = startVertex; vertex < endVertex; vertex++) {
    points.push([lats[vertex], lngs[vertex]]);
  }
  return points;
}
