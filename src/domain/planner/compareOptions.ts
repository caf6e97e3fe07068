/** The claims on a card. Each is derived from the figures that the cards show at that moment. */
import type { PassengerType } from '@/domain/fares/types';

import { getDisplayedWalkM, getRideLegs, getTripFare } from './tripOption';
import type { OptionReason, TripOption } from './types';

/** Each number is an option's minus the recommended option's. */
export interface OptionDifference {
  fare: number;
  walkM: number;
  rides: number;
  durationMin: number;
  /**
   * The aircon that the option offers, selected or not; null if the recommended option offers the
   * same. It is `available` where the recommended option offers none.
   */
  aircon: 'available' | AirconCoverage | null;
}

type AirconCoverage = 'everyRide' | 'someRides' | 'none';

function getAirconCoverage(option: TripOption): AirconCoverage {
  const airconRideCount = getRideLegs(option).filter((ride) => ride.faresByVehicle.modern).length;
  if (airconRideCount === 0) return 'none';
  return airconRideCount === option.rides ? 'everyRide' : 'someRides';
}

function compareAircon(option: TripOption, recommended: TripOption): OptionDifference['aircon'] {
  const coverage = getAirconCoverage(option);
  const recommendedCoverage = getAirconCoverage(recommended);
  if (option.rides === 0 || recommended.rides === 0 || coverage === recommendedCoverage)
    return null;
  return recommendedCoverage === 'none' ? 'available' : coverage;
}

export function compareOptions(
  option: TripOption,
  recommended: TripOption,
  passengerType: PassengerType,
): OptionDifference {
  return {
    fare: getTripFare(option, passengerType) - getTripFare(recommended, passengerType),
    walkM: getDisplayedWalkM(option) - getDisplayedWalkM(recommended),
    rides: option.rides - recommended.rides,
    durationMin: option.durationMin - recommended.durationMin,
    aircon: compareAircon(option, recommended),
  };
}

/**
 * Returns the reason of `option` if it still holds among `options`, which start with the
 * recommended one. Only `cheapest` depends on the selected vehicles and the passenger type.
 */
export function getHeadline(
  option: TripOption,
  options: TripOption[],
  passengerType: PassengerType,
): OptionReason | null {
  if (option.reason !== 'cheapest') return option.reason;
  const fare = getTripFare(option, passengerType);
  const fares = options.map((other) => getTripFare(other, passengerType));
  return fare < fares[0] && fare === Math.min(...fares) ? 'cheapest' : 'anotherJeep';
}
