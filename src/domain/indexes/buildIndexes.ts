import type { Dataset } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';
import { buildAddressIndex } from '@/domain/places/addressIndex';
import { buildGazetteer } from '@/domain/places/gazetteer';
import type { AddressIndex, Gazetteer } from '@/domain/places/types';
import { buildRouteIndex, type RouteIndex } from '@/domain/planner/routeIndex';
import { straightLineWalkModel } from '@/domain/walking/straightLineWalkModel';
import { buildStreetWalkModel } from '@/domain/walking/streetWalkModel';
import type { WalkModel } from '@/domain/walking/walkModel';

export interface IndexSources {
  dataset: Dataset;
  /** Null until a map pack has been downloaded and decoded. */
  streetMap: StreetMap | null;
}

export interface PlaceIndexes {
  gazetteer: Gazetteer;
  addressIndex: AddressIndex;
}

export interface PlannerIndexes {
  walkModel: WalkModel;
  routeIndex: RouteIndex;
}

export type Indexes = PlaceIndexes & PlannerIndexes;

function* buildWalkModel({ dataset, streetMap }: IndexSources): IncrementalTask<WalkModel> {
  if (!streetMap) return straightLineWalkModel;
  return yield* buildStreetWalkModel(streetMap, dataset.landmarks);
}

export function* buildPlaceIndexes({
  dataset,
  streetMap,
}: IndexSources): IncrementalTask<PlaceIndexes> {
  return {
    gazetteer: yield* buildGazetteer(dataset, streetMap),
    addressIndex: yield* buildAddressIndex(dataset, streetMap),
  };
}

/** `reusedWalkModel` must have been built from the same street map and landmarks. */
export function* buildPlannerIndexes(
  sources: IndexSources,
  reusedWalkModel: WalkModel | null = null,
): IncrementalTask<PlannerIndexes> {
  const walkModel = reusedWalkModel ?? (yield* buildWalkModel(sources));
  return { walkModel, routeIndex: yield* buildRouteIndex(sources.dataset, walkModel) };
}

export function* buildIndexes(
  sources: IndexSources,
  reusedWalkModel: WalkModel | null = null,
): IncrementalTask<Indexes> {
  const placeIndexes = yield* buildPlaceIndexes(sources);
  const plannerIndexes = yield* buildPlannerIndexes(sources, reusedWalkModel);
  return { ...placeIndexes, ...plannerIndexes };
}
