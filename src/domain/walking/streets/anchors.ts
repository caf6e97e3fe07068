import type { LatLng } from '@/domain/geo/coordinates';
import type { PlanarPoint } from '@/domain/geo/projection';
import type { SegmentMatch } from '@/domain/mapPack/segmentGrid';
import type { RoadClass, StreetLabel } from '@/domain/mapPack/types';
import { getMatchedPoint, interpolateColumn } from '@/domain/mapPack/vertices';

import type { WalkContext } from './walkContext';

/**
 * Multiplies the distance to a street. Entrances face the larger road, and routes run on it, so a
 * driveway or a back lane wins only when it is much nearer.
 */
const ROAD_CLASS_WEIGHTS: Record<RoadClass, number> = {
  major: 1,
  secondary: 1,
  local: 1.5,
  service: 2,
  footpath: 2.5,
};

/** Keeps a pin on a public street from joining the mouth of a private one. */
const PRIVATE_STREET_PENALTY_M = 8;

/** No mapped water is narrow enough for a shorter line to cross it. */
const MIN_WATER_WIDTH_M = 4;

/** A position on an edge where a point joins the streets. */
export interface Anchor {
  match: SegmentMatch;
  edgeIndex: number;
  streetIndex: number;
  /** Distance along the edge from its start node. */
  offsetM: number;
  /** Straight-line distance between the point and the anchor. */
  gapM: number;
  /** The gap weighted by road class and access, which is never less than the gap. */
  costM: number;
}

export interface SnappedPoint {
  point: LatLng;
  position: PlanarPoint;
  /** Best first. Empty outside the pack. */
  anchors: Anchor[];
  /** The gap of the best anchor; infinite outside the pack. */
  gapM: number;
}

/** The stops, attached to the street graph. */
export interface AttachedStops {
  stops: SnappedPoint[];
  linksByNode: Map<number, { stopIndex: number; distanceM: number }[]>;
  stopIndexesByEdge: Map<number, number[]>;
}

export function createSnappedPoint(
  point: LatLng,
  position: PlanarPoint,
  anchors: Anchor[],
): SnappedPoint {
  return { point, position, anchors, gapM: anchors[0]?.gapM ?? Infinity };
}

/** Returns an anchor for each street segment within `radiusM`, lowest cost first. */
export function listAnchors(
  { streetMap }: WalkContext,
  position: PlanarPoint,
  radiusM: number,
): Anchor[] {
  const { segmentGrid, vertices, edges } = streetMap.network;
  const { offsetsM } = vertices;
  const anchors = segmentGrid.findSegmentsWithin(position, radiusM).map((match) => {
    const edgeIndex = vertices.edgeIndexes[match.segmentIndex];
    const streetIndex = edges.streetIndexes[edgeIndex];
    const { roadClass, isPrivate } = streetMap.getStreetLabel(streetIndex);
    const penaltyM = isPrivate ? PRIVATE_STREET_PENALTY_M : 0;
    return {
      match,
      edgeIndex,
      streetIndex,
      offsetM: interpolateColumn(offsetsM, match) - offsetsM[edges.startVertices[edgeIndex]],
      gapM: match.distanceM,
      costM: match.distanceM * ROAD_CLASS_WEIGHTS[roadClass] + penaltyM,
    };
  });
  return anchors.sort((first, second) => first.costM - second.costM);
}

export function getAnchorPosition({ streetMap }: WalkContext, anchor: Anchor): PlanarPoint {
  const { projection, vertices } = streetMap.network;
  return projection.project(getMatchedPoint(vertices, anchor.match));
}

export function isAcrossWater(
  context: WalkContext,
  position: PlanarPoint,
  anchor: Anchor,
): boolean {
  return (
    anchor.gapM >= MIN_WATER_WIDTH_M &&
    context.shoreline.crossesWater(position, getAnchorPosition(context, anchor))
  );
}

export function isAtGroundLevel({ streetMap }: WalkContext, anchor: Anchor): boolean {
  return !streetMap.network.gradeSeparatedEdges.has(anchor.edgeIndex);
}

export function isOnPublicStreet({ streetMap }: WalkContext, anchor: Anchor): boolean {
  return !streetMap.getStreetLabel(anchor.streetIndex).isPrivate;
}

export function isMainRoad({ roadClass }: StreetLabel): boolean {
  return roadClass === 'major' || roadClass === 'secondary';
}
