import { useCurrentLocation } from '@/components/location/useCurrentLocation';
import type { PlaceRef } from '@/domain/places/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PlaceTarget } from '@/store/placeSelectionStore';

export interface PlacePicker {
  /** The trip's other end, if set. The distance from it tells branches and namesakes apart. */
  otherEndpoint: PlaceRef | null;
  selectPlace: (place: PlaceRef) => void;
  selectCurrentLocation: () => void;
  openMapPick: () => void;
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

  return {
    otherEndpoint,
    selectPlace(place) {
      setPlace(target, place);
      navigation.popToTop();
    },
    selectCurrentLocation() {
      requestLocation();
      navigation.popToTop();
    },
    openMapPick: () => navigation.navigate('MapPick', { target }),
  };
}
