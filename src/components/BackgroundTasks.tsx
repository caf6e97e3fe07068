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
  const runTasks = useAppStore('update', (state) =>
    isInForeground && isOnline ? state.checkForUpdatesIfDue : state.finishLoading,
  );
  const [loadingError, setLoadingError] = useState<Error | null>(null);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      runTasks().catch((cause: unknown) =>
        setLoadingError(new Error('Building the indexes failed.', { cause })),
      );
    });
    return () => cancelAnimationFrame(frameId);
  }, [runTasks]);

  if (loadingError) throw loadingError;
  return null;
}
