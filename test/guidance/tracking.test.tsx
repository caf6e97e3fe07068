import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeLocation } from '@test/fakes/location';
import { getMapOverlay, getMapProps } from '@test/fakes/map';
import { createPoint } from '@test/fixtures/dataset';
import { DRIVING_NORTH } from '@test/fixtures/guidedTrip';
import { listRenderedMessageKeys } from '@test/renderApp';
import { advanceTime, emitAppState, pressHardwareBack } from '@test/systemEvents';
import { pressButton } from '@test/userActions';

import { endGuidance, startGuidance } from './startGuidance';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('End releases the location watch and the wake lock', async () => {
  const releaseWakeLock = jest.fn();
  const { location } = await startGuidance({ acquireWakeLock: () => releaseWakeLock });
  expect(location.getWatchCount()).toBe(1);
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await endGuidance();

  expect(location.getWatchCount()).toBe(0);
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

test('End asks before it ends guidance', async () => {
  const { location } = await startGuidance();
  await pressButton('End');
  await pressButton('Keep going');
  expect(location.getWatchCount()).toBe(1);
});

test('a fix renders the progress bar, and none of the buttons', async () => {
  const { moveTo, boardJeep } = await startGuidance();
  boardJeep();

  const messageKeys = listRenderedMessageKeys(() => moveTo(0, 200, DRIVING_NORTH));

  expect(messageKeys).toContain('guidance.stepCount');
  expect(messageKeys.filter((key) => /\.(end|next|previous|mute|recentre)$/.test(key))).toEqual([]);
});

test('a fix renders none of the screens under guidance', async () => {
  const { moveTo, boardJeep } = await startGuidance();
  boardJeep();

  const messageKeys = listRenderedMessageKeys(() => moveTo(0, 200, DRIVING_NORTH));

  expect(messageKeys.filter((key) => /^(plan|results)\.|startGuidance/.test(key))).toEqual([]);
});

test('fixes too poor to use raise a banner of their own', async () => {
  const { moveTo } = await startGuidance();
  for (const elapsedMs of [15_000, 16_000]) {
    moveTo(-220, 0, { accuracyM: 900 });
    await advanceTime(elapsedMs);
  }
  expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
});

test('arrival lets the screen sleep', async () => {
  const releaseWakeLock = jest.fn();
  const { reachDestination } = await startGuidance({ acquireWakeLock: () => releaseWakeLock });
  reachDestination();
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

test('the watch stops in the background', async () => {
  const { location } = await startGuidance();
  await emitAppState('background');
  expect(location.getWatchCount()).toBe(0);
});

test('returning from the background resumes at the rider’s step', async () => {
  const { moveTo } = await startGuidance();
  moveTo(-220, 0);
  await emitAppState('background');
  jest.setSystemTime(Date.now() + 15 * 60_000);
  await emitAppState('active');

  moveTo(0, 3000, DRIVING_NORTH);

  expect(screen.getByText('1.0 km')).toBeOnTheScreen();
});

test('after 30 s without a fix, the signal is lost and Next still steps', async () => {
  await startGuidance();
  await advanceTime(30_000);
  await pressButton('Next');
  expect(screen.getByText('Location signal lost')).toBeOnTheScreen();
  expect(screen.getByText('Wait for this jeep')).toBeOnTheScreen();
});

test('without permission, tracking starts once the user grants it in settings', async () => {
  const location = createFakeLocation({ access: 'permissionDenied' });
  await startGuidance({ location });
  await pressButton('Allow location access');
  await pressButton('Open settings');

  await emitAppState('background');
  location.access = 'granted';
  await emitAppState('active');

  expect(location.getWatchCount()).toBe(1);
  expect(screen.queryByText('Allow location access')).toBeNull();
});

describe('the map', () => {
  async function panThenMove() {
    const { moveTo } = await startGuidance();
    moveTo(-200, 0);
    act(() =>
      getMapProps().onCameraChange?.({ center: createPoint(500, 500), zoom: 15, isGesture: true }),
    );
    const { camera } = getMapProps();
    moveTo(-100, 0);
    return camera;
  }

  test('stops following after a pan', async () => {
    const cameraAtPan = await panThenMove();
    expect(getMapProps().camera).toBe(cameraAtPan);
  });

  test('follows again after Recentre', async () => {
    await panThenMove();
    await pressButton('Recentre');
    expect(getMapProps().camera.center[1]).toBeCloseTo(createPoint(-100, 0)[1], 5);
  });

  test('keeps its route source when a fix arrives', async () => {
    const { moveTo } = await startGuidance();
    const { data } = getMapOverlay('legs');
    moveTo(-100, 0);
    expect(getMapOverlay('legs').data).toBe(data);
  });
});

if (Platform.OS === 'android') {
  describe('Android’s Back button', () => {
    test('asks before it ends guidance', async () => {
      const { location } = await startGuidance();
      pressHardwareBack();
      expect(await screen.findByText('End guidance?')).toBeOnTheScreen();
      expect(location.getWatchCount()).toBe(1);
    });

    test('closes the driver card', async () => {
      const { boardJeep } = await startGuidance();
      boardJeep();
      await pressButton('Show the driver');
      pressHardwareBack();
      expect(screen.getByText('Get off at Capitol Park')).toBeOnTheScreen();
    });
  });
}
