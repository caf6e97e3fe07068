import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { fitCamera, type CameraTarget, type Viewport } from '@/domain/map/camera';
import type { CameraChange, MapCamera } from '@/services/map/types';

const TRANSITION_MS = 600;

interface CameraOptions {
  /** When this ends, the camera returns to the target. */
  isPaused: boolean;
  /** When this ends, the camera makes the move that it has missed, if any. */
  isDeferred: boolean;
}

/**
 * Returns a new camera only when the fitted position changes or `isPaused` ends, so that a render
 * with equal values never undoes the user's pan.
 */
export function useMapCamera(
  target: CameraTarget,
  viewport: Viewport,
  { isPaused, isDeferred }: CameraOptions,
): MapCamera {
  const transitionMs = useReducedMotion() ? 0 : TRANSITION_MS;
  const { center, zoom } = fitCamera(target, viewport);
  const [lat, lng] = center;
  const nextCamera = useMemo<MapCamera | null>(
    () => (isPaused ? null : { center: [lat, lng], zoom, transitionMs }),
    [isPaused, lat, lng, zoom, transitionMs],
  );

  const [camera, setCamera] = useState(nextCamera ?? { center, zoom, transitionMs });
  if (nextCamera && nextCamera !== camera && !isDeferred) setCamera(nextCamera);
  return camera;
}

interface Pan {
  fromCamera: MapCamera;
  toCamera: MapCamera;
}

type CameraListener = (change: CameraChange) => void;

/** Starts a remounted map where the user left it, unless `camera` has changed since. */
export function usePanMemory(
  camera: MapCamera,
  isMounted: boolean,
  onCameraChange: CameraListener | undefined,
): [camera: MapCamera, recordCameraChange: CameraListener] {
  // A ref, because the camera changes on every frame of a pan.
  const panRef = useRef<Pan | null>(null);
  const [savedPan, setSavedPan] = useState<Pan | null>(null);

  useEffect(() => {
    if (!isMounted) setSavedPan(panRef.current);
  }, [isMounted]);

  const recordCameraChange = useCallback(
    (change: CameraChange) => {
      const { center, zoom, isGesture } = change;
      // Android does not report the fling after a pan as a gesture.
      if (isGesture || panRef.current?.fromCamera === camera) {
        panRef.current = { fromCamera: camera, toCamera: { center, zoom, transitionMs: 0 } };
      }
      onCameraChange?.(change);
    },
    [camera, onCameraChange],
  );

  return [savedPan?.fromCamera === camera ? savedPan.toCamera : camera, recordCameraChange];
}
