import { screen, waitFor } from '@testing-library/react-native';

import { createFakeReleaseServer } from '@test/fakes/releaseServer';
import { createDataset, createLandmark } from '@test/fixtures/dataset';
import { createMapPack } from '@test/fixtures/mapPack';
import { renderApp } from '@test/renderApp';
import {
  getRecommendedOption,
  openTab,
  openTrip,
  pressButton,
  pressRadio,
  savePlace,
  searchTrip,
} from '@test/userActions';

test('the steps name the street, the direction and the drop-off', async () => {
  await renderApp();

  await openTrip('Libertad Market', 'Capitol Park');

  expect(screen.getByText('Walk 220 m to Lacson Street')).toBeOnTheScreen();
  expect(screen.getByText('Ride 12B toward Bata')).toBeOnTheScreen();
  expect(screen.getByText(/^Get off at Capitol Park/)).toBeOnTheScreen();
});

test('a ride says where to board and on which side of the road', async () => {
  await renderApp();

  await openTrip('Libertad Market', 'Capitol Park');

  expect(screen.getByText('Board near Libertad Market')).toBeOnTheScreen();
  expect(screen.getByText(/^Cross the road. Wait on the east side/)).toBeOnTheScreen();
});

test('a ride expands to the landmarks that it passes', async () => {
  await renderApp();
  await openTrip('Libertad Market', 'Bata Church');

  await pressButton(/^Ride 12B toward Bata, .*1 landmark$/);

  expect(screen.getByText('Capitol Park')).toBeOnTheScreen();
});

test('an unconfirmed route is labelled on its step', async () => {
  const routes = createDataset().routes.map((route) => ({ ...route, isUnconfirmed: true }));
  await renderApp({ bundledDataset: createDataset({ routes }) });

  await openTrip('Libertad Market', 'Capitol Park');

  expect(screen.getByText(/^It may not be running/)).toBeOnTheScreen();
});

describe('a trip that ends by tricycle', () => {
  beforeEach(async () => {
    const landmarks = [createLandmark('Market', -220, 0), createLandmark('Beach', -1900, 4000)];
    await renderApp({ bundledDataset: createDataset({ landmarks }) });
    await openTrip('Market', 'Beach');
  });

  test('keeps the unknown fare out of its total', () => {
    expect(screen.getByText('+ tricycle fare')).toBeOnTheScreen();
  });

  test('says where to find one, and to agree the fare', () => {
    expect(screen.getByText(/^Flag down a tricycle/)).toBeOnTheScreen();
    expect(screen.getByText('Agree the fare before you get in')).toBeOnTheScreen();
  });
});

test('without a map pack, each walk is labelled as a straight-line estimate', async () => {
  await renderApp();

  await openTrip('Libertad Market', 'Capitol Park');

  expect(screen.getAllByText(/straight-line estimate/)).toHaveLength(2);
});

test('with a map pack, a walk expands to turn-by-turn directions', async () => {
  const server = createFakeReleaseServer();
  await renderApp({ downloadFile: server.downloadFile });
  await openTab('Settings');
  await waitFor(() => expect(server.downloadFile).toHaveBeenCalled());
  server.publishDataset(createDataset());
  server.publishMapPack(createMapPack());
  await pressButton('Check for route updates');
  await screen.findByText(/street map downloaded/i);
  await openTab('Plan');
  await openTrip('Libertad Market', 'Public Plaza');

  await pressButton(/Show directions/);

  expect(screen.getByText(/^Walk toward Public Plaza/)).toBeOnTheScreen();
});

test('the vehicle chosen on Results carries over to the detail', async () => {
  await renderApp();
  await searchTrip('Libertad Market', 'Capitol Park');
  await pressRadio('Aircon ₱15');

  await pressButton(/^Recommended/);

  expect(screen.getByLabelText(/^₱15, about/)).toBeOnTheScreen();
});

test('the discounted passenger type takes 20% off the fare', async () => {
  await renderApp();
  await openTab('Settings');
  await pressRadio(/Student/);
  await openTab('Plan');

  await openTrip('Libertad Market', 'Capitol Park');

  expect(screen.getByLabelText(/^₱10\.50, about/)).toBeOnTheScreen();
});

test('"Avoid this route" returns to results without that route', async () => {
  await renderApp();
  await openTrip('Libertad Market', 'Capitol Park');

  await pressButton('Avoid this route: 12B');

  expect(getRecommendedOption()).toHaveAccessibleName(/^Recommended, 7 /);
});

test('Undo restores the avoided route', async () => {
  await renderApp();
  await openTrip('Libertad Market', 'Capitol Park');
  await pressButton('Avoid this route: 12B');

  await pressButton('Undo');

  expect(getRecommendedOption()).toHaveAccessibleName(/^Recommended, 12B /);
});

test('Undo keeps the vehicle chosen before the route was avoided', async () => {
  await renderApp();
  await openTrip('Libertad Market', 'Capitol Park');
  await pressRadio('Aircon ₱15');
  await pressButton('Avoid this route: 12B');

  await pressButton('Undo');

  expect(screen.getByRole('radio', { name: 'Aircon ₱15' })).toBeChecked();
});

test('an Undo during guidance does not replace the trip that End returns to', async () => {
  await renderApp();
  await openTrip('Libertad Market', 'Capitol Park');
  await pressButton('Avoid this route: 12B');
  await pressButton(/^Recommended, 7 /);
  await pressButton('Start guidance');

  await pressButton('Undo');
  await pressButton('End');
  await pressButton('End guidance');

  expect(await screen.findByRole('button', { name: 'Avoid this route: 7' })).toBeOnTheScreen();
});

test('a saved destination is marked as saved', async () => {
  await renderApp();
  await openTrip('Libertad Market', 'Capitol Park');

  await pressButton('Save destination');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
});

test('a destination adjacent to a saved place can be saved too', async () => {
  const landmarks = [...createDataset().landmarks, createLandmark('Lagoon', -60, 4015)];
  await renderApp({ bundledDataset: createDataset({ landmarks }) });
  await savePlace('Lagoon', 'Work');
  await openTab('Plan');

  await openTrip('Libertad Market', 'Capitol Park');

  expect(screen.getByRole('button', { name: 'Save destination' })).toBeEnabled();
});

test('Share passes the trip to the share sheet as plain text', async () => {
  const { shareText } = await renderApp();
  await openTrip('Libertad Market', 'Capitol Park');

  await pressButton('Share trip');

  expect(shareText).toHaveBeenCalledWith(`Libertad Market to Capitol Park
₱13 · about 25 min · 1 ride · 4.3 km · 280 m walk

1. Walk 220 m to Lacson Street [straight-line estimate]
2. Ride 12B (Bata – Downtown) toward Bata, get off at Capitol Park (4.0 km, ₱13)
   Hail it near Libertad Market, Lacson Street.
   Cross the road. Wait on the east side, where traffic heads north.
3. Walk 60 m to Capitol Park [straight-line estimate]
   Cross the road after you get off.

Planned with Pakadto. Fares and times are estimates.`);
});

test('a failed share is reported', async () => {
  await renderApp({ shareText: () => Promise.reject(new Error('No share target')) });
  await openTrip('Libertad Market', 'Capitol Park');

  await pressButton('Share trip');

  expect(await screen.findByText(/^Couldn’t share the trip/)).toBeOnTheScreen();
});
