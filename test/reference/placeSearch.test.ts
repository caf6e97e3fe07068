import { runToCompletion } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import type { StreetMap } from '@/domain/mapPack/types';
import { buildGazetteer } from '@/domain/places/gazetteer';
import type { Gazetteer } from '@/domain/places/types';
import { bundledDataset } from '@/services/bundledDataset';
import {
  measureTopMatchRate,
  TUNING_QUERIES,
  VALIDATION_QUERIES,
} from '@test/fixtures/placeQueries';
import { describeWithSharedData } from '@test/sharedData';

import { loadMapPack } from '../../scripts/support/mapPack';

const MAP_PACK_BUILD_TIMEOUT_MS = 300_000;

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
    ['dona juliana', 'Doña Juliana'],
    ['Don\u0303a', 'Doña Juliana'],
  ])('"%s" finds %s', (query, expectedLabel) => {
    expect(gazetteer.search(query)[0].label).toBe(expectedLabel);
  });
}

describe('place search on the bundled dataset', () => {
  defineSearchTests(() => Promise.resolve(null));
});

describeWithSharedData('place search with the map pack', () => {
  defineSearchTests(async () => {
    const pack = await loadMapPack();
    return runToCompletion(decodeMapPack(pack));
  });
});
