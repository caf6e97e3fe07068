/** What the screen and the voice read from a session. A step other than the tracked one is at its start. */
import { sumBy } from '@/domain/collections';
import type { RouteLine } from '@/domain/dataset/types';
import { estimateRideDurationMin, estimateWalkDurationMin } from '@/domain/planner/duration';
import type { PassedLandmark } from '@/domain/planner/options/waypointTypes';
import { getAllRouteRides, getRouteRides } from '@/domain/planner/tripOption';
import type { WalkManeuver } from '@/domain/walking/types';

import { createProgress, getManeuverOffsetsM } from './legProgress';
import { isOnPath, isPlausible, matchPath, mayFollowPath } from './matchPath';
import {
  getActivity,
  getManeuvers,
  isRideStep,
  measureDistanceFromStartM,
  measureDistanceToEndM,
} from './steps';
import { OFF_ROUTE_DISTANCE_M } from './thresholds';
import type { Guidance, GuidanceSession, Itinerary, LegProgress, RideStep, Step } from './types';

/** An interchangeable route passes a landmark of the planned one if it comes this close. */
const LANDMARK_RADIUS_M = 120;

/** A landmark nearer to the drop-off than this leaves no time to call the stop. */
const MIN_LANDMARK_LEAD_M = 100;

export interface NextManeuver {
  maneuver: WalkManeuver;
  /** The distance to the turn; for a departure, the distance to walk in its direction. */
  distanceM: number;
}

interface UpcomingLandmark {
  name: string;
  /** From the rider, along the ride. */
  distanceM: number;
}

/** Each is null once the rider has passed it. They are the same landmark towards the ride's end. */
export interface RideLandmarks {
  next: UpcomingLandmark | null;
  beforeDropOff: UpcomingLandmark | null;
}

export interface TripProgress {
  remainingM: number;
  remainingMin: number;
  /** From 0 to 1, by distance. */
  completedFraction: number;
}

function getProgress(step: Step, session: GuidanceSession): LegProgress {
  return step.index === session.trackedStepIndex ? session.progress : createProgress(step);
}

function hasDeviated(step: Step, session: GuidanceSession): boolean {
  return step.index === session.trackedStepIndex && session.deviation !== null;
}

/**
 * Returns the next ride if a rider who is past a drop-off travels along it. A missed transfer then
 * looks the same as one that took only a few seconds.
 */
export function findRideInDoubt({ itinerary, session }: Guidance): RideStep | null {
  const { deviation, fix, trackedStepIndex } = session;
  const nextRide = itinerary.steps.slice(trackedStepIndex).find(isRideStep);
  if (deviation !== 'pastDropOff' || !fix || !nextRide) return null;
  // A jeep waits at its stand, and leaves it full.
  if (nextRide.leg.from.roadside.isStand) return null;
  const [match] = matchPath(nextRide.path, fix);
  return isOnPath(match, fix) && mayFollowPath(match, fix) ? nextRide : null;
}

/** Checks whether the screen shows another step than the one that the rider is known to be on. */
export function isPreviewing({ fix, stepIndex, trackedStepIndex }: GuidanceSession): boolean {
  return fix !== null && stepIndex !== trackedStepIndex;
}

export function isDropOffNear(step: Step, session: GuidanceSession): boolean {
  return getProgress(step, session).isDropOffNear;
}

/** Checks whether the rider has left the start of the step's leg, in whichever direction. */
export function hasDeparted(step: Step, session: GuidanceSession): boolean {
  if (step.index !== session.trackedStepIndex) return false;
  const { fix, progress } = session;
  return (fix ? measureDistanceFromStartM(step, fix) : progress.offsetM) > OFF_ROUTE_DISTANCE_M;
}

/** Returns the distance to the end of the step's leg: along it, or direct while off it. */
export function getLegRemainingM(step: Step, session: GuidanceSession): number {
  const activity = getActivity(step);
  if (session.fix && hasDeviated(step, session) && activity !== 'waiting') {
    return measureDistanceToEndM(step, session.fix);
  }
  return activity === 'arrived' ? 0 : getProgress(step, session).remainingM;
}

