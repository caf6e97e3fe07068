import type { LatLng } from '@/domain/geo/coordinates';
import { createPath, createPoint } from '@test/fixtures/dataset';

import { fitCamera, MIN_ZOOM, type CameraPosition, type Viewport } from './camera';

const MAX_ZOOM = 17;

function createViewport(padding: Partial<Viewport['padding']> = {}) {
  return { width: 390, height: 844, padding: { top: 0, right: 0, bottom: 0, left: 0, ...padding } };
}

/** Returns the screen position of `point` under the renderer's Web Mercator projection. */
function projectToScreen(point: LatLng, { center, zoom }: CameraPosition) {
  const dpPerRadian = (512 * 2 ** zoom) / (2 * Math.PI);
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const toMercatorY = (lat: number) => Math.asinh(Math.tan(toRadians(lat)));
  return {
    x: 390 / 2 + toRadians(point[1] - center[1]) * dpPerRadian,
    y: 844 / 2 - (toMercatorY(point[0]) - toMercatorY(center[0])) * dpPerRadian,
  };
}

test('fits a north-south trip between the top bar and the sheet', () => {
  const points = createPath([0, 0], [500, 15_000]);

  const camera = fitCamera(
    { points, maxZoom: MAX_ZOOM },
    createViewport({ top: 100, bottom: 400 }),
  );

  expect(projectToScreen(points[1], camera).y).toBeCloseTo(100 + 48, -1);
  expect(projectToScreen(points[0], camera).y).toBeCloseTo(844 - 400 - 48, -1);
});

test('fits an east-west trip to the width', () => {
  const points = createPath([0, 0], [9000, 200]);

  const camera = fitCamera({ points, maxZoom: MAX_ZOOM }, createViewport());

  expect(projectToScreen(points[0], camera).x).toBeCloseTo(64, -1);
  expect(projectToScreen(points[1], camera).x).toBeCloseTo(390 - 64, -1);
});

test('shows a single point at the maximum zoom', () => {
  const point = createPoint(0, 0);

  const camera = fitCamera({ points: [point], maxZoom: MAX_ZOOM }, createViewport());

  expect(camera).toEqual({ center: point, zoom: MAX_ZOOM });
});

test('stays at city scale when the padding covers the whole map', () => {
  const points = createPath([0, 0], [0, 4000]);

  const camera = fitCamera(
    { points, maxZoom: MAX_ZOOM },
    createViewport({ top: 300, bottom: 700 }),
  );

  expect(camera.zoom).toBeGreaterThan(10);
});

test('never zooms out past the minimum', () => {
  const points: LatLng[] = [createPoint(0, 0), [14.6, 121]];

  expect(fitCamera({ points, maxZoom: MAX_ZOOM }, createViewport()).zoom).toBe(MIN_ZOOM);
});
