import { act, screen, waitFor } from '@testing-library/react-native';

import { featureGeneratorsBySource } from '@/domain/map/baseFeatures';
import { getMapOverlay, getMapProps, longPressMap, pressMap } from '@test/fakes/map';
import { createDataset, createPoint } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { pickPlace, pressButton } from '@test/userActions';

const CROSSING = createPoint(0, 2000);

async function pressLandmark(name: string) {
  const features = [...featureGeneratorsBySource.places(createDataset(), null)];
  await pressMap(
    CROSSING,
    features.filter(({ properties }) => properties?.name === name),
  );
  await screen.findByRole('button', { name: 'To here' });
}

async function pressRouteLines(...routeIds: string[]) {
  const { features } = getMapOverlay('network').data;
  await pressMap(
    CROSSING,
    features.filter(({ properties }) => routeIds.includes(properties?.routeId as string)),
  );
}

function listRouteRows() {
  return screen
    .getAllByRole('button', { name: /^\w+ \(/ })
    .map(({ props }) => props.accessibilityLabel as string);
}

beforeEach(async () => {
  await renderApp();
  await screen.findByTestId('map');
});

test.each(['From', 'To'])('"%s here" fills that field with the tapped landmark', async (field) => {
  await pressLandmark('Capitol Park');

  await pressButton(`${field} here`);

  expect(screen.getByRole('button', { name: `${field}: Capitol Park` })).toBeOnTheScreen();
});

test('"To here" on the start reverses the trip', async () => {
  await pickPlace('From', 'Capitol Park');
  await pickPlace('To', 'Bata Church');
  await pressLandmark('Capitol Park');

  await pressButton('To here');

  expect(screen.getByRole('button', { name: 'From: Bata Church' })).toBeOnTheScreen();
});

test('a tapped landmark can be saved', async () => {
  await pressLandmark('Capitol Park');

  await pressButton('Save this place');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
});

test('a held point fills a field with its address', async () => {
  await longPressMap(createPoint(0, 4000));

  await pressButton('To here');

  expect(
    screen.getByRole('button', { name: /^To: Lacson Street, near Capitol Park/ }),
  ).toBeOnTheScreen();
});

test('a held point lists the jeeps within 400 m, nearest first', async () => {
  await longPressMap(createPoint(450, 2100));

  expect(listRouteRows()).toEqual([
    '7 (Shopping – Downtown), 50 m',
    '18 (Granada – Burgos), 100 m',
  ]);
});

test('a held point far from the routes says so and lists the nearest', async () => {
  await longPressMap(createPoint(5000, 4000));

  expect(screen.getByText(/^No jeep passes nearby/)).toBeOnTheScreen();
  expect(listRouteRows()[0]).toBe('18 (Granada – Burgos), 2.0 km');
});

test('a held point outside the covered area cannot be an endpoint', async () => {
  await longPressMap(createPoint(-5000, 0));

  expect(await screen.findByText('Outside the covered area')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'To here' })).not.toBeOnTheScreen();
});

test('a tap on empty ground returns to the form', async () => {
  await pressLandmark('Capitol Park');

  await pressMap(CROSSING, []);

  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
});

test('a tap on one route opens it', async () => {
  await pressRouteLines('18');

  expect(await screen.findByRole('img', { name: /^Map of route 18/ })).toBeOnTheScreen();
});

test('a tap where routes overlap offers each of them', async () => {
  await pressRouteLines('12b', '18');

  expect(listRouteRows()).toEqual(['12B (Bata – Downtown)', '18 (Granada – Burgos)']);
});

test('after a pan, a new endpoint moves the camera again', async () => {
  act(() => getMapProps().onCameraChange?.({ center: CROSSING, zoom: 15, isGesture: true }));
  const { camera } = getMapProps();

  await pickPlace('To', 'Bata Church');

  await waitFor(() => expect(getMapProps().camera).not.toEqual(camera));
});
