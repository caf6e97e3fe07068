import { fromLngLat, toLatLng, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { Leg, TripOption } from '@/domain/planner/types';
import type { Random } from '@test/simulation/random';

const WALK_SPEED_MPS = 1.35;
const RIDE_SPEED_MPS = { min: 2, max: 10 };
const SPEED_PHASE_S = { min: 5, max: 30 };
const TRAFFIC_STOP_PROBABILITY = 0.25;
const WAIT_S = { min: 15, max: 120 };
const ALIGHTING_S = 5;
const DESTINATION_DWELL_S = 120;

/** The rider's true state during one second. */
export interface Motion extends Omit<LocationFix, 'accuracyM' | 'timestampMs'> {
  /** The distance to the end of the path. */
  remainingM: number;
}

export interface TripSample extends Motion, LocationFix {
  legIndex: number;
}

function simulateStop(point: LatLng, remainingM: number, durationS: number): Motion[] {
  const motion = { point, remainingM, speedMps: 0, headingDeg: null };
  return Array.from({ length: durationS }, () => motion);
}

/** Moves along `path`, one sample a second, at the speed that `getSpeedMps` gives each second. */
export function simulateMotion(path: LatLng[], getSpeedMps: () => number): Motion[] {
  const ruler = createRuler(path[0]);
  const line = path.map(toLngLat);
  const lengthM = ruler.lineDistance(line);
  const motions: Motion[] = [];
  let offsetM = 0;
  while (offsetM < lengthM) {
    const speedMps = getSpeedMps();
    const point = ruler.along(line, offsetM);
    const bearingDeg = ruler.bearing(point, ruler.along(line, offsetM + 1));
    const headingDeg = speedMps > 0 ? (bearingDeg + 360) % 360 : null;
    motions.push({ point: fromLngLat(point), remainingM: lengthM - offsetM, speedMps, headingDeg });
    offsetM += speedMps;
  }
  return motions;
}

/** Returns the speed of stop-and-go traffic, which averages 16 km/h and peaks at 36 km/h. */
function createTrafficSpeed(random: Random): () => number {
  let speedMps = 0;
  let phaseRemainingS = 0;
  return () => {
    if (--phaseRemainingS <= 0) {
      const isStopped = random.pickNumber(0, 1) < TRAFFIC_STOP_PROBABILITY;
      speedMps = isStopped ? 0 : random.pickNumber(RIDE_SPEED_MPS.min, RIDE_SPEED_MPS.max);
      phaseRemainingS = random.pickNumber(SPEED_PHASE_S.min, SPEED_PHASE_S.max);
    }
    return speedMps;
  };
}

function simulateLeg(leg: Leg, random: Random): Motion[] {
  switch (leg.kind) {
    case 'feeder':
      return simulateMotion(leg.geometry, createTrafficSpeed(random));
    case 'walk':
      return simulateMotion(leg.geometry, () => WALK_SPEED_MPS);
    case 'ride':
      return [
        ...simulateStop(
          toLatLng(leg.from),
          leg.distanceM,
          random.pickNumber(WAIT_S.min, WAIT_S.max),
        ),
        ...simulateMotion(leg.geometry, createTrafficSpeed(random)),
        ...simulateStop(toLatLng(leg.to), 0, ALIGHTING_S),
      ];
  }
}

/** Returns one exact fix for each second of a rider who follows `option`, from time zero. */
export function simulateTrip(option: TripOption, random: Random): TripSample[] {
  const motionsByLeg = option.legs.map((leg) => simulateLeg(leg, random));
  motionsByLeg[motionsByLeg.length - 1].push(
    ...simulateStop(toLatLng(option.to), 0, DESTINATION_DWELL_S),
  );
  return motionsByLeg
    .flatMap((motions, legIndex) => motions.map((motion) => ({ ...motion, legIndex })))
    .map((motion, second) => ({ ...motion, accuracyM: 5, timestampMs: second * 1000 }));
}
