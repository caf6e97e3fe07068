import { waitFor, act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStores } from '@/hooks/useAppContext';
import type { AppStores } from '@/store/loadStores';
import { createFakeLocation } from '@test/fakes/location';
import { createDataset, createLandmark, createPath, createRoute } from '@test/fixtures/dataset';
import { DRIVING_NORTH, DRIVING_SOUTH } from '@test/fixtures/guidedTrip';
import { renderApp } from '@test/renderApp';
import { openTrip, pressButton, pressRadio } from '@test/userActions';

import { moveRider, endGuidance, startGuidance } from './startGuidance';

/** Guidance hides the tab bar, so these tests change a preference through its store. */
async function startGuidanceWithPreferences() {
  const onStores = jest.fn<void, [AppStores]>();
  function MapView() {
    const stores = useStores();
    useEffect(() => onStores(stores), [stores]);
    return null;
  }
  const { moveTo } = await startGuidance({ MapView });
  moveTo(0, 0);
  return onStores.mock.calls[0][0].preferences.getState();
}

describe('while waiting', () => {
  test('the card shows the signboard, the direction and the fare', async () => {
    const { moveTo } = await startGuidance();
    moveTo(0, 0);
    expect(screen.getByText('Bata – Downtown')).toBeOnTheScreen();
    expect(screen.getByText('Toward Bata')).toBeOnTheScreen();
    expect(screen.getByText('Have ₱13 ready')).toBeOnTheScreen();
  });

  test('the fare is that of the chosen vehicle', async () => {
    await startGuidance();
    await endGuidance();
    await pressRadio(/^Aircon/);
    await pressButton('Start guidance');
    await pressButton('Next');
    expect(screen.getByText('Have ₱15 ready · Aircon')).toBeOnTheScreen();
  });

  test('the fare is that of the passenger type', async () => {
    const { setPassengerType } = await startGuidanceWithPreferences();
    act(() => setPassengerType('discounted'));
    expect(screen.getByText(/^Have ₱10\.50 ready/)).toBeOnTheScreen();
  });

  test('a language change applies at once', async () => {
    const { setLanguage } = await startGuidanceWithPreferences();
    act(() => setLanguage('hil'));
    expect(screen.getByText('Hulata ini nga jeep')).toBeOnTheScreen();
  });
});

describe('300 m before the drop-off', () => {
  const ALERT_TEXT = "Get ready. Say 'Lugar lang'. Get off at Capitol Park.";

  test('the rider is alerted on screen, by vibration, by voice and by screen reader', async () => {
    const { boardJeep, moveTo, playHaptic, speech } = await startGuidance();
    boardJeep();
    moveTo(0, 3720);

    expect(screen.getByText("Get ready. Say 'Lugar lang'")).toBeOnTheScreen();
    expect(playHaptic).toHaveBeenLastCalledWith('getReady');
    expect(speech.speakUtterance).toHaveBeenLastCalledWith(
      expect.objectContaining({ text: ALERT_TEXT }),
    );
    expect(jest.spyOn(AccessibilityInfo, 'announceForAccessibility')).toHaveBeenLastCalledWith(
      ALERT_TEXT,
    );
  });

  test('a muted phone vibrates without speaking', async () => {
    const { boardJeep, moveTo, playHaptic, speech } = await startGuidance();
    await pressButton('Mute voice');
    jest.mocked(speech.speakUtterance).mockClear();

    boardJeep();
    moveTo(0, 3720);

    expect(playHaptic).toHaveBeenLastCalledWith('getReady');
    expect(speech.speakUtterance).not.toHaveBeenCalled();
  });
});

test('getting off has a vibration of its own', async () => {
  const { boardJeep, moveTo, playHaptic } = await startGuidance();
  boardJeep();
  moveTo(0, 3980);
  expect(playHaptic).toHaveBeenLastCalledWith('getOff');
});

test('the ride card names the next landmark and the one before the drop-off', async () => {
  const landmarks = [
    ...createDataset().landmarks,
    createLandmark('North School', 20, 1000),
    createLandmark('Lagoon Church', 20, 3600),
  ];
  const { boardJeep } = await startGuidance({ bundledDataset: createDataset({ landmarks }) });
  boardJeep();
  expect(screen.getByText(/^Next: /)).toBeOnTheScreen();
  expect(screen.getByText('Your stop is after Lagoon Church')).toBeOnTheScreen();
});

describe('the list of all steps', () => {
  test('shows a chosen step without location access', async () => {
    await startGuidance({ location: createFakeLocation({ access: 'permissionDenied' }) });
    await pressButton('All steps');
    await pressButton('Get off at Capitol Park');
    expect(screen.getByRole('progressbar', { name: 'Step 3 of 5' })).toBeOnTheScreen();
  });

  test('closes on an alert', async () => {
    const { boardJeep, moveTo } = await startGuidance();
    boardJeep();
    await pressButton('All steps');
    moveTo(0, 3720);
    expect(screen.getByText("Get ready. Say 'Lugar lang'")).toBeOnTheScreen();
  });
});

