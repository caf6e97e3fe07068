import type { Ride } from '../ride';
import type { RideLeg } from '../types';

/** A vehicle this close to a terminal is at it, neither heading for it nor riding through it. */
const TERMINAL_RADIUS_M = 100;

type RideTerminals = Pick<RideLeg, 'towardTerminalName' | 'viaTerminalNames'>;

export function findRideTerminals({ pattern, board, distanceM }: Ride): RideTerminals {
  const { terminals, vertices, isLoop, lengthM } = pattern.track;
  const terminalsAhead = terminals
    .map(({ name, pathIndex }) => {
      const deltaM = vertices[pathIndex].offsetM - board.offsetM - TERMINAL_RADIUS_M;
      const wrappedDeltaM = isLoop ? (deltaM + 2 * lengthM) % lengthM : deltaM;
      return { name, aheadM: wrappedDeltaM + TERMINAL_RADIUS_M };
    })
    .filter(({ aheadM }) => aheadM >= TERMINAL_RADIUS_M)
    .sort((a, b) => a.aheadM - b.aheadM);
  const passedTerminals = terminalsAhead.filter(
    ({ aheadM }) => aheadM < distanceM - TERMINAL_RADIUS_M,
  );
  return {
    towardTerminalName: terminalsAhead[0]?.name ?? null,
    viaTerminalNames: [...new Set(passedTerminals.map(({ name }) => name))],
  };
}
