import CheapRuler from 'cheap-ruler';

import { fromLngLat, toLngLat, type LatLng } from './coordinates';

/** Creates a flat-earth ruler in metres, accurate to 0.1% within a few hundred km of `origin`. */
export function createRuler(origin: LatLng): CheapRuler {
  return new CheapRuler(origin[0], 'meters');
}

export function measureDistanceM(from: LatLng, to: LatLng): number {
  return createRuler(from).distance(toLngLat(from), toLngLat(to));
}

export function measurePathLengthM(path: LatLng[]): number {
  return createRuler(path[0]).lineDistance(path.map(toLngLat));
}

/** Returns the point of `path` that is nearest to `point`, and the distance to it. */
export function snapToPath(path: LatLng[], point: LatLng): { point: LatLng; distanceM: number } {
  const ruler = createRuler(point);
  const target = toLngLat(point);
  const nearest = ruler.pointOnLine(path.map(toLngLat), target).point;
  return { point: fromLngLat(nearest), distanceM: ruler.distance(nearest, target) };
}

/** Returns degrees clockwise from north, in the range -180 to 180. */
export function measureBearingDeg(from: LatLng, to: LatLng): number {
  return createRuler(from).bearing(toLngLat(from), toLngLat(to));
}

/** Rounds to 10 m, the precision at which the app shows distances. */
export function roundDistanceM(distanceM: number): number {
  return Math.round(distanceM / 10) * 10;
}

/** Rounds the consecutive parts of a distance so that they add up to the rounded `totalM`. */
export function roundPartsM(partsM: number[], totalM: number): number[] {
  let endM = 0;
  return partsM.map((partM, index) => {
    const startM = endM;
    endM = index === partsM.length - 1 ? totalM : startM + partM;
    return roundDistanceM(endM) - roundDistanceM(startM);
  });
}
