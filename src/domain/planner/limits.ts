/** The longest walk to the first ride, from the last ride, or for a whole trip on foot. */
export const MAX_ACCESS_WALK_M = 800;

/** The longest whole trip on foot that is offered where a ride would gain little over it. */
export const MAX_LONG_WALK_M = 1500;

export const MAX_TRANSFER_WALK_M = 400;

/** A shorter gap is within the accuracy of a route path, so it is not reported as a walk. */
export const MIN_WALK_M = 15;

export const MIN_RIDE_M = 300;

export const MAX_RIDE_COUNT = 3;

/** A jeep leaves its stand full, so within this distance of one a rider boards at the stand. */
export const STAND_RADIUS_M = 400;

/** The loop guard: the highest ratio of distance ridden to straight-line distance covered. */
export const MAX_DETOUR_RATIO = 2.5;

/** The recommended option and four alternatives. */
export const MAX_OPTION_COUNT = 5;

/** The endpoints of a trip must be further apart than this. */
export const MIN_ENDPOINT_DISTANCE_M = 50;

/** What the search adds to the limits of walks to and between stops. Refinement is exact. */
export interface WalkTolerance {
  accessM: number;
  transferM: number;
}

/** A route can be within a limit at a point between two stops that both exceed it. */
export const RELAXED_WALK_TOLERANCE: WalkTolerance = { accessM: 80, transferM: 30 };

/** The longest walk between two stops that the search measures. */
export const MAX_STOP_WALK_M = MAX_TRANSFER_WALK_M + RELAXED_WALK_TOLERANCE.transferM;
