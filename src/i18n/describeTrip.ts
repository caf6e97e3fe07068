import type { PassengerType } from '@/domain/fares/types';
import { getTripFare } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';

import { describeLeg } from './describeLeg';
import { formatDuration, formatFare, formatKilometres, formatMetres } from './format';
import type { Translate } from './translate';

export interface TripSummary {
  /** "₱28", or "Free" for a walk. */
  fare: string;
  /** "about 55 min" */
  duration: string;
  /** "2 rides · 14.2 km · 320 m walk" */
  totals: string;
}

export function summarizeTrip(
  t: Translate,
  option: TripOption,
  passengerType: PassengerType,
): TripSummary {
  const duration = t('trip.aboutDuration', { duration: formatDuration(t, option.durationMin) });
  const walkDistance = formatMetres(option.walkM);
  if (option.rides === 0) {
    return { fare: t('trip.free'), duration, totals: `${t('trip.walkOnly')} · ${walkDistance}` };
  }

  const totals = [
    t('trip.rideCount', { count: option.rides }),
    formatKilometres(option.totalKm),
    t('trip.walkDistance', { distance: walkDistance }),
  ].join(' · ');
  return { fare: formatFare(getTripFare(option, passengerType)), duration, totals };
}

/** Returns the whole trip as plain text, for a chat message or an SMS. */
export function describeTripForSharing(
  t: Translate,
  option: TripOption,
  passengerType: PassengerType,
): string {
  const { fare, duration, totals } = summarizeTrip(t, option, passengerType);
  return [
    t('trip.endpoints', { from: option.from.label, to: option.to.label }),
    `${fare} · ${duration} · ${totals}`,
    ...(passengerType === 'discounted' ? [t('trip.discountedFare')] : []),
    '',
    ...option.legs.map((leg, index) => `${index + 1}. ${describeLeg(t, leg, passengerType)}`),
    '',
    t('trip.shareSignature'),
  ].join('\n');
}
