import type { Landmark } from '@/domain/dataset/types';
import { computeBounds } from '@/domain/geo/bounds';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';

/** The furthest that a point may be from a landmark in the words "near <landmark>". */
export const MAX_LANDMARK_DISTANCE_M = 300;

/** A major landmark is preferred to a minor one that is up to this much nearer. */
const MAJOR_LANDMARK_BONUS_M = 100;

export interface LandmarkIndex {
  /** Returns the landmark that best identifies `point` to a rider, within `maxDistanceM`. */
  findLandmark: (point: LatLng, maxDistanceM: number) => Landmark | null;
}

export function buildLandmarkIndex(landmarks: Landmark[]): LandmarkIndex {
  // A barangay's centre is a computed point with nothing visible on it.
  const visibleLandmarks = landmarks.filter((landmark) => landmark.category !== 'barangay');
  const landmarkBounds = visibleLandmarks.map((landmark) => computeBounds([toLatLng(landmark)]));
  const findNearbyLandmarks = buildSpatialIndex(visibleLandmarks, landmarkBounds);

  return {
    findLandmark(point, maxDistanceM) {
      let bestLandmark: Landmark | null = null;
      let bestCostM = Infinity;
      for (const landmark of findNearbyLandmarks(point, maxDistanceM)) {
        const distanceM = measureDistanceM(point, toLatLng(landmark));
        const costM = distanceM - (landmark.isMajor ? MAJOR_LANDMARK_BONUS_M : 0);
        if (distanceM <= maxDistanceM && costM < bestCostM) {
          bestLandmark = landmark;
          bestCostM = costM;
        }
      }
      return bestLandmark;
    },
  };
}
