import { useCallback, useEffect, useState } from 'react';

/** No layer is drawn until a style has loaded, so a slow style must not be awaited for long. */
export const STYLE_TIMEOUT_MS = 2500;

type HostedStyleStatus = 'loading' | 'loaded' | 'styleUnavailable' | 'tilesUnavailable';

interface HostedStyle {
  status: HostedStyleStatus;
  onStyleLoad: () => void;
  onLoadError: () => void;
}

const STATUS_AFTER_ERROR: Partial<Record<HostedStyleStatus, HostedStyleStatus>> = {
  loading: 'styleUnavailable',
  loaded: 'tilesUnavailable',
};

/**
 * Tracks whether Mapbox's style can be shown. It is tried offline too, because Mapbox's cache
 * serves the style and the tiles that were viewed before.
 */
export function useHostedStyle(hasAccessToken: boolean): HostedStyle {
  const [status, setStatus] = useState<HostedStyleStatus>(
    hasAccessToken ? 'loading' : 'styleUnavailable',
  );

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('styleUnavailable'), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const onStyleLoad = useCallback(
    () => setStatus((current) => (current === 'loading' ? 'loaded' : current)),
    [],
  );
  const onLoadError = useCallback(
    () => setStatus((current) => STATUS_AFTER_ERROR[current] ?? current),
    [],
  );
  return { status, onStyleLoad, onLoadError };
}
