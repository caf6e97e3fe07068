import type { LatLng } from '@/domain/geo/coordinates';
import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';

import type { Track, TrackPoint } from './types';

/** A closer point must win by this margin, so that a U-turn's other pass does not win a tie. */
const TIE_MARGIN_M = 0.5;

/** Returns the point at `fraction` (0 to 1) of the segment between two consecutive vertices. */
export function interpolateSegment(
  start: TrackPoint,
  end: TrackPoint,
  fraction: number,
): TrackPoint {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    offsetM: start.offsetM + Math.round((end.offsetM - start.offsetM) * fraction),
    segmentIndex: start.segmentIndex,
  };
}

function projectOntoSegment(start: TrackPoint, end: TrackPoint, target: PlanarPoint): TrackPoint {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (target.x - start.x) * deltaX + (target.y - start.y) * deltaY;
  if (dotProduct <= 0) return start;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  return interpolateSegment(
    start,
    end,
    dotProduct < squaredLength ? dotProduct / squaredLength : 1,
  );
}

/** Returns the point closest to `target` on the segments within `rangeM` of `anchor`. */
export function projectOntoTrack(
  { vertices, isLoop }: Track,
  target: PlanarPoint,
  anchor: TrackPoint,
  rangeM: number,
): TrackPoint {
  const segmentCount = vertices.length - 1;
  let closest = anchor;
  let closestDistanceM = measurePlanarDistanceM(anchor, target);
  for (let step = -1; step <= 1; step += 2) {
    let index = anchor.segmentIndex;
    let coveredM = -Math.abs(anchor.offsetM - vertices[step > 0 ? index : index + 1].offsetM);
    while (coveredM < rangeM && index >= 0 && index < segmentCount) {
      const point = projectOntoSegment(vertices[index], vertices[index + 1], target);
      const distanceM = measurePlanarDistanceM(point, target);
      if (distanceM < closestDistanceM - TIE_MARGIN_M) {
        closest = point;
        closestDistanceM = distanceM;
      }
      coveredM += vertices[index + 1].offsetM - vertices[index].offsetM;
      index = isLoop ? (index + step + segmentCount) % segmentCount : index + step;
    }
  }
  return closest;
}

/** Returns the path vertices that a vehicle passes between `from` and `to`. */
export function getVerticesBetween({ path }: Track, from: TrackPoint, to: TrackPoint): LatLng[] {
  if (from.offsetM <= to.offsetM) return path.slice(from.segmentIndex + 1, to.segmentIndex + 1);
  return path.slice(from.segmentIndex + 1).concat(path.slice(1, to.segmentIndex + 1));
}
