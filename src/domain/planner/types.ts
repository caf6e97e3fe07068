import type { Connection, ConnectionMode, RouteLine, VehicleKind } from '@/domain/dataset/types';
import type { FareQuote } from '@/domain/fares/types';
import type { LatLng } from '@/domain/geo/coordinates';
import type { PlaceRef } from '@/domain/places/types';
import type { WalkManeuver } from '@/domain/walking/types';

import type { PassedLandmark, Roadside } from './options/waypointTypes';

export type RidePreference = 'cheapest' | 'aircon';

export type Endpoint = 'from' | 'to';

/** The end of a leg. `describeWaypoint` words it. */
export interface Waypoint extends PlaceRef {
  /** Null at a place that has its own name, such as the trip's destination. */
  roadside: Roadside | null;
}

/** A boarding or alighting point. Its `label` is one short name, for the map. */
export interface RoadsideWaypoint extends Waypoint {
  roadside: Roadside;
}

interface LegBase {
  from: Waypoint;
  to: Waypoint;
  distanceM: number;
  /** An estimate. A ride's duration includes the wait. */
  durationMin: number;
  geometry: LatLng[];
}

export interface WalkLeg extends LegBase {
  kind: 'walk';
  purpose: 'access' | 'transfer' | 'egress' | 'direct';
  isStraightLine: boolean;
  /** Empty for a straight-line walk. */
  maneuvers: WalkManeuver[];
}

/** A ride on one route. */
export interface RouteRide {
  /** Held by reference, so that a dataset update does not affect an open trip. */
  route: RouteLine;
  distanceM: number;
  /** Ends at this route's own drop-off. */
  geometry: LatLng[];
  faresByVehicle: Partial<Record<VehicleKind, FareQuote>>;
  isFareEstimated: boolean;
  /** The signboard's end that most of the ride heads for. */
  towardTerminalName: string | null;
  /** Terminals that the ride passes through, in order. */
  viaTerminalNames: string[];
}

export interface RideLeg extends LegBase, RouteRide {
  kind: 'ride';
  from: RoadsideWaypoint;
  to: RoadsideWaypoint;
  /** In order, without the landmarks that name the two ends. */
  passedLandmarks: PassedLandmark[];
  /** Rides on other routes from the same spot. They may take other streets between the ends. */
  interchangeableRides: RouteRide[];
  vehicleKind: VehicleKind;
  /** The regular fare of `vehicleKind`, in pesos. */
  fare: number;
  /** Includes a vehicle kind that only an interchangeable route offers. */
  faresByVehicle: RouteRide['faresByVehicle'];
}

/** Where to look for the vehicle of a feeder leg, relative to the leg's start. */
export type PickupHint =
  /** At the start, according to the leg's connection. */
  | { kind: 'connection' }
  /** At a mapped tricycle terminal, or at a kind of landmark where tricycles usually wait. */
  | { kind: 'stand' | 'landmark'; name: string; distanceM: number }
  | { kind: 'roadside' };

/** A tricycle or shuttle beyond the jeep routes. Its fare is unknown. */
export interface FeederLeg extends LegBase {
  kind: 'feeder';
  mode: ConnectionMode;
  purpose: 'access' | 'egress' | 'direct';
  /** True if no mapped road is known, so that `distanceM` is estimated from the straight line. */
  isStraightLine: boolean;
  /** The listed account that the leg follows. */
  connection: Connection | null;
  pickupHint: PickupHint;
  /** True if a tricycle leaves the rider so far out that none may be found for the way back. */
  needsReturnArrangement: boolean;
}

export type Leg = WalkLeg | RideLeg | FeederLeg;

/** Why an option is in the list. docs/planning.md defines each reason. */
export type OptionReason =
  | 'recommended'
  | 'leastWalking'
  | 'fastest'
  | 'cheapest'
  | 'fewerRides'
  | 'aircon'
  | 'confirmedRoute'
  | 'anotherJeep';

export interface TripOption {
  id: string;
  from: PlaceRef;
  to: PlaceRef;
  /** A walk of negligible length has no leg. */
  legs: Leg[];
  rides: number;
  totalKm: number;
  walkM: number;
  /** The sum of the rides' regular fares, in pesos. */
  fare: number;
  durationMin: number;
  score: number;
  isRecommended: boolean;
  /** Null for an option that is compared with no recommended one. */
  reason: OptionReason | null;
  /** True if the rides together exceed the loop guard, which only `allowsDetour` permits. */
  isDetour: boolean;
}

export interface PlanRequest {
  from: PlaceRef;
  to: PlaceRef;
  ridePreference: RidePreference;
  avoidedRouteIds: string[];
  /** The ISO date in Asia/Manila, which selects the fare rules. */
  travelDate: string;
  /** Lifts the whole-option loop guard. The per-ride guard still applies. */
  allowsDetour: boolean;
}

export interface DistantEndpoint {
  endpoint: Endpoint;
  /** Distance to the nearest route; null when only the street walk exceeds the limit. */
  nearestRouteDistanceM: number | null;
}

export type NoTripCause =
  | { kind: 'tooFarFromRoute'; distantEndpoints: DistantEndpoint[] }
  | { kind: 'avoidedRoutes'; avoidedRouteCount: number; hasDetour: boolean }
  | { kind: 'detourOnly' }
  | { kind: 'noMappedPath'; straightLineM: number }
  | { kind: 'noConnection' };

export interface PlanResult {
  /** The recommended option, then up to four alternatives. */
  options: TripOption[];
  /** Up to three trips with a feeder leg or a longer walk. Empty unless `options` is. */
  feederOptions: TripOption[];
  /** Null unless `options` is empty. */
  noTripCause: NoTripCause | null;
}
