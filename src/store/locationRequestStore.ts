import { createStore, type StoreApi } from 'zustand';

import type { LocationFix } from '@/domain/geo/locationFix';
import { requestFix } from '@/services/location/requestFix';
import type { LocationFailure, LocationService } from '@/services/location/types';

const LOCATION_TARGETS = ['from', 'to', 'savedPlace', 'nearbyRoutes'] as const;

/** What a one-shot location request is for. Each target has at most one request. */
export type LocationTarget = (typeof LOCATION_TARGETS)[number];

/** After a swap of the endpoints, `target` differs from the one that the request started with. */
export type FixHandler = (fix: LocationFix, target: LocationTarget) => void;

interface LocationRequest {
  onFix: FixHandler;
  /** Null while the request is pending. */
  failure: LocationFailure | null;
}

export interface LocationRequestState extends Record<LocationTarget, LocationRequest | null> {
  startRequest: (target: LocationTarget, onFix: FixHandler) => void;
  /** Discards the request of `target`, so that its late fix has no effect. */
  cancelRequest: (target: LocationTarget) => void;
  swapEndpointRequests: () => void;
  retryFailures: (targets: LocationTarget[]) => void;
  dismissFailures: (targets: LocationTarget[]) => void;
}

export function createLocationRequestStore(
  location: LocationService,
): StoreApi<LocationRequestState> {
  return createStore<LocationRequestState>((set, get) => ({
    from: null,
    to: null,
    savedPlace: null,
    nearbyRoutes: null,

    startRequest(initialTarget, onFix) {
      const request: LocationRequest = { onFix, failure: null };
      set({ [initialTarget]: request });
      void requestFix(location).then((result) => {
        const target = LOCATION_TARGETS.find((candidate) => get()[candidate] === request);
        if (!target) return;
        if ('failure' in result) {
          set({ [target]: { onFix, failure: result.failure } });
        } else {
          set({ [target]: null });
          onFix(result.fix, target);
        }
      });
    },

    cancelRequest: (target) => set({ [target]: null }),

    swapEndpointRequests: () => set(({ from, to }) => ({ from: to, to: from })),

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
}
