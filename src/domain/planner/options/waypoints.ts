import { createLazyValue } from '@/domain/collections';
import type { Landmark } from '@/domain/dataset/types';
import { formatCoordinates, toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg, measureDistanceM } from '@/domain/geo/distance';
import type { PlaceRef } from '@/domain/places/types';

import type { Track, TrackPoint } from '../network/types';
import type { Ride } from '../ride';
import type { RouteIndex } from '../routeIndex';
import type { RoadsideWaypoint, Waypoint } from '../types';
import {
  findAdjacentPlace,
  findDistantLandmark,
  findLastPassedLandmark,
  findNearbyLandmark,
} from './rideLandmarks';
import { isBoardedAtStand } from './terminals';
import type { Roadside } from './waypointTypes';

/**
 * At a corner, a rider boards on the street that the jeep turns into, and alights on the one that
 * it leaves. The street is therefore read this far into the ride.
 */
const CORNER_CLEARANCE_M = 15;

/** A destination this close to a landmark is that landmark, whatever the rider labelled it. */
const SAME_PLACE_RADIUS_M = 20;

/** A point of a road, with the direction of travel. */
interface RoadPoint {
  point: LatLng;
  bearingDeg: number;
  streetName: string | null;
}

/** Reads the street and the direction `shiftM` further along the track than `trackPoint`. */
function toRoadPoint(
  { projection }: RouteIndex,
  { path, vertices, streets, isLoop, lengthM }: Track,
  trackPoint: TrackPoint,
  shiftM: number,
): RoadPoint {
  const shiftedM = trackPoint.offsetM + shiftM;
  const offsetM = isLoop ? (shiftedM + lengthM) % lengthM : shiftedM;
  const endIndex = vertices.findIndex((vertex) => vertex.offsetM > offsetM);
  return {
    point: projection.unproject(trackPoint),
    bearingDeg: measureBearingDeg(path[endIndex - 1], path[endIndex]),
    streetName: streets.filter(({ startIndex }) => startIndex < endIndex).pop()?.name ?? null,
  };
}

function findRoadside(
  index: RouteIndex,
  { point, bearingDeg, streetName }: RoadPoint,
  isPreferred: (landmark: Landmark) => boolean = () => false,
): Roadside {
  const streetNames = index.vicinityIndex.findStreetNames(point, bearingDeg, streetName);
  // A driver knows a corner better than the shop on it.
  const nearbyLandmark =
    findNearbyLandmark(index, point, bearingDeg, isPreferred) ??
    (streetNames.crossStreetName ? null : findAdjacentPlace(index, point, bearingDeg));
  const isIdentified = nearbyLandmark && (streetNames.streetName ?? streetNames.crossStreetName);
  return {
    ...streetNames,
    landmark: nearbyLandmark ?? findDistantLandmark(index, point),
    barangayName: isIdentified ? null : index.vicinityIndex.findBarangayName(point),
    bearingDeg,
    isStand: false,
  };
}

/** Checks whether the point is "at" or "near" its landmark, and not at a distance from it. */
export function hasNearbyLandmark({ landmark }: Roadside): boolean {
  return landmark?.relation === 'at' || landmark?.relation === 'near';
}

/** Returns the waypoint's label, with a landmark's short name written out. */
export function getFullLabel({ label, roadside }: Waypoint): string {
  const landmark = roadside?.landmark;
  return landmark && 'fullName' in landmark ? landmark.fullName : label;
}

/** Coordinates, the last resort, can at least be pasted into a map. */
function getLabel(roadside: Roadside, point: LatLng): string {
  const { landmark, streetName, crossStreetName, barangayName } = roadside;
  if (landmark && hasNearbyLandmark(roadside)) return landmark.name;
  return crossStreetName ?? streetName ?? barangayName ?? formatCoordinates(point);
}

/** Names are computed when they are first read, because most options are never opened. */
function createLazyWaypoint(point: LatLng, computeRoadside: () => Roadside): RoadsideWaypoint {
  const getRoadside = createLazyValue(computeRoadside);
  return {
    lat: point[0],
    lng: point[1],
    source: 'pin',
    get label() {
      return getLabel(getRoadside(), point);
    },
    get roadside() {
      return getRoadside();
    },
  };
}

export function buildEndpointWaypoint(place: PlaceRef): Waypoint {
  return { ...place, roadside: null };
}

/** Builds a point on a road that no jeep serves, such as where a tricycle stops. */
export function buildRoadWaypoint(index: RouteIndex, point: LatLng, bearingDeg: number): Waypoint {
  return createLazyWaypoint(point, () =>
    findRoadside(index, { point, bearingDeg, streetName: null }),
  );
}

export function buildBoardingWaypoint(index: RouteIndex, ride: Ride): RoadsideWaypoint {
  return createLazyWaypoint(index.projection.unproject(ride.board), () => {
    const roadPoint = toRoadPoint(index, ride.pattern.track, ride.board, CORNER_CLEARANCE_M);
    const isStand = isBoardedAtStand(ride);
    const isStandTerminal = ({ category }: Landmark): boolean => isStand && category === 'terminal';
    return { ...findRoadside(index, roadPoint, isStandTerminal), isStand };
  });
}

/** `geometry` is the ride's path, and `destination` the end of the whole trip. */
export function buildDropOffWaypoint(
  index: RouteIndex,
  ride: Ride,
  geometry: LatLng[],
  destination: PlaceRef,
): RoadsideWaypoint {
  return createLazyWaypoint(index.projection.unproject(ride.alight), () => {
    const roadPoint = toRoadPoint(index, ride.pattern.track, ride.alight, -CORNER_CLEARANCE_M);
    const isDestination = (landmark: Landmark): boolean =>
      [landmark.name, landmark.shortName].includes(destination.label) ||
      measureDistanceM(toLatLng(landmark), toLatLng(destination)) <= SAME_PLACE_RADIUS_M;
    const roadside = findRoadside(index, roadPoint, isDestination);
    if (hasNearbyLandmark(roadside)) return roadside;
    // From inside a jeep, a landmark that has just gone by is of more use than a compass point.
    const passedLandmark = findLastPassedLandmark(index, geometry, ride.distanceM);
    return { ...roadside, landmark: passedLandmark ?? roadside.landmark };
  });
}
