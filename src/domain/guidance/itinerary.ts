import { toLatLng } from '@/domain/geo/coordinates';
import type { RideLeg, TripOption } from '@/domain/planner/types';

import { buildPathIndex } from './pathIndex';
import type { Itinerary, RideStep, Step } from './types';

function buildRideStep(leg: RideLeg, legIndex: number, tripOffsetM: number): RideStep {
  // Every path ends at the planned drop-off, so that their remaining distances are comparable.
  const alternativePaths = leg.interchangeableGeometries.map((path) => [...path, toLatLng(leg.to)]);
  const otherRoutePaths = leg.interchangeableRoutes.map((route) => route.path);
  return {
    kind: 'ride',
    leg,
    legIndex,
    tripOffsetM,
    path: buildPathIndex(leg.geometry, alternativePaths),
    routePaths: buildPathIndex(leg.route.path, otherRoutePaths),
    previousRide: null,
  };
}

export function buildItinerary(option: TripOption): Itinerary {
  const steps: Step[] = [];
  let previousRide: RideStep | null = null;
  let tripOffsetM = 0;

  for (const [legIndex, leg] of option.legs.entries()) {
    if (leg.kind === 'walk') {
      const path = buildPathIndex(leg.geometry);
      steps.push({ kind: 'walk', leg, legIndex, tripOffsetM, path, previousRide });
    } else {
      const ride = buildRideStep(leg, legIndex, tripOffsetM);
      steps.push({ ...ride, kind: 'wait', previousRide }, ride);
      previousRide = ride;
    }
    tripOffsetM += steps[steps.length - 1].path.lengthM;
  }

  steps.push({ ...steps[steps.length - 1], kind: 'arrival', previousRide });
  return { option, steps, lengthM: tripOffsetM };
}
