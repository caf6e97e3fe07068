import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { toLngLat } from '@/domain/geo/coordinates';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/camera';

import type { MapCamera } from '../types';

function toCameraStop({ center, zoom, transitionMs }: MapCamera): CameraStop {
  return {
    centerCoordinate: toLngLat(center),
    zoomLevel: zoom,
    animationDuration: transitionMs,
    animationMode: transitionMs > 0 ? 'easeTo' : 'none',
  };
}

/**
 * Moves the camera by command. As a prop, an unchanged position would not reach the native view,
 * so the map could not return to it after a pan.
 */
export function MapboxCamera({ camera }: { camera: MapCamera }): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [initialCamera] = useState(camera);
  const [initialStop] = useState(() => toCameraStop({ ...camera, transitionMs: 0 }));

  useEffect(() => {
    cameraRef.current?.setCamera(camera === initialCamera ? initialStop : toCameraStop(camera));
  }, [camera, initialCamera, initialStop]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={initialStop}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}
