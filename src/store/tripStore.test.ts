import { runToCompletion } from '@/domain/incrementalTask';
import { buildRouteIndex } from '@/domain/planner/routeIndex';
import { straightLineWalkModel } from '@/domain/walking/straightLineWalkModel';
import { createFakeServices } from '@test/fakes/services';
import { createDataset, createPlace } from '@test/fixtures/dataset';

import { loadStores, type AppStores } from './loadStores';

/** Route 12B is 190 m from both places, and route 7 is 210 m from them. */
const FROM = createPlace('South', 190, 0);
const TO = createPlace('North', 190, 3500);

function activateDataset({ dataset }: AppStores, activeDataset = createDataset()) {
  dataset.setState({
    dataset: activeDataset,
    routeIndex: runToCompletion(buildRouteIndex(activeDataset, straightLineWalkModel)),
  });
}

async function loadStoresWithResults() {
  const stores = await loadStores(createFakeServices());
  activateDataset(stores);
  stores.trip.getState().searchTrips(FROM, TO);
  return stores;
}

test('a search made before the route index exists completes when the index is built', async () => {
  const stores = await loadStores(createFakeServices());
  stores.trip.getState().searchTrips(FROM, TO);
  expect(stores.trip.getState().isSearching).toBe(true);

  activateDataset(stores);

  expect(stores.trip.getState()).toMatchObject({
    isSearching: false,
    options: [{ fare: 13 }, { fare: 13 }],
  });
});

test('choosing a dearer vehicle does not reorder the options', async () => {
  const { trip } = await loadStoresWithResults();

  trip.getState().setRideVehicle(trip.getState().options[0].id, 1, 'modern');

  expect(trip.getState().options.map((option) => option.fare)).toEqual([15, 13]);
});

test('an update that removes an avoided route leaves the open results unchanged', async () => {
  const stores = await loadStoresWithResults();
  stores.preferences.getState().setRouteAvoided('7', true);
  const { options } = stores.trip.getState();

  activateDataset(
    stores,
    createDataset({ routes: createDataset().routes.filter(({ id }) => id !== '7') }),
  );
  stores.preferences.getState().setRouteAvoided('7', false);

  expect(stores.trip.getState().options).toBe(options);
});
