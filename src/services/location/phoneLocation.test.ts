import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { phoneLocation } from './phoneLocation';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual<typeof Location>('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const expoLocation = jest.mocked(Location);
const subscription = { remove: jest.fn() };

function mockPermission(fields: Partial<Location.LocationPermissionResponse>) {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(
    fields as Location.LocationPermissionResponse,
  );
}

function createLocation(
  coords: Partial<Location.LocationObjectCoords> = {},
  timestamp = Date.now(),
) {
  const defaults = { latitude: 10.67, longitude: 122.95, accuracy: 8, heading: 90, speed: 5 };
  return { timestamp, coords: { ...defaults, altitude: null, altitudeAccuracy: null, ...coords } };
}

function getFixFrom(coords: Partial<Location.LocationObjectCoords>) {
  expoLocation.getCurrentPositionAsync.mockResolvedValue(createLocation(coords, 1000));
  return phoneLocation.getCurrentFix();
}

beforeEach(() => {
  jest.clearAllMocks();
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  expoLocation.watchPositionAsync.mockResolvedValue(subscription);
  mockPermission({ granted: true });
});

describe('requestAccess', () => {
  test('shows no prompt when access is granted', async () => {
    expect(await phoneLocation.requestAccess()).toBe('granted');
    expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('prompts before it reports a denied permission', async () => {
    mockPermission({ granted: false });
    expect(await phoneLocation.requestAccess()).toBe('permissionDenied');
    expect(expoLocation.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('reports services off ahead of the denied permission that they imply on iOS', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);
    mockPermission({ granted: false });
    expect(await phoneLocation.requestAccess()).toBe('servicesOff');
  });

  test('reports approximate location', async () => {
    if (Platform.OS === 'ios')
      mockPermission({ granted: true, ios: { scope: 'whenInUse', accuracy: 'reduced' } });
    else mockPermission({ granted: true, android: { accuracy: 'coarse' } });
    expect(await phoneLocation.requestAccess()).toBe('approximate');
  });
});

describe('a fix', () => {
  test('has the coordinates, accuracy, heading, speed and time', async () => {
    expect(await getFixFrom({})).toEqual({
      point: [10.67, 122.95],
      accuracyM: 8,
      headingDeg: 90,
      speedMps: 5,
      timestampMs: 1000,
    });
  });

  test('has no heading or speed where iOS reports -1', async () => {
    expect(await getFixFrom({ heading: -1, speed: -1 })).toMatchObject({
      headingDeg: null,
      speedMps: null,
    });
  });

  test('has no heading where Android reports 0 for a stationary device', async () => {
    expect((await getFixFrom({ heading: 0, speed: 0 })).headingDeg).toBeNull();
  });

  test('is null when the device has no last-known location', async () => {
    expoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
    expect(await phoneLocation.getLastKnownFix()).toBeNull();
  });
});

describe('watchFixes', () => {
  function startWatch() {
    const onFix = jest.fn();
    const stopWatch = phoneLocation.watchFixes(onFix);
    const [options, emitLocation] = expoLocation.watchPositionAsync.mock.calls[0];
    return { onFix, stopWatch, options, emitLocation };
  }

  test('requests fixes of a stationary rider', () => {
    expect(startWatch().options.distanceInterval).toBe(0);
  });

  test('reports locations until it is stopped', () => {
    const { onFix, stopWatch, emitLocation } = startWatch();
    emitLocation(createLocation());
    stopWatch();
    emitLocation(createLocation());
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('drops a stale cached location on iOS only', () => {
    const { onFix, emitLocation } = startWatch();
    emitLocation(createLocation({}, Date.now() - 600_000));
    expect(onFix).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  });

  test('removes a subscription that starts after the watch was stopped', async () => {
    startWatch().stopWatch();
    await new Promise(setImmediate);
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('openSettings', () => {
  const openAppSettings = jest.spyOn(Linking, 'openSettings');
  const sendIntent = jest.spyOn(Linking, 'sendIntent');

  test('opens the app’s page for a denied permission', async () => {
    await phoneLocation.openSettings('permissionDenied');
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('opens the location page for services off on Android only', async () => {
    await phoneLocation.openSettings('servicesOff');
    const expectedActions =
      Platform.OS === 'android' ? ['android.settings.LOCATION_SOURCE_SETTINGS'] : [];
    expect(sendIntent.mock.calls.map(([action]) => action)).toEqual(expectedActions);
  });
});
