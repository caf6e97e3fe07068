import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppStore } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';

/**
 * Builds the indexes after the first frame, then checks for updates, if due, at launch, on return
 * to the foreground and on reconnection. Throws a loading failure to the nearest error boundary.
 */
export function BackgroundTasks(): null {
  const isOnline = useIsOnline();
  const checkForUpdatesIfDue = useAppStore('update', (state) => state.checkForUpdatesIfDue);
  const [loadingError, setLoadingError] = useState<Error | null>(null);

  useEffect(() => {
    function startCheck(): void {
      checkForUpdatesIfDue().catch((cause: unknown) =>
        setLoadingError(new Error('Building the indexes failed.', { cause })),
      );
    }

    const frameId = requestAnimationFrame(startCheck);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') startCheck();
    });
    return () => {
      cancelAnimationFrame(frameId);
      subscription.remove();
    };
  }, [checkForUpdatesIfDue, isOnline]);

  if (loadingError) throw loadingError;
  return null;
}
