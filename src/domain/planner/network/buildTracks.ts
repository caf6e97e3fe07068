import type { RouteLine } from '@/domain/dataset/types';
import { isCorner, measurePlanarDistanceM, type Projection } from '@/domain/geo/projection';

import { interpolateSegment } from './trackGeometry';
import type { Track, TrackPoint } from './types';

function buildTrack(route: RouteLine, projection: Projection): Track {
  const { path, terminals, streets, direction } = route;
  const vertices: TrackPoint[] = [];
  let offsetM = 0;
  for (let index = 0; index < path.length; index++) {
    const point = projection.project(path[index]);
    if (index > 0) offsetM += measurePlanarDistanceM(vertices[index - 1], point);
    vertices.push({ x: point.x, y: point.y, offsetM: Math.round(offsetM), segmentIndex: index });
  }
  const lengthM = Math.round(offsetM);
  const isLoop = direction === 'loop';
  const lastIndex = path.length - 1;
  // A loop's last vertex is its first, and no jeep leaves from the last vertex of another track.
  const stands = terminals
    .filter(({ isStand, pathIndex }) => isStand && (isLoop || pathIndex < lastIndex))
    .map(({ pathIndex }) => vertices[pathIndex % lastIndex]);
  return { path, vertices, lengthM, isLoop, terminals, streets, stands };
}

function reverseRoute(route: RouteLine): RouteLine {
  const lastIndex = route.path.length - 1;
  const terminals = route.terminals.map((terminal) => ({
    ...terminal,
    pathIndex: lastIndex - terminal.pathIndex,
  }));
  const streets = route.streets.map(({ name }, index) => ({
    name,
    startIndex: lastIndex - (route.streets[index + 1]?.startIndex ?? lastIndex),
  }));
  return {
    ...route,
    path: [...route.path].reverse(),
    terminals: terminals.reverse(),
    streets: streets.reverse(),
  };
}

/** Returns one track for each direction in which `route` may be ridden. */
export function buildTracks(route: RouteLine, projection: Projection): Track[] {
  const directedRoutes =
    route.direction === 'bidirectional' ? [route, reverseRoute(route)] : [route];
  return directedRoutes.map((directedRoute) => buildTrack(directedRoute, projection));
}

export const SAMPLE_SPACING_M = 125;
const MIN_SAMPLE_GAP_M = 30;
const MIN_CORNER_ANGLE_DEG = 40;

/** Appends the points where a segment crosses the grid lines that are most perpendicular to it. */
function appendGridCrossings(samples: TrackPoint[], start: TrackPoint, end: TrackPoint): void {
  const isEastWest = Math.abs(end.x - start.x) > Math.abs(end.y - start.y);
  const from = (isEastWest ? start.x : start.y) / SAMPLE_SPACING_M;
  const to = (isEastWest ? end.x : end.y) / SAMPLE_SPACING_M;
  const step = to > from ? 1 : -1;
  const firstLine = step > 0 ? Math.floor(from) + 1 : Math.ceil(from) - 1;
  for (let line = firstLine; (to - line) * step >= 0; line += step) {
    const sample = interpolateSegment(start, end, (line - from) / (to - from));
    const gapM = sample.offsetM - samples[samples.length - 1].offsetM;
    if (gapM >= MIN_SAMPLE_GAP_M) samples.push(sample);
  }
}

/**
 * Returns the ends, corners and stands of `track` and its crossings with a fixed grid, in order.
 * The grid is the same for all tracks, so routes on one street are sampled at the same points.
 */
export function sampleTrack({ vertices, isLoop, stands }: Track): TrackPoint[] {
  const samples = [vertices[0]];
  for (let index = 1; index < vertices.length; index++) {
    const start = vertices[index - 1];
    const end = vertices[index];
    const previous = samples[samples.length - 1];
    const gapM = start.offsetM - previous.offsetM;
    // A diagonal zigzag can miss every grid line that it is tested against.
    const exceedsMaxGap = gapM > SAMPLE_SPACING_M * Math.SQRT2;
    if (
      exceedsMaxGap ||
      stands.includes(start) ||
      (gapM >= MIN_SAMPLE_GAP_M && isCorner(previous, start, end, MIN_CORNER_ANGLE_DEG))
    ) {
      samples.push(start);
    }
    appendGridCrossings(samples, start, end);
    if (index === vertices.length - 1 && !isLoop) samples.push(interpolateSegment(start, end, 1));
  }
  return samples;
}
