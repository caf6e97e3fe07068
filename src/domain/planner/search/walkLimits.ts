import { MAX_ACCESS_WALK_M, MAX_TRANSFER_WALK_M } from '../limits';
import { STOP_RADIUS_M } from '../network/stopRegistry';

/** Limits on walks to and between stops. Refinement enforces the exact limits afterwards. */
export interface WalkLimits {
  accessM: number;
  transferM: number;
}

/**
 * A route can be within the limit at a point between two stops that both exceed it. Transfers
 * get less slack, because their table grows with the square of the distance.
 */
export const RELAXED_WALK_LIMITS: WalkLimits = {
  accessM: MAX_ACCESS_WALK_M + 80,
  transferM: MAX_TRANSFER_WALK_M + 30,
};

/** A stop lies up to `STOP_RADIUS_M` from the routes that share it. */
export const STRICT_WALK_LIMITS: WalkLimits = {
  accessM: MAX_ACCESS_WALK_M - STOP_RADIUS_M,
  transferM: MAX_TRANSFER_WALK_M - STOP_RADIUS_M,
};
