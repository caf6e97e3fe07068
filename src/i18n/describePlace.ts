import { toGeoPoint, type LatLng } from '@/domain/geo/coordinates';
import type { Address, PlaceMatch, PlaceRef } from '@/domain/places/types';
import type { SavedAddress } from '@/domain/saved/savedPlace';

import { formatAddress } from './format';
import type { Translate } from './translate';

/** Returns a place's name or, for a pin or a fix, its address in the language of `t`. */
export function formatPlaceLabel(t: Translate, place: Pick<PlaceRef, 'label' | 'address'>): string {
  return place.address ? formatAddress(t, place.address) : place.label;
}

export function createAddressedPlace(
  t: Translate,
  point: LatLng,
  source: 'pin' | 'gps',
  address: Address,
): PlaceRef {
  return { ...toGeoPoint(point), label: formatAddress(t, address), source, address };
}

export function formatSavedAddress(t: Translate, { address, addressParts }: SavedAddress): string {
  return addressParts ? formatAddress(t, addressParts) : address;
}

/** Formats the address of the place called `name`, without "near" that place itself. */
export function formatPlaceAddress(t: Translate, name: string, address: Address): string {
  const landmarkName = address.landmarkName === name ? null : address.landmarkName;
  return formatAddress(t, { ...address, landmarkName });
}

/** Words where a match is. The street that the query gave takes precedence over the nearest. */
export function formatMatchAddress(
  t: Translate,
  match: PlaceMatch,
  nearestStreetName: string | null,
): string {
  if (match.category === 'barangay') return t('placeSearch.barangay', { area: match.areaName });
  const hasFrontage = match.category !== 'street' && match.category !== 'subdivision';
  const streetName = match.streetName ?? (hasFrontage ? nearestStreetName : null);
  return formatAddress(t, { ...match, streetName });
}
