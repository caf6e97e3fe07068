import type { Ride } from '../ride';
import type { RideLeg } from '../types';

/** A vehicle that is boarded this close to a terminal is leaving it, not heading for it. */
const DEPARTURE_RADIUS_M = 100;

/** A ride that ends this soon after a terminal goes to it, not through it. */
const ARRIVAL_RADIUS_M = 300;

type RideTerminals = Pick<RideLeg, 'towardTerminalName' | 'viaTerminalNames'>;

export function findRideTerminals({ pattern, board, distanceM }: Ride): RideTerminals {
  const { terminals, vertices, isLoop, lengthM } = pattern.track;
  const terminalsAhead = terminals
    .map(({ name, pathIndex }) => {
      const deltaM = vertices[pathIndex].offsetM - board.offsetM;
      return { name, aheadM: isLoop ? (deltaM + lengthM) % lengthM : deltaM };
    })
    .filter(({ aheadM }) => aheadM >= DEPARTURE_RADIUS_M)
    .sort((a, b) => a.aheadM - b.aheadM);
  const passedTerminals = terminalsAhead.filter(
    ({ aheadM }) => aheadM < distanceM - ARRIVAL_RADIUS_M,
  );
  return {
    towardTerminalName: terminalsAhead[0]?.name ?? null,
    viaTerminalNames: [...new Set(passedTerminals.map(({ name }) => name))],
  };
}
