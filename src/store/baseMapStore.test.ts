import { createStore } from 'zustand';

import type { StreetMap } from '@/domain/mapPack/types';
import type { Gazetteer } from '@/domain/places/types';
import { writeFakeMapSource } from '@test/fakes/map';
import { createDataset, createLandmark } from '@test/fixtures/dataset';
import { createStreetMap } from '@test/fixtures/mapPack';

import { createBaseMapStore } from './baseMapStore';

jest.useFakeTimers();

const BAKERY = createLandmark('Corner Bakery', 10, 10);
const GAZETTEER = {} as Gazetteer | null;

async function createStores(writeMapSource = jest.fn(writeFakeMapSource)) {
  const datasetStore = createStore(() => ({
    dataset: createDataset(),
    streetMap: null as StreetMap | null,
    gazetteer: GAZETTEER,
  }));
  const store = createBaseMapStore(datasetStore, writeMapSource);
  await jest.runAllTimersAsync();
  return { datasetStore, writeMapSource, getBaseMap: () => store.getState().baseMap };
}

function failToWrite(): never {
  throw new Error('No space left on device');
}

test("builds the dataset's base map at start-up", async () => {
  const { getBaseMap } = await createStores();

  expect(getBaseMap()?.places).toContain('Libertad Market');
});

test.each([
  ['map pack', { streetMap: createStreetMap({ places: [BAKERY] }) }],
  ['dataset', { dataset: createDataset({ landmarks: [BAKERY] }) }],
])('rebuilds for a new %s', async (_, change) => {
  const { datasetStore, getBaseMap } = await createStores();

  datasetStore.setState(change);
  await jest.runAllTimersAsync();

  expect(getBaseMap()?.places).toContain('Corner Bakery');
});

test('the streets wait until the indexes are built', async () => {
  const { datasetStore, getBaseMap } = await createStores();

  datasetStore.setState({ streetMap: createStreetMap({ places: [BAKERY] }), gazetteer: null });
  await jest.runAllTimersAsync();
  expect(getBaseMap()?.places).not.toContain('Corner Bakery');

  datasetStore.setState({ gazetteer: GAZETTEER });
  await jest.runAllTimersAsync();
  expect(getBaseMap()?.places).toContain('Corner Bakery');
});

test('does not rebuild while the dataset and the map pack are the same', async () => {
  const { datasetStore, getBaseMap } = await createStores();
  const initialBaseMap = getBaseMap();

  datasetStore.setState({});
  await jest.runAllTimersAsync();

  expect(getBaseMap()).toBe(initialBaseMap);
});

describe('on full storage', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  test('starts with an empty base map', async () => {
    const { getBaseMap } = await createStores(
      jest.fn(writeFakeMapSource).mockImplementation(failToWrite),
    );

    expect(getBaseMap()).toEqual({});
  });

  test('keeps the previous base map', async () => {
    const { datasetStore, writeMapSource, getBaseMap } = await createStores();
    writeMapSource.mockImplementation(failToWrite);

    datasetStore.setState({ streetMap: createStreetMap() });
    await jest.runAllTimersAsync();

    expect(getBaseMap()?.places).toContain('Libertad Market');
  });
});
