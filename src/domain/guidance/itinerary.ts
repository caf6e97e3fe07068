import { toLatLng } from '@/domain/geo/coordinates';
import type { Leg, RideLeg, TripOption } from '@/domain/planner/types';

import { buildPathIndex } from './pathIndex';
import { isRideStep } from './steps';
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

function buildLegSteps(
  leg: Leg,
  legIndex: number,
  tripOffsetM: number,
  previousRide: RideStep | null,
): Step[] {
  switch (leg.kind) {
    case 'feeder':
      return [
        {
          kind: 'feeder',
          leg,
          legIndex,
          tripOffsetM,
          path: buildPathIndex(leg.geometry),
          previousRide,
        },
      ];
    case 'walk': {
      const path = buildPathIndex(leg.geometry);
      return [{ kind: 'walk', leg, legIndex, tripOffsetM, path, previousRide }];
    }
    case 'ride': {
      const ride = buildRideStep(leg, legIndex, tripOffsetM);
      return [{ ...ride, kind: 'wait', previousRide }, ride];
    }
  }
}

export function buildItinerary(option: TripOption): Itinerary {
  const steps: Step[] = [];
  let previousRide: RideStep | null = null;
  let tripOffsetM = 0;

  for (const [legIndex, leg] of option.legs.entries()) {
    steps.push(...buildLegSteps(leg, legIndex, tripOffsetM, previousRide));
    const lastStep = steps[steps.length - 1];
    if (isRideStep(lastStep)) previousRide = lastStep;
    tripOffsetM += lastStep.path.lengthM;
  }

  steps.push({ ...steps[steps.length - 1], kind: 'arrival', previousRide });
  return { option, steps, lengthM: tripOffsetM };
}
