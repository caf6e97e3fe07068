import type { Dataset } from '@/domain/dataset/types';
import { createProjection, type Projection } from '@/domain/geo/projection';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { buildLandmarkIndex, type LandmarkIndex } from '@/domain/places/landmarkIndex';
import { createVicinityIndex, type VicinityIndex } from '@/domain/places/vicinityIndex';
import type { WalkModel, WalkRouter } from '@/domain/walking/walkModel';

import { UNREACHABLE_COST, WALK_COST_PER_M } from './cost';
import { MIN_RIDE_M, STAND_RADIUS_M } from './limits';
import { buildTracks, sampleTrack } from './network/buildTracks';
import { buildTransferPenalties, createStopRegistry, type StopRegistry } from './network/stops';
import type { Cell, Pattern, PatternStop, Stop, Track, TrackPoint } from './network/types';
import { canBoardAt } from './ride';

/** Without it, a rider near a stand would be sent just outside its radius to hail a full jeep. */
const STAND_BONUS = STAND_RADIUS_M * WALK_COST_PER_M;

/** The geometry that `planTrips` precomputes. It depends on no preference, date or price. */
export interface RouteIndex {
  dataset: Dataset;
  projection: Projection;
  patterns: Pattern[];
  stops: Stop[];
  cells: Cell[];
  findStopIndexes: StopRegistry['findStopIndexes'];
  /** Returns the tie-breaking cost of a transfer at a stop. */
  getTransferPenalty: (stopIndex: number) => number;
  walkRouter: WalkRouter;
  landmarkIndex: LandmarkIndex;
  vicinityIndex: VicinityIndex;
}

function computeBoardingCost(track: Track, point: TrackPoint): number {
  if (track.stands.length === 0) return 0;
  if (track.stands.includes(point)) return -STAND_BONUS;
  return canBoardAt(track, point) ? 0 : UNREACHABLE_COST;
}

function buildPatternStops(
  track: Track,
  patternIndex: number,
  registry: StopRegistry,
): PatternStop[] {
  return sampleTrack(track).map((sample) => {
    const { x, y, offsetM, segmentIndex } = sample;
    const stopIndex = registry.registerSample(sample);
    const { cellIndex, patternStops } = registry.stops[stopIndex];
    const boardingCost = computeBoardingCost(track, sample);
    const stop = { x, y, offsetM, segmentIndex, stopIndex, patternIndex, cellIndex, boardingCost };
    patternStops.push(stop);
    return stop;
  });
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
      const patternIndex = patterns.length;
      const stops = buildPatternStops(track, patternIndex, registry);
      const cellIndexes = Array.from(new Set(stops.map((stop) => stop.cellIndex)));
      patterns.push({ patternIndex, route, track, stops, cellIndexes });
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
  const getTransferPenalty = yield* buildTransferPenalties(dataset, projection, registry.stops);

  const { stops, cells, findStopIndexes } = registry;
  const walkRouter = yield* walkModel.buildRouter(stops.map(projection.unproject));
  return {
    dataset,
    projection,
    patterns,
    stops,
    cells,
    findStopIndexes,
    getTransferPenalty,
    walkRouter,
    landmarkIndex,
    vicinityIndex: createVicinityIndex(dataset, walkRouter.streets?.context.streetMap ?? null),
  };
}
