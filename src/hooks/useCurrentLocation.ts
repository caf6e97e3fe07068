import type { PlaceTarget } from '@/store/placeSelectionStore';

import { useAppStore } from './useAppContext';
import { useGpsPlace } from './useGpsPlace';
import { useLocationRequest, type LocationRequestControls } from './useLocationRequest';

/** Controls "Use current location", which fills `target` in the place selection. */
export function useCurrentLocation(target: PlaceTarget): LocationRequestControls {
  const setPlace = useAppStore('placeSelection', (state) => state.setPlace);
  const createGpsPlace = useGpsPlace();
  return useLocationRequest(target, (fix) => setPlace(target, createGpsPlace(fix.point)));
}
