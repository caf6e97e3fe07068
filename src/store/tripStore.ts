import { createStore, type StoreApi } from 'zustand';

import type { VehicleKind } from '@/domain/dataset/types';
import { getRideLegs, selectVehicle } from '@/domain/planner/tripOption';
import type { RidePreference, TripOption } from '@/domain/planner/types';

/** A vehicle chosen for one ride, in place of the default under `ridePreference`. */
export interface VehicleOverride {
  ridePreference: RidePreference;
  optionId: string;
  rideIndex: number;
  vehicleKind: VehicleKind;
}

/** The rider's choices. The options are derived from the endpoints and preferences, on Results. */
export interface TripState {
  /** The option of Trip detail. A later search does not replace it. */
  openedOption: TripOption | null;
  /** Oldest first. Held apart from the options, so that they outlive a repeated search. */
  vehicleOverrides: VehicleOverride[];
  openOption: (option: TripOption) => void;
  overrideVehicle: (override: VehicleOverride) => void;
  clearVehicleOverrides: () => void;
}

export function applyVehicleOverrides(
  option: TripOption,
  overrides: VehicleOverride[],
  ridePreference: RidePreference,
): TripOption {
  const legIndexes = getRideLegs(option).map((ride) => option.legs.indexOf(ride));
  return overrides
    .filter(
      (override) => override.optionId === option.id && override.ridePreference === ridePreference,
    )
    .reduce(
      (pricedOption, { rideIndex, vehicleKind }) =>
        selectVehicle(pricedOption, legIndexes[rideIndex], vehicleKind),
      option,
    );
}

export function createTripStore(): StoreApi<TripState> {
  return createStore<TripState>((set) => ({
    openedOption: null,
    vehicleOverrides: [],
    openOption: (openedOption) => set({ openedOption }),
    overrideVehicle: (override) =>
      set(({ vehicleOverrides }) => ({ vehicleOverrides: [...vehicleOverrides, override] })),
    clearVehicleOverrides: () => set({ vehicleOverrides: [] }),
  }));
}