/** Returns null off the leg, after the last turn, and on a step without maneuvers. */
export function findNextManeuver(step: Step, session: GuidanceSession): NextManeuver | null {
  const { maneuverIndex, offsetM } = getProgress(step, session);
  const maneuver = getManeuvers(step).at(maneuverIndex);
  if (!maneuver || hasDeviated(step, session)) return null;

  const targetOffsetM =
    maneuver.turn === 'depart' ? maneuver.distanceM : getManeuverOffsetsM(step)[maneuverIndex];
  return { maneuver, distanceM: Math.max(0, targetOffsetM - offsetM) };
}

/**
 * Returns the routes that the rider's path so far leaves possible: those with the selected vehicle
 * kind, unless the path has ruled them all out.
 */
export function getPossibleRoutes(step: RideStep, session: GuidanceSession): RouteLine[] {
  const { leg } = step;
  const matches = getProgress(step, session).matches.filter(isPlausible);
  const possibleRides = getAllRouteRides(leg).filter(
    (_, index) => matches.length === 0 || matches.some((match) => match.pathIndex === index),
  );
  const selectedRides = getRouteRides(leg).filter((ride) => possibleRides.includes(ride));
  return (selectedRides.length > 0 ? selectedRides : possibleRides).map((ride) => ride.route);
}

/** Returns the landmarks along the path at `pathIndex`, with their offsets along that path. */
function listPassedLandmarks(step: RideStep, pathIndex: number): PassedLandmark[] {
  if (pathIndex === 0) return step.leg.passedLandmarks;
  return step.leg.passedLandmarks
    .flatMap((landmark) => {
      const passes = step.path.findPasses(landmark.point, LANDMARK_RADIUS_M);
      const pass = passes.find((candidate) => candidate.pathIndex === pathIndex);
      return pass ? [{ ...landmark, offsetM: pass.offsetM }] : [];
    })
    .sort((a, b) => a.offsetM - b.offsetM);
}

/** Returns the landmarks by which the rider can follow the ride through the window. */
export function findRideLandmarks(step: RideStep, session: GuidanceSession): RideLandmarks {
  const { matches, offsetM, remainingM } = getProgress(step, session);
  const upcoming = listPassedLandmarks(step, matches.at(0)?.pathIndex ?? 0)
    .map((landmark) => ({ name: landmark.name, distanceM: landmark.offsetM - offsetM }))
    .filter(({ distanceM }) => distanceM > 0);
  const early = upcoming.filter(({ distanceM }) => remainingM - distanceM >= MIN_LANDMARK_LEAD_M);
  return { next: upcoming.at(0) ?? null, beforeDropOff: early.at(-1) ?? null };
}

function estimateStepDurationMin(step: Step, remainingM: number): number {
  switch (step.kind) {
    case 'walk':
    case 'arrival':
      return estimateWalkDurationMin(remainingM);
    case 'wait':
      return estimateRideDurationMin(remainingM);
    case 'ride': {
      const elapsedWaitMin = estimateRideDurationMin(0);
      return estimateRideDurationMin(remainingM) - elapsedWaitMin;
    }
    case 'feeder':
      return Math.round((step.leg.durationMin * remainingM) / Math.max(1, step.leg.distanceM));
  }
}

/** Returns what is left from the tracked step, or from the step on screen without a position. */
export function getTripProgress(itinerary: Itinerary, session: GuidanceSession): TripProgress {
  const step = itinerary.steps[session.fix ? session.trackedStepIndex : session.stepIndex];
  const legRemainingM = getLegRemainingM(step, session);
  const laterLegs = itinerary.option.legs.slice(step.legIndex + 1);
  const completedM = step.tripOffsetM + Math.max(0, step.leg.distanceM - legRemainingM);
  return {
    remainingM: legRemainingM + sumBy(laterLegs, (leg) => leg.distanceM),
    remainingMin:
      estimateStepDurationMin(step, legRemainingM) + sumBy(laterLegs, (leg) => leg.durationMin),
    completedFraction: completedM / itinerary.lengthM,
  };
}
