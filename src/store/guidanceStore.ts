import { createStore, type StoreApi } from 'zustand';

import { buildItinerary } from '@/domain/guidance/itinerary';
import { createResumedSession, createSession, reduceSession } from '@/domain/guidance/session';
import {
  createStoredTrip,
  isStoredTripExpired,
  storedTripSchema,
  type StoredTrip,
} from '@/domain/guidance/storedTrip';
import type { Guidance, GuidanceEvent } from '@/domain/guidance/types';
import type { TripOption } from '@/domain/planner/types';
import type { RecordStorage } from '@/services/storage/recordStorage';

export interface GuidanceState {
  /** Null unless a trip is being guided. */
  guidance: Guidance | null;
  /** The trip that was being guided when the app was last killed. */
  interruptedTrip: StoredTrip | null;
  startGuidance: (option: TripOption) => void;
  /** Starts guidance wherever the rider turns out to be on `option`. */
  resumeGuidance: (option: TripOption) => void;
  dispatchEvent: (event: GuidanceEvent) => void;
  /** Records that the trip is still being guided. */
  refreshStoredTrip: () => void;
  /** Also discards the interrupted trip. */
  endGuidance: () => void;
}

const STORED_TRIP_KEY = 'guidance/trip';

export function createGuidanceStore(records: RecordStorage): StoreApi<GuidanceState> {
  const store = createStore<GuidanceState>((set, get) => {
    function guideTrip(option: TripOption, createTripSession: typeof createSession): void {
      const itinerary = buildItinerary(option);
      const session = createTripSession(itinerary, Date.now());
      set({ guidance: { itinerary, session }, interruptedTrip: null });
      get().refreshStoredTrip();
    }

    return {
      guidance: null,
      interruptedTrip: records.getRecord(STORED_TRIP_KEY, storedTripSchema) ?? null,
      startGuidance: (option) => guideTrip(option, createSession),
      resumeGuidance: (option) => guideTrip(option, createResumedSession),

      dispatchEvent(event) {
        const { guidance } = get();
        if (!guidance) return;
        const session = reduceSession(guidance.itinerary, guidance.session, event);
        if (session !== guidance.session) set({ guidance: { ...guidance, session } });
        if (session.state !== guidance.session.state) get().refreshStoredTrip();
      },

      refreshStoredTrip() {
        const { guidance } = get();
        const isUnderWay = guidance && guidance.session.state !== 'ended';
        const trip = isUnderWay ? createStoredTrip(guidance.itinerary.option, Date.now()) : null;
        // Guidance works without the record, and a toast each minute would interrupt it.
        records.writeRecord(STORED_TRIP_KEY, trip).catch(() => undefined);
      },

      endGuidance() {
        set({ guidance: null, interruptedTrip: null });
        get().refreshStoredTrip();
      },
    };
  });

  const { interruptedTrip, endGuidance } = store.getState();
  if (interruptedTrip && isStoredTripExpired(interruptedTrip, Date.now())) endGuidance();
  return store;
}
