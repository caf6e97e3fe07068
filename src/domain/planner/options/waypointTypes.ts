import type { LandmarkCategory } from '@/domain/dataset/types';
import type { CompassDirection, Side } from '@/domain/geo/compass';
import type { LatLng } from '@/domain/geo/coordinates';
import type { StreetNames } from '@/domain/places/vicinityIndex';

/** How a point relates to the landmark that locates it. `name` is the landmark's short name. */
export type RoadsideLandmark =
  | { relation: 'at'; name: string; fullName: string; side: Side | null }
  | { relation: 'near'; name: string; fullName: string }
  | { relation: 'past'; name: string; distanceM: number }
  | { relation: 'away'; name: string; distanceM: number; direction: CompassDirection };

/** Everything that identifies a point where a vehicle is boarded or left. */
export interface Roadside extends StreetNames {
  landmark: RoadsideLandmark | null;
  /** Null where a nearby landmark and a street already identify the point. */
  barangayName: string | null;
  /** The vehicle's direction of travel. It stops on the right-hand side of the road. */
  bearingDeg: number;
  /** Jeeps wait here until they are full. */
  isStand: boolean;
}

export interface PassedLandmark {
  name: string;
  point: LatLng;
  /** Distance from the start of the leg. */
  offsetM: number;
  isMajor: boolean;
  category: LandmarkCategory;
}
