import type { Dataset } from '@/domain/dataset/types';
import { createProjection, type Projection } from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { buildLandmarkIndex, type LandmarkIndex } from '@/domain/places/landmarkIndex';
import { createVicinityIndex, type VicinityIndex } from '@/domain/places/vicinityIndex';
import type { NearbyStops, WalkModel, WalkRouter } from '@/domain/walking/walkModel';

import { MAX_TRANSFER_WALK_M, MIN_RIDE_M, RELAXED_WALK_TOLERANCE } from './limits';
import { buildTracks, sampleTrack } from './network/buildTracks';
import { computeTransferPenalties, createStopRegistry, type StopRegistry } from './network/stops';
import type { Pattern, Stop } from './network/types';

/** The geometry that `planTrips` precomputes. It depends on no preference, date or price. */
export interface RouteIndex {
  dataset: Dataset;
  projection: Projection;
  patterns: Pattern[];
  stops: Stop[];
  /** For each stop, the stops within a transfer walk. */
  transfers: NearbyStops[];
  /** For each stop, the tie-breaking cost of a transfer there. */
  transferPenalties: number[];
  walkRouter: WalkRouter;
  landmarkIndex: LandmarkIndex;
  vicinityIndex: VicinityIndex;
}

function* buildPatterns(
  dataset: Dataset,
  projection: Projection,
  registry: StopRegistry,
): IncrementalTask<Pattern[]> {
  const patterns: Pattern[] = [];
  for (const route of dataset.routes) {
    if (!route.active) continue;
    for (const track of buildTracks(route, projection)) {
      if (track.lengthM < MIN_RIDE_M) continue;
      const stops = sampleTrack(track).map((sample) => registry.addSample(sample, patterns.length));
      patterns.push({ route, track, stops });
      yield;
    }
  }
  return patterns;
}

export function* buildRouteIndex(
  dataset: Dataset,
  walkModel: WalkModel,
): IncrementalTask<RouteIndex> {
  const projection = createProjection(dataset.routes[0]?.path[0] ?? [0, 0]);
  const registry = createStopRegistry();
  const patterns = yield* buildPatterns(dataset, projection, registry);

  const landmarkIndex = buildLandmarkIndex(dataset.landmarks);
  yield;
  const transferPenalties = yield* computeTransferPenalties(dataset, projection, registry);

  const { stops } = registry;
  const walkRouter = yield* walkModel.buildRouter(stops.map(projection.unproject));
  const transfers: NearbyStops[] = [];
  for (let stopIndex = 0; stopIndex < stops.length; stopIndex++) {
    transfers.push(
      walkRouter.findNearbyStops(stopIndex, MAX_TRANSFER_WALK_M + RELAXED_WALK_TOLERANCE.transferM),
    );
    yield;
  }
  return {
    dataset,
    projection,
    patterns,
    stops,
    transfers,
    transferPenalties,
    walkRouter,
    landmarkIndex,
    vicinityIndex: createVicinityIndex(dataset, walkRouter.streets?.context.streetMap ?? null),
  };
}
