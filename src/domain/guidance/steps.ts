import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { Waypoint } from '@/domain/planner/types';
import type { WalkManeuver } from '@/domain/walking/types';

import type { RideStep, Step } from './types';

type Activity = 'walking' | 'waiting' | 'riding' | 'takingFeeder' | 'arrived';

const ACTIVITY_BY_STEP_KIND: Record<Step['kind'], Activity> = {
  walk: 'walking',
  wait: 'waiting',
  ride: 'riding',
  feeder: 'takingFeeder',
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
    case 'walk':
    case 'feeder':
    case 'arrival':
      return false;
  }
}

/** Checks whether `step` is a jeep ride, as opposed to the wait for it. */
export function isRidingStep(step: Step): step is RideStep & { kind: 'ride' } {
  return getActivity(step) === 'riding';
}

export function getManeuvers(step: Step): WalkManeuver[] {
  switch (step.kind) {
    case 'walk':
      return step.leg.maneuvers;
    case 'wait':
    case 'ride':
    case 'feeder':
    case 'arrival':
      return [];
  }
}

/** Returns where a rider who has left `step` walks to. */
export function getReturnTarget(step: Step): Waypoint {
  return getActivity(step) === 'waiting' ? step.leg.from : step.leg.to;
}

export function measureDistanceFromStartM({ leg }: Step, fix: LocationFix): number {
  return measureDistanceM(fix.point, toLatLng(leg.from));
}

export function measureDistanceToEndM({ leg }: Step, fix: LocationFix): number {
  return measureDistanceM(fix.point, toLatLng(leg.to));
}
