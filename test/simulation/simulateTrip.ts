import { fromLngLat, toLatLng, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { Leg, TripOption } from '@/domain/planner/types';
import type { Random } from '@test/simulation/random';

const ALIGHTING_S = 5;
const DESTINATION_DWELL_S = 120;

export type Range = [min: number, max: number];

/** Vehicles move in phases, each of which is a stop or has a constant speed. */
export interface Traffic {
  walkSpeedMps: number;
  rideSpeedMps: Range;
  phaseS: Range;
  stopProbability: number;
  waitS: Range;
}

/** Averages 16 km/h and peaks at 36 km/h. */
export const CITY_TRAFFIC: Traffic = {
  walkSpeedMps: 1.35,
  rideSpeedMps: [2, 10],
  phaseS: [5, 30],
  stopProbability: 0.25,
  waitS: [15, 120],
};

/** The rider's true state during one second. */
export interface Motion extends Omit<LocationFix, 'accuracyM' | 'timestampMs'> {
  activity: 'walking' | 'waiting' | 'riding' | 'standing';
  /** The distance to the end of the path. */
  remainingM: number;
}

export interface TripSample extends Motion, LocationFix {
  legIndex: number;
}

function simulateStop(
  activity: Motion['activity'],
  point: LatLng,
  remainingM: number,
  durationS: number,
): Motion[] {
  const motion = { activity, point, remainingM, speedMps: 0, headingDeg: null };
  return Array.from({ length: durationS }, () => motion);
}

/** Moves along `path`, one sample a second, at the speed that `getSpeedMps` gives each second. */
function simulateMotion(
  activity: Motion['activity'],
  path: LatLng[],
  getSpeedMps: () => number,
): Motion[] {
  const ruler = createRuler(path[0]);
  const line = path.map(toLngLat);
  const motions: Motion[] = [];
  let remainingM = ruler.lineDistance(line);
  let segmentOffsetM = 0;
  for (const [index, start] of line.slice(0, -1).entries()) {
    const lengthM = ruler.distance(start, line[index + 1]);
    const bearingDeg = (ruler.bearing(start, line[index + 1]) + 360) % 360;
    while (segmentOffsetM < lengthM) {
      const speedMps = getSpeedMps();
      const point = fromLngLat(ruler.destination(start, segmentOffsetM, bearingDeg));
      const headingDeg = speedMps > 0 ? bearingDeg : null;
      motions.push({ activity, point, remainingM, speedMps, headingDeg });
      segmentOffsetM += speedMps;
      remainingM -= speedMps;
    }
    segmentOffsetM -= lengthM;
  }
  return motions;
}

function simulateWalk(path: LatLng[], traffic: Traffic): Motion[] {
  return simulateMotion('walking', path, () => traffic.walkSpeedMps);
}

/** Starts part-way through a moving phase. */
export function simulateDrive(path: LatLng[], random: Random, traffic = CITY_TRAFFIC): Motion[] {
  let speedMps = random.pickNumber(...traffic.rideSpeedMps);
  let phaseRemainingS = random.pickNumber(...traffic.phaseS) * random.pickNumber(0, 1);
  return simulateMotion('riding', path, () => {
    if (--phaseRemainingS <= 0) {
      const isStopped = random.pickNumber(0, 1) < traffic.stopProbability;
      speedMps = isStopped ? 0 : random.pickNumber(...traffic.rideSpeedMps);
      phaseRemainingS = random.pickNumber(...traffic.phaseS);
    }
    return speedMps;
  });
}

function simulateLeg(leg: Leg, random: Random, traffic: Traffic): Motion[] {
  const { geometry } = leg;
  const [start, end] = [geometry[0], geometry[geometry.length - 1]];
  switch (leg.kind) {
    case 'walk':
      return simulateWalk(geometry, traffic);
    case 'ride':
    case 'feeder':
      return [
        ...simulateStop('waiting', start, leg.distanceM, random.pickNumber(...traffic.waitS)),
        ...simulateDrive(geometry, random, traffic),
        ...simulateStop('standing', end, 0, ALIGHTING_S),
        // The geometry of `replaceGeometry` may end short of the leg's end.
        ...simulateWalk([end, toLatLng(leg.to)], traffic).slice(1),
      ];
  }
}

/** Returns the trip of a rider whose vehicle takes `geometry` on the leg at `legIndex`. */
export function replaceGeometry(
  option: TripOption,
  legIndex: number,
  geometry: LatLng[],
): TripOption {
  const legs = option.legs.map((leg, index) => (index === legIndex ? { ...leg, geometry } : leg));
  return { ...option, legs };
}

/** Returns `samples` followed by one exact fix for each of `motions`. */
export function appendMotions(
  samples: TripSample[],
  motions: Motion[],
  legIndex: number,
): TripSample[] {
  return samples.concat(
    motions.map(({ activity, point, remainingM, speedMps, headingDeg }, index) => {
      const timestampMs = (samples.length + index) * 1000;
      return {
        activity,
        point,
        remainingM,
        speedMps,
        headingDeg,
        legIndex,
        accuracyM: 5,
        timestampMs,
      };
    }),
  );
}

/** Returns one exact fix for each second of a rider who follows `option`, from time zero. */
export function simulateTrip(
  { legs, to }: TripOption,
  random: Random,
  traffic = CITY_TRAFFIC,
): TripSample[] {
  const samples = legs.reduce<TripSample[]>(
    (previous, leg, legIndex) =>
      appendMotions(previous, simulateLeg(leg, random, traffic), legIndex),
    [],
  );
  const dwell = simulateStop('standing', toLatLng(to), 0, DESTINATION_DWELL_S);
  return appendMotions(samples, dwell, legs.length - 1);
}
