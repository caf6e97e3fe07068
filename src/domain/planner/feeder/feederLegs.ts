import type { Connection, Landmark } from '@/domain/dataset/types';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureBearingDeg, measureDistanceM } from '@/domain/geo/distance';
import { getShortName } from '@/domain/places/landmarkIndex';
import { findStraightLineWalk } from '@/domain/walking/straightLineWalkModel';

import { estimateRideDurationMin } from '../duration';
import { MIN_WALK_M } from '../limits';
import { buildWalkLeg } from '../options/buildOption';
import { buildRoadWaypoint } from '../options/waypoints';
import type { RouteIndex } from '../routeIndex';
import type { FeederLeg, Leg, PickupHint, WalkLeg, Waypoint } from '../types';
import { measureDriveM, type Drive } from './drives';

/** Further out than this, a rider cannot count on finding a tricycle for the way back. */
const RETURN_ARRANGEMENT_DISTANCE_M = 8000;

/** A shorter drive is walked. */
const MIN_TRICYCLE_M = 150;
const MAX_STAND_DISTANCE_M = 300;
const MAX_WAITING_PLACE_DISTANCE_M = 200;

/** A drivers' association is a "TODA". */
const STAND_NAME_PATTERN = /tricycle|traysikel|trike|trisikad|pedicab|toda\b/i;

/** A mapped path between a road and a pin is used up to this multiple of the straight line. */
const MAX_APPROACH_DETOUR_RATIO = 2;

export type LegEnds = Pick<FeederLeg, 'from' | 'to' | 'purpose'>;

function isTricycleStand({ category, name }: Landmark): boolean {
  return category === 'terminal' && STAND_NAME_PATTERN.test(name);
}

function isLikelyWaitingPlace({ category, name }: Landmark): boolean {
  return ['market', 'terminal', 'mall'].includes(category) || /barangay hall/i.test(name);
}

function findPickupHint(index: RouteIndex, point: LatLng): PickupHint {
  const { landmarkIndex } = index.walkRouter.streets?.context ?? index;
  const matches = landmarkIndex.findMatches(point, MAX_STAND_DISTANCE_M);
  const stand = matches.find(({ landmark }) => isTricycleStand(landmark));
  const match =
    stand ??
    matches.find(
      ({ landmark, distanceM }) =>
        distanceM <= MAX_WAITING_PLACE_DISTANCE_M && isLikelyWaitingPlace(landmark),
    );
  if (!match) return { kind: 'roadside' };
  return {
    kind: stand ? 'stand' : 'landmark',
    name: getShortName(match.landmark),
    distanceM: Math.round(match.distanceM),
  };
}

/** Returns the walk between a vehicle and a pin that it cannot reach; none if that is negligible. */
function buildApproachLegs(
  { walkRouter }: RouteIndex,
  from: Waypoint,
  to: Waypoint,
  purpose: WalkLeg['purpose'],
): WalkLeg[] {
  const [start, end] = [toLatLng(from), toLatLng(to)];
  const gapM = measureDistanceM(start, end);
  if (gapM < MIN_WALK_M) return [];
  const walk =
    walkRouter.findDirectWalk(start, end, gapM * MAX_APPROACH_DETOUR_RATIO) ??
    findStraightLineWalk(start, end, Infinity);
  return walk ? [buildWalkLeg(walk, { from, to, purpose })] : [];
}

/** Returns `waypoint` if the drive reaches it, else the point at which the drive stops short. */
function resolveDriveEnd(
  index: RouteIndex,
  waypoint: Waypoint,
  [end, next = end]: LatLng[],
): Waypoint {
  if (measureDistanceM(toLatLng(waypoint), end) < MIN_WALK_M) return waypoint;
  return buildRoadWaypoint(index, end, measureBearingDeg(end, next));
}

export function buildFeederLeg(
  index: RouteIndex,
  drive: Drive,
  ends: LegEnds,
  connection: Connection | null,
): FeederLeg {
  const { geometry, isStraightLine } = drive;
  const { purpose } = ends;
  const mode = connection?.mode ?? 'tricycle';
  const from = resolveDriveEnd(index, ends.from, geometry);
  const to = resolveDriveEnd(index, ends.to, geometry.slice(-2).reverse());
  const distanceM = Math.round(measureDriveM(drive));
  return {
    kind: 'feeder',
    mode,
    purpose,
    from,
    to,
    distanceM,
    durationMin: estimateRideDurationMin(distanceM),
    geometry,
    isStraightLine,
    connection,
    pickupHint: connection ? { kind: 'connection' } : findPickupHint(index, geometry[0]),
    needsReturnArrangement:
      mode === 'tricycle' && purpose !== 'access' && distanceM > RETURN_ARRANGEMENT_DISTANCE_M,
  };
}

/** Returns `leg` with a walk at each end that stops short of `from` or `to`. */
export function addApproachLegs(index: RouteIndex, leg: FeederLeg, [from, to]: Waypoint[]): Leg[] {
  return [
    ...buildApproachLegs(index, from, leg.from, 'access'),
    leg,
    ...buildApproachLegs(index, leg.to, to, 'egress'),
  ];
}

export function buildTricycleLegs(index: RouteIndex, drive: Drive, ends: LegEnds): Leg[] {
  const { from, to, purpose } = ends;
  if (measureDriveM(drive) < MIN_TRICYCLE_M) return buildApproachLegs(index, from, to, purpose);
  return addApproachLegs(index, buildFeederLeg(index, drive, ends, null), [from, to]);
}
