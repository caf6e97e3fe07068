import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { RouteLine } from '@/domain/dataset/types';
import type { PassengerType } from '@/domain/fares/types';
import type { RidePreference } from '@/domain/planner/types';
import { LANGUAGES, type Language } from '@/i18n/language';
import type { RecordStorage } from '@/services/storage/recordStorage';
import type { SaveRecord } from '@/services/storage/recordWriter';

interface Preferences {
  ridePreference: RidePreference;
  avoidedRouteIds: string[];
  passengerType: PassengerType;
  language: Language;
  isVoiceMuted: boolean;
  /** Whether the rider has been told that alerts need the app open. */
  hasSeenForegroundHint: boolean;
}

export interface PreferencesState extends Preferences {
  setRidePreference: (ridePreference: RidePreference) => void;
  setRouteAvoided: (routeId: string, isAvoided: boolean) => void;
  /** Drops the avoided routes that are missing from `routes`. */
  pruneAvoidedRoutes: (routes: RouteLine[]) => void;
  setPassengerType: (passengerType: PassengerType) => void;
  setLanguage: (language: Language) => void;
  setVoiceMuted: (isVoiceMuted: boolean) => void;
  dismissForegroundHint: () => void;
}

type PreferenceName = keyof Preferences;

const KEY_PREFIX = 'preference/';

const SCHEMAS: { [Name in PreferenceName]: z.ZodType<Preferences[Name]> } = {
  ridePreference: z.enum(['cheapest', 'aircon']),
  avoidedRouteIds: z.array(z.string()),
  passengerType: z.enum(['regular', 'discounted']),
  language: z.enum(LANGUAGES),
  isVoiceMuted: z.boolean(),
  hasSeenForegroundHint: z.boolean(),
};

/** Only the user's choices are stored, so the language follows the phone until one is chosen. */
function readPreferences(records: RecordStorage, deviceLanguage: Language): Preferences {
  function readChoice<Name extends PreferenceName>(name: Name): Preferences[Name] | undefined {
    return records.getRecord(KEY_PREFIX + name, SCHEMAS[name]);
  }
  return {
    ridePreference: readChoice('ridePreference') ?? 'cheapest',
    avoidedRouteIds: readChoice('avoidedRouteIds') ?? [],
    passengerType: readChoice('passengerType') ?? 'regular',
    language: readChoice('language') ?? deviceLanguage,
    isVoiceMuted: readChoice('isVoiceMuted') ?? false,
    hasSeenForegroundHint: readChoice('hasSeenForegroundHint') ?? false,
  };
}

export function createPreferencesStore(
  records: RecordStorage,
  saveRecord: SaveRecord,
  deviceLanguage: Language,
): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => {
    function setPreference<Name extends PreferenceName>(
      name: Name,
      value: Preferences[Name],
    ): void {
      set({ [name]: value });
      saveRecord(KEY_PREFIX + name, value);
    }

    return {
      ...readPreferences(records, deviceLanguage),
      setRidePreference: (ridePreference) => setPreference('ridePreference', ridePreference),
      setRouteAvoided: (routeId, isAvoided) => {
        const otherIds = get().avoidedRouteIds.filter((id) => id !== routeId);
        setPreference('avoidedRouteIds', isAvoided ? [...otherIds, routeId] : otherIds);
      },
      pruneAvoidedRoutes: (routes) => {
        const { avoidedRouteIds } = get();
        const keptIds = avoidedRouteIds.filter((id) => routes.some((route) => route.id === id));
        if (keptIds.length < avoidedRouteIds.length) setPreference('avoidedRouteIds', keptIds);
      },
      setPassengerType: (passengerType) => setPreference('passengerType', passengerType),
      setLanguage: (language) => setPreference('language', language),
      dismissForegroundHint: () => setPreference('hasSeenForegroundHint', true),
      setVoiceMuted: (isVoiceMuted) => setPreference('isVoiceMuted', isVoiceMuted),
    };
  });
}
