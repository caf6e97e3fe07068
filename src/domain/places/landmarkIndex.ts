import { createLazyValue } from '@/domain/collections';
import type { Landmark } from '@/domain/dataset/types';
import { computeBounds } from '@/domain/geo/bounds';
import { toLatLng, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';

/** The furthest that a point may be from a landmark in the words "near <landmark>". */
export const MAX_LANDMARK_DISTANCE_M = 300;

/** A major landmark is preferred to a minor one that is up to this much nearer. */
const MAJOR_LANDMARK_BONUS_M = 150;
/** Every driver knows the large malls, and their centres lie far from the road. */
const MAJOR_MALL_BONUS_M = 250;

export interface LandmarkMatch {
  landmark: Landmark;
  distanceM: number;
  /** The distance less the prominence. The lowest identifies a point best. */
  costM: number;
}

export interface LandmarkIndex {
  /** Returns the landmarks within `maxDistanceM` of `point`, lowest cost first. */
  findMatches: (point: LatLng, maxDistanceM: number) => LandmarkMatch[];
  /** Returns the landmark that best identifies `point` to a rider, within `maxDistanceM`. */
  findLandmark: (point: LatLng, maxDistanceM: number) => Landmark | null;
}

/** Returns the name that a rider would say to a driver. */
export function getShortName(landmark: Landmark): string {
  return landmark.shortName ?? landmark.name;
}

/** Returns how well known `landmark` is, as the extra distance at which it is still preferred. */
export function getProminenceM({ isMajor, category }: Landmark): number {
  if (!isMajor) return 0;
  return category === 'mall' ? MAJOR_MALL_BONUS_M : MAJOR_LANDMARK_BONUS_M;
}

/** The spatial index is built by the first query, so that start-up does not wait for it. */
export function buildLandmarkIndex(landmarks: Landmark[]): LandmarkIndex {
  const getSpatialIndex = createLazyValue(() => {
    // A barangay's centre is a computed point with nothing visible on it.
    const visibleLandmarks = landmarks.filter((landmark) => landmark.category !== 'barangay');
    const landmarkBounds = visibleLandmarks.map((landmark) => computeBounds([toLatLng(landmark)]));
    return buildSpatialIndex(visibleLandmarks, landmarkBounds);
  });

  function findMatches(point: LatLng, maxDistanceM: number): LandmarkMatch[] {
    const findNearbyLandmarks = getSpatialIndex();
    const ruler = createRuler(point);
    return findNearbyLandmarks(point, maxDistanceM)
      .map((landmark) => {
        const distanceM = ruler.distance(toLngLat(point), toLngLat(toLatLng(landmark)));
        return { landmark, distanceM, costM: distanceM - getProminenceM(landmark) };
      })
      .filter(({ distanceM }) => distanceM <= maxDistanceM)
      .sort((a, b) => a.costM - b.costM);
  }

  return {
    findMatches,
    findLandmark: (point, maxDistanceM) => findMatches(point, maxDistanceM).at(0)?.landmark ?? null,
  };
}
