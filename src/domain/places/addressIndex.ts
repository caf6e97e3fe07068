import { forEachInBatches } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset/types';
import { computeBounds, type Bounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/coordinates';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';

import { createRegionLookup, findArea } from './coverage';
import { buildLandmarkIndex, MAX_LANDMARK_DISTANCE_M } from './landmarkIndex';
import { listRouteSections, snapToSections } from './streetSections';
import type { AddressIndex } from './types';

const MAX_STREET_DISTANCE_M = 50;
/** A map pack place may be a small shop, which identifies only its own surroundings. */
const MAX_MAP_PACK_PLACE_DISTANCE_M = 120;

/** Indexes what a reverse geocode needs. Without a map pack, only route streets are known. */
export function* buildAddressIndex(
  dataset: Dataset,
  streetMap: StreetMap | null,
): IncrementalTask<AddressIndex> {
  const sections = dataset.routes.flatMap(listRouteSections);
  const sectionBounds: Bounds[] = [];
  yield* forEachInBatches(sections, ({ path }) => sectionBounds.push(computeBounds(path)));
  const findNearbySections = buildSpatialIndex(sections, sectionBounds);
  yield;
  const landmarks = buildLandmarkIndex(dataset.landmarks);
  yield;
  const mapPackPlaces = buildLandmarkIndex(streetMap?.places ?? []);
  yield;
  const findBarangay = createRegionLookup(streetMap?.barangays ?? []);

  function findStreetName(point: LatLng): string | null {
    const street =
      streetMap?.findNearestStreet(point, MAX_STREET_DISTANCE_M, ({ name }) => name !== null) ??
      snapToSections(findNearbySections(point, MAX_STREET_DISTANCE_M), point);
    return street && street.distanceM <= MAX_STREET_DISTANCE_M ? street.name : null;
  }

  return {
    findAddress(point) {
      const area = findArea(dataset.areas, point);
      if (!area) return null;
      const landmark =
        landmarks.findLandmark(point, MAX_LANDMARK_DISTANCE_M) ??
        mapPackPlaces.findLandmark(point, MAX_MAP_PACK_PLACE_DISTANCE_M);
      return {
        streetName: findStreetName(point),
        landmarkName: landmark?.name ?? null,
        barangay: findBarangay(point)?.name ?? null,
        areaName: area.name,
      };
    },
  };
}
