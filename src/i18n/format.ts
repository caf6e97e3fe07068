import { toManilaTime } from '@/domain/dataset/fareRules';
import type { RouteLine } from '@/domain/dataset/types';
import { roundDistanceM } from '@/domain/geo/distance';
import type { Address } from '@/domain/places/types';

import type { Translate } from './translate';

const MS_PER_MINUTE = 60_000;

/** Jeeps keep no timetable, so a finer arrival time would claim too much. */
const ARRIVAL_STEP_MS = 5 * MS_PER_MINUTE;

/** Formats pesos as "₱13" or "₱17.25". */
export function formatFare(pesos: number): string {
  return `₱${Number.isInteger(pesos) ? pesos : pesos.toFixed(2)}`;
}

export function formatMetres(distanceM: number): string {
  return `${roundDistanceM(distanceM)} m`;
}

export function formatKilometres(distanceKm: number): string {
  return `${distanceKm.toFixed(1)} km`;
}

/** Rounds a distance, in metres below 1 km and in kilometres from there. */
export function toDisplayDistance(distanceM: number): { value: string; unit: 'm' | 'km' } {
  const roundedM = roundDistanceM(distanceM);
  return roundedM < 1000
    ? { value: String(roundedM), unit: 'm' }
    : { value: (distanceM / 1000).toFixed(1), unit: 'km' };
}

/** Formats a distance as "220 m" or "3.4 km". */
export function formatDistance(distanceM: number): string {
  const { value, unit } = toDisplayDistance(distanceM);
  return `${value} ${unit}`;
}

export function formatDuration(t: Translate, durationMin: number): string {
  const minutes = Math.max(1, Math.round(durationMin));
  if (minutes < 60) return t('common.minutes', { minutes });
  return t('common.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** Formats the end of a trip that starts at `nowMs` as "3:45 PM", rounded up, in Asia/Manila. */
export function formatArrivalTime(t: Translate, nowMs: number, durationMin: number): string {
  const startMs = Math.floor(nowMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  const arrivalMs = startMs + Math.round(durationMin) * MS_PER_MINUTE;
  const { hour, minute } = toManilaTime(Math.ceil(arrivalMs / ARRIVAL_STEP_MS) * ARRIVAL_STEP_MS);
  const time = `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
  return t(hour < 12 ? 'trip.clockTime.am' : 'trip.clockTime.pm', { time });
}

/**
 * Formats an ISO date, or an ISO timestamp in the device's time zone, as "Oct 8, 2023".
 * `Intl` has no Hiligaynon locale, so the month names are messages.
 */
export function formatDate(t: Translate, isoDate: string): string {
  const date = new Date(isoDate.includes('T') ? isoDate : `${isoDate}T00:00:00`);
  const month = t('common.monthNames').split(' ')[date.getMonth()];
  return t('common.date', { month, day: date.getDate(), year: date.getFullYear() });
}

export function formatSignboard(route: RouteLine): string {
  return route.signboard.replaceAll(' - ', ' – ');
}

/** Formats a route as "2 (Bata – Libertad)": vehicles display the signboard, not the code. */
export function formatRouteName(route: RouteLine): string {
  return `${route.code} (${formatSignboard(route)})`;
}

/** Formats an address as "Lacson Street, near Capitol Park, Bacolod". */
export function formatAddress(t: Translate, address: Address): string {
  const { streetName, landmarkName, barangay, areaName } = address;
  const vicinity = landmarkName ? t('common.near', { landmark: landmarkName }) : barangay;
  return capitalizeText([streetName, vicinity, areaName].filter(Boolean).join(', '));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Adds a full stop, unless `text` ends in an abbreviation's. */
export function endSentence(text: string): string {
  return text.endsWith('.') ? text : `${text}.`;
}
