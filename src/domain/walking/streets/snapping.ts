import type { LatLng } from '@/domain/geo/coordinates';
import type { PlanarPoint } from '@/domain/geo/projection';
import type { SegmentMatch } from '@/domain/mapPack/segmentGrid';
import type { RoadClass, StreetMap } from '@/domain/mapPack/types';
import { getMatchedPoint, interpolateColumn } from '@/domain/mapPack/vertices';

import type { WalkContext } from './walkContext';

/** Tried in turn. A point with no street within the last radius is outside the pack. */
const SEARCH_RADII_M = [25, 100, 250];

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
/** A bridge or tunnel cannot be entered from the side, so only a point on it should join it. */
const GRADE_SEPARATED_WEIGHT = 4;

/** A point further than this from its street is inside a compound, which may have other exits. */
const MAX_FRONTAGE_M = 25;
const MAX_EXIT_COST_RATIO = 1.5;
/** No mapped water is narrow enough for a shorter line to cross it. */
const MIN_WATER_WIDTH_M = 4;

/** A position on an edge where a point joins the streets. */
export interface Anchor {
  edgeIndex: number;
  /** Distance along the edge from its start node. */
  offsetM: number;
  /** Straight-line distance between the point and the anchor. */
  gapM: number;
  match: SegmentMatch;
}

export interface SnappedPoint {
  point: LatLng;
  position: PlanarPoint;
  /** Empty outside the pack. */
  anchors: Anchor[];
  /** The gap of the best anchor; infinite outside the pack. */
  gapM: number;
}

interface Candidate {
  match: SegmentMatch;
  edgeIndex: number;
  /** Weighted distance, never less than the distance. */
  costM: number;
}

export function snapPoint({ streetMap, shoreline }: WalkContext, point: LatLng): SnappedPoint {
  const { projection, segmentGrid, vertices } = streetMap.network;
  const position = projection.project(point);
  const isReachable = ({ match }: Candidate): boolean =>
    match.distanceM < MIN_WATER_WIDTH_M ||
    !shoreline.crossesWater(position, projection.project(getMatchedPoint(vertices, match)));

  let exits: Candidate[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    const candidates = segmentGrid
      .findSegmentsWithin(position, radiusM)
      .map((match) => createCandidate(streetMap, match))
      .sort((first, second) => first.costM - second.costM);
    const best = candidates.find(isReachable);
    if (!best) continue;

    const isInCompound = best.match.distanceM > MAX_FRONTAGE_M;
    const maxCostM = isInCompound ? best.costM * MAX_EXIT_COST_RATIO : best.costM;
    exits = isInCompound
      ? keepFirstPerEdge(candidates.filter((exit) => exit.costM <= maxCostM && isReachable(exit)))
      : [best];
    if (maxCostM <= radiusM) break;
  }

  const anchors = exits.map((exit) => createAnchor(streetMap, exit));
  return { point, position, anchors, gapM: anchors[0]?.gapM ?? Infinity };
}

function createCandidate({ network, getStreetLabel }: StreetMap, match: SegmentMatch): Candidate {
  const edgeIndex = network.vertices.edgeIndexes[match.segmentIndex];
  const { roadClass } = getStreetLabel(network.edges.streetIndexes[edgeIndex]);
  const levelWeight = network.gradeSeparatedEdges.has(edgeIndex) ? GRADE_SEPARATED_WEIGHT : 1;
  return { match, edgeIndex, costM: match.distanceM * ROAD_CLASS_WEIGHTS[roadClass] * levelWeight };
}

function keepFirstPerEdge(candidates: Candidate[]): Candidate[] {
  const edgeIndexes = candidates.map((candidate) => candidate.edgeIndex);
  return candidates.filter(({ edgeIndex }, index) => edgeIndexes.indexOf(edgeIndex) === index);
}

function createAnchor({ network }: StreetMap, { match, edgeIndex }: Candidate): Anchor {
  const { offsetsM } = network.vertices;
  const edgeStartM = offsetsM[network.edges.startVertices[edgeIndex]];
  const offsetM = interpolateColumn(offsetsM, match) - edgeStartM;
  return { edgeIndex, offsetM, gapM: match.distanceM, match };
}
