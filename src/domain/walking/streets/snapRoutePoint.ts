import type { LatLng } from '@/domain/geo/coordinates';
import type { RoadClass } from '@/domain/mapPack/types';

import {
  createSnappedPoint,
  isAcrossWater,
  isAtGroundLevel,
  listAnchors,
  type Anchor,
  type SnappedPoint,
} from './anchors';
import { snapPin } from './snapPin';
import type { WalkContext } from './walkContext';

/** Covers the error of a simplified route path, and the width of a divided road. */
const ROADWAY_RADIUS_M = 25;
/** A main road is taken as the route's if it is at most this much further than the best street. */
const MAX_PATH_ERROR_M = 12;
const MAIN_ROAD_CLASSES: RoadClass[] = ['major', 'secondary'];

/**
 * Joins a point of a route's path to the road that the route runs on: to each carriageway of a
 * divided road, and to a flyover's side lanes rather than its deck.
 */
export function snapRoutePoint(context: WalkContext, point: LatLng): SnappedPoint {
  const { getStreetLabel, network } = context.streetMap;
  const position = network.projection.project(point);
  const anchors = keepBestPerStreet(listAnchors(context, position, ROADWAY_RADIUS_M));
  // The route's road is missing from the pack.
  if (anchors.length === 0) return snapPin(context, point);

  const [best] = anchors;
  const road =
    anchors.find(
      ({ streetIndex, gapM }) =>
        gapM <= best.gapM + MAX_PATH_ERROR_M &&
        MAIN_ROAD_CLASSES.includes(getStreetLabel(streetIndex).roadClass),
    ) ?? best;
  const roadName = getStreetLabel(road.streetIndex).name;
  const isCarriageway = (anchor: Anchor): boolean =>
    anchor === road || (roadName !== null && getStreetLabel(anchor.streetIndex).name === roadName);

  const lanes = anchors.filter(
    (anchor) =>
      anchor === best || (isCarriageway(anchor) && !isAcrossWater(context, position, anchor)),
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
