import type { WalkManeuver } from '@/domain/walking/types';

import type { RideStep, Step } from './types';

type Activity = 'walking' | 'waiting' | 'riding' | 'arrived';

const ACTIVITY_BY_STEP_KIND: Record<Step['kind'], Activity> = {
  walk: 'walking',
  wait: 'waiting',
  ride: 'riding',
  feeder: 'riding',
  arrival: 'arrived',
};

/** Returns what the rider does during `step`. */
export function getActivity(step: Step): Activity {
  return ACTIVITY_BY_STEP_KIND[step.kind];
}

/** Checks whether `step` belongs to a jeep ride. */
export function isRideStep(step: Step): step is RideStep {
  switch (step.kind) {
    case 'wait':
    case 'ride':
      return true;
    case 'feeder':
    case 'walk':
    case 'arrival':
      return false;
  }
}

export function getManeuvers(step: Step): WalkManeuver[] {
  switch (step.kind) {
    case 'feeder':
      return [];
    case 'walk':
      return step.leg.maneuvers;
    case 'wait':
    case 'ride':
    case 'arrival':
      return [];
  }
}
