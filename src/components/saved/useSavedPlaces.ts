import { useCallback, useMemo } from 'react';

import { toLatLng } from '@/domain/geo/coordinates';
import type { PlaceRef } from '@/domain/places/types';
import type { RecentSearch } from '@/domain/saved/recentSearch';
import { isSavedAs, refreshSavedLabel } from '@/domain/saved/savedPlace';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { createAddressedPlace } from '@/i18n/describePlace';

export function useIsPlaceSaved(place: PlaceRef): boolean {
  return useAppStore('saved', ({ places }) =>
    places.some((savedPlace) => isSavedAs(place, savedPlace)),
  );
}

/**
 * Returns a function that brings the label of a place chosen earlier up to date: a saved place may
 * have been renamed, and the address of a pin or a fix may be in another language.
 */
export function usePlaceResolver(): (place: PlaceRef) => PlaceRef {
  const t = useTranslate();
  const savedPlaces = useAppStore('saved', (state) => state.places);
  const addressIndex = useAppStore('dataset', (state) => state.addressIndex);
  return useCallback(
    (storedPlace) => {
      const place = refreshSavedLabel(storedPlace, savedPlaces);
      if (place.source !== 'pin' && place.source !== 'gps') return place;
      const point = toLatLng(place);
      const address = place.address ?? addressIndex?.findAddress(point);
      if (address) return createAddressedPlace(t, point, place.source, address);
      const isFixOutsideArea = place.source === 'gps' && addressIndex !== null;
      return isFixOutsideArea ? { ...place, label: t('location.currentLocation') } : place;
    },
    [t, savedPlaces, addressIndex],
  );
}

/** Returns the newest recent searches, with current labels. */
export function useRecents(maxCount = Infinity): RecentSearch[] {
  const recents = useAppStore('saved', (state) => state.recents);
  const resolvePlace = usePlaceResolver();
  return useMemo(
    () =>
      recents.slice(0, maxCount).map((recent) => ({
        ...recent,
        from: resolvePlace(recent.from),
        to: resolvePlace(recent.to),
      })),
    [recents, maxCount, resolvePlace],
  );
}
