import { useEffect } from 'react';

import { useAppStore, useServices } from '@/hooks/useAppContext';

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
