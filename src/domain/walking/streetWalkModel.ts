import { memoize } from '@/domain/collections';
import type { Landmark } from '@/domain/dataset/types';
import type { LatLng } from '@/domain/geo/coordinates';
import { measurePlanarDistanceM } from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';
import { createRegionLookup } from '@/domain/places/coverage';
import { buildLandmarkIndex } from '@/domain/places/landmarkIndex';

import type { SnappedPoint } from './streets/anchors';
import { buildShortestPathTree } from './streets/shortestPaths';
import { snapPin } from './streets/snapPin';
import { snapRoutePoint } from './streets/snapRoutePoint';
import { buildStopTable, collectNearbyStops } from './streets/stopTable';
import { buildStreetGraph, getArcEnd } from './streets/streetGraph';
import { findTreeWalk } from './streets/streetWalk';
import { buildShoreline, type WalkContext } from './streets/walkContext';
import type { Walk, WalkModel, WalkRouter } from './walkModel';

/** Most walks are shorter than this multiple of the straight line. */
const TYPICAL_MAX_DETOUR_RATIO = 1.6;

/**
 * Builds the model that walks along the streets of `streetMap`. Turns are described by
 * `landmarks` and by the pack's own places. docs/map-pack.md states the rules.
 */
export function* buildStreetWalkModel(
  streetMap: StreetMap,
  landmarks: Landmark[],
): IncrementalTask<WalkModel> {
  // A subdivision's centre is a computed point that no one can see from a corner.
  const turnLandmarks = [...landmarks, ...streetMap.places].filter(
    ({ category }) => category !== 'subdivision',
  );
  const context: WalkContext = {
    streetMap,
    graph: yield* buildStreetGraph(streetMap.network),
    shoreline: yield* buildShoreline(streetMap),
    findCompound: createRegionLookup(streetMap.compounds),
    landmarkIndex: buildLandmarkIndex(turnLandmarks),
  };
  return { buildRouter: (stops) => buildRouter(context, stops) };
}

function* buildRouter(context: WalkContext, stops: LatLng[]): IncrementalTask<WalkRouter> {
  const stopTable = yield* buildStopTable(context, stops);
  const getNearbyStops = memoize((maxDistanceM: number) =>
    memoize((stopIndex: number) => {
      const tree = buildShortestPathTree(context.graph, stopTable.stops[stopIndex], maxDistanceM);
      return collectNearbyStops(context, stopTable, tree);
    }),
  );
  return {
    measureStopWalkM(fromIndex, toIndex, maxDistanceM) {
      if (fromIndex === toIndex) return 0;
      const { stopIndexes, distancesM } = getNearbyStops(maxDistanceM)(fromIndex);
      const nearbyIndex = stopIndexes.indexOf(toIndex);
      return nearbyIndex < 0 ? Infinity : distancesM[nearbyIndex];
    },
    buildWalkTree(root, maxDistanceM) {
      const tree = buildShortestPathTree(context.graph, snapPin(context, root), maxDistanceM);
      return {
        nearbyStops: collectNearbyStops(context, stopTable, tree),
        findWalkTo: (point) =>
          findTreeWalk(context, tree, snapRoutePoint(context, point), 'fromSource'),
        findWalkFrom: (point) =>
          findTreeWalk(context, tree, snapRoutePoint(context, point), 'toSource'),
      };
    },
    findWalk: (from, to, maxDistanceM) =>
      findWalk(context, snapRoutePoint(context, from), snapRoutePoint(context, to), maxDistanceM),
    findDirectWalk: (from, to, maxDistanceM) =>
      findWalk(context, snapPin(context, from), snapPin(context, to), maxDistanceM),
    streets: { context, stopTable },
  };
}

function findWalk(
  context: WalkContext,
  source: SnappedPoint,
  target: SnappedPoint,
  maxDistanceM: number,
): Walk | null {
  const estimateRemainingM = (arc: number): number =>
    measurePlanarDistanceM(getArcEnd(context.streetMap.network, arc), target.position);

  function searchWithin(radiusM: number): Walk | null {
    const tree = buildShortestPathTree(context.graph, source, radiusM, estimateRemainingM);
    return findTreeWalk(context, tree, target, 'fromSource');
  }

  // The cost of a search grows with the square of its radius, so the likely radius comes first.
  const straightLineM = measurePlanarDistanceM(source.position, target.position);
  const likelyRadiusM = straightLineM * TYPICAL_MAX_DETOUR_RATIO + source.gapM + target.gapM;
  const shortWalk = likelyRadiusM < maxDistanceM ? searchWithin(likelyRadiusM) : null;
  return shortWalk ?? searchWithin(maxDistanceM);
}
