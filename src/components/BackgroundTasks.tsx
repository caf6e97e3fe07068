import { useEffect, useState } from 'react';

import { useAppStore } from '@/hooks/useAppContext';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';

/**
 * Builds the indexes after the first frame, then checks for updates, if due, at launch, on return
 * to the foreground and on reconnection. Throws a loading failure to the nearest error boundary.
 */
export function BackgroundTasks(): null {
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const checkForUpdatesIfDue = useAppStore('update', (state) => state.checkForUpdatesIfDue);
  const [loadingError, setLoadingError] = useState<Error | null>(null);

  useEffect(() => {
    if (!isInForeground) return;
    const frameId = requestAnimationFrame(() => {
      checkForUpdatesIfDue().catch((cause: unknown) =>
        setLoadingError(new Error('Building the indexes failed.', { cause })),
      );
    });
    return () => cancelAnimationFrame(frameId);
  }, [checkForUpdatesIfDue, isInForeground, isOnline]);

  if (loadingError) throw loadingError;
  return null;
}
