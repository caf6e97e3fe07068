import { toGeoPoint, type LatLng } from '@/domain/geo/coordinates';
import type { PlaceRef } from '@/domain/places/types';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { createAddressedPlace } from '@/i18n/describePlace';
import type { FixHandler, LocationTarget } from '@/store/locationRequestStore';
import type { PlaceTarget } from '@/store/placeSelectionStore';

export interface LocationRequestControls {
  isLocating: boolean;
  requestLocation: () => void;
  cancelRequest: () => void;
}

/**
 * Controls a one-shot location request, which outlives the calling component.
 * `LocationProblem` shows its failure.
 */
export function useLocationRequest(
  target: LocationTarget,
  onFix: FixHandler,
): LocationRequestControls {
  const isLocating = useAppStore('locationRequest', (state) => state[target]?.failure === null);
  const startRequest = useAppStore('locationRequest', (state) => state.startRequest);
  const cancelRequest = useAppStore('locationRequest', (state) => state.cancelRequest);
  return {
    isLocating,
    requestLocation: () => startRequest(target, onFix),
    cancelRequest: () => cancelRequest(target),
  };
}

/**
 * Returns a function that labels a located point with its address: recent searches keep the
 * label, and "Current location" would mean nothing there.
 */
export function useGpsPlace(): (point: LatLng) => PlaceRef {
  const t = useTranslate();
  const { dataset } = useStores();
  return (point) => {
    // Read on demand, because a fix can arrive after the calling screen has closed.
    const address = dataset.getState().addressIndex?.findAddress(point);
    return address
      ? createAddressedPlace(t, point, 'gps', address)
      : { label: t('location.currentLocation'), source: 'gps', ...toGeoPoint(point) };
  };
}

/** Controls "Use current location", which fills `target` in the place selection. */
export function useCurrentLocation(target: PlaceTarget): LocationRequestControls {
  const setPlace = useAppStore('placeSelection', (state) => state.setPlace);
  const createGpsPlace = useGpsPlace();
  return useLocationRequest(target, (fix, currentTarget) => {
    if (currentTarget !== 'nearbyRoutes') setPlace(currentTarget, createGpsPlace(fix.point));
  });
}
