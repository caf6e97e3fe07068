import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { FOCUS_DELAY_MS, RELEASE_DELAY_MS } from '@/components/map/useMapLifecycle';
import { createFakeMap, getMapProps } from '@test/fakes/map';
import { createPoint } from '@test/fixtures/dataset';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/systemEvents';
import { openTab, openTrip, pressButton, searchTrip } from '@test/userActions';

const PANNED_POSITION = { center: createPoint(900, 900), zoom: 14.5 };

let map: ReturnType<typeof createFakeMap>;

function listMountedMaps() {
  return screen.getAllByTestId('map', { includeHiddenElements: true });
}

function moveCamera(position: typeof PANNED_POSITION, isGesture: boolean) {
  act(() => getMapProps().onCameraChange?.({ ...position, isGesture }));
}

async function visitTripDetail() {
  await pressButton(/^Recommended/);
  await advanceTime(RELEASE_DELAY_MS);
  await pressButton('Back');
  await advanceTime(RELEASE_DELAY_MS);
}

async function openRouteDetail() {
  await openTab('Routes');
  await pressButton(/12B/);
  await advanceTime(RELEASE_DELAY_MS);
}

jest.useFakeTimers();

beforeEach(async () => {
  map = createFakeMap();
  await renderApp({ MapView: map.MapView });
  await screen.findByTestId('map');
});

describe('mounted maps', () => {
  test.each([
    [2, 0],
    [1, RELEASE_DELAY_MS],
  ])('there are %d at %d ms after guidance starts', async (expectedCount, delayMs) => {
    await openTrip('Libertad Market', 'Capitol Park');
    await pressButton('Start guidance');

    await advanceTime(delayMs);

    expect(listMountedMaps()).toHaveLength(expectedCount);
  });

  test("a map in another tab releases Plan's", async () => {
    await openRouteDetail();

    expect(listMountedMaps()).toHaveLength(1);
  });

  test("a screen without a map keeps Plan's", async () => {
    await pressButton(/^To:/);
    await advanceTime(RELEASE_DELAY_MS);
    await pressButton('Back');

    expect(map.getMountCount()).toBe(1);
  });
});

describe('the camera', () => {
  test('returns to where a pan and its fling ended', async () => {
    await searchTrip('Libertad Market', 'Capitol Park');
    moveCamera({ ...PANNED_POSITION, center: createPoint(800, 800) }, true);
    moveCamera(PANNED_POSITION, false);

    await visitTripDetail();

    expect(getMapProps().camera).toMatchObject(PANNED_POSITION);
  });

  test('returns to its target if it was released during its own move', async () => {
    await searchTrip('Libertad Market', 'Capitol Park');
    const { camera } = getMapProps();
    moveCamera(PANNED_POSITION, false);

    await visitTripDetail();

    expect(getMapProps().camera).toBe(camera);
  });

  test('keeps a pan across a map in another tab', async () => {
    moveCamera(PANNED_POSITION, true);

    await openRouteDetail();
    await pressButton('Back');
    await openTab('Plan');
    await advanceTime(FOCUS_DELAY_MS);

    expect(getMapProps().camera).toMatchObject(PANNED_POSITION);
  });

  test('does not move before its screen is back in view', async () => {
    const { camera } = getMapProps();
    await pressButton(/^To:/);
    await advanceTime(FOCUS_DELAY_MS);

    await fireEventAsync.changeText(screen.getByPlaceholderText(/.+/), 'Bata Church');
    await pressButton(/^Bata Church/);

    expect(getMapProps().camera).toBe(camera);
  });
});
