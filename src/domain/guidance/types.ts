import type { LatLng } from '@/domain/geo/coordinates';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { FeederLeg, Leg, RideLeg, TripOption, WalkLeg } from '@/domain/planner/types';

import type { PathIndex } from './pathIndex';

interface StepBase {
  legIndex: number;
  /** The distance from the start of the trip to the start of the leg. */
  tripOffsetM: number;
  path: PathIndex;
  /** The ride that ended most recently before this step; null while riding. */
  previousRide: RideStep | null;
}

export interface WalkStep extends StepBase {
  kind: 'walk';
  leg: WalkLeg;
}

/** A ride leg has two steps: waiting at the boarding point, then riding. */
export interface RideStep extends StepBase {
  kind: 'wait' | 'ride';
  leg: RideLeg;
  /** The complete paths of the ride's route and of its interchangeable routes. */
  routePaths: PathIndex;
}

interface FeederStep extends StepBase {
  kind: 'feeder';
  leg: FeederLeg;
}

interface ArrivalStep extends StepBase {
  kind: 'arrival';
  /** The last leg. */
  leg: Leg;
}

export type Step = WalkStep | RideStep | FeederStep | ArrivalStep;

/** A trip option, indexed for guidance. It does not change during a session. */
export interface Itinerary {
  option: TripOption;
  steps: Step[];
  lengthM: number;
}

export interface LegProgress {
  /** The distance along the leg from the rider to its end. */
  remainingM: number;
  /** The lowest recent `remainingM`. Noise does not increase it. */
  minRemainingM: number;
  /** The distance along the leg at which the step began. */
  initialOffsetM: number;
  /** The next maneuver of a walk; equals the maneuver count after the last one. */
  maneuverIndex: number;
}

export type Deviation = 'offLeg' | 'wrongWay' | 'pastDropOff';

/** Times are milliseconds since the epoch. */
export interface GuidanceSession {
  optionId: string;
  stepIndex: number;
  state: 'active' | 'offRoute' | 'signalLost' | 'ended';
  /** When the last fix was received, or tracking last started if that is later. */
  lastFixAt: number;
  /** The latest fix; null before the first one and while the signal is lost. */
  fix: LocationFix | null;
  /** When a fix was last on the current leg; null if none was since tracking started. */
  lastOnLegAt: number | null;
  progress: LegProgress;
  deviation: Deviation | null;
  /** When the rider reached the drop-off of the step's `previousRide`. */
  alightedAt: number | null;
  /** True while the instruction to get off stays on screen. */
  isAlighting: boolean;
  /** Set by Previous. Suspends automatic advance near `origin`, the first position after it. */
  manualOverride: { origin: LatLng | null } | null;
}

export type GuidanceEvent =
  | { type: 'fix'; fix: LocationFix; nowMs: number }
  | { type: 'tick'; nowMs: number }
  | { type: 'trackingStart'; nowMs: number }
  | { type: 'next' }
  | { type: 'previous' };

export interface Guidance {
  itinerary: Itinerary;
  session: GuidanceSession;
}
