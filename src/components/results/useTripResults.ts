import { useMemo } from 'react';

import type { PlaceRef } from '@/domain/places/types';
import { planTrips } from '@/domain/planner/planTrips';
import type { PlanResult } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useClock';

export interface TripResults extends PlanResult {
  /** True when the options exceed the whole-trip loop guard. */
  isDetour: boolean;
}

/**
 * Plans the trip under the saved preferences. Returns null until the route index is built.
 * `allowsDetour` applies only where no direct trip exists.
 */
export function useTripResults(
  from: PlaceRef,
  to: PlaceRef,
  allowsDetour: boolean,
): TripResults | null {
  const routeIndex = useAppStore('dataset', (state) => state.routeIndex);
  const travelDate = useToday();
  const ridePreference = useAppStore('preferences', (state) => state.ridePreference);
  const avoidedRouteIds = useAppStore('preferences', (state) => state.avoidedRouteIds);

  return useMemo(() => {
    if (!routeIndex) return null;
    const request = {
      from,
      to,
      ridePreference,
      avoidedRouteIds,
      travelDate,
    };
    const directResult = planTrips(routeIndex, { ...request, allowsDetour: false });
    const isDetour = allowsDetour && directResult.noTripCause?.kind === 'detourOnly';
    const result = isDetour ? planTrips(routeIndex, { ...request, allowsDetour }) : directResult;
    return { ...result, isDetour };
  }, [routeIndex, from, to, ridePreference, avoidedRouteIds, travelDate, allowsDetour]);
}
