import type { PlaceRef } from '@/domain/places/types';

import { useAppStore, useServices } from './useAppContext';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns a function that fills Plan, searches, and shows Results; or Plan with the validation
 * message. For screens of the Plan stack.
 */
export function useTripSearch(): (from: PlaceRef, to: PlaceRef) => void {
  const navigation = useAppNavigation();
  const { playHaptic } = useServices();
  const setPlace = useAppStore('placeSelection', (state) => state.setPlace);
  const searchTrips = useAppStore('trip', (state) => state.searchTrips);
  const addRecent = useAppStore('saved', (state) => state.addRecent);

  return (from, to) => {
    setPlace('from', from);
    setPlace('to', to);
    const isValid = searchTrips(from, to);
    if (isValid) addRecent(from, to);
    else playHaptic('warning');
    navigation.navigate(isValid ? 'Results' : 'Plan', undefined, { pop: true });
  };
}
