import type { Dataset } from '@/domain/dataset/types';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';

import { createRegionLookup, findArea } from './coverage';
import { buildLandmarkIndex, getShortName, MAX_LANDMARK_DISTANCE_M } from './landmarkIndex';
import { createStreetLookup } from './streetSections';
import type { AddressIndex } from './types';

const MAX_STREET_DISTANCE_M = 50;
/** A map pack place may be a small shop, which identifies only its own surroundings. */
const MAX_MAP_PACK_PLACE_DISTANCE_M = 120;

/** Indexes what a reverse geocode needs. Without a map pack, only route streets are known. */
export function* buildAddressIndex(
  dataset: Dataset,
  streetMap: StreetMap | null,
): IncrementalTask<AddressIndex> {
  const findStreet = createStreetLookup(dataset.routes, streetMap);
  const landmarks = buildLandmarkIndex(dataset.landmarks);
  yield;
  const mapPackPlaces = buildLandmarkIndex(streetMap?.places ?? []);
  yield;
  const findBarangay = createRegionLookup(streetMap?.barangays ?? []);

  return {
    findAddress(point) {
      const area = findArea(dataset.areas, point);
      if (!area) return null;
      const landmark =
        landmarks.findLandmark(point, MAX_LANDMARK_DISTANCE_M) ??
        mapPackPlaces.findLandmark(point, MAX_MAP_PACK_PLACE_DISTANCE_M);
      return {
        streetName: findStreet(point, MAX_STREET_DISTANCE_M)?.name ?? null,
        landmarkName: landmark && getShortName(landmark),
        barangay: findBarangay(point)?.name ?? null,
        areaName: area.name,
      };
    },
  };
}
