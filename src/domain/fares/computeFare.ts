import type { FareRule } from '@/domain/dataset/types';

import type { FareQuote, PassengerType } from './types';

const ROUNDING_STEP_CENTAVOS = 25;
const PAYABLE_PERCENT: Record<PassengerType, number> = { regular: 100, discounted: 80 };

function toCentavos(pesos: number): number {
  return Math.round(pesos * 100);
}

/**
 * Returns the fare of one ride in pesos: discounted first, then rounded up to ₱0.25.
 * The arithmetic is on integers, because a floating-point error would round up a whole step.
 */
export function computeFare(
  rule: FareRule,
  distanceM: number,
  passengerType: PassengerType,
): number {
  const extraDistanceM = Math.max(0, Math.round(distanceM) - Math.round(rule.baseKm * 1000));
  const milliCentavos = Math.max(
    toCentavos(rule.minFare) * 1000,
    toCentavos(rule.baseFare) * 1000 + extraDistanceM * toCentavos(rule.perKm),
  );
  const stepCount = Math.ceil(
    (milliCentavos * PAYABLE_PERCENT[passengerType]) / (100 * 1000 * ROUNDING_STEP_CENTAVOS),
  );
  return (stepCount * ROUNDING_STEP_CENTAVOS) / 100;
}

export function computeFareQuote(rule: FareRule, distanceM: number): FareQuote {
  return {
    regular: computeFare(rule, distanceM, 'regular'),
    discounted: computeFare(rule, distanceM, 'discounted'),
  };
}
