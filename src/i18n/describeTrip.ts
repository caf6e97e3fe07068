import type { PassengerType } from '@/domain/fares/types';
import {
  getDisplayedWalkM,
  getFeederLegs,
  getRouteRides,
  getTripFare,
} from '@/domain/planner/tripOption';
import type { Leg, RideLeg, TripOption } from '@/domain/planner/types';

import { describePickup, listFeederAdvice } from './describeFeeder';
import { describeLeg, listEstimateLabels } from './describeLeg';
import { formatPlaceLabel } from './describePlace';
import { describeBoarding, describeCrossing, describeWhereToWait } from './describeStep';
import {
  endSentence,
  capitalizeText,
  formatDuration,
  formatFare,
  formatKilometres,
  formatMetres,
  formatRouteName,
} from './format';
import type { Translate } from './translate';

interface FareParts {
  /** "₱26" or "Free"; null when the only fare is unknown. */
  knownFare: string | null;
  /** "tricycle fare"; null when every fare is known. */
  unknownFare: string | null;
}

export interface TripSummary {
  /** The text of `formatTripFare`. */
  fare: string;
  /** "about 55 min" */
  duration: string;
  /** "2 rides · 14.2 km · 320 m walk" */
  totals: string;
}

/** Returns the two halves of `formatTripFare`, for a layout that sets them in different type. */
export function formatFareParts(
  t: Translate,
  option: TripOption,
  passengerType: PassengerType,
): FareParts {
  const jeepFare = option.rides > 0 ? formatFare(getTripFare(option, passengerType)) : null;
  const modes = getFeederLegs(option).map(({ mode }) => mode);
  if (modes.length === 0) return { knownFare: jeepFare ?? t('trip.free'), unknownFare: null };

  const unknownFare =
    new Set(modes).size > 1
      ? t('feeder.fare.both')
      : t(`feeder.fare.${modes[0]}`, { count: modes.length });
  return { knownFare: jeepFare, unknownFare };
}

/** Formats a trip's total as "₱26", "Free" or "₱26 + tricycle fare". No tariff is guessed. */
export function formatTripFare(
  t: Translate,
  option: TripOption,
  passengerType: PassengerType,
): string {
  const { knownFare, unknownFare } = formatFareParts(t, option, passengerType);
  return capitalizeText([knownFare, unknownFare].filter(Boolean).join(' + '));
}

function describeTotals(t: Translate, option: TripOption): string {
  const walkM = getDisplayedWalkM(option);
  const vehicles = getFeederLegs(option).map(({ mode }) => t(`feeder.mode.${mode}`).toLowerCase());
  if (option.rides > 0) vehicles.unshift(t('trip.rideCount', { count: option.rides }));
  if (vehicles.length === 0) return `${t('trip.walkOnly')} · ${formatMetres(walkM)}`;

  return [
    capitalizeText([...new Set(vehicles)].join(' + ')),
    formatKilometres(option.totalKm),
    t('trip.walkDistance', { distance: formatMetres(walkM) }),
  ].join(' · ');
}

export function summarizeTrip(
  t: Translate,
  option: TripOption,
  passengerType: PassengerType,
): TripSummary {
  return {
    fare: formatTripFare(t, option, passengerType),
    duration: t('trip.aboutDuration', { duration: formatDuration(t, option.durationMin) }),
    totals: describeTotals(t, option),
  };
}

function listRideNotes(t: Translate, ride: RideLeg, previousLeg: Leg | undefined): string[] {
  const [{ route }, ...interchangeableRides] = getRouteRides(ride);
  const notes = [describeBoarding(t, ride), describeWhereToWait(t, ride, previousLeg)];
  if (route.isUnconfirmed) notes.push(`${t('trip.unconfirmedRoute')}. ${t('trip.mayNotRun')}`);
  const otherRouteNames = interchangeableRides.map(({ route: otherRoute }) =>
    appendLabels(
      formatRouteName(otherRoute),
      otherRoute.isUnconfirmed ? [t('trip.unconfirmedRoute')] : [],
    ),
  );
  if (interchangeableRides.length > 0)
    notes.push(`${t('trip.alsoWorks')} ${otherRouteNames.join(', ')}`);
  return notes;
}

/** Returns what a reader needs beside the leg's instruction, having no map to look at. */
function listLegNotes(t: Translate, leg: Leg, previousLeg: Leg | undefined): string[] {
  switch (leg.kind) {
    case 'walk': {
      const crossing = describeCrossing(t, leg);
      return crossing ? [crossing] : [];
    }
    case 'ride':
      return listRideNotes(t, leg, previousLeg);
    case 'feeder':
      return [describePickup(t, leg), ...listFeederAdvice(t, leg)];
  }
}

function appendLabels(text: string, labels: string[]): string {
  return labels.length > 0 ? `${text} [${labels.join(', ').toLowerCase()}]` : text;
}

/** Returns the whole trip as plain text, for a chat message or an SMS. */
export function describeTripForSharing(
  t: Translate,
  option: TripOption,
  passengerType: PassengerType,
): string {
  const { from, to, legs } = option;
  const { fare, duration, totals } = summarizeTrip(t, option, passengerType);
  const stepLines = legs.flatMap((leg, index) => [
    appendLabels(`${index + 1}. ${describeLeg(t, leg, passengerType)}`, listEstimateLabels(t, leg)),
    ...listLegNotes(t, leg, legs[index - 1]).map((note) => `   ${endSentence(note)}`),
  ]);
  return [
    t('trip.endpoints', { from: formatPlaceLabel(t, from), to: formatPlaceLabel(t, to) }),
    `${fare} · ${duration} · ${totals}`,
    ...(passengerType === 'discounted' && option.rides > 0 ? [t('trip.discountedFare')] : []),
    '',
    ...stepLines,
    '',
    t('trip.shareSignature'),
  ].join('\n');
}
