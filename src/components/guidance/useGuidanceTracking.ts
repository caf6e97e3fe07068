import { useEffect, useState } from 'react';

import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useCurrentMinuteMs } from '@/hooks/useClock';
import type { LocationAccess } from '@/services/location/types';

/** Android's quick settings switch location services without any event to the app. */
const POLL_INTERVAL_MS = 5000;

/**
 * Requests location access on mount, then follows it while `isEnabled`. Returns null until the
 * user answers the prompt.
 */
export function useLocationAccess(isEnabled: boolean): LocationAccess | null {
  const { location } = useServices();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const isPolling = isEnabled && access !== null;

  useEffect(() => {
    location.requestAccess().then(setAccess, () => setAccess('permissionDenied'));
  }, [location]);

  useEffect(() => {
    if (!isPolling) return;
    function refreshAccess(): void {
      // After a failed read, the previous value applies until the next poll.
      location.getAccess().then(setAccess, () => undefined);
    }
    refreshAccess();
    const timer = setInterval(refreshAccess, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling, location]);

  return access;
}

/** Shows the first step once `isEnabled`, for a continued trip whose rider cannot be located. */
export function useFirstStepFallback(isEnabled: boolean): void {
  const dispatchEvent = useAppStore('guidance', (state) => state.dispatchEvent);
  useEffect(() => {
    if (isEnabled) dispatchEvent({ type: 'showStep', stepIndex: 0 });
  }, [isEnabled, dispatchEvent]);
}

/** Keeps the screen on while `isEnabled`. */
export function useWakeLock(isEnabled: boolean): void {
  const { acquireWakeLock } = useServices();
  useEffect(() => (isEnabled ? acquireWakeLock() : undefined), [isEnabled, acquireWakeLock]);
}

/** Dates the stored trip each minute, and as the app leaves the screen, after which it may be killed. */
export function useStoredTripRefresh(isVisible: boolean): void {
  const refreshStoredTrip = useAppStore('guidance', (state) => state.refreshStoredTrip);
  const currentMinuteMs = useCurrentMinuteMs();
  useEffect(() => refreshStoredTrip(), [refreshStoredTrip, currentMinuteMs, isVisible]);
}

const TICK_INTERVAL_MS = 1000;

/** Feeds location fixes and the time to the guidance session while `isEnabled`. */
export function useGuidanceTracking(isEnabled: boolean): void {
  const { location } = useServices();
  const dispatchEvent = useAppStore('guidance', (state) => state.dispatchEvent);

  useEffect(() => {
    if (!isEnabled) return;
    dispatchEvent({ type: 'trackingStart', nowMs: Date.now() });
    const stopWatch = location.watchFixes((fix) =>
      dispatchEvent({ type: 'fix', fix, nowMs: Date.now() }),
    );
    const timer = setInterval(
      () => dispatchEvent({ type: 'tick', nowMs: Date.now() }),
      TICK_INTERVAL_MS,
    );
    return () => {
      stopWatch();
      clearInterval(timer);
    };
  }, [isEnabled, location, dispatchEvent]);
}
