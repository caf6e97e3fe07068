import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { Feature } from 'geojson';
import { NativeModules, Platform } from 'react-native';

import { toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createFeatureCollection, createPointFeature } from '@/domain/map/geoJson';
import type { AppServices } from '@/services/appServices';
import { createMapboxMapView } from '@/services/map/mapbox/createMapboxMapView';
import { createMapSourceWriter } from '@/services/map/mapbox/mapFiles';

import { renderApp } from '../renderApp';

export const mapboxModule = NativeModules.RNMBXModule as {
  EventTypes: Record<string, string>;
  setAccessToken: jest.Mock;
  setTelemetryEnabled: jest.Mock;
};

export const cameraModule = NativeModules.RNMBXCameraModule as { updateCameraStop: jest.Mock };

export const mapViewModule = NativeModules.RNMBXMapViewModule as {
  queryRenderedFeaturesInRect: jest.Mock;
  takeSnap: jest.Mock;
};

// Both native modules export these constants; the library's Jest setup omits them.
Object.assign(mapboxModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

export const SNAPSHOT_URI = 'data:image/png;base64,';

mapViewModule.takeSnap.mockResolvedValue({ uri: SNAPSHOT_URI });

function getMapCanvas() {
  return screen.getByRole('img', { name: /^Map/ });
}

/** Returns the visible map's native views of one type, such as "RNMBXShapeSource". */
export function getNativeViews(typeName: string) {
  return getMapCanvas().findAll((node) => node.type === typeName);
}

export function getNativeMap() {
  return getNativeViews('RNMBXMapView')[0];
}

/** Returns a hosted style's URL or a local style's JSON. */
export function getNativeStyle() {
  return getNativeMap().props.styleURL as string;
}

/** The library renders its native view only after a layout event. */
export async function layOutMap() {
  const container = await waitFor(() =>
    getMapCanvas().find((node) => typeof node.type === 'string' && 'onLayout' in node.props),
  );
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

export function emitMapEvent(
  type: 'DidFinishLoadingStyle' | 'DidFinishLoadingMap' | 'MapIdle' | 'MapLoadingError',
) {
  if (type === 'MapLoadingError' && Platform.OS === 'android') {
    throw new Error('@rnmapbox/maps never sends MapLoadingError on Android.');
  }
  fireEvent(getNativeMap(), 'mapChange', { nativeEvent: { type, payload: '{}' } });
}

export function emitCameraChange(center: LatLng, isGestureActive: boolean) {
  const properties = { center: toLngLat(center), zoom: 15 };
  const payload = { properties, gestures: { isGestureActive } };
  fireEvent(getNativeMap(), 'cameraChanged', { nativeEvent: { payload } });
}

/** Emits a press at (100, 200) dp. Android passes payloads and query results as JSON text. */
export async function emitPress(
  eventName: 'press' | 'longPress',
  point: LatLng,
  renderedFeatures: Feature[] = [],
) {
  const encodeValue = (value: object) =>
    Platform.OS === 'android' ? JSON.stringify(value) : value;
  const data = encodeValue(createFeatureCollection(renderedFeatures));
  mapViewModule.queryRenderedFeaturesInRect.mockResolvedValue({ data });
  const payload = encodeValue(createPointFeature(point, { screenPointX: 100, screenPointY: 200 }));
  await fireEventAsync(getNativeMap(), eventName, { nativeEvent: { payload } });
}

/** Renders the real App on the phone's map component and map files. */
export async function renderAppOnMapbox(
  accessToken?: string,
  overrides: Partial<AppServices> = {},
) {
  await renderApp({
    MapView: createMapboxMapView(accessToken),
    writeMapSource: createMapSourceWriter(),
    ...overrides,
  });
  await layOutMap();
}
