import { getAllRouteRides } from '@/domain/planner/tripOption';
import type { Leg, TripOption } from '@/domain/planner/types';

import { buildPathIndex } from './pathIndex';
import { isRideStep } from './steps';
import type { Itinerary, RideStep, Step, StepBase } from './types';

function buildLegSteps(leg: Leg, fields: Omit<StepBase, 'path'>): Step[] {
  switch (leg.kind) {
    case 'walk':
      return [{ ...fields, kind: 'walk', leg, path: buildPathIndex([leg.geometry]) }];
    case 'feeder':
      return [{ ...fields, kind: 'feeder', leg, path: buildPathIndex([leg.geometry]) }];
    case 'ride': {
      const rides = getAllRouteRides(leg);
      const path = buildPathIndex(rides.map((ride) => ride.geometry));
      const routePaths = buildPathIndex(rides.map((ride) => ride.route.path));
      const wait: RideStep = { ...fields, kind: 'wait', leg, path, routePaths };
      return [wait, { ...wait, kind: 'ride', index: wait.index + 1 }];
    }
  }
}

export function buildItinerary(option: TripOption): Itinerary {
  const steps: Step[] = [];
  let previousRide: RideStep | null = null;
  let tripOffsetM = 0;

  for (const [legIndex, leg] of option.legs.entries()) {
    steps.push(...buildLegSteps(leg, { index: steps.length, legIndex, tripOffsetM, previousRide }));
    const lastStep = steps[steps.length - 1];
    if (isRideStep(lastStep)) previousRide = lastStep;
    tripOffsetM += leg.distanceM;
  }

  steps.push({ ...steps[steps.length - 1], kind: 'arrival', index: steps.length, previousRide });
  return { option, steps, lengthM: tripOffsetM };
}
