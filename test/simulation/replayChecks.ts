/** Replays one situation on a planned trip, and checks what guidance says against the truth. */
import { fromLngLat, toLatLng, toLngLat } from '@/domain/geo/coordinates';
import { createRuler, measurePathLengthM } from '@/domain/geo/distance';
import { buildItinerary } from '@/domain/guidance/itinerary';
import { buildPathIndex } from '@/domain/guidance/pathIndex';
import { createResumedSession } from '@/domain/guidance/session';
import { OFF_ROUTE_DISTANCE_M } from '@/domain/guidance/thresholds';
import { getFeederLegs, getRideLegs } from '@/domain/planner/tripOption';
import type { Endpoint, RideLeg, TripOption } from '@/domain/planner/types';

import { findFaults, type Frame } from './evaluateReplay';
import type { Random } from './random';
import { replayFixes, type ReplayOptions } from './replayFixes';
import { findOverrunPath, OVERRUN_M, simulateOverrun } from './simulateOverrun';
import { simulateReception, type Reception } from './simulateReception';
import {
  CITY_TRAFFIC,
  replaceGeometry,
  simulateTrip,
  type Traffic,
  type TripSample,
} from './simulateTrip';

const CRAWLING_TRAFFIC: Traffic = { ...CITY_TRAFFIC, rideSpeedMps: [2.5, 2.5], stopProbability: 0 };

/** Per fix. */
const BUTTON_PROBABILITY = 0.02;

/** An overrun's replay starts this long before it, which is on the ride before a transfer. */
const OVERRUN_LEAD_S = 600;

export interface Trial {
  option: TripOption;
  reception: Reception;
  random: Random;
}

/** Returns null if the trip does not allow the situation. */
type ReplayCheck = (trial: Trial) => boolean | null;

function replaySamples(
  { option, reception, random }: Trial,
  samples: TripSample[],
  options?: ReplayOptions,
): Frame[] {
  return replayFixes(
    buildItinerary(option),
    simulateReception(samples, random, reception),
    options,
  );
}

function checkTrip(trial: Trial, travelledOption: TripOption, options?: ReplayOptions): boolean {
  const frames = replaySamples(trial, simulateTrip(travelledOption, trial.random), options);
  return findFaults(travelledOption, frames).length === 0;
}

function checkInterchangeableRide(trial: Trial): boolean | null {
  const { option, random } = trial;
  const ride = getRideLegs(option).find((leg) => leg.interchangeableRides.length > 0);
  if (!ride) return null;
  const { geometry } = random.pickItem(ride.interchangeableRides);
  return checkTrip(trial, replaceGeometry(option, option.legs.indexOf(ride), geometry));
}

/** The driver goes by way of a point up to 45 degrees off the direct line. */
function checkFeederDetour(trial: Trial): boolean | null {
  const { option, random } = trial;
  const feeder = getFeederLegs(option).at(0);
  if (!feeder) return null;
  const ruler = createRuler(toLatLng(feeder.from));
  const [start, end] = [feeder.from, feeder.to].map((point) => toLngLat(toLatLng(point)));
  const bearingDeg = ruler.bearing(start, end) + random.pickNumber(-45, 45);
  const corner = ruler.destination(start, ruler.distance(start, end) / 2, bearingDeg);
  const geometry = [start, corner, end].map(fromLngLat);
  return checkTrip(trial, replaceGeometry(option, option.legs.indexOf(feeder), geometry));
}

function checkButtonPresses(trial: Trial): boolean {
  const { option, random } = trial;
  return checkTrip(trial, option, {
    getButtonEvents: () =>
      random.pickNumber(0, 1) < BUTTON_PROBABILITY
        ? [{ type: random.pickItem(['next', 'previous'] as const) }]
        : [],
  });
}

function checkResumedTrip(trial: Trial): boolean {
  const { option, random } = trial;
  const samples = simulateTrip(option, random);
  const startIndex = samples.indexOf(
    random.pickItem(samples.filter((sample) => sample.activity !== 'standing')),
  );
  const frames = replaySamples(trial, samples.slice(startIndex), {
    startSession: createResumedSession,
  });
  return findFaults(option, frames).length === 0;
}

/** Skips a jeep that ends its run, or comes back to the ride, within the overrun. */
function checkOverrun(
  trial: Trial,
  ride: RideLeg | undefined,
  end: Endpoint,
  traffic = CITY_TRAFFIC,
): boolean | null {
  if (!ride) return null;
  const path = findOverrunPath(ride, end);
  const passes = buildPathIndex([ride.geometry]).findPasses(
    path[path.length - 1],
    OFF_ROUTE_DISTANCE_M,
  );
  if (Math.round(measurePathLengthM(path)) < OVERRUN_M || passes.length > 0) return null;

  const { samples, startIndex } = simulateOverrun(trial.option, ride, end, trial.random, traffic);
  const expected = end === 'from' ? 'wrongWay' : 'pastDropOff';
  return replaySamples(trial, samples.slice(Math.max(0, startIndex - OVERRUN_LEAD_S))).some(
    ({ fix, cues }) =>
      fix.timestampMs >= samples[startIndex].timestampMs && cues.includes(expected),
  );
}

const REPLAY_CHECKS = {
  'planned trip': (trial) => checkTrip(trial, trial.option),
  'interchangeable jeep': checkInterchangeableRide,
  'feeder on another road': checkFeederDetour,
  'random Next and Previous': checkButtonPresses,
  'resumed at a random time': checkResumedTrip,
  'missed transfer': (trial) => checkOverrun(trial, getRideLegs(trial.option).at(-2), 'to'),
  'second jeep the wrong way': (trial) =>
    checkOverrun(trial, getRideLegs(trial.option).at(1), 'from'),
  'drop-off passed at 2.5 m/s': (trial) =>
    checkOverrun(trial, getRideLegs(trial.option).at(-1), 'to', CRAWLING_TRAFFIC),
} satisfies Record<string, ReplayCheck>;

export type Situation = keyof typeof REPLAY_CHECKS;

export const SITUATIONS = Object.keys(REPLAY_CHECKS) as Situation[];

/** Checks `situation` on the first `maxTripCount` of the `options` that allow it. */
export function runReplayChecks(
  situation: Situation,
  options: TripOption[],
  { reception, random, maxTripCount }: Omit<Trial, 'option'> & { maxTripCount: number },
): { tripCount: number; failureCount: number } {
  const results: boolean[] = [];
  for (const option of options) {
    const isCorrect = REPLAY_CHECKS[situation]({ option, reception, random });
    if (isCorrect !== null) results.push(isCorrect);
    if (results.length === maxTripCount) break;
  }
  return {
    tripCount: results.length,
    failureCount: results.filter((isCorrect) => !isCorrect).length,
  };
}
