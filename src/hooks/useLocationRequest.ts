import type { LocationFix } from '@/domain/geo/locationFix';
import type { LocationTarget } from '@/store/locationRequestStore';

import { useAppStore } from './useAppContext';

export interface LocationRequestControls {
  isLocating: boolean;
  requestLocation: () => void;
  cancelRequest: () => void;
}

/**
 * Controls a one-shot location request, which outlives the calling component.
 * `LocationProblem` shows its failure.
 */
export function useLocationRequest(
  target: LocationTarget,
  onFix: (fix: LocationFix) => void,
): LocationRequestControls {
  const isLocating = useAppStore('locationRequest', (state) => state[target]?.failure === null);
  const startRequest = useAppStore('locationRequest', (state) => state.startRequest);
  const cancelRequest = useAppStore('locationRequest', (state) => state.cancelRequest);
  return {
    isLocating,
    requestLocation: () => startRequest(target, onFix),
    cancelRequest: () => cancelRequest(target),
  };
}
