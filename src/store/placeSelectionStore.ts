import { createStore, type StoreApi } from 'zustand';

import type { PlaceRef } from '@/domain/places/types';
import type { Endpoint } from '@/domain/planner/types';
import { areEndpointsTooClose } from '@/domain/planner/validateEndpoints';

import type { LocationRequestState } from './locationRequestStore';

/** What a picked place is for: a trip endpoint, or a saved place that awaits its label. */
export type PlaceTarget = Endpoint | 'savedPlace';

export interface PlaceSelectionState extends Record<PlaceTarget, PlaceRef | null> {
  /** Supersedes the location request of `target`, and its error. */
  setPlace: (target: PlaceTarget, place: PlaceRef | null) => void;
  /** Swaps the endpoints first when the other one is already at `place`. */
  fillEndpoint: (endpoint: Endpoint, place: PlaceRef) => void;
  fillNextEndpoint: (place: PlaceRef) => void;
  swapEndpoints: () => void;
}

/** Returns the field that a shortcut, such as a saved place, fills: To, unless only From is empty. */
export function getNextEndpoint({ from, to }: PlaceSelectionState): Endpoint {
  return to && !from ? 'from' : 'to';
}

export function createPlaceSelectionStore(
  locationRequest: StoreApi<LocationRequestState>,
): StoreApi<PlaceSelectionState> {
  return createStore<PlaceSelectionState>((set, get) => ({
    from: null,
    to: null,
    savedPlace: null,
    setPlace(target, place) {
      locationRequest.getState().cancelRequest(target);
      set({ [target]: place });
    },
    fillEndpoint(endpoint, place) {
      const otherPlace = get()[endpoint === 'from' ? 'to' : 'from'];
      if (otherPlace && areEndpointsTooClose(otherPlace, place)) get().swapEndpoints();
      get().setPlace(endpoint, place);
    },
    fillNextEndpoint: (place) => get().fillEndpoint(getNextEndpoint(get()), place),
    swapEndpoints() {
      locationRequest.getState().swapEndpointRequests();
      set(({ from, to }) => ({ from: to, to: from }));
    },
  }));
}
