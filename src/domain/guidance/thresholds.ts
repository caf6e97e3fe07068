/** docs/guidance.md explains the thresholds. */

export const STEP_END_RADIUS_M = 40;
export const OFF_ROUTE_DISTANCE_M = 150;
export const SIGNAL_TIMEOUT_MS = 30_000;
export const GET_READY_DISTANCE_M = 300;

/** A fix within this distance of a path counts as on it. */
export const ON_PATH_DISTANCE_M = 50;

/** A less accurate fix only moves the position marker. */
export const MAX_TRACKING_ACCURACY_M = 70;

/** A less accurate fix raises no warning. */
export const MAX_WARNING_ACCURACY_M = 50;

/** Travelling this far backwards along a ride means that the vehicle is going the wrong way. */
export const MAX_REGRESSION_M = 150;

/** Faster than a brisk walk, and slower than a jeep in moving traffic. */
export const MIN_VEHICLE_SPEED_MPS = 3;
