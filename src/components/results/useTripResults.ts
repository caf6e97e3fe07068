import { useEffect, useMemo } from 'react';

import { useSettledPlace } from '@/components/plan/TripForm';
import { planTrips } from '@/domain/planner/planTrips';
import type { NoTripCause, PlanResult } from '@/domain/planner/types';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useEndpointError } from '@/hooks/useTripSearch';

export interface TripResults extends PlanResult {
  /** `pending` waits for the route index or for a location fix. */
  status: 'pending' | 'invalid' | 'planned';
}

const NO_RESULT: PlanResult = { options: [], feederOptions: [], noTripCause: null };

function hasDetour(cause: NoTripCause | null): boolean {
  return cause?.kind === 'detourOnly' || (cause?.kind === 'avoidedRoutes' && cause.hasDetour);
}

/**
 * Plans between the selected endpoints under the saved preferences, and records them as a recent
 * search. `allowsDetour` applies only where no direct trip exists.
 */
export function useTripResults(allowsDetour: boolean): TripResults {
  const navigation = useAppNavigation();
  const from = useSettledPlace('from');
  const to = useSettledPlace('to');
  const isValid = useEndpointError() === null;
  const routeIndex = useAppStore('dataset', (state) => state.routeIndex);
  const ridePreference = useAppStore('preferences', (state) => state.ridePreference);
  const avoidedRouteIds = useAppStore('preferences', (state) => state.avoidedRouteIds);
  const addRecent = useAppStore('saved', (state) => state.addRecent);
  const travelDate = useToday();

  useEffect(() => {
    // The screen stays mounted while it closes, when a link may already have replaced an endpoint.
    const isOpen = navigation.getState().routes.some(({ name }) => name === 'Results');
    if (isOpen && from && to && isValid) addRecent(from, to);
  }, [navigation, from, to, isValid, addRecent]);

  return useMemo(() => {
    if (!routeIndex || !from || !to) return { ...NO_RESULT, status: 'pending' };
    if (!isValid) return { ...NO_RESULT, status: 'invalid' };

    const request = { from, to, ridePreference, avoidedRouteIds, travelDate };
    const directResult = planTrips(routeIndex, { ...request, allowsDetour: false });
    const needsDetour = allowsDetour && hasDetour(directResult.noTripCause);
    const result = needsDetour ? planTrips(routeIndex, { ...request, allowsDetour }) : directResult;
    return { ...result, status: 'planned' };
  }, [routeIndex, from, to, isValid, ridePreference, avoidedRouteIds, travelDate, allowsDetour]);
}
