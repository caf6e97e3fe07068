import { findMinBy } from '@/domain/collections';
import { fromLngLat, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import { buildPathIndex } from '@/domain/guidance/pathIndex';
import type { Endpoint, RideLeg, TripOption } from '@/domain/planner/types';

import type { Random } from './random';
import {
  appendMotions,
  CITY_TRAFFIC,
  simulateDrive,
  simulateTrip,
  type TripSample,
} from './simulateTrip';

export const OVERRUN_M = 700;

/** The length of the ride that identifies its pass of the route, and its direction. */
const PROBE_M = 250;

/**
 * Follows the route away from one end of `ride`: the wrong way from its `from` end, or past the
 * drop-off from its `to` end. The path is shorter than `OVERRUN_M` where the route ends.
 */
export function findOverrunPath({ geometry, route }: RideLeg, end: Endpoint): LatLng[] {
  const ruler = createRuler(geometry[0]);
  const inwardPath = end === 'from' ? geometry : [...geometry].reverse();
  const probePoint = ruler.along(inwardPath.map(toLngLat), PROBE_M);

  const path =
    route.direction === 'loop' ? [...route.path, ...route.path, ...route.path] : route.path;
  const candidates = [path, [...path].reverse()].flatMap((directedPath) => {
    const line = directedPath.map(toLngLat);
    return buildPathIndex([directedPath])
      .findPasses(inwardPath[0], 5)
      .sort((a, b) => a.offsetM - b.offsetM)
      .map(({ offsetM }) => ({ line, offsetM }));
  });
  const best = findMinBy(candidates, ({ line, offsetM }) =>
    Math.round(ruler.distance(probePoint, ruler.along(line, offsetM - PROBE_M))),
  );
  const overrunLine = ruler.lineSliceAlong(best.offsetM, best.offsetM + OVERRUN_M, best.line);
  return [inwardPath[0], ...overrunLine.map(fromLngLat)];
}

/** Follows `option` up to one `end` of `ride`, and then its overrun in `overrunTraffic`. */
export function simulateOverrun(
  option: TripOption,
  ride: RideLeg,
  end: Endpoint,
  random: Random,
  overrunTraffic = CITY_TRAFFIC,
): { samples: TripSample[]; startIndex: number } {
  const samples = simulateTrip(option, random);
  const legIndex = option.legs.indexOf(ride);
  const activity = end === 'from' ? 'riding' : 'standing';
  const startIndex = samples.findIndex(
    (sample) => sample.legIndex === legIndex && sample.activity === activity,
  );
  const motions = simulateDrive(findOverrunPath(ride, end), random, overrunTraffic);
  return { samples: appendMotions(samples.slice(0, startIndex), motions, legIndex), startIndex };
}
