import type { LatLng } from '@/domain/geo/coordinates';
import type { LocationFix } from '@/domain/geo/locationFix';
import type { FeederLeg, Leg, RideLeg, TripOption, WalkLeg } from '@/domain/planner/types';

import type { FixFilter } from './fixFilter';
import type { PathMatch } from './matchPath';
import type { PathIndex } from './pathIndex';
import type { Position } from './position';

export interface StepBase {
  /** The index in `Itinerary.steps`. */
  index: number;
  legIndex: number;
  /** The distance from the start of the trip to the start of the leg. */
  tripOffsetM: number;
  path: PathIndex;
  /** The last ride before the step's leg; for the arrival, the trip's last ride. */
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

export interface FeederStep extends StepBase {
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
  /** Where the rider may be on the leg, likeliest first; empty beyond the off-route distance. */
  matches: PathMatch[];
  /** The distance along the leg from its start to the rider. */
  offsetM: number;
  /** The distance along the leg from the rider to its end. */
  remainingM: number;
  /** The lowest `offsetM` since the step began; Infinity before the first match. */
  minOffsetM: number;
  /** The lowest `remainingM` since the step began. */
  minRemainingM: number;
  /** The next maneuver of a walk; equals the maneuver count after the last one. */
  maneuverIndex: number;
  isDropOffNear: boolean;
}

/** The evidence on whether the rider got off a jeep. It lasts while they are on the jeep's route. */
export interface DropOff {
  ride: RideStep;
  /** When the rider reached the drop-off, on the filter's clock. */
  timeS: number;
  /** For how long the rider has stood or walked there. */
  stopDurationS: number;
}

/** The part of the trip in which the rider can be. */
export interface SearchRange {
  minStepIndex: number;
  maxTripOffsetM: number;
  /** False while the tracked step is a guess that the rider's movement has yet to confirm. */
  isStepConfirmed: boolean;
}

export type Deviation = 'offLeg' | 'wrongWay' | 'pastDropOff';

/** Times are milliseconds since the epoch. */
export interface GuidanceSession {
  optionId: string;
  state: 'active' | 'offRoute' | 'signalLost' | 'ended';
  /** The step on screen. Previous and Next change it, and never `trackedStepIndex`. */
  stepIndex: number;
  /** The first position after the rider chose a step by hand. */
  previewOrigin: LatLng | null;

  filter: FixFilter;
  /** The latest filtered fix; null before the first one and while the signal is lost. */
  fix: Position | null;
  /** When the last fix of any quality was received; null before the first one. */
  lastRawFixAt: number | null;
  /** When the last usable fix was received, or tracking last started if that is later. */
  lastFixAt: number;
  /** Why the state is `signalLost`: no fixes, or none that is usable. */
  signalProblem: 'lost' | 'weak' | null;
  /** True while a resumed session has yet to find the rider. */
  isLocating: boolean;

  /** The step that the rider is on. The fields below describe this step. */
  trackedStepIndex: number;
  progress: LegProgress;
  searchRange: SearchRange;
  deviation: Deviation | null;
  /** How far the jeep carried the rider during `wrongWay` or `pastDropOff`. */
  overrunM: number;
  dropOff: DropOff | null;
  /** When the instruction to get off was last given. */
  alightedAt: number | null;
  /** True while the instruction to get off stays on screen. */
  isAlighting: boolean;
}

export type GuidanceEvent =
  | { type: 'fix'; fix: LocationFix; nowMs: number }
  | { type: 'tick'; nowMs: number }
  | { type: 'trackingStart'; nowMs: number }
  | { type: 'next' }
  | { type: 'previous' }
  | { type: 'confirmTransfer' }
  | { type: 'showStep'; stepIndex: number };

export interface Guidance {
  itinerary: Itinerary;
  session: GuidanceSession;
}
