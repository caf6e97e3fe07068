/** docs/guidance.md explains the thresholds. */

export const STEP_END_RADIUS_M = 40;
export const OFF_ROUTE_DISTANCE_M = 150;
export const SIGNAL_TIMEOUT_S = 30;
export const GET_READY_DISTANCE_M = 300;

/** A position within this distance of a path is on it. */
export const ON_PATH_DISTANCE_M = 50;

/** A vehicle this far from a path has left it. */
export const OFF_PATH_DISTANCE_M = 100;

/** A leg may pass beside its end long before it gets there: a loop, or a walk around a wall. */
export const FINAL_APPROACH_M = 150;

/** A position that projects this close to an end of a path is level with that end, or beyond it. */
export const LEVEL_DISTANCE_M = 20;

/** Travelling this far backwards along a ride means that the vehicle is going the wrong way. */
export const MAX_BACKTRACK_M = 150;

/** After this long without a position, the rider may have got off, walked and boarded again. */
export const LONG_GAP_S = 90;

/** Longer than a jeep or a tricycle usually stands in traffic. */
export const LONG_STOP_S = 45;

/** A jeep on the highway. */
export const MAX_SPEED_MPS = 25;

/** The screen labels a less accurate fix as weak, although guidance still follows it. */
export const WEAK_ACCURACY_M = 50;
