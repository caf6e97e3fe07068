import { createStore, type StoreApi } from 'zustand';

import type { TripOption } from '@/domain/planner/types';

export interface GuidanceState {
  option: TripOption | null;
  startGuidance: (option: TripOption) => void;
}

export function createGuidanceStore(): StoreApi<GuidanceState> {
  return createStore<GuidanceState>((set) => ({
    option: null,
    startGuidance: (option) => set({ option }),
  }));
}
