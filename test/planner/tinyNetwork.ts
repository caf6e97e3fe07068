/** Describes a network in metres east and north, and prints each trip as one line. */
import type { Dataset, RouteLine } from '@/domain/dataset/types';
import { toLatLng } from '@/domain/geo/coordinates';
import { createProjection } from '@/domain/geo/projection';
import { runToCompletion } from '@/domain/incrementalTask';
import { planTrips } from '@/domain/planner/planTrips';
import { buildRouteIndex } from '@/domain/planner/routeIndex';
import { getRideLegs } from '@/domain/planner/tripOption';
import type { Leg, PlanRequest, RideLeg, Waypoint } from '@/domain/planner/types';
import { straightLineWalkModel } from '@/domain/walking/straightLineWalkModel';
import type { WalkModel } from '@/domain/walking/walkModel';
import {
  createDataset,
  createPath,
  createPlace,
  createPoint,
  createRoute,
} from '@test/fixtures/dataset';
import type { Offset } from '@test/fixtures/mapPack';

export interface Scenario extends Partial<Omit<PlanRequest, 'from' | 'to'>> {
  routes: RouteLine[];
  landmarks?: Dataset['landmarks'];
  upcomingFareRules?: Dataset['upcomingFareRules'];
  connections?: Dataset['connections'];
  walkModel?: WalkModel;
  from: Offset;
  to: Offset;
}

function createRouteFactory(direction: RouteLine['direction']) {
  return (code: string, ...offsets: Offset[]) =>
    createRoute({
      id: code,
      code,
      direction,
      path: createPath(...offsets, ...(direction === 'loop' ? [offsets[0]] : [])),
    });
}

export const createOneWay = createRouteFactory('oneway');
export const createTwoWay = createRouteFactory('bidirectional');
export const createLoop = createRouteFactory('loop');

export function addAircon(route: RouteLine): RouteLine {
  return { ...route, vehicleKinds: ['traditional', 'modern'] };
}

export function planScenario({
  routes,
  landmarks = [],
  upcomingFareRules,
  connections,
  walkModel = straightLineWalkModel,
  from,
  to,
  ...preferences
}: Scenario) {
  const index = runToCompletion(
    buildRouteIndex(
      createDataset({ routes, landmarks, upcomingFareRules, connections }),
      walkModel,
    ),
  );
  return planTrips(index, {
    from: createPlace('Origin', ...from),
    to: createPlace('Destination', ...to),
    ridePreference: 'cheapest',
    avoidedRouteIds: [],
    travelDate: '2027-01-09',
    allowsDetour: false,
    ...preferences,
  });
}

function roundToFiveMetres(metres: number) {
  return Math.round(metres / 5) * 5;
}

function formatWaypoint(waypoint: Waypoint) {
  const { x, y } = createProjection(createPoint(0, 0)).project(toLatLng(waypoint));
  return `(${roundToFiveMetres(x)},${roundToFiveMetres(y)})`;
}

function formatCodes(leg: RideLeg) {
  return [leg, ...leg.interchangeableRides].map(({ route }) => route.code).join('/');
}

function formatLeg(leg: Leg) {
  const distance = `${roundToFiveMetres(leg.distanceM)} m`;
  if (leg.kind === 'walk') return `walk ${distance}`;
  if (leg.kind === 'feeder') {
    return `${leg.mode} ${formatWaypoint(leg.from)}→${formatWaypoint(leg.to)} ${distance}`;
  }

  const vehicle = leg.vehicleKind === 'modern' ? ' aircon' : '';
  return `${formatCodes(leg)}${vehicle} ${formatWaypoint(leg.from)}→${formatWaypoint(leg.to)} ${distance} ₱${leg.fare}`;
}

/** Returns lines such as "walk 100 m ~ A (0,0)→(2000,0) 2000 m ₱13", recommended first. */
export function listTrips(scenario: Scenario) {
  return planScenario(scenario).options.map((option) => option.legs.map(formatLeg).join(' ~ '));
}

/** Like `listTrips`, for the feeder options. */
export function listFeederTrips(scenario: Scenario) {
  return planScenario(scenario).feederOptions.map(({ legs }) => legs.map(formatLeg).join(' ~ '));
}

/** Returns lines such as "leastWalking: A ~ B/C", recommended first. */
export function listReasons(scenario: Scenario) {
  return planScenario(scenario).options.map(
    (option) => `${option.reason}: ${getRideLegs(option).map(formatCodes).join(' ~ ') || 'walk'}`,
  );
}
