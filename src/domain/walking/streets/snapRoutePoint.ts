import type { LatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg } from '@/domain/geo/distance';
import type { StreetMap } from '@/domain/mapPack/types';
import { sliceVertices } from '@/domain/mapPack/vertices';

import {
  isMainRoad,
  createSnappedPoint,
  isAcrossWater,
  isAtGroundLevel,
  isOnPublicStreet,
  listAnchors,
  type Anchor,
  type SnappedPoint,
} from './anchors';
import { snapToNearestStreets } from './snapPin';
import type { WalkContext } from './walkContext';

/** Covers the error of a simplified route path, and the width of a divided road. */
const ROADWAY_RADIUS_M = 25;
/** A main road is taken as the route's if it is at most this much further than the best street. */
const MAX_PATH_ERROR_M = 12;
const MAX_PARALLEL_ANGLE_DEG = 20;

/**
 * Joins a point of a route's path to the road that the route runs on: to each carriageway of a
 * divided road, and to a flyover's side lanes rather than its deck.
 */
export function snapRoutePoint(context: WalkContext, point: LatLng): SnappedPoint {
  const { streetMap } = context;
  const position = streetMap.network.projection.project(point);
  const nearbyAnchors = keepBestPerStreet(listAnchors(context, position, ROADWAY_RADIUS_M));
  if (nearbyAnchors.length === 0) {
    // The pack lacks the route's road. A point far from the streets has dozens of exits, and the
    // work for a pair of stops grows with the cube of that count, so only the best exit is kept.
    const pin = snapToNearestStreets(context, point);
    return createSnappedPoint(point, position, pin.anchors.slice(0, 1));
  }

  const publicAnchors = nearbyAnchors.filter((anchor) => isOnPublicStreet(context, anchor));
  const anchors = publicAnchors.length > 0 ? publicAnchors : nearbyAnchors;
  const [best] = anchors;
  const maxRoadGapM = best.gapM + MAX_PATH_ERROR_M;
  const road =
    anchors.find((anchor) => anchor.gapM <= maxRoadGapM && isOnMainRoad(streetMap, anchor)) ?? best;
  const lanes = anchors.filter(
    (anchor) =>
      anchor === best ||
      (isSameRoad(streetMap, road, anchor) && !isAcrossWater(context, position, anchor)),
  );
  const groundLanes = lanes.filter((anchor) => isAtGroundLevel(context, anchor));
  return createSnappedPoint(point, position, groundLanes.length > 0 ? groundLanes : lanes);
}

function keepBestPerStreet(sortedAnchors: Anchor[]): Anchor[] {
  const streetIndexes = sortedAnchors.map((anchor) => anchor.streetIndex);
  return sortedAnchors.filter(
    ({ streetIndex }, index) => streetIndexes.indexOf(streetIndex) === index,
  );
}

function isOnMainRoad({ getStreetLabel }: StreetMap, anchor: Anchor): boolean {
  return isMainRoad(getStreetLabel(anchor.streetIndex));
}

/** The carriageways of a main road are not always mapped with the same name. */
function isSameRoad(streetMap: StreetMap, first: Anchor, second: Anchor): boolean {
  const { name } = streetMap.getStreetLabel(first.streetIndex);
  if (name !== null && name === streetMap.getStreetLabel(second.streetIndex).name) return true;
  if (!isOnMainRoad(streetMap, first) || !isOnMainRoad(streetMap, second)) return false;
  const angleDeg =
    Math.abs(getBearingDeg(streetMap, first) - getBearingDeg(streetMap, second)) % 180;
  return Math.min(angleDeg, 180 - angleDeg) <= MAX_PARALLEL_ANGLE_DEG;
}

function getBearingDeg({ network }: StreetMap, { match }: Anchor): number {
  const [start, end] = sliceVertices(network.vertices, match.segmentIndex, match.segmentIndex + 2);
  return measureBearingDeg(start, end);
}
