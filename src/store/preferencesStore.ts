import { createStore, type StoreApi } from 'zustand';

import type { PassengerType } from '@/domain/fares/types';
import type { RidePreference } from '@/domain/planner/types';
import type { Language } from '@/i18n/language';

export interface PreferencesState {
  ridePreference: RidePreference;
  avoidedRouteIds: string[];
  passengerType: PassengerType;
  language: Language;
  isVoiceMuted: boolean;
  setRidePreference: (ridePreference: RidePreference) => void;
  setRouteAvoided: (routeId: string, isAvoided: boolean) => void;
  setPassengerType: (passengerType: PassengerType) => void;
  setLanguage: (language: Language) => void;
  setVoiceMuted: (isVoiceMuted: boolean) => void;
}

export function createPreferencesStore(deviceLanguage: Language): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => ({
    ridePreference: 'cheapest',
    avoidedRouteIds: [],
    passengerType: 'regular',
    language: deviceLanguage,
    isVoiceMuted: false,
    setRidePreference: (ridePreference) => set({ ridePreference }),
    setRouteAvoided: (routeId, isAvoided) => {
      const otherIds = get().avoidedRouteIds.filter((id) => id !== routeId);
      set({ avoidedRouteIds: isAvoided ? [...otherIds, routeId] : otherIds });
    },
    setPassengerType: (passengerType) => set({ passengerType }),
    setLanguage: (language) => set({ language }),
    setVoiceMuted: (isVoiceMuted) => set({ isVoiceMuted }),
  }));
}
