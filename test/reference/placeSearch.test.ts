import { toLatLng, type GeoPoint } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { runToCompletion } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import type { StreetMap } from '@/domain/mapPack/types';
import { buildGazetteer } from '@/domain/places/gazetteer';
import type { Gazetteer } from '@/domain/places/types';
import { bundledDataset } from '@/services/bundledDataset';
import { createPlaceSearch } from '@/services/placeSearch';
import {
  measureTopMatchRate,
  TUNING_QUERIES,
  VALIDATION_QUERIES,
} from '@test/fixtures/placeQueries';
import { describeWithSharedData } from '@test/sharedData';

import { loadMapPack } from '../../scripts/support/mapPack';
import { readSharedJson } from '../../scripts/support/sharedNetworks';

const MAP_PACK_BUILD_TIMEOUT_MS = 300_000;

interface QueryCase {
  query: string;
  radiusM: number;
  expectedPoints: GeoPoint[];
}

/** Returns a function that gives further tests the gazetteer. */
function defineSearchTests(loadStreetMap: () => Promise<StreetMap | null>) {
  let gazetteer: Gazetteer;

  beforeAll(async () => {
    gazetteer = runToCompletion(buildGazetteer(bundledDataset, await loadStreetMap()));
  }, MAP_PACK_BUILD_TIMEOUT_MS);

  test.each([
    ['tuning', TUNING_QUERIES],
    ['validation', VALIDATION_QUERIES],
  ])('the intended place is first for at least nine in ten %s queries', (_, queries) => {
    expect(measureTopMatchRate(gazetteer.search, queries)).toBeGreaterThanOrEqual(0.9);
  });

  test('every landmark is first for its own name and area', () => {
    const areaNames = new Map(bundledDataset.areas.map((area) => [area.id, area.name]));

    const misses = bundledDataset.landmarks.filter(
      ({ name, area }) => gazetteer.search(`${name}, ${areaNames.get(area)}`)[0].label !== name,
    );

    expect(misses.map((landmark) => landmark.name)).toEqual([]);
  });

  test.each([
    ['Libertad Market', 'Libertad Market'],
    ['Silay cathedral', 'San Diego Pro-Cathedral'],
    ['Libertad Market, Bacolod, 6100 Negros Occidental, Philippines', 'Libertad Market'],
    ['paliparan', 'Bacolod-Silay Airport'],
    ['diin ang sm', 'SM City Bacolod'],
    ['sakayan pa silay', 'Northbound Jeepney Stand'],
    ['cyber center', 'Negros First Cyber Center'],
    ['dona juliana', 'Doña Juliana'],
    ['Don\u0303a', 'Doña Juliana'],
  ])('"%s" finds %s', (query, expectedLabel) => {
    expect(gazetteer.search(query)[0].label).toBe(expectedLabel);
  });

  test.each(['concentrix', 'flyover'])('"%s" finds nothing', (query) => {
    expect(gazetteer.search(query)).toEqual([]);
  });

  return () => gazetteer;
}

describe('place search on the bundled dataset', () => {
  defineSearchTests(() => Promise.resolve(null));
});

describeWithSharedData('place search with the map pack', () => {
  const getGazetteer = defineSearchTests(async () => {
    const pack = await loadMapPack();
    return runToCompletion(decodeMapPack(pack));
  });

  test('the first match is at the expected point for 95% of the reference queries', () => {
    const cases = readSharedJson<QueryCase[]>('cases/place_queries.json');
    const { search } = createPlaceSearch({ gazetteer: getGazetteer(), isOnline: true });

    const hits = cases.filter(({ query, radiusM, expectedPoints }) => {
      const [match] = search(query);
      return (
        match &&
        expectedPoints.some(
          (point) => measureDistanceM(toLatLng(point), toLatLng(match)) <= radiusM,
        )
      );
    });

    expect(hits.length / cases.length).toBeGreaterThanOrEqual(0.95);
  });
});
