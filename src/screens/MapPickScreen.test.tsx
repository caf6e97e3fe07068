import { act, screen } from '@testing-library/react-native';

import { getMapProps } from '@test/fakes/map';
import { createPoint } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { pickPlace, pressButton } from '@test/userActions';

const ADDRESS = 'Lacson Street, near Capitol Park, Bacolod';

async function openMapPick() {
  await pressButton(/^To:/);
  await pressButton('Pick on the map');
  await screen.findByRole('button', { name: 'Confirm', disabled: false });
}

function panTo(eastM: number, northM: number) {
  act(() =>
    getMapProps().onCameraChange?.({
      center: createPoint(eastM, northM),
      zoom: 15,
      isGesture: true,
    }),
  );
}

beforeEach(() => renderApp());

test("Confirm fills the field with the pin's address", async () => {
  await openMapPick();
  panTo(5, 4000);
  await screen.findByText(ADDRESS);

  await pressButton('Confirm');

  expect(await screen.findByRole('button', { name: `To: ${ADDRESS}` })).toBeOnTheScreen();
});

test('Confirm is disabled while the map moves', async () => {
  await openMapPick();

  panTo(5, 4000);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a pin outside the covered area cannot be confirmed', async () => {
  await openMapPick();

  panTo(-5000, 0);

  expect(await screen.findByText('Outside the covered area')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test("the map opens at the field's current place", async () => {
  await pickPlace('To', 'Granada Market');

  await openMapPick();

  expect(getMapProps().camera.center).toEqual(createPoint(5500, 2060));
});

test('a new address does not move the camera', async () => {
  await openMapPick();
  const initialCamera = getMapProps().camera;

  panTo(5, 4000);
  await screen.findByText(ADDRESS);

  expect(getMapProps().camera).toBe(initialCamera);
});
