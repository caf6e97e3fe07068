/** The only module that converts between the three coordinate representations. */

/** The dataset's and the planner's coordinate order. */
export type LatLng = [lat: number, lng: number];

/** GeoJSON's coordinate order, which map and geometry libraries use. */
export type LngLat = [lng: number, lat: number];

export interface GeoPoint {
  lat: number;
  lng: number;
}

export function toLatLng({ lat, lng }: GeoPoint): LatLng {
  return [lat, lng];
}

export function toGeoPoint([lat, lng]: LatLng): GeoPoint {
  return { lat, lng };
}

export function toLngLat([lat, lng]: LatLng): LngLat {
  return [lng, lat];
}

export function fromLngLat([lng, lat]: LngLat): LatLng {
  return [lat, lng];
}

/** Formats a point as "10.66960, 122.94630", which any map app accepts. */
export function formatCoordinates(point: LatLng): string {
  return point.map((degrees) => degrees.toFixed(5)).join(', ');
}
