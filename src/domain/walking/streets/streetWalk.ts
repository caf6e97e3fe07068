import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { buildManeuvers } from '../maneuvers/buildManeuvers';
import { findStraightLineWalk } from '../straightLineWalkModel';
import type { Walk } from '../walkModel';
import type { SnappedPoint } from './anchors';
import { joinSections, reverseSections, traceSections, type WalkSection } from './pathSections';
import { findPath, type ShortestPathTree } from './shortestPaths';
import type { WalkContext } from './walkContext';

/**
 * Checks whether two points are nearer to each other than to the streets, as within one compound
 * or outside the pack, with no water between them.
 */
export function isDirectlyWalkable(
  { shoreline }: WalkContext,
  from: SnappedPoint,
  to: SnappedPoint,
): boolean {
  return (
    measurePlanarDistanceM(from.position, to.position) <= from.gapM + to.gapM &&
    !shoreline.crossesWater(from.position, to.position)
  );
}

/** Returns the walk between the source of `tree` and `other`, or null beyond the tree's limit. */
export function findTreeWalk(
  context: WalkContext,
  tree: ShortestPathTree,
  other: SnappedPoint,
  direction: 'fromSource' | 'toSource',
): Walk | null {
  const { source, maxDistanceM } = tree;
  const isReversed = direction === 'toSource';

  if (isDirectlyWalkable(context, source, other)) {
    const [from, to] = isReversed ? [other, source] : [source, other];
    const walk = findStraightLineWalk(from.point, to.point, maxDistanceM);
    const isOutsidePack = from.anchors.length === 0 || to.anchors.length === 0;
    if (!walk || isOutsidePack) return walk;
    return createWalk(context, [{ streetIndex: null, points: walk.geometry }], walk.distanceM);
  }

  const path = findPath(context.graph, tree, other);
  if (!path) return null;
  const sections = traceSections(context.streetMap.network, source.point, path, other.point);
  return createWalk(context, isReversed ? reverseSections(sections) : sections, path.distanceM);
}

function createWalk(context: WalkContext, sections: WalkSection[], distanceM: number): Walk {
  return {
    distanceM,
    geometry: joinSections(sections),
    isStraightLine: false,
    getManeuvers: (vehicleBearingDeg) => buildManeuvers(context, sections, vehicleBearingDeg),
  };
}
