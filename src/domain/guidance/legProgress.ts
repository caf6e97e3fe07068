import type { PathMatch } from './matchFix';
import { getActivity, getManeuvers } from './steps';
import { GET_READY_DISTANCE_M, MAX_REGRESSION_M } from './thresholds';
import type { LegProgress, Step } from './types';

/** A maneuver stays current until the rider is this far past it. */
const MANEUVER_EXIT_M = 15;

/** A passed maneuver becomes current again once the rider is this far before it. */
const MANEUVER_REENTRY_M = 50;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the distance along the leg of each of its maneuvers. */
export function getManeuverOffsetsM(step: Step): number[] {
  let endOffsetM = 0;
  return getManeuvers(step).map(({ distanceM }) => {
    endOffsetM += distanceM;
    return endOffsetM - distanceM;
  });
}

function countManeuversBefore(step: Step, offsetM: number): number {
  return getManeuverOffsetsM(step).filter((maneuverOffsetM) => maneuverOffsetM < offsetM).length;
}

export function updateProgress(step: Step, progress: LegProgress, match: PathMatch): LegProgress {
  const { remainingM, offsetM } = match;
  return {
    remainingM,
    minRemainingM: clamp(progress.minRemainingM, remainingM - MAX_REGRESSION_M, remainingM),
    initialOffsetM: progress.initialOffsetM,
    maneuverIndex: clamp(
      progress.maneuverIndex,
      countManeuversBefore(step, offsetM - MANEUVER_EXIT_M),
      countManeuversBefore(step, offsetM + MANEUVER_REENTRY_M),
    ),
  };
}

/** Returns the progress on entering `step` at `match`, or at its start if `match` is null. */
export function createProgress(step: Step, match: PathMatch | null): LegProgress {
  const progress = {
    remainingM: step.path.lengthM,
    minRemainingM: step.path.lengthM,
    initialOffsetM: match?.offsetM ?? 0,
    maneuverIndex: 0,
  };
  return match ? updateProgress(step, progress, match) : progress;
}

export function isDropOffNear(step: Step, progress: LegProgress): boolean {
  return getActivity(step) === 'riding' && progress.minRemainingM <= GET_READY_DISTANCE_M;
}
