import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';

import type { TurnKind } from '../types';

/** Directions are measured over this length, so that a rounded corner reads as one turn. */
const BEARING_BASELINE_M = 30;

export const MAX_STRAIGHT_DEG = 30;
const MAX_SLIGHT_TURN_DEG = 55;
const MAX_TURN_DEG = 160;

/** Returns the bearing from the first of `points` to the point a baseline further along them. */
export function measureInitialBearingDeg(points: PlanarPoint[]): number {
  let deltaX = 0;
  let deltaY = 0;
  let remainingM = BEARING_BASELINE_M;
  for (let index = 1; index < points.length && remainingM > 0; index++) {
    const lengthM = measurePlanarDistanceM(points[index - 1], points[index]);
    const fraction = Math.min(1, remainingM / lengthM);
    deltaX += (points[index].x - points[index - 1].x) * fraction;
    deltaY += (points[index].y - points[index - 1].y) * fraction;
    remainingM -= lengthM;
  }
  return (Math.atan2(deltaX, deltaY) * 180) / Math.PI;
}

/** Classifies the change of direction between the end of `before` and the start of `after`. */
export function classifyTurn(before: PlanarPoint[], after: PlanarPoint[]): TurnKind {
  const backwardBearingDeg = measureInitialBearingDeg(before.slice().reverse());
  const clockwiseDeg = ((measureInitialBearingDeg(after) - backwardBearingDeg + 360) % 360) - 180;
  const magnitudeDeg = Math.abs(clockwiseDeg);
  if (magnitudeDeg <= MAX_STRAIGHT_DEG) return 'straight';
  if (magnitudeDeg <= MAX_SLIGHT_TURN_DEG) return clockwiseDeg > 0 ? 'slightRight' : 'slightLeft';
  if (magnitudeDeg <= MAX_TURN_DEG) return clockwiseDeg > 0 ? 'right' : 'left';
  return 'uTurn';
}
