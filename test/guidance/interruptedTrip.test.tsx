import { screen } from '@testing-library/react-native';

import type { AppServices } from '@/services/appServices';
import { createFakeLocation } from '@test/fakes/location';
import { createDataset } from '@test/fixtures/dataset';
import { DRIVING_NORTH } from '@test/fixtures/guidedTrip';
import { renderApp } from '@test/renderApp';
import { advanceTime, emitAppState } from '@test/systemEvents';
import { getRecommendedOption, pressButton, pressRadio } from '@test/userActions';

import { endGuidance, moveRider, startGuidance } from './startGuidance';

const HOUR_MS = 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Kills the app, and launches it again on the same storage after `delayMs`. */
async function relaunchApp(
  { keyValueStorage }: AppServices,
  delayMs = 0,
  overrides: Partial<AppServices> = {},
) {
  await advanceTime(0);
  await screen.unmountAsync();
  jest.setSystemTime(Date.now() + delayMs);
  const location = createFakeLocation();
  await renderApp({ ...overrides, keyValueStorage, location });
  await advanceTime(1000);
  return location;
}

async function readStoredTrip({ keyValueStorage }: AppServices) {
  await advanceTime(0);
  return keyValueStorage.getItem('guidance/trip');
}

test('a continued trip finds the rider in mid-ride', async () => {
  const location = await relaunchApp(await startGuidance());

  await pressButton('Continue the trip');
  moveRider(location, 0, 3000, DRIVING_NORTH);

  expect(screen.getByText('1.0 km')).toBeOnTheScreen();
});

test('a continued trip keeps the chosen vehicle', async () => {
  const services = await startGuidance();
  await endGuidance();
  await pressRadio(/^Aircon/);
  await pressButton('Start guidance');
  const location = await relaunchApp(services);

  await pressButton('Continue the trip');
  moveRider(location, 0, 0);

  expect(screen.getByText('Have ₱15 ready · Aircon')).toBeOnTheScreen();
});

test('a continued trip without location access starts at the first step', async () => {
  const location = await relaunchApp(await startGuidance());
  location.access = 'servicesOff';

  await pressButton('Continue the trip');

  expect(await screen.findByRole('heading', { name: /^Walk to/ })).toBeOnTheScreen();
});

test('planning again ends a continued trip', async () => {
  const services = await startGuidance();
  const location = await relaunchApp(services);
  await pressButton('Continue the trip');
  moveRider(location, -600, 0);

  await pressButton('Plan again from here');

  expect(await readStoredTrip(services)).toBeNull();
  expect(getRecommendedOption()).toBeOnTheScreen();
});

test('the three hours count from the kill, not from the start', async () => {
  const services = await startGuidance();
  jest.setSystemTime(Date.now() + HOUR_MS);
  await emitAppState('background');

  await relaunchApp(services, 2.9 * HOUR_MS);

  expect(screen.getByRole('button', { name: 'Continue the trip' })).toBeOnTheScreen();
});

test('a launch after three hours deletes the trip', async () => {
  const services = await startGuidance();

  await relaunchApp(services, 3.1 * HOUR_MS);

  expect(screen.queryByRole('button', { name: 'Continue the trip' })).toBeNull();
  expect(await readStoredTrip(services)).toBeNull();
});

test('a trip whose route is gone leads to a new search', async () => {
  const routes = createDataset().routes.filter(({ code }) => code !== '12B');
  await relaunchApp(await startGuidance(), 0, { bundledDataset: createDataset({ routes }) });

  await pressButton('Continue the trip');

  expect(screen.getByText('The routes have changed. Choose a new trip.')).toBeOnTheScreen();
});

test('the stored trip does not depend on where the rider has been', async () => {
  const services = await startGuidance();
  const omitTime = (record: string | null) => record!.replace(/"activeAt":"[^"]+"/, '');
  const recordAtStart = await readStoredTrip(services);

  services.boardJeep();
  await emitAppState('background');

  expect(omitTime(await readStoredTrip(services))).toBe(omitTime(recordAtStart));
});

test('End deletes the trip', async () => {
  const services = await startGuidance();
  await endGuidance();
  expect(await readStoredTrip(services)).toBeNull();
});

test('arrival deletes the trip', async () => {
  const services = await startGuidance();
  services.reachDestination();
  expect(await readStoredTrip(services)).toBeNull();
});

test('discarding the offer deletes the trip', async () => {
  const services = await startGuidance();
  await relaunchApp(services);
  await pressButton('Discard the trip');
  expect(await readStoredTrip(services)).toBeNull();
});
