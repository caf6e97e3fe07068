import { ROAD_DETOUR_RATIO } from '@/domain/planner/feeder/drives';

import { isOnPath, matchPath, type PathMatch } from './matchPath';
import type { Position } from './position';
import { getManeuvers, measureDistanceToEndM } from './steps';
import { GET_READY_DISTANCE_M } from './thresholds';
import type { FeederStep, LegProgress, Step } from './types';

/** A maneuver stays current until the rider is this far past it. */
const MANEUVER_EXIT_M = 15;

/** A passed maneuver becomes current again once the rider is this far before it. */
const MANEUVER_REENTRY_M = 50;

/** A get-ready alert was premature if the drop-off is this far again, and it will be repeated. */
const GET_READY_RESET_M = 600;

type LegPosition = Pick<LegProgress, 'offsetM' | 'remainingM'>;

/** Returns the distance along the leg of each of its maneuvers. */
export function getManeuverOffsetsM(step: Step): number[] {
  let endOffsetM = 0;
  return getManeuvers(step).map(({ distanceM }) => {
    endOffsetM += distanceM;
    return endOffsetM - distanceM;
  });
}

function findManeuverIndex(
  step: Step,
  currentIndex: number,
  offsetM: number,
  { toleranceM }: Position,
): number {
  const maneuverOffsetsM = getManeuverOffsetsM(step);
  const countBefore = (limitM: number): number =>
    maneuverOffsetsM.filter((maneuverOffsetM) => maneuverOffsetM < limitM).length;
  const minIndex = countBefore(offsetM - MANEUVER_EXIT_M);
  const maxIndex = countBefore(offsetM + MANEUVER_REENTRY_M + toleranceM);
  return Math.min(Math.max(currentIndex, minIndex), maxIndex);
}

/** A driver may take any road, so away from the planned one the distance is an estimate. */
function estimateFeederPosition(
  step: FeederStep,
  match: PathMatch | undefined,
  position: Position,
): LegPosition {
  if (match && isOnPath(match, position) && !step.leg.isStraightLine) return match;
  const remainingM = measureDistanceToEndM(step, position) * ROAD_DETOUR_RATIO;
  return { remainingM, offsetM: Math.max(0, step.leg.distanceM - remainingM) };
}

function findLegPosition(
  step: Step,
  match: PathMatch | undefined,
  position: Position,
): LegPosition | undefined {
  switch (step.kind) {
    case 'feeder':
      return estimateFeederPosition(step, match, position);
    case 'walk':
    case 'wait':
    case 'ride':
    case 'arrival':
      return match;
  }
}

/** A shared vehicle stops only when the rider calls. A hired tricycle stops by itself. */
function isSharedVehicle(step: Step): boolean {
  switch (step.kind) {
    case 'ride':
      return true;
    case 'feeder':
      return step.leg.mode === 'shuttle';
    case 'walk':
    case 'wait':
    case 'arrival':
      return false;
  }
}

/** Returns the progress of a rider who has not been seen on `step`. */
export function createProgress({ leg }: Step): LegProgress {
  return {
    matches: [],
    offsetM: 0,
    remainingM: leg.distanceM,
    minOffsetM: Infinity,
    minRemainingM: leg.distanceM,
    maneuverIndex: 0,
    isDropOffNear: false,
  };
}

/** Returns the progress at `matches`, the matches of `position` on the path of `step`. */
export function applyMatches(
  step: Step,
  progress: LegProgress,
  position: Position,
  matches: PathMatch[],
): LegProgress {
  const legPosition = findLegPosition(step, matches[0], position);
  if (!legPosition) return { ...progress, matches };

  const { offsetM, remainingM } = legPosition;
  const nearDistanceM = progress.isDropOffNear ? GET_READY_RESET_M : GET_READY_DISTANCE_M;
  return {
    matches,
    offsetM,
    remainingM,
    minOffsetM: Math.min(progress.minOffsetM, offsetM),
    minRemainingM: Math.min(progress.minRemainingM, remainingM),
    maneuverIndex: findManeuverIndex(step, progress.maneuverIndex, offsetM, position),
    isDropOffNear: isSharedVehicle(step) && remainingM <= nearDistanceM,
  };
}

export function updateProgress(step: Step, progress: LegProgress, position: Position): LegProgress {
  return applyMatches(step, progress, position, matchPath(step.path, position, progress.matches));
}

/** Returns how far along the leg the rider has moved since the step began. */
export function measureTravelledM({ offsetM, minOffsetM }: LegProgress): number {
  return Math.max(0, offsetM - minOffsetM);
}