test('a shuttle’s card says to get ready before the drop-off', async () => {
  const pickup = createLandmark('Depot', 0, 0);
  const place = createLandmark('Resort', 2000, 0);
  const bundledDataset = createDataset({
    landmarks: [pickup, place],
    routes: [createRoute({ code: 'A', path: createPath([0, 0], [0, 6000]) })],
    connections: [
      { id: 'resort', mode: 'shuttle', place, pickup, year: 2015, source: 'example.org' },
    ],
  });
  const location = createFakeLocation();
  await renderApp({ bundledDataset, location });
  await openTrip('Depot', 'Resort');
  await pressButton('Start guidance');
  await waitFor(() => expect(location.getWatchCount()).toBe(1));

  moveRider(location, 1850, 0);

  expect(screen.getByRole('heading', { name: /^Get ready/ })).toBeOnTheScreen();
});

test('the list of steps warns of an unconfirmed route', async () => {
  const routes = createDataset().routes.map((route) => ({ ...route, isUnconfirmed: true }));
  await startGuidance({ bundledDataset: createDataset({ routes }) });

  await pressButton('All steps');

  expect(screen.getByText('Unconfirmed route')).toBeOnTheScreen();
});

test('a rider who looked ahead can return to their step', async () => {
  const { boardJeep } = await startGuidance();
  boardJeep();
  await pressButton('Next');
  await pressButton('Back to where I am');
  expect(screen.getByText('3.9 km')).toBeOnTheScreen();
});

test('only the first trip says that alerts need the app open', async () => {
  await startGuidance();
  await pressButton('Got it');
  await endGuidance();
  await pressButton('Start guidance');
  expect(screen.queryByText('Keep the app open for alerts')).toBeNull();
});

test('a double tap on the last Next does not press the button that replaces it', async () => {
  const tap = { nativeEvent: { pageX: 280, pageY: 790 } };
  await startGuidance();
  for (let stepIndex = 0; stepIndex < 3; stepIndex++) await pressButton('Next');

  fireEvent.press(screen.getByRole('button', { name: 'Next' }), tap);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }), tap);

  expect(screen.getByText('You have arrived')).toBeOnTheScreen();
});

describe('the driver card', () => {
  test('names the drop-off in Hiligaynon', async () => {
    const { boardJeep } = await startGuidance();
    boardJeep();
    await pressButton('Show the driver');
    expect(screen.getByText('Manaog ko sa')).toBeOnTheScreen();
    expect(screen.getByText('Capitol Park')).toBeOnTheScreen();
  });

  test('shows "Get ready" without closing', async () => {
    const { boardJeep, moveTo } = await startGuidance();
    boardJeep();
    await pressButton('Show the driver');
    moveTo(0, 3720);
    expect(screen.getByText("Get ready. Say 'Lugar lang'")).toBeOnTheScreen();
    expect(screen.getByText('Manaog ko sa')).toBeOnTheScreen();
  });

  test('closes on the instruction to get off', async () => {
    const { boardJeep, moveTo } = await startGuidance();
    boardJeep();
    await pressButton('Show the driver');
    moveTo(0, 3980);
    expect(screen.getByText('Get off here')).toBeOnTheScreen();
  });

  test('closes at a transfer that has no walk', async () => {
    const routes = [
      createRoute({ code: 'A', path: createPath([0, 0], [0, 2000]) }),
      createRoute({ code: 'B', path: createPath([0, 2000], [0, 4000]) }),
    ];
    const { boardJeep, moveTo } = await startGuidance({
      bundledDataset: createDataset({ routes }),
    });
    boardJeep();
    await pressButton('Show the driver');
    moveTo(0, 1980);
    expect(screen.getByText('Get off here')).toBeOnTheScreen();
  });
});

test('a rider who was carried the wrong way is directed back to the boarding point', async () => {
  const { moveTo } = await startGuidance();
  moveTo(0, 0);
  moveTo(0, -400, DRIVING_SOUTH);
  expect(screen.getByText('This jeep is going the wrong way')).toBeOnTheScreen();
  expect(screen.getByText(/^Head north/)).toBeOnTheScreen();
});

test('a rider who changed jeeps without a wait dismisses the missed-transfer warning', async () => {
  const routes = [
    createRoute({ code: 'A', path: createPath([0, 0], [0, 2000], [60, 2400]) }),
    createRoute({ code: 'B', path: createPath([0, 2000], [0, 4000]) }),
  ];
  const { boardJeep, moveTo } = await startGuidance({ bundledDataset: createDataset({ routes }) });
  boardJeep();
  for (const northM of [1900, 2000, 2100, 2300]) moveTo(0, northM, DRIVING_NORTH);
  expect(screen.getByText('Change jeeps')).toBeOnTheScreen();

  await pressButton('I already changed jeeps');
  moveTo(0, 2350, DRIVING_NORTH);

  expect(screen.getByText('Get off at Capitol Park')).toBeOnTheScreen();
});

test('"Plan again from here" searches from the rider’s position', async () => {
  const { moveTo } = await startGuidance();
  moveTo(0, 0);
  moveTo(0, -400, DRIVING_SOUTH);

  await pressButton('Plan again from here');

  expect(await screen.findByText(/4\.5\skm/)).toBeOnTheScreen();
});

test('"Plan again from here" outside the covered area keeps guidance open', async () => {
  const { moveTo } = await startGuidance();
  moveTo(0, -3000);

  await pressButton('Plan again from here');

  expect(screen.getByText('Outside the covered area')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plan again from here' })).toBeOnTheScreen();
});

test('the destination can be saved on arrival', async () => {
  const { reachDestination } = await startGuidance();
  reachDestination();

  await pressButton('Save destination');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
});
