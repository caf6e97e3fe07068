import type CheapRuler from 'cheap-ruler';

import { computeBounds } from '@/domain/geo/bounds';
import { fromLngLat, toLngLat, type LatLng, type LngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';

export interface Segment {
  ends: [LngLat, LngLat];
  lengthM: number;
  bearingDeg: number;
  /** The distance along the segment's path from the path's start to the segment's start. */
  offsetM: number;
  /** The distance along the segment's path from the segment's start to the path's end. */
  remainingM: number;
  isAlternative: boolean;
}

/** A spatial index, so that the cost of matching a fix does not depend on the path's length. */
export interface PathIndex {
  /** The length of the main path. */
  lengthM: number;
  ruler: CheapRuler;
  /** Returns at least the segments within `radiusM` of `point`. */
  findSegments: (point: LatLng, radiusM: number) => Segment[];
}

function buildSegments(ruler: CheapRuler, path: LatLng[], isAlternative: boolean): Segment[] {
  const points = path.map(toLngLat);
  const pathLengthM = ruler.lineDistance(points);
  const segments: Segment[] = [];
  let offsetM = 0;
  for (let index = 1; index < points.length; index++) {
    const ends: Segment['ends'] = [points[index - 1], points[index]];
    const lengthM = ruler.distance(...ends);
    const bearingDeg = ruler.bearing(...ends);
    const remainingM = pathLengthM - offsetM;
    segments.push({ ends, lengthM, bearingDeg, offsetM, remainingM, isAlternative });
    offsetM += lengthM;
  }
  return segments;
}

/** Indexes `mainPath`, which has at least two points, together with `alternativePaths`. */
export function buildPathIndex(mainPath: LatLng[], alternativePaths: LatLng[][] = []): PathIndex {
  const ruler = createRuler(mainPath[0]);
  const segments = [
    ...buildSegments(ruler, mainPath, false),
    ...alternativePaths.flatMap((path) => buildSegments(ruler, path, true)),
  ];

  const bounds = segments.map(({ ends }) => computeBounds(ends.map(fromLngLat)));
  return {
    lengthM: segments[0].remainingM,
    ruler,
    findSegments: buildSpatialIndex(segments, bounds),
  };
}
