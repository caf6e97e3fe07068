import { computeBounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/coordinates';
import {
  createProjection,
  measurePlanarDistanceM,
  type PlanarPoint,
  type Projection,
} from '@/domain/geo/projection';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';

/** The point at which a path comes nearest to a position, on one of its passes. */
export interface PathPass {
  /** Which of the indexed paths it is. */
  pathIndex: number;
  distanceM: number;
  /** The distance along the path from its start. */
  offsetM: number;
  /** The distance along the path to its end. */
  remainingM: number;
  bearingDeg: number;
}

/** A spatial index, so that the cost of matching a fix does not depend on the paths' length. */
export interface PathIndex {
  /** The last point of each path. */
  endPoints: LatLng[];
  findPasses: (point: LatLng, radiusM: number) => PathPass[];
}

interface Segment {
  pathIndex: number;
  ends: LatLng[];
  start: PlanarPoint;
  /** A unit vector. */
  direction: PlanarPoint;
  lengthM: number;
  /** The distance along the path from its start to `start`. */
  offsetM: number;
  next: Segment | null;
}

/** Skips repeated vertices, which have no direction, unless the path has no others. */
function buildSegments({ project }: Projection, path: LatLng[], pathIndex: number): Segment[] {
  const points = path.map(project);
  const segments: Segment[] = [];
  let offsetM = 0;
  for (let index = 1; index < points.length; index++) {
    const [start, end] = [points[index - 1], points[index]];
    const lengthM = measurePlanarDistanceM(start, end);
    if (lengthM === 0 && (offsetM > 0 || index < points.length - 1)) continue;

    const divisor = lengthM || 1;
    const direction = { x: (end.x - start.x) / divisor, y: (end.y - start.y) / divisor };
    const ends = [path[index - 1], path[index]];
    const segment = { pathIndex, ends, start, direction, lengthM, offsetM, next: null };
    if (segments.length > 0) segments[segments.length - 1].next = segment;
    segments.push(segment);
    offsetM += lengthM;
  }
  return segments;
}

/** Returns the distance from the segment's start to the projection of `point` on its line. */
function measureAlongM({ start, direction }: Segment, point: PlanarPoint): number {
  return (point.x - start.x) * direction.x + (point.y - start.y) * direction.y;
}

/** Returns where along `segment` the path's distance to `point` has a local minimum, if it does. */
function findLocalMinimumM(segment: Segment, point: PlanarPoint): number | null {
  const alongM = measureAlongM(segment, point);
  // A minimum at a vertex belongs to the segment that ends there.
  if (alongM <= 0) return segment.offsetM === 0 ? 0 : null;
  if (alongM < segment.lengthM) return alongM;
  return segment.next && measureAlongM(segment.next, point) > 0 ? null : segment.lengthM;
}

/** Indexes `paths`, each of which has at least two points. */
export function buildPathIndex(paths: LatLng[][]): PathIndex {
  const projection = createProjection(paths[0][0]);
  const segmentsByPath = paths.map((path, index) => buildSegments(projection, path, index));
  const lengthsM = segmentsByPath.map((pathSegments) => {
    const { offsetM, lengthM } = pathSegments[pathSegments.length - 1];
    return offsetM + lengthM;
  });
  const segments = segmentsByPath.flat();
  const findSegments = buildSpatialIndex(
    segments,
    segments.map(({ ends }) => computeBounds(ends)),
  );

  function findPasses(latLng: LatLng, radiusM: number): PathPass[] {
    const point = projection.project(latLng);
    const passes: PathPass[] = [];
    for (const segment of findSegments(latLng, radiusM)) {
      const alongM = findLocalMinimumM(segment, point);
      if (alongM === null) continue;

      const { pathIndex, start, direction } = segment;
      const nearestPoint = { x: start.x + alongM * direction.x, y: start.y + alongM * direction.y };
      const distanceM = measurePlanarDistanceM(point, nearestPoint);
      if (distanceM > radiusM) continue;

      const offsetM = segment.offsetM + alongM;
      const remainingM = lengthsM[pathIndex] - offsetM;
      const bearingDeg = (Math.atan2(direction.x, direction.y) * 180) / Math.PI;
      passes.push({ pathIndex, distanceM, offsetM, remainingM, bearingDeg });
    }
    return passes;
  }

  const endPoints = paths.map((path) => path[path.length - 1]);
  return { endPoints, findPasses };
}
