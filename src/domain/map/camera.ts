import { computeBounds, getBoundsCenter } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/coordinates';
import { createProjection } from '@/domain/geo/projection';

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 18.5;

/** A camera that is still for this long has settled. Mapbox's idle event also waits for tiles. */
export const SETTLE_DELAY_MS = 180;

const EQUATOR_LENGTH_M = 40_075_017;
const TILE_SIZE = 512;

/** Space around the fitted points for their markers and labels, in dp. */
const HORIZONTAL_MARGIN = 64;
const VERTICAL_MARGIN = 48;
const MAX_MARGIN_FRACTION = 0.2;

/** Padding that leaves less than this many dp does not zoom the map out any further. */
const MIN_VISIBLE_SIZE = 96;

export interface CameraPosition {
  /** The point at the centre of the whole map view, padding included. */
  center: LatLng;
  zoom: number;
}

/** What the camera must show. */
export interface CameraTarget {
  points: LatLng[];
  /** Also the zoom for a single point. */
  maxZoom: number;
  /** Crops the points rather than zoom out past this. */
  minZoom?: number;
}

/** The map view's size, and the part of it that other views cover, in dp. */
export interface Viewport {
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
}

export function computeMetresPerDp(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) / (TILE_SIZE * 2 ** zoom);
}

export function computeZoom(lat: number, metresPerDp: number): number {
  return Math.log2(computeMetresPerDp(lat, 0) / metresPerDp);
}

function computeFitSize(uncoveredSize: number, margin: number): number {
  const visibleSize = Math.max(uncoveredSize, MIN_VISIBLE_SIZE);
  return visibleSize - 2 * Math.min(margin, visibleSize * MAX_MARGIN_FRACTION);
}

/**
 * Centres `points` in the uncovered part of the viewport. Mapbox's own bounds fitting has no zoom
 * limit, and zooms out to the whole world when the padding leaves no room.
 */
export function fitCamera(
  { points, maxZoom, minZoom = MIN_ZOOM }: CameraTarget,
  { width, height, padding }: Viewport,
): CameraPosition {
  const bounds = computeBounds(points);
  const [middleLat, middleLng] = getBoundsCenter(bounds);
  const { project, unproject } = createProjection([middleLat, middleLng]);
  const halfExtentM = project([bounds.north, bounds.east]);

  const requiredMetresPerDp = Math.max(
    (2 * halfExtentM.x) / computeFitSize(width - padding.left - padding.right, HORIZONTAL_MARGIN),
    (2 * halfExtentM.y) / computeFitSize(height - padding.top - padding.bottom, VERTICAL_MARGIN),
  );
  const zoom = Math.max(minZoom, Math.min(computeZoom(middleLat, requiredMetresPerDp), maxZoom));

  const metresPerDp = computeMetresPerDp(middleLat, zoom);
  const center = unproject({
    x: ((padding.right - padding.left) / 2) * metresPerDp,
    y: ((padding.top - padding.bottom) / 2) * metresPerDp,
  });
  return { center, zoom };
}

/** Returns the `fraction` quantile of the latitudes and of the longitudes of `points`. */
export function findQuantilePoint(points: LatLng[], fraction: number): LatLng {
  const rank = Math.round((points.length - 1) * fraction);
  const latitudes = new Float64Array(points.map((point) => point[0])).sort();
  const longitudes = new Float64Array(points.map((point) => point[1])).sort();
  return [latitudes[rank], longitudes[rank]];
}
