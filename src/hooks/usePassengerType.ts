import type { PassengerType } from '@/domain/fares/types';

import { useAppStore } from './useAppContext';

export function usePassengerType(): PassengerType {
  return useAppStore('preferences', (state) => state.passengerType);
}
