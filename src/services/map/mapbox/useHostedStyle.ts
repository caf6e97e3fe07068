import { useCallback, useEffect, useRef, useState } from 'react';

import type { MapViewProps } from '../types';

/** No layer is drawn until a style has loaded, so a slow style must not be awaited for long. */
export const STYLE_TIMEOUT_MS = 2500;
export const TILE_TIMEOUT_MS = 5000;
export const RETRY_DELAY_MS = 120_000;

/** Shared by all maps, so that the screens after a failure do not wait for the timeouts again. */
export interface TileAvailability {
  isAvailable: () => boolean;
  recordFailure: () => void;
}

export function createTileAvailability(hasAccessToken: boolean): TileAvailability {
  let retryAtMs = 0;
  return {
    isAvailable: () => hasAccessToken && Date.now() >= retryAtMs,
    recordFailure() {
      retryAtMs = Date.now() + RETRY_DELAY_MS;
    },
  };
}

interface TileEvents {
  onMove: (isGesture: boolean) => void;
  onIdle: () => void;
}

/**
 * Calls `onTimeout` if the map does not become idle after it loads or moves. Android reports no
 * loading error, but a map is idle only once it has drawn every tile in view.
 */
function useTileTimeout(isEnabled: boolean, onTimeout: () => void): TileEvents {
  const isIdleRef = useRef(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimer = useCallback(() => {
    clearTimeout(timerRef.current);
    if (isEnabled && !isIdleRef.current) timerRef.current = setTimeout(onTimeout, TILE_TIMEOUT_MS);
  }, [isEnabled, onTimeout]);

  useEffect(() => {
    restartTimer();
    return () => clearTimeout(timerRef.current);
  }, [restartTimer]);

  const onMove = useCallback(
    (isGesture: boolean) => {
      // A map is never idle during a gesture. A following camera must not postpone the timeout.
      if (!isIdleRef.current && !isGesture) return;
      isIdleRef.current = false;
      restartTimer();
    },
    [restartTimer],
  );
  const onIdle = useCallback(() => {
    isIdleRef.current = true;
    clearTimeout(timerRef.current);
  }, []);
  return { onMove, onIdle };
}

type HostedStyleStatus = 'loading' | 'loaded' | 'styleUnavailable' | 'tilesUnavailable';

const FALLBACK_STATUSES: Record<HostedStyleStatus, HostedStyleStatus> = {
  loading: 'styleUnavailable',
  loaded: 'tilesUnavailable',
  styleUnavailable: 'styleUnavailable',
  tilesUnavailable: 'tilesUnavailable',
};

interface HostedStyle extends TileEvents {
  status: HostedStyleStatus;
  /** True once any style has loaded, hosted or local. */
  hasStyle: boolean;
  onStyleLoad: () => void;
  /** Only iOS sends this event. */
  onLoadError: () => void;
}

/**
 * Tracks whether Mapbox's style can be shown, from the network or from Mapbox's cache. A map that
 * has fallen back to the local style keeps it.
 */
export function useHostedStyle(
  { isAvailable, recordFailure }: TileAvailability,
  { allowsTiles, isVisible }: Pick<MapViewProps, 'allowsTiles' | 'isVisible'>,
): HostedStyle {
  const [hasStyle, setHasStyle] = useState(false);
  const [status, setStatus] = useState<HostedStyleStatus>(() =>
    isAvailable() ? 'loading' : 'styleUnavailable',
  );
  const fallbackStatus = FALLBACK_STATUSES[status];
  if (!allowsTiles && status !== fallbackStatus) setStatus(fallbackStatus);

  const onStyleLoad = useCallback(() => {
    setHasStyle(true);
    setStatus((current) => (current === 'loading' ? 'loaded' : current));
  }, []);

  const onLoadError = useCallback(() => {
    if (status === fallbackStatus) return;
    recordFailure();
    setStatus(fallbackStatus);
  }, [status, fallbackStatus, recordFailure]);

  useEffect(() => {
    if (status !== 'loading' || !isVisible) return;
    const timer = setTimeout(onLoadError, STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isVisible, onLoadError]);

  const tileEvents = useTileTimeout(status === 'loaded' && isVisible, onLoadError);
  return { ...tileEvents, status, hasStyle, onStyleLoad, onLoadError };
}
