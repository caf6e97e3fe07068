import { act, screen } from '@testing-library/react-native';
import type { Feature } from 'geojson';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { LatLng } from '@/domain/geo/coordinates';
import type { IncrementalTask } from '@/domain/incrementalTask';
import type { MapViewProps } from '@/services/map/types';

/** Returns a map component that draws nothing and counts its mounts. */
export function createFakeMap() {
  let mountCount = 0;

  function MapView(props: MapViewProps) {
    useEffect(() => {
      mountCount++;
    }, []);
    return <View testID="map" {...{ mapProps: props }} />;
  }

  return { MapView, getMountCount: () => mountCount };
}

/** Returns the props of the map on the visible screen. */
export function getMapProps() {
  return screen.getByTestId('map').props.mapProps as MapViewProps;
}

/** Returns an overlay of the visible map: "network", "alternatives", "legs", "markers"… */
export function getMapOverlay(overlayId: string) {
  const overlay = getMapProps().overlays.find(({ id }) => id === overlayId);
  if (!overlay) throw new Error(`The map has no overlay with id "${overlayId}".`);
  return overlay;
}

/** Returns the source's GeoJSON text in place of a URL. */
export function* writeFakeMapSource(chunks: Iterable<string>): IncrementalTask<string> {
  yield;
  return [...chunks].join('');
}

export async function pressMap(point: LatLng, features: Feature[]) {
  await act(() => Promise.resolve(getMapProps().onPress?.({ point, features })));
}

export async function longPressMap(point: LatLng) {
  await act(() => Promise.resolve(getMapProps().onLongPress?.(point)));
}
