import { createStore, type StoreApi } from 'zustand';

import type { PlaceRef } from '@/domain/places/types';
import type { Endpoint } from '@/domain/planner/types';

import type { LocationRequestState } from './locationRequestStore';

/** What a picked place is for: a trip endpoint, or a saved place that awaits its label. */
export type PlaceTarget = Endpoint | 'savedPlace';

export interface PlaceSelectionState extends Record<PlaceTarget, PlaceRef | null> {
  /** Supersedes the location request of `target`, and its error. */
  setPlace: (target: PlaceTarget, place: PlaceRef | null) => void;
  swapEndpoints: () => void;
}

/** Returns the field that a shortcut, such as a saved place, fills: To, unless only From is empty. */
export function getNextEndpoint({ from, to }: PlaceSelectionState): Endpoint {
  return to && !from ? 'from' : 'to';
}

export function createPlaceSelectionStore(
  locationRequest: StoreApi<LocationRequestState>,
): StoreApi<PlaceSelectionState> {
  return createStore<PlaceSelectionState>((set) => ({
    from: null,
    to: null,
    savedPlace: null,
    setPlace(target, place) {
      locationRequest.getState().cancelRequest(target);
      set({ [target]: place });
    },
    swapEndpoints() {
      locationRequest.getState().swapEndpointRequests();
      set(({ from, to }) => ({ from: to, to: from }));
    },
  }));
}
