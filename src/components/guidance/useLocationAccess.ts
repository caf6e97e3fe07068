import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useAppContext';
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
