import { useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { TripOption } from '@/domain/planner/types';

interface OptionSelectionState {
  /** Undefined if the list is empty. */
  selectedOption: TripOption | undefined;
  selectOption: (optionId: string) => void;
}

export type OptionSelection = StoreApi<OptionSelectionState>;

function createOptionSelection(options: TripOption[]): OptionSelection {
  return createStore<OptionSelectionState>((set) => ({
    selectedOption: options.at(0),
    selectOption: (optionId) => set({ selectedOption: options.find(({ id }) => id === optionId) }),
  }));
}

/**
 * Holds the option that the map shows, which is the first of each new list. It is a store, so that
 * a change renders only the parts that show it.
 */
export function useOptionSelection(options: TripOption[]): OptionSelection {
  return useMemo(() => createOptionSelection(options), [options]);
}

export function useIsSelected(selection: OptionSelection, optionId: string): boolean {
  return useStore(selection, (state) => state.selectedOption?.id === optionId);
}
