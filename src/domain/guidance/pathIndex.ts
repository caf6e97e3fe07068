import type CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import { toLngLat, type LatLng, type LngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';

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
  findSegments: (point: LngLat, radiusM: number) => Segment[];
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

  const tree = new Flatbush(segments.length);
  for (const { ends } of segments) {
    const [[x1, y1], [x2, y2]] = ends;
    tree.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
  }
  tree.finish();

  return {
    lengthM: segments[0].remainingM,
    ruler,
    findSegments(point, radiusM) {
      const [west, south, east, north] = ruler.bufferPoint(point, radiusM);
      return tree.search(west, south, east, north).map((index) => segments[index]);
    },
  };
}
