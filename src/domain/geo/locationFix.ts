import type { LatLng } from './coordinates';

export interface LocationFix {
  point: LatLng;
  /** The radius of uncertainty. */
  accuracyM: number;
  /** The direction of travel, clockwise from north; null when stationary or unknown. */
  headingDeg: number | null;
  speedMps: number | null;
  timestampMs: number;
}
