import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { AppServices } from '@/services/appServices';
import type { AppStores, StateByStoreName } from '@/store/loadStores';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppContext has no provider: render the component inside App.');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

/** Returns the stores without subscribing, for reads in callbacks. */
export function useStores(): AppStores {
  return useAppContext().stores;
}

/** Subscribes to the part of the named store that `selector` returns. */
export function useAppStore<Name extends keyof AppStores, Selection>(
  name: Name,
  selector: (state: StateByStoreName[Name]) => Selection,
): Selection {
  const store: StoreApi<StateByStoreName[Name]> = useAppContext().stores[name];
  return useStore(store, selector);
}
