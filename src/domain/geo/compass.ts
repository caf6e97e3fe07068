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

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Returns the nearest of the eight compass points to `bearingDeg`, clockwise from north. */
export function toCompassDirection(bearingDeg: number): CompassDirection {
  const positiveBearingDeg = (bearingDeg % 360) + 360;
  const sectorIndex = Math.round(positiveBearingDeg / SECTOR_DEG) % COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[sectorIndex];
}
