import type { LatLng } from '@/domain/geo/coordinates';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { AccessProblem, LocationAccess, LocationService } from '@/services/location/types';

type FixListener = (fix: LocationFix) => void;

interface FakeLocationState {
  access: LocationAccess;
  /** While null, `getCurrentFix` stays pending until the next `emitFix`. */
  currentFix: LocationFix | null;
  lastKnownFix: LocationFix | null;
}

export interface FakeLocation extends LocationService, FakeLocationState {
  /** The argument of each `openSettings` call. */
  openedSettings: AccessProblem[];
  /** Delivers `fix` to every watch and every pending request. */
  emitFix: (fix: LocationFix) => void;
  getWatchCount: () => number;
}

export function createFix(point: LatLng, fields: Partial<LocationFix> = {}): LocationFix {
  return {
    point,
    accuracyM: 10,
    headingDeg: null,
    speedMps: null,
    timestampMs: Date.now(),
    ...fields,
  };
}

export function createFakeLocation(state: Partial<FakeLocationState> = {}): FakeLocation {
  const watchListeners = new Set<FixListener>();
  const pendingRequests: FixListener[] = [];

  const location: FakeLocation = {
    access: 'granted',
    currentFix: null,
    lastKnownFix: null,
    ...state,
    openedSettings: [],
    getAccess: () => Promise.resolve(location.access),
    requestAccess: () => Promise.resolve(location.access),
    getCurrentFix: () =>
      new Promise((resolve) => {
        if (location.currentFix) resolve(location.currentFix);
        else pendingRequests.push(resolve);
      }),
    getLastKnownFix: () => Promise.resolve(location.lastKnownFix),
    watchFixes(onFix) {
      watchListeners.add(onFix);
      return () => void watchListeners.delete(onFix);
    },
    openSettings(problem) {
      location.openedSettings.push(problem);
      return Promise.resolve();
    },
    emitFix(fix) {
      [...pendingRequests.splice(0), ...watchListeners].forEach((listener) => listener(fix));
    },
    getWatchCount: () => watchListeners.size,
  };
  return location;
}
