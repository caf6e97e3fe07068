import { createStore, type StoreApi } from 'zustand';

import { toManilaDate } from '@/domain/dataset/fareRules';
import type { VehicleKind } from '@/domain/dataset/types';
import type { ActiveData } from '@/domain/indexes/activation';
import type { PlaceRef } from '@/domain/places/types';
import { planTrips } from '@/domain/planner/planTrips';
import { selectVehicle } from '@/domain/planner/tripOption';
import type { NoTripCause, PlanRequest, TripOption } from '@/domain/planner/types';
import { validateEndpoints, type EndpointError } from '@/domain/planner/validateEndpoints';

import type { PlaceSelectionState } from './placeSelectionStore';
import type { PreferencesState } from './preferencesStore';

export type TripQuery = Pick<PlanRequest, 'from' | 'to' | 'allowsDetour'>;

export interface TripState {
  query: TripQuery | null;
  /** Why the last search was refused. Cleared when an endpoint changes. */
  endpointError: EndpointError | null;
  /** True while `query` waits for the route index. */
  isSearching: boolean;
  options: TripOption[];
  noTripCause: NoTripCause | null;
  selectedOptionId: string | null;
  /** Returns false, and sets `endpointError`, when the endpoints are invalid. */
  searchTrips: (from: PlaceRef, to: PlaceRef) => boolean;
  allowDetour: () => void;
  selectOption: (optionId: string) => void;
  setRideVehicle: (optionId: string, legIndex: number, vehicleKind: VehicleKind) => void;
}

interface Dependencies {
  dataset: StoreApi<ActiveData>;
  placeSelection: StoreApi<PlaceSelectionState>;
  preferences: StoreApi<PreferencesState>;
}

export function getSelectedOption({
  options,
  selectedOptionId,
}: TripState): TripOption | undefined {
  return options.find((option) => option.id === selectedOptionId);
}

export function createTripStore(dependencies: Dependencies): StoreApi<TripState> {
  const { dataset, placeSelection, preferences } = dependencies;

  const store = createStore<TripState>((set, get) => ({
    query: null,
    endpointError: null,
    isSearching: false,
    options: [],
    noTripCause: null,
    selectedOptionId: null,
    searchTrips(from, to) {
      const endpointError = validateEndpoints(dataset.getState().dataset.areas, from, to);
      set({ endpointError });
      if (!endpointError) runQuery({ from, to, allowsDetour: false });
      return !endpointError;
    },
    allowDetour() {
      const { query } = get();
      if (query) runQuery({ ...query, allowsDetour: true });
    },
    selectOption: (selectedOptionId) => set({ selectedOptionId }),
    setRideVehicle(optionId, legIndex, vehicleKind) {
      // The order is kept, so that the list does not move under the user's finger.
      const options = get().options.map((option) =>
        option.id === optionId ? selectVehicle(option, legIndex, vehicleKind) : option,
      );
      set({ options, selectedOptionId: optionId });
    },
  }));

  function runQuery(query: TripQuery): void {
    const { routeIndex } = dataset.getState();
    const { ridePreference, avoidedRouteIds } = preferences.getState();
    const travelDate = toManilaDate(Date.now());
    const result = routeIndex
      ? planTrips(routeIndex, { ...query, ridePreference, avoidedRouteIds, travelDate })
      : { options: [], noTripCause: null };
    const selectedOptionId = result.options.at(0)?.id ?? null;
    store.setState({ query, ...result, selectedOptionId, isSearching: !routeIndex });
  }

  /** Omits routes that left the dataset, so that an update does not re-plan an open trip. */
  function serializeSearchPreferences({
    ridePreference,
    avoidedRouteIds,
  }: PreferencesState): string {
    const { routes } = dataset.getState().dataset;
    const existingIds = avoidedRouteIds.filter((id) => routes.some((route) => route.id === id));
    return JSON.stringify([ridePreference, existingIds]);
  }

  preferences.subscribe((current, previous) => {
    const { query } = store.getState();
    const hasChanged = serializeSearchPreferences(current) !== serializeSearchPreferences(previous);
    if (query && hasChanged) runQuery(query);
  });
  dataset.subscribe(() => {
    const { query, isSearching } = store.getState();
    if (query && isSearching) runQuery(query);
  });
  placeSelection.subscribe(() => store.setState({ endpointError: null }));

  return store;
}
