import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationFix } from '@/domain/geo/locationFix';

import type { AccessProblem, LocationAccess, LocationService } from './types';

/** Below this speed the course is noise, and Android reports an unknown course as 0. */
const MIN_HEADING_SPEED_MPS = 0.7;

const MAX_CACHED_FIX_AGE_MS = 10_000;

/** Large enough that guidance acts on no fix without an accuracy. */
const UNKNOWN_ACCURACY_M = 1000;

const CURRENT_FIX_OPTIONS: Location.LocationOptions = {
  // Android's balanced mode rarely uses GPS, so it fails offline. Indoors, iOS withholds a
  // high-accuracy result for about as long as the app's timeout.
  accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
  // Android would otherwise reject the request when the user declines Google's network location.
  mayShowUserSettingsDialog: false,
};

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // A positive interval suppresses the fixes of a stationary rider, which reads as a lost signal.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** iOS reports an unknown measurement as a negative number. */
function parseMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  const speedMps = parseMeasurement(coords.speed);
  const isMoving = speedMps !== null && speedMps >= MIN_HEADING_SPEED_MPS;
  return {
    point: [coords.latitude, coords.longitude],
    accuracyM: parseMeasurement(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
    headingDeg: isMoving ? parseMeasurement(coords.heading) : null,
    speedMps,
    timestampMs: timestamp,
  };
}

async function getAccess(): Promise<LocationAccess> {
  // Checked first, because iOS also reports the permission as denied while services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';

  const { granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'permissionDenied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

async function requestAccess(): Promise<LocationAccess> {
  const access = await getAccess();
  if (access === 'granted' || access === 'servicesOff') return access;

  await Location.requestForegroundPermissionsAsync();
  return getAccess();
}

async function getCurrentFix(): Promise<LocationFix> {
  return toLocationFix(await Location.getCurrentPositionAsync(CURRENT_FIX_OPTIONS));
}

async function getLastKnownFix(): Promise<LocationFix | null> {
  const location = await Location.getLastKnownPositionAsync();
  return location && toLocationFix(location);
}

function watchFixes(onFix: (fix: LocationFix) => void): () => void {
  // iOS starts a watch with its cached location, of any age. Android's timestamps may come from
  // the satellites' clock, so they are not comparable with the device's.
  const minTimestampMs = Platform.OS === 'ios' ? Date.now() - MAX_CACHED_FIX_AGE_MS : 0;
  let isStopped = false;

  // A watch that fails to start delivers no fix, which guidance reports as a lost signal.
  const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
    if (!isStopped && location.timestamp >= minTimestampMs) onFix(toLocationFix(location));
  }).catch(() => null);

  return () => {
    isStopped = true;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

function openSettings(problem: AccessProblem): Promise<void> {
  // iOS has no public link to its Location Services page.
  return problem === 'servicesOff' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export const phoneLocation: LocationService = {
  getAccess,
  requestAccess,
  getCurrentFix,
  getLastKnownFix,
  watchFixes,
  openSettings,
};
