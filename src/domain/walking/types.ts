import type { CompassDirection } from '@/domain/geo/compass';

export type TurnKind =
  'depart' | 'straight' | 'slightLeft' | 'left' | 'slightRight' | 'right' | 'uTurn';

/** One turn-by-turn instruction: make `turn`, then walk `distanceM`. */
export interface WalkManeuver {
  turn: TurnKind;
  heading: CompassDirection;
  streetName: string | null;
  /** A landmark at the turn. */
  landmarkName: string | null;
  distanceM: number;
}
