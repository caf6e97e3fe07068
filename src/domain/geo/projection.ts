import type { LatLng } from './coordinates';
import { createRuler } from './distance';

/** Metres east and north of a projection's origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

export interface Projection {
  project: (point: LatLng) => PlanarPoint;
  unproject: (point: PlanarPoint) => LatLng;
}

/** Creates an equirectangular projection, for geometry that is too hot for a ruler per call. */
export function createProjection(origin: LatLng): Projection {
  const [originLat, originLng] = origin;
  const ruler = createRuler(origin);
  const metresPerLng = ruler.distance([0, 0], [1, 0]);
  const metresPerLat = ruler.distance([0, 0], [0, 1]);
  return {
    project: (point) => ({
      x: (point[1] - originLng) * metresPerLng,
      y: (point[0] - originLat) * metresPerLat,
    }),
    unproject: ({ x, y }) => [originLat + y / metresPerLat, originLng + x / metresPerLng],
  };
}

export function measurePlanarDistanceM(from: PlanarPoint, to: PlanarPoint): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Checks whether the path through three points turns at `vertex` by more than `minAngleDeg`. */
export function isCorner(
  previous: PlanarPoint,
  vertex: PlanarPoint,
  next: PlanarPoint,
  minAngleDeg: number,
): boolean {
  const dotProduct =
    (vertex.x - previous.x) * (next.x - vertex.x) + (vertex.y - previous.y) * (next.y - vertex.y);
  const lengthProduct =
    measurePlanarDistanceM(previous, vertex) * measurePlanarDistanceM(vertex, next);
  return dotProduct < Math.cos((minAngleDeg * Math.PI) / 180) * lengthProduct;
}
