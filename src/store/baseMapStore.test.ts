import { createStore } from 'zustand';

import type { StreetMap } from '@/domain/mapPack/types';
import { writeFakeMapSource } from '@test/fakes/map';
import { createDataset, createLandmark } from '@test/fixtures/dataset';
import { createStreetMap } from '@test/fixtures/mapPack';

import { createBaseMapStore } from './baseMapStore';

jest.useFakeTimers();

const BAKERY = createLandmark('Corner Bakery', 10, 10);

function createStores(writeMapSource = jest.fn(writeFakeMapSource)) {
  const datasetStore = createStore(() => ({
    dataset: createDataset(),
    streetMap: null as StreetMap | null,
  }));
  const store = createBaseMapStore(datasetStore, writeMapSource);
  return { datasetStore, writeMapSource, getBaseMap: () => store.getState().baseMap };
}

function failToWrite(): never {
  throw new Error('No space left on device');
}

test("has the dataset's base map from the start", () => {
  expect(createStores().getBaseMap().places).toContain('Libertad Market');
});

test.each([
  ['map pack', { streetMap: createStreetMap({ places: [BAKERY] }) }],
  ['dataset', { dataset: createDataset({ landmarks: [BAKERY] }) }],
])('rebuilds for a new %s', async (_, change) => {
  const { datasetStore, getBaseMap } = createStores();

  datasetStore.setState(change);
  await jest.runAllTimersAsync();

  expect(getBaseMap().places).toContain('Corner Bakery');
});

test('does not rebuild while the dataset and the map pack are the same', async () => {
  const { datasetStore, getBaseMap } = createStores();
  const initialBaseMap = getBaseMap();

  datasetStore.setState({});
  await jest.runAllTimersAsync();

  expect(getBaseMap()).toBe(initialBaseMap);
});

describe('on full storage', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  test('starts with an empty base map', () => {
    expect(
      createStores(jest.fn(writeFakeMapSource).mockImplementation(failToWrite)).getBaseMap(),
    ).toEqual({});
  });

  test('keeps the previous base map', async () => {
    const { datasetStore, writeMapSource, getBaseMap } = createStores();
    writeMapSource.mockImplementation(failToWrite);

    datasetStore.setState({ streetMap: createStreetMap() });
    await jest.runAllTimersAsync();

    expect(getBaseMap().places).toContain('Libertad Market');
  });
});
