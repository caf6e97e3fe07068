import { fromLngLat, toLngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { Random } from '@test/simulation/random';

/** Standard deviations. The position's applies to each axis. */
const NOISE = { positionM: 15, speedMps: 0.4, headingDeg: 15 };

/** Phones report the radius that holds 68% of fixes, which is 1.5 standard deviations. */
const ACCURACY_M = 1.5 * NOISE.positionM;

const FIX_INTERVAL_S = { min: 1, max: 10 };
const DROPOUT_S = { min: 15, max: 60 };

/** Per fix: one dropout in about five minutes. */
const DROPOUT_PROBABILITY = 0.02;

/** Samples a normal distribution by the Box-Muller transform. */
function pickGaussian(random: Random, standardDeviation: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - random.pickNumber(0, 1)));
  return standardDeviation * radius * Math.cos(random.pickNumber(0, 2 * Math.PI));
}

function addNoise<Fix extends LocationFix>(fix: Fix, random: Random): Fix {
  const { point, speedMps, headingDeg } = fix;
  const eastM = pickGaussian(random, NOISE.positionM);
  const northM = pickGaussian(random, NOISE.positionM);
  const speedErrorMps = pickGaussian(random, NOISE.speedMps);
  const headingErrorDeg = pickGaussian(random, NOISE.headingDeg);
  return {
    ...fix,
    point: fromLngLat(createRuler(point).offset(toLngLat(point), eastM, northM)),
    accuracyM: ACCURACY_M,
    speedMps: speedMps === null ? null : Math.abs(speedMps + speedErrorMps),
    headingDeg: headingDeg === null ? null : (headingDeg + headingErrorDeg + 360) % 360,
  };
}

/** Returns what a phone receives of the one-a-second `fixes`: noisy, sparse and with dropouts. */
export function simulateReception<Fix extends LocationFix>(fixes: Fix[], random: Random): Fix[] {
  const receivedFixes: Fix[] = [];
  let second = 0;
  while (second < fixes.length) {
    receivedFixes.push(addNoise(fixes[second], random));
    const { min, max } = random.pickNumber(0, 1) < DROPOUT_PROBABILITY ? DROPOUT_S : FIX_INTERVAL_S;
    second += Math.floor(random.pickNumber(min, max + 1));
  }
  return receivedFixes;
}
