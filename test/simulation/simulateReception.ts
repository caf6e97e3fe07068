import { fromLngLat, toLngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { Random } from '@test/simulation/random';

import type { Range, TripSample } from './simulateTrip';

/** Standard deviations. */
const VELOCITY_NOISE = { speedMps: 0.4, headingDeg: 15 };

const JUMP_DISTANCE_M: Range = [240, 360];
const JUMP_FIX_COUNTS = [1, 2];
const DROPOUT_S: Range = [15, 60];

/** Probabilities are per fix. */
export interface Reception {
  /** The standard deviation of the position's error on each axis. */
  driftM: number;
  /** The error's correlation time; 0 makes each fix's error independent. */
  driftTimeS: number;
  accuracyM: number;
  hasVelocity: boolean;
  intervalS: Range;
  jumpProbability: number;
  dropoutProbability: number;
}

const DRIFTING: Reception = {
  driftM: 15,
  driftTimeS: 30,
  accuracyM: 12,
  hasVelocity: true,
  intervalS: [1, 1],
  jumpProbability: 0,
  dropoutProbability: 0,
};

export const RECEPTIONS = {
  drifting: DRIFTING,
  /** Reflections between buildings, which the stated accuracy does not reveal. */
  jumping: { ...DRIFTING, jumpProbability: 0.01 },
  /** A cheap phone under a steel roof. */
  weak: { ...DRIFTING, driftM: 35, accuracyM: 85, hasVelocity: false },
  /** Positions from cell towers. */
  unusable: { ...DRIFTING, driftM: 200, accuracyM: 500, hasVelocity: false },
  /** One dropout in about five minutes. */
  sparse: {
    ...DRIFTING,
    driftTimeS: 0,
    accuracyM: 22,
    intervalS: [1, 10],
    dropoutProbability: 0.02,
  },
} satisfies Record<string, Reception>;

export interface ReceivedFix extends LocationFix {
  truth: TripSample;
}

/** Samples a normal distribution by the Box-Muller transform. */
function pickGaussian(random: Random, standardDeviation: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - random.pickNumber(0, 1)));
  return standardDeviation * radius * Math.cos(random.pickNumber(0, 2 * Math.PI));
}

/** Returns a Gauss-Markov process, which gives the error on one axis after `elapsedS` more. */
function createDrift(
  { driftM, driftTimeS }: Reception,
  random: Random,
): (elapsedS: number) => number {
  let errorM = 0;
  return (elapsedS) => {
    const correlation = Math.exp(-elapsedS / driftTimeS);
    errorM = correlation * errorM + pickGaussian(random, driftM * Math.sqrt(1 - correlation ** 2));
    return errorM;
  };
}

/** Returns a function that adds the errors of `reception` to a sample, `elapsedS` after the last one. */
export function createReceiver(
  reception: Reception,
  random: Random,
): (truth: TripSample, elapsedS: number) => ReceivedFix {
  const [driftEastM, driftNorthM] = [
    createDrift(reception, random),
    createDrift(reception, random),
  ];
  let jump = { fixCount: 0, distanceM: 0, bearingDeg: 0 };

  return (truth, elapsedS) => {
    const { point, speedMps, headingDeg, timestampMs } = truth;
    if (jump.fixCount <= 0 && random.pickNumber(0, 1) < reception.jumpProbability) {
      jump = {
        fixCount: random.pickItem(JUMP_FIX_COUNTS),
        distanceM: random.pickNumber(...JUMP_DISTANCE_M),
        bearingDeg: random.pickNumber(0, 360),
      };
    }
    const ruler = createRuler(point);
    const driftedPoint = ruler.offset(toLngLat(point), driftEastM(elapsedS), driftNorthM(elapsedS));
    const jumpM = jump.fixCount-- > 0 ? jump.distanceM : 0;
    const speedErrorMps = pickGaussian(random, VELOCITY_NOISE.speedMps);
    const headingErrorDeg = pickGaussian(random, VELOCITY_NOISE.headingDeg);
    const { accuracyM, hasVelocity } = reception;
    return {
      point: fromLngLat(ruler.destination(driftedPoint, jumpM, jump.bearingDeg)),
      accuracyM,
      speedMps: hasVelocity && speedMps !== null ? Math.abs(speedMps + speedErrorMps) : null,
      headingDeg:
        hasVelocity && headingDeg !== null ? (headingDeg + headingErrorDeg + 360) % 360 : null,
      timestampMs,
      truth,
    };
  };
}

/** Returns what a phone with `reception` receives of the one-a-second `samples`. */
export function simulateReception(
  samples: TripSample[],
  random: Random,
  reception: Reception = RECEPTIONS.sparse,
): ReceivedFix[] {
  const receiveFix = createReceiver(reception, random);
  const receivedFixes: ReceivedFix[] = [];
  let intervalS = Infinity;
  for (let second = 0; second < samples.length; second += intervalS) {
    receivedFixes.push(receiveFix(samples[second], intervalS));
    const isDropout = random.pickNumber(0, 1) < reception.dropoutProbability;
    const [minS, maxS] = isDropout ? DROPOUT_S : reception.intervalS;
    intervalS = Math.floor(random.pickNumber(minS, maxS + 1));
  }
  return receivedFixes;
}
