/** The wording of an option's card on Results. */
import type { RouteLine } from '@/domain/dataset/types';
import type { PassengerType } from '@/domain/fares/types';
import { getHeadline, type OptionDifference } from '@/domain/planner/compareOptions';
import { getFeederLegs, getRouteRides } from '@/domain/planner/tripOption';
import type { RideLeg, TripOption } from '@/domain/planner/types';

import {
  capitalizeText,
  formatDistance,
  formatDuration,
  formatFare,
  formatRouteName,
} from './format';
import type { Translate } from './translate';

/** Smaller differences are within the error of the estimates. */
const MIN_WALK_DIFFERENCE_M = 30;
const MIN_DURATION_DIFFERENCE_MIN = 3;

export interface TradeOff {
  text: string;
  isGain: boolean;
}

/** Lists what an alternative gains against the recommended option, then what it costs. */
export function describeTradeOffs(t: Translate, difference: OptionDifference): TradeOff[] {
  const { fare, rides, walkM, durationMin, aircon } = difference;

  function describeDifference(
    name: 'fare' | 'rides' | 'walk' | 'duration',
    value: number,
    formatAmount: (magnitude: number) => string,
  ): TradeOff {
    const magnitude = Math.abs(value);
    const parameters = { count: magnitude, amount: formatAmount(magnitude) };
    const isGain = value < 0;
    return {
      text: t(`results.difference.${name}.${isGain ? 'less' : 'more'}`, parameters),
      isGain,
    };
  }

  const tradeOffs = [
    fare !== 0 && describeDifference('fare', fare, formatFare),
    rides !== 0 && describeDifference('rides', rides, String),
    Math.abs(walkM) >= MIN_WALK_DIFFERENCE_M && describeDifference('walk', walkM, formatDistance),
    Math.abs(durationMin) >= MIN_DURATION_DIFFERENCE_MIN &&
      describeDifference('duration', durationMin, (minutes) => formatDuration(t, minutes)),
    aircon !== null && {
      text: t(`results.difference.aircon.${aircon}`),
      isGain: aircon === 'available' || aircon === 'everyRide',
    },
  ].filter((tradeOff) => tradeOff !== false);

  if (tradeOffs.length === 0) return [{ text: t('results.difference.none'), isGain: false }];
  const [first, ...rest] = tradeOffs.sort((a, b) => Number(b.isGain) - Number(a.isGain));
  return [{ ...first, text: capitalizeText(first.text) }, ...rest];
}

/** Returns the reason for `option`. A feeder trip has none, and is named by its vehicles. */
export function describeHeadline(
  t: Translate,
  option: TripOption,
  options: TripOption[],
  passengerType: PassengerType,
): string {
  const reason = getHeadline(option, options, passengerType);
  if (option.isRecommended || reason === 'recommended') return t('results.recommended');
  if (reason && option.rides > 0) return t(`results.reason.${reason}`);

  const modes = getFeederLegs(option).map((leg) => leg.mode);
  const mode = modes.includes('shuttle') ? 'shuttle' : (modes.at(0) ?? 'walk');
  return t(`results.${option.rides > 0 ? 'withJeep' : 'withoutJeep'}.${mode}`);
}

function describeRoute(t: Translate, route: RouteLine): string {
  const name = formatRouteName(route);
  return route.isUnconfirmed ? t('results.unconfirmedName', { route: name }) : name;
}

export function describeVehicles(t: Translate, { legs }: TripOption): string[] {
  return legs.flatMap((leg): string[] => {
    switch (leg.kind) {
      case 'ride':
        return [describeRoute(t, getRouteRides(leg)[0].route)];
      case 'feeder':
        return [t(`results.leg.${leg.mode}`, { distance: formatDistance(leg.distanceM) })];
      case 'walk':
        return [];
    }
  });
}

/** Names one other jeep for `ride`, the one that adds aircon if any does, and counts the rest. */
export function describeInterchangeableRoutes(t: Translate, ride: RideLeg): string | null {
  const [namedRoute, ...routes] = getRouteRides(ride).map(({ route }) => route);
  const airconRoute = getRouteRides(ride, 'modern').at(0)?.route;
  const addsAircon = airconRoute !== undefined && !namedRoute.vehicleKinds.includes('modern');
  const firstRoute = addsAircon ? airconRoute : routes.at(0);
  if (!firstRoute) return null;

  const route = describeRoute(t, firstRoute);
  const text = t(addsAircon ? 'results.orTakeAircon' : 'results.orTake', { route });
  const count = routes.filter((candidate) => candidate !== firstRoute).length;
  return count > 0 ? t('results.moreRoutes', { text, count }) : text;
}
