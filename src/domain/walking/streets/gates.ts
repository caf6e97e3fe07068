import type { LatLng } from '@/domain/geo/coordinates';
import { measurePlanarDistanceM } from '@/domain/geo/projection';
import { getMatchedPoint } from '@/domain/mapPack/vertices';

import { buildShortestPathTree, findPath } from './shortestPaths';
import { snapPoint, type Anchor, type SnappedPoint } from './snapping';
import type { WalkContext } from './walkContext';

/** A point this close to a street is on it, and follows it even inside a compound. */
const MAX_ON_STREET_GAP_M = 3;
/** Mapped streets are preferred to a straight line to the gate up to this multiple of its length. */
const MAX_GATE_DETOUR_RATIO = 1.8;

/**
 * Snaps `point`, and inside a campus or mall also joins it to each gate that the mapped streets
 * reach only by a detour. Paths in a compound are mostly unmapped, so that its nearest street is
 * often a lane behind the back wall.
 */
export function snapThroughGates(context: WalkContext, point: LatLng): SnappedPoint {
  const pin = snapPoint(context, point);
  const compound = pin.gapM > MAX_ON_STREET_GAP_M ? context.findCompound(point) : undefined;
  if (!compound) return pin;
  const gateAnchors = compound.gates.flatMap((gate) => findGateAnchor(context, pin, gate) ?? []);
  const anchors = [...pin.anchors, ...gateAnchors];
  return { ...pin, anchors, gapM: anchors[0]?.gapM ?? Infinity };
}

function findGateAnchor(context: WalkContext, pin: SnappedPoint, gatePoint: LatLng): Anchor | null {
  const { graph, shoreline, streetMap } = context;
  const { projection, vertices } = streetMap.network;
  const gate = snapPoint(context, gatePoint);
  if (gate.anchors.length === 0 || shoreline.crossesWater(pin.position, gate.position)) return null;

  const [anchor] = gate.anchors;
  const anchorPosition = projection.project(getMatchedPoint(vertices, anchor.match));
  const gapM = measurePlanarDistanceM(pin.position, anchorPosition);
  const tree = buildShortestPathTree(graph, pin, gapM * MAX_GATE_DETOUR_RATIO);
  return findPath(graph, tree, gate) ? null : { ...anchor, gapM };
}
