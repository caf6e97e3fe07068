import { fromLngLat, toLatLng, toLngLat, type LngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { Endpoint, RideLeg } from '@/domain/planner/types';

import { simulateMotion, type Motion } from './simulateTrip';

const OVERRUN_M = 400;
const SPEED_MPS = 6;

/**
 * Follows the route away from one end of `ride`: the wrong way from its `from` end, or past the
 * drop-off from its `to` end.
 */
export function simulateOverrun(ride: RideLeg, end: Endpoint): Motion[] {
  const ruler = createRuler(ride.geometry[0]);
  const rideLine = ride.geometry.map(toLngLat);
  const routeLine = ride.route.path.map(toLngLat);
  const { point, index } = ruler.pointOnLine(routeLine, toLngLat(toLatLng(ride[end])));

  const [before, after] = [routeLine.slice(0, index + 1), routeLine.slice(index + 1)];
  const isLoop = ride.route.direction === 'loop';
  const [forwardLine, backwardLine] = [
    isLoop ? [...after, ...before] : after,
    (isLoop ? [...after, ...before] : before).reverse(),
  ].map((vertices) => ruler.lineSliceAlong(0, OVERRUN_M, [point, ...vertices]));

  function measureDepartureM(line: LngLat[]): number {
    const lastPoint = line[line.length - 1] ?? point;
    return ruler.distance(lastPoint, ruler.pointOnLine(rideLine, lastPoint).point);
  }

  const isForward = measureDepartureM(forwardLine) > measureDepartureM(backwardLine);
  const line = isForward ? forwardLine : backwardLine;
  return simulateMotion([point, ...line].map(fromLngLat), () => SPEED_MPS);
}
