import type { PassengerType } from '@/domain/fares/types';
import { roundDistanceM } from '@/domain/geo/distance';

import { getRideLegs, getTripFare } from './tripOption';
import type { TripOption } from './types';

/** Each value is an option's minus the recommended option's. */
export interface OptionDifference {
  fare: number;
  /** Between the rounded totals, so that it matches the figures on the two cards. */
  walkM: number;
  rides: number;
  durationMin: number;
  modernRides: number;
}

function countModernRides(option: TripOption): number {
  return getRideLegs(option).filter((ride) => ride.vehicleKind === 'modern').length;
}

export function compareOptions(
  option: TripOption,
  recommended: TripOption,
  passengerType: PassengerType,
): OptionDifference {
  return {
    fare: getTripFare(option, passengerType) - getTripFare(recommended, passengerType),
    walkM: roundDistanceM(option.walkM) - roundDistanceM(recommended.walkM),
    rides: option.rides - recommended.rides,
    durationMin: option.durationMin - recommended.durationMin,
    modernRides: countModernRides(option) - countModernRides(recommended),
  };
}
