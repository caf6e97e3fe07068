import type { CompassDirection, Side } from '@/domain/geo/compass';

export type TurnKind =
  'depart' | 'straight' | 'slightLeft' | 'left' | 'slightRight' | 'right' | 'uTurn';

/** Something in sight that gives a walk's first direction. */
export type DepartureReference =
  | { kind: 'toward' | 'awayFrom'; name: string }
  | { kind: 'facingRoad'; side: Side }
  | {
      kind:
        | 'towardRoad'
        | 'withVehicle'
        | 'againstVehicle'
        | 'nearSideStreet'
        | 'farSideStreet'
        | 'nearSide'
        | 'farSide';
    };

/** What becomes of the walker's road at a turn. */
export type RoadAhead = 'continues' | 'ends' | 'bends';

/** What identifies a turn where there is no street sign. */
export type TurnReference =
  /** `ordinal` is 2 at the second side street, on the turn's side, since the last instruction. */
  | { kind: 'sideStreet'; ordinal: number; roadAhead: RoadAhead }
  | { kind: 'joinRoad' | 'leaveRoad' };

/** One turn-by-turn instruction: make `turn`, then walk `distanceM`. */
export interface WalkManeuver {
  turn: TurnKind;
  heading: CompassDirection;
  streetName: string | null;
  /** A landmark at the turn. */
  landmarkName: string | null;
  reference: DepartureReference | TurnReference | null;
  distanceM: number;
}
