import { useMemo } from 'react';

import { usePlaceResolver } from '@/components/saved/useSavedPlaces';
import type { PlaceRef } from '@/domain/places/types';
import { validateEndpoints, type EndpointError } from '@/domain/planner/validateEndpoints';

import { useAppStore, useServices, useStores } from './useAppContext';
import { useAppNavigation } from './useAppNavigation';

/** Returns why the selected From and To cannot be searched. Null while either is empty. */
export function useEndpointError(): EndpointError | null {
  const areas = useAppStore('dataset', (state) => state.dataset.areas);
  const from = useAppStore('placeSelection', (state) => state.from);
  const to = useAppStore('placeSelection', (state) => state.to);
  return useMemo(() => from && to && validateEndpoints(areas, from, to), [areas, from, to]);
}

/**
 * Returns a function that selects the endpoints and shows Results; or Plan, with the validation
 * message. For screens of the Plan stack.
 */
export function useTripSearch(): (from: PlaceRef, to: PlaceRef) => void {
  const navigation = useAppNavigation();
  const { playHaptic } = useServices();
  const resolvePlace = usePlaceResolver();
  const { dataset, placeSelection, trip } = useStores();

  return (from, to) => {
    placeSelection.getState().setPlace('from', resolvePlace(from));
    placeSelection.getState().setPlace('to', resolvePlace(to));
    trip.getState().clearVehicleOverrides();
    const error = validateEndpoints(dataset.getState().dataset.areas, from, to);
    if (error) playHaptic('warning');
    navigation.navigate(error ? 'Plan' : 'Results', undefined, { pop: true });
  };
}
