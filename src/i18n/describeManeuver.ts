import type { WalkManeuver } from '@/domain/walking/types';

import type { Translate } from './translate';

/** A walker loses count beyond these. */
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

function describeHeading(t: Translate, { heading }: WalkManeuver): string {
  return t(`steps.heading.${heading}`);
}

function describePlainTurn(t: Translate, maneuver: WalkManeuver): string {
  return t(`maneuvers.turn.${maneuver.turn}`, { heading: describeHeading(t, maneuver) });
}

function describeCountedTurn(t: Translate, maneuver: WalkManeuver, ordinal: number): string {
  const { turn } = maneuver;
  const ordinalKey = ORDINALS.at(ordinal - 1);
  if (!ordinalKey || turn === 'depart' || turn === 'straight' || turn === 'uTurn') {
    return describePlainTurn(t, maneuver);
  }
  return t(`maneuvers.countedTurn.${turn}`, { ordinal: t(`maneuvers.ordinal.${ordinalKey}`) });
}

/** Returns the instruction without its street. A landmark at the turn makes a count needless. */
function describeAction(t: Translate, maneuver: WalkManeuver): string {
  const { landmarkName: landmark, streetName, reference } = maneuver;
  const turn = describePlainTurn(t, maneuver);
  if (landmark) return t('maneuvers.at', { turn, landmark });
  if (!reference) return turn;

  switch (reference.kind) {
    case 'toward':
    case 'awayFrom':
      return t(`maneuvers.depart.${reference.kind}`, { name: reference.name });
    case 'facingRoad':
      return t('maneuvers.depart.facingRoad', { side: t(`maneuvers.side.${reference.side}`) });
    case 'towardRoad':
    case 'withVehicle':
    case 'againstVehicle':
    case 'nearSideStreet':
    case 'farSideStreet':
    case 'nearSide':
    case 'farSide':
      return t(`maneuvers.depart.${reference.kind}`, { heading: describeHeading(t, maneuver) });
    case 'sideStreet': {
      const countedTurn = describeCountedTurn(t, maneuver, reference.ordinal);
      const isFork = maneuver.turn === 'slightLeft' || maneuver.turn === 'slightRight';
      if (streetName || isFork || reference.roadAhead === 'continues') return countedTurn;
      return t(`maneuvers.roadAhead.${reference.roadAhead}`, { turn: countedTurn });
    }
    case 'joinRoad':
    case 'leaveRoad':
      return streetName ? turn : t(`maneuvers.${reference.kind}`, { turn });
  }
}

/** Returns a sentence such as "Take the second left onto Lacson Street". */
export function describeManeuver(t: Translate, maneuver: WalkManeuver): string {
  const turn = describeAction(t, maneuver);
  const street = maneuver.streetName;
  if (!street) return turn;
  return t(maneuver.turn === 'depart' ? 'maneuvers.along' : 'maneuvers.onto', { turn, street });
}
