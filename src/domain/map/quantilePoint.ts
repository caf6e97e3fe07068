import type { LatLng } from '@/domain/geo/coordinates';

/** Returns the `fraction` quantile of the latitudes and of the longitudes of `points`. */
export function findQuantilePoint(points: LatLng[], fraction: number): LatLng {
  const rank = Math.round((points.length - 1) * fraction);
  const latitudes = new Float64Array(points.map((point) => point[0])).sort();
  const longitudes = new Float64Array(points.map((point) => point[1])).sort();
  return [latitudes[rank], longitudes[rank]];
}
