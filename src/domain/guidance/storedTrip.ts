import { z } from 'zod';

import { zVehicleKind } from '@/api/zod.gen';
import { findMinBy } from '@/domain/collections';
import { planTrips } from '@/domain/planner/planTrips';
import type { RouteIndex } from '@/domain/planner/routeIndex';
import { getAllRouteRides, getRideLegs, selectVehicle } from '@/domain/planner/tripOption';
import type { PlanRequest, RideLeg, TripOption } from '@/domain/planner/types';
import { placeRefSchema } from '@/domain/saved/recentSearch';

const MAX_AGE_MS = 3 * 60 * 60 * 1000;

/** What identifies a guided trip after the app is killed. It holds no location fix and no progress. */
export const storedTripSchema = z.object({
  from: placeRefSchema,
  to: placeRefSchema,
  rides: z.array(z.object({ routeIds: z.array(z.string()), vehicleKind: zVehicleKind })),
  isDetour: z.boolean(),
  totalKm: z.number(),
  walkM: z.number(),
  /** When guidance was last known to be running. */
  activeAt: z.iso.datetime(),
});

export type StoredTrip = z.infer<typeof storedTripSchema>;

function listRouteIds(ride: RideLeg): string[] {
  return getAllRouteRides(ride).map(({ route }) => route.id);
}

export function createStoredTrip(option: TripOption, nowMs: number): StoredTrip {
  const rides = getRideLegs(option).map((ride) => ({
    routeIds: listRouteIds(ride),
    vehicleKind: ride.vehicleKind,
  }));
  // Parsing strips every other field of the option.
  return storedTripSchema.parse({ ...option, rides, activeAt: new Date(nowMs).toISOString() });
}

export function isStoredTripExpired({ activeAt }: StoredTrip, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(activeAt)) > MAX_AGE_MS;
}

function hasSameRides(option: TripOption, { rides }: StoredTrip): boolean {
  const legs = getRideLegs(option);
  return (
    legs.length === rides.length &&
    legs.every((leg, rideIndex) => listRouteIds(leg).includes(rides[rideIndex].routeIds[0]))
  );
}

/** Plans `trip` again. Returns null if the routes no longer allow it. */
export function restoreOption(
  index: RouteIndex,
  trip: StoredTrip,
  preferences: Pick<PlanRequest, 'ridePreference' | 'avoidedRouteIds' | 'travelDate'>,
): TripOption | null {
  const request = { ...preferences, from: trip.from, to: trip.to, allowsDetour: trip.isDetour };
  const tripRouteIds = trip.rides.flatMap((ride) => ride.routeIds);
  const otherRouteIds = index.dataset.routes
    .map(({ id }) => id)
    .filter((id) => !tripRouteIds.includes(id));

  // The second search finds a trip that new data or preferences have pushed off the list.
  const candidates = [preferences.avoidedRouteIds, otherRouteIds]
    .map((avoidedRouteIds) => planTrips(index, { ...request, avoidedRouteIds }))
    .flatMap(({ options, feederOptions }) => [...options, ...feederOptions])
    .filter((option) => hasSameRides(option, trip));
  if (candidates.length === 0) return null;

  const option = findMinBy(
    candidates,
    ({ totalKm, walkM }) => 1000 * Math.abs(totalKm - trip.totalKm) + Math.abs(walkM - trip.walkM),
  );
  return getRideLegs(option).reduce(
    (pricedOption, ride, rideIndex) =>
      selectVehicle(pricedOption, option.legs.indexOf(ride), trip.rides[rideIndex].vehicleKind),
    option,
  );
}
