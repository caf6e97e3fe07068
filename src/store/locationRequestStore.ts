import { createStore, type StoreApi } from 'zustand';

import type { LocationFix } from '@/domain/geo/locationFix';
import { requestFix } from '@/services/location/requestFix';
import type { LocationFailure, LocationService } from '@/services/location/types';

import type { PlaceSelectionState, PlaceTarget } from './placeSelectionStore';

/** What a one-shot location request is for. Each target has at most one request. */
export type LocationTarget = PlaceTarget | 'nearbyRoutes';

interface LocationRequest {
  onFix: (fix: LocationFix) => void;
  /** Null while the request is pending. */
  failure: LocationFailure | null;
}

export interface LocationRequestState extends Record<LocationTarget, LocationRequest | null> {
  startRequest: (target: LocationTarget, onFix: LocationRequest['onFix']) => void;
  /** Discards the request of `target`, so that its late fix has no effect. */
  cancelRequest: (target: LocationTarget) => void;
  retryFailures: (targets: LocationTarget[]) => void;
  dismissFailures: (targets: LocationTarget[]) => void;
}

const PLACE_TARGETS: PlaceTarget[] = ['from', 'to', 'savedPlace'];

export function createLocationRequestStore(
  location: LocationService,
  placeSelection: StoreApi<PlaceSelectionState>,
): StoreApi<LocationRequestState> {
  const store = createStore<LocationRequestState>((set, get) => ({
    from: null,
    to: null,
    savedPlace: null,
    nearbyRoutes: null,

    startRequest(target, onFix) {
      const request: LocationRequest = { onFix, failure: null };
      set({ [target]: request });
      void requestFix(location).then((result) => {
        if (get()[target] !== request) return;
        if ('failure' in result) {
          set({ [target]: { onFix, failure: result.failure } });
        } else {
          set({ [target]: null });
          onFix(result.fix);
        }
      });
    },

    cancelRequest: (target) => set({ [target]: null }),

    retryFailures(targets) {
      for (const target of targets) {
        const request = get()[target];
        if (request?.failure) get().startRequest(target, request.onFix);
      }
    },

    dismissFailures(targets) {
      targets.filter((target) => get()[target]?.failure).forEach(get().cancelRequest);
    },
  }));

  // A place that the user chooses meanwhile supersedes the request, and its error.
  placeSelection.subscribe((selection, previousSelection) => {
    for (const target of PLACE_TARGETS) {
      if (selection[target] !== previousSelection[target]) store.getState().cancelRequest(target);
    }
  });
  return store;
}
