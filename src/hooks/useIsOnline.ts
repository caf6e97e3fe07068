import { useStore } from 'zustand';

import { useServices } from './useAppContext';

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity, (state) => state.isOnline);
}
