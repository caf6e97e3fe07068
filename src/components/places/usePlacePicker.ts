import { useEffect, useState } from 'react';

import { useCurrentLocation } from '@/components/location/useCurrentLocation';
import { toGeoPoint, type GeoPoint } from '@/domain/geo/coordinates';
import { findArea } from '@/domain/places/coverage';
import type { PlaceRef } from '@/domain/places/types';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PlaceTarget } from '@/store/placeSelectionStore';

export interface PlacePicker {
  /** The trip's other end, if set. */
  otherEndpoint: PlaceRef | null;
  /** Where distances count from: `otherEndpoint` or the phone's last known position. */
  origin: GeoPoint | null;
  selectPlace: (place: PlaceRef) => void;
  selectCurrentLocation: () => void;
  openMapPick: () => void;
}

/** Returns null outside the covered area. Never prompts for access, and never waits for a fix. */
function useLastKnownPoint(): GeoPoint | null {
  const { location } = useServices();
  const areas = useAppStore('dataset', (state) => state.dataset.areas);
  const [point, setPoint] = useState<GeoPoint | null>(null);
  useEffect(() => {
    async function readPoint(): Promise<void> {
      const fix = (await location.getAccess()) === 'granted' && (await location.getLastKnownFix());
      if (fix && findArea(areas, fix.point)) setPoint(toGeoPoint(fix.point));
    }
    // Without a position, the lists only lack their distances.
    readPoint().catch(() => undefined);
  }, [location, areas]);
  return point;
}

/** The ways in which Place search fills `target`. */
export function usePlacePicker(target: PlaceTarget): PlacePicker {
  const navigation = useAppNavigation();
  const setPlace = useAppStore('placeSelection', (state) => state.setPlace);
  const otherEndpoint = useAppStore(
    'placeSelection',
    ({ from, to }) => ({ from: to, to: from, savedPlace: null })[target],
  );
  const { requestLocation } = useCurrentLocation(target);
  const lastKnownPoint = useLastKnownPoint();

  function returnToOpener(): void {
    const { routes } = navigation.getState();
    const pickerRoutes = routes.filter(({ name }) => name === 'PlaceSearch' || name === 'MapPick');
    navigation.pop(pickerRoutes.length);
  }

  return {
    otherEndpoint,
    // A trip usually starts near the rider, wherever it ends.
    origin:
      target === 'from' ? (lastKnownPoint ?? otherEndpoint) : (otherEndpoint ?? lastKnownPoint),
    selectPlace(place) {
      setPlace(target, place);
      returnToOpener();
    },
    selectCurrentLocation() {
      requestLocation();
      returnToOpener();
    },
    openMapPick: () => navigation.navigate('MapPick', { target }),
  };
}
