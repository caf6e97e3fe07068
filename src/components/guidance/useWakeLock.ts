import { useEffect } from 'react';

import { useServices } from '@/hooks/useAppContext';

/** Keeps the screen on while `isEnabled`. */
export function useWakeLock(isEnabled: boolean): void {
  const { acquireWakeLock } = useServices();
  useEffect(() => (isEnabled ? acquireWakeLock() : undefined), [isEnabled, acquireWakeLock]);
}
