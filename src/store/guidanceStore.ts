import { createStore, type StoreApi } from 'zustand';

import { buildItinerary } from '@/domain/guidance/itinerary';
import { createSession, reduceSession } from '@/domain/guidance/session';
import type { Guidance, GuidanceEvent } from '@/domain/guidance/types';
import type { TripOption } from '@/domain/planner/types';

export interface GuidanceState {
  /** Null unless a trip is being guided. */
  guidance: Guidance | null;
  startGuidance: (option: TripOption) => void;
  dispatchEvent: (event: GuidanceEvent) => void;
  endGuidance: () => void;
}

export function createGuidanceStore(): StoreApi<GuidanceState> {
  return createStore<GuidanceState>((set, get) => ({
    guidance: null,

    startGuidance(option) {
      const itinerary = buildItinerary(option);
      set({ guidance: { itinerary, session: createSession(itinerary, Date.now()) } });
    },

    dispatchEvent(event) {
      const { guidance } = get();
      if (!guidance) return;
      const session = reduceSession(guidance.itinerary, guidance.session, event);
      if (session !== guidance.session) set({ guidance: { ...guidance, session } });
    },

    endGuidance: () => set({ guidance: null }),
  }));
}
