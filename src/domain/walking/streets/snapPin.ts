import type { LatLng } from '@/domain/geo/coordinates';
import { measurePlanarDistanceM } from '@/domain/geo/projection';

import {
  createSnappedPoint,
  getAnchorPosition,
  isAcrossWater,
  isAtGroundLevel,
  isOnPublicStreet,
  listAnchors,
  type Anchor,
  type SnappedPoint,
} from './anchors';
import { buildShortestPathTree, findPath } from './shortestPaths';
import type { WalkContext } from './walkContext';

/** Tried in turn. A pin with no street within the last radius is outside the pack. */
const SEARCH_RADII_M = [30, 100, 250, 500];
/** A pin this close to a centre line is on that street, even on a bridge or inside a compound. */
const MAX_ON_STREET_GAP_M = 4;
/** A pin further than this from its street is deep in a block, and may leave it on any near side. */
const MAX_FRONTAGE_GAP_M = 30;
const MAX_EXIT_COST_RATIO = 1.4;
/** Mapped streets are preferred to a straight line to a gate up to this multiple of its length. */
const MAX_GATE_DETOUR_RATIO = 1.8;

/**
 * Joins a trip's origin or destination to the streets. Paths inside a campus or mall are mostly
 * unmapped, and its nearest street is often behind the back wall, so a pin there also joins each
 * gate that the mapped streets reach only by a detour.
 */
export function snapPin(context: WalkContext, point: LatLng): SnappedPoint {
  const pin = snapToNearestStreets(context, point);
  const compound = pin.gapM > MAX_ON_STREET_GAP_M ? context.findCompound(point) : undefined;
  if (!compound) return pin;
  const gateAnchors = compound.gates.flatMap((gate) => findGateAnchor(context, pin, gate) ?? []);
  return createSnappedPoint(point, pin.position, [...pin.anchors, ...gateAnchors]);
}

export function snapToNearestStreets(context: WalkContext, point: LatLng): SnappedPoint {
  const position = context.streetMap.network.projection.project(point);
  const isAccessible = (anchor: Anchor): boolean =>
    (anchor.gapM <= MAX_ON_STREET_GAP_M || isAtGroundLevel(context, anchor)) &&
    !isAcrossWater(context, position, anchor);

  let exits: Anchor[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    const anchors = listAnchors(context, position, radiusM);
    const best = anchors.find(isAccessible);
    if (!best) continue;
    const maxCostM = best.costM * (best.gapM > MAX_FRONTAGE_GAP_M ? MAX_EXIT_COST_RATIO : 1);
    const isOnPrivateGrounds = !isOnPublicStreet(context, best);
    exits = anchors.filter(
      (anchor) =>
        anchor.costM <= maxCostM &&
        (isOnPrivateGrounds || isOnPublicStreet(context, anchor)) &&
        isAccessible(anchor),
    );
    if (maxCostM <= radiusM) break;
  }
  return createSnappedPoint(point, position, exits);
}

function findGateAnchor(context: WalkContext, pin: SnappedPoint, gatePoint: LatLng): Anchor | null {
  const { graph, shoreline } = context;
  const gate = snapToNearestStreets(context, gatePoint);
  if (gate.anchors.length === 0 || shoreline.crossesWater(pin.position, gate.position)) return null;

  const [anchor] = gate.anchors;
  const gapM = measurePlanarDistanceM(pin.position, getAnchorPosition(context, anchor));
  const tree = buildShortestPathTree(graph, pin, gapM * MAX_GATE_DETOUR_RATIO);
  return findPath(graph, tree, gate) ? null : { ...anchor, gapM, costM: gapM };
}
