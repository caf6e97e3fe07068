import type { LatLng } from './coordinates';
import { measureBearingDeg, measureDistanceM } from './distance';

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

const SECTOR_DEG = 360 / COMPASS_DIRECTIONS.length;

/** A point nearer to a road's centre line than this may be on either side of the real road. */
const MIN_SIDE_OFFSET_M = 10;
/** A point that is almost straight ahead or behind changes sides where the road bends. */
const MIN_SIDE_ANGLE_DEG = 25;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

export type Side = 'left' | 'right';

/** Returns the nearest of the eight compass points to `bearingDeg`, clockwise from north. */
export function toCompassDirection(bearingDeg: number): CompassDirection {
  const positiveBearingDeg = (bearingDeg % 360) + 360;
  const sectorIndex = Math.round(positiveBearingDeg / SECTOR_DEG) % COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[sectorIndex];
}

/** Returns the nearest of north, east, south and west to `bearingDeg`. */
export function toCardinalDirection(bearingDeg: number): CompassDirection {
  return toCompassDirection(Math.round(bearingDeg / 90) * 90);
}

/** Returns the clockwise turn from one bearing to another, in the range -180 to 180. */
export function measureTurnDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((((toBearingDeg - fromBearingDeg) % 360) + 540) % 360) - 180;
}

/**
 * Returns the side that `point` lies on, for a traveller who passes `roadPoint` on `bearingDeg`.
 * Returns null where the map is too coarse to tell.
 */
export function findSideOfRoad(roadPoint: LatLng, bearingDeg: number, point: LatLng): Side | null {
  const turnDeg = measureTurnDeg(bearingDeg, measureBearingDeg(roadPoint, point));
  const angleDeg = Math.min(Math.abs(turnDeg), 180 - Math.abs(turnDeg));
  const offsetM = measureDistanceM(roadPoint, point) * Math.sin((angleDeg * Math.PI) / 180);
  if (angleDeg < MIN_SIDE_ANGLE_DEG || offsetM < MIN_SIDE_OFFSET_M) return null;
  return turnDeg > 0 ? 'right' : 'left';
}
