import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { fitCamera, type CameraTarget, type Viewport } from '@/domain/map/camera';
import type { MapCamera } from '@/services/map/types';

const TRANSITION_MS = 600;

/**
 * Returns a new camera only when the fitted position changes or `isPaused` ends, so that a render
 * with equal values never undoes the user's pan.
 */
export function useMapCamera(
  target: CameraTarget,
  viewport: Viewport,
  isPaused: boolean,
): MapCamera {
  const transitionMs = useReducedMotion() ? 0 : TRANSITION_MS;
  const { center, zoom } = fitCamera(target, viewport);
  const [lat, lng] = center;
  const activeCamera = useMemo<MapCamera | null>(
    () => (isPaused ? null : { center: [lat, lng], zoom, transitionMs }),
    [isPaused, lat, lng, zoom, transitionMs],
  );

  const [lastCamera, setLastCamera] = useState(activeCamera ?? { center, zoom, transitionMs });
  if (activeCamera && activeCamera !== lastCamera) setLastCamera(activeCamera);
  return activeCamera ?? lastCamera;
}
