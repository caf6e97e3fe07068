import type { OptionDifference } from '@/domain/planner/compareOptions';

import { formatDistance, formatDuration, formatFare } from './format';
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
  const gainsAircon = aircon === 'available' || aircon === 'everyRide';

  function describeCost(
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
    fare !== 0 && describeCost('fare', fare, formatFare),
    rides !== 0 && describeCost('rides', rides, String),
    Math.abs(walkM) >= MIN_WALK_DIFFERENCE_M && describeCost('walk', walkM, formatDistance),
    Math.abs(durationMin) >= MIN_DURATION_DIFFERENCE_MIN &&
      describeCost('duration', durationMin, (minutes) => formatDuration(t, minutes)),
    (gainsAircon || aircon === 'none') && {
      text: t(`results.difference.aircon.${gainsAircon ? 'more' : 'less'}`),
      isGain: gainsAircon,
    },
  ].filter((tradeOff) => tradeOff !== false);

  if (tradeOffs.length === 0) return [{ text: t('results.difference.none'), isGain: false }];
  return tradeOffs.sort((a, b) => Number(b.isGain) - Number(a.isGain));
}
