import type { Dataset } from '@/domain/dataset/types';
import type { StreetMap } from '@/domain/mapPack/types';
import { createDataset, createLandmark } from '@test/fixtures/dataset';
import { createStreetMap } from '@test/fixtures/mapPack';

import { featureGeneratorsBySource, type BaseSourceId } from './baseFeatures';

function listProperties(
  sourceId: BaseSourceId,
  streetMap: StreetMap | null,
  fields?: Partial<Dataset>,
) {
  const features = [...featureGeneratorsBySource[sourceId](createDataset(fields), streetMap)];
  return features.map((feature) => feature.properties as Record<string, unknown>);
}

describe('without a map pack', () => {
  test('draws the sea', () => {
    expect(listProperties('areas', null)).toEqual([{ kind: 'water' }]);
  });

  test("names the routes' streets", () => {
    const names = listProperties('streetNames', null).map(({ name }) => name);

    expect(names).toEqual(['Lacson Street', 'Hilado Street', 'Burgos Avenue', 'North Road']);
  });

  test('names each town', () => {
    const towns = listProperties('places', null).filter(({ kind }) => kind === 'town');

    expect(towns.map(({ name }) => name)).toEqual(['Bacolod', 'Silay']);
  });

  test("does not repeat a major landmark's short name on its parts", () => {
    const landmarks = [
      createLandmark('SM City Bacolod', 0, 0, { shortName: 'SM City', isMajor: true }),
      createLandmark('SM North Wing', 0, 90, { shortName: 'SM City', isMajor: false }),
    ];

    const places = listProperties('places', null, { landmarks, areas: [] });

    expect(places.map(({ name }) => name)).toEqual(['SM City', 'SM North Wing']);
  });

  test('reveals places in order of importance', () => {
    const landmarks = [
      createLandmark('Bata', 0, 0, { category: 'barangay', isMajor: false }),
      createLandmark('SM City', 0, 0, { category: 'mall', isMajor: true }),
      createLandmark('Corner Cafe', 0, 0, { category: 'food', isMajor: false }),
      createLandmark('Barangay 12', 0, 0, { category: 'barangay', isMajor: false }),
    ];

    const places = listProperties('places', null, { landmarks, areas: [] });

    expect(places.map(({ minZoom }) => minZoom)).toEqual([11, 12, 15, 16]);
  });
});

describe('with a map pack', () => {
  test("draws the pack's streets in place of the routes' paths", () => {
    const streetMap = createStreetMap();

    expect(listProperties('roads', streetMap)).toHaveLength(streetMap.streetCount);
  });

  test("adds the pack's places", () => {
    const streetMap = createStreetMap({ places: [createLandmark('Corner Bakery', 10, 10)] });

    const names = listProperties('places', streetMap).map(({ name }) => name);

    expect(names).toEqual(expect.arrayContaining(['Libertad Market', 'Corner Bakery']));
  });
});
