import { forEachInBatches } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset/types';
import { toGeoPoint } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { StreetMap } from '@/domain/mapPack/types';

import { createRegionLookup } from './coverage';
import { listDistinctStreets } from './distinctStreets';
import type { NamedPlace } from './placeMatch';
import { listStreetCorners } from './streetCorners';
import { listMapSections, listRouteSections } from './streetSections';

type StreetPlace = NamedPlace & { isOnRoute: boolean };

/** Lists each named street, and each corner along the routes' streets, as one place. */
export function* listStreetPlaces(
  dataset: Dataset,
  streetMap: StreetMap | null,
): IncrementalTask<StreetPlace[]> {
  const routeSections = dataset.routes.flatMap(listRouteSections);
  const mapSections = streetMap ? yield* listMapSections(streetMap) : [];
  const routeStreetNames = new Set(routeSections.map(({ name }) => name));
  const corners = yield* listStreetCorners(
    streetMap ? mapSections : routeSections,
    routeStreetNames,
  );
  const streets = yield* listDistinctStreets([...routeSections, ...mapSections, ...corners]);

  const findContainingArea = createRegionLookup(dataset.areas);
  const findBarangay = createRegionLookup(streetMap?.barangays ?? []);
  const places: StreetPlace[] = [];
  yield* forEachInBatches(streets, ({ name, point, isOnRoute }) => {
    const area = findContainingArea(point)?.id;
    if (area === undefined) return;
    const barangay = findBarangay(point)?.name ?? null;
    const aliases = listAliases(name);
    places.push({
      name,
      aliases,
      ...toGeoPoint(point),
      category: 'street',
      barangay,
      area,
      isOnRoute,
    });
  });
  return places;
}

/** A street named for a person goes by their initials: "Felix Y. Manalo" is "F. Y. Manalo". */
function listAliases(name: string): string[] {
  const alias = name.replace(/\b([A-Z])[a-z]+ (?=[A-Z]\. )/, '$1. ');
  return alias === name ? [] : [alias];
}
