import { toCompassDirection, type CompassDirection } from '@/domain/geo/compass';
import { fromLngLat, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { Leg, RideLeg } from '@/domain/planner/types';

/** Long enough to skip a jog at the kerb, and short enough to be in the rider's sight. */
const DEPARTURE_LOOKAHEAD_M = 50;

/** Returns the direction in which the vehicle leaves the boarding point. */
export function getDepartureDirection({ geometry }: RideLeg): CompassDirection {
  const ruler = createRuler(geometry[0]);
  const line = geometry.map(toLngLat);
  return toCompassDirection(ruler.bearing(line[0], ruler.along(line, DEPARTURE_LOOKAHEAD_M)));
}

/** Returns the point of `leg` that is nearest to `fix`. */
export function findRejoinPoint({ geometry }: Leg, fix: LocationFix): LatLng {
  const ruler = createRuler(fix.point);
  return fromLngLat(ruler.pointOnLine(geometry.map(toLngLat), toLngLat(fix.point)).point);
}
