import { findMinBy } from '@/domain/collections';
import type { RouteLine } from '@/domain/dataset/types';
import { measurePlanarDistanceM } from '@/domain/geo/projection';

import type { Pattern } from '../network/types';
import type { Ride } from '../ride';
import type { RideLeg } from '../types';

/** A vehicle that is boarded this close to a terminal is leaving it, not heading for it. */
const DEPARTURE_RADIUS_M = 100;

/** A ride that ends this soon after a terminal goes to it, not through it. */
const ARRIVAL_RADIUS_M = 300;

const STAND_QUEUE_LENGTH_M = 30;

type RideTerminals = Pick<RideLeg, 'towardTerminalName' | 'viaTerminalNames'>;

interface NamedTerminal {
  name: string;
  /** The signboard's end that a jeep heading for this terminal is bound for. */
  signboardName: string | null;
  offsetM: number;
}

/** Returns ["Shopping", "Libertad"] for "Shopping - Libertad via La Salle". */
function listSignboardEnds({ signboard }: RouteLine): string[] {
  const ends = signboard.split(/ via /i)[0].split(/ [-–] /);
  return ends.length > 1 ? ends : [];
}

/** A signboard abbreviates: "Airport Subd." is the terminal "Airport Subdivision". */
function findMatchingEnd(ends: string[], terminalName: string): string | undefined {
  if (ends.includes(terminalName)) return terminalName;
  const matches = ends.filter((end) => end.split(' ')[0] === terminalName.split(' ')[0]);
  return matches.length === 1 ? matches[0] : undefined;
}

/** Returns what the signboard calls a terminal, or null if it does not mention that terminal. */
function findSignboardName(route: RouteLine, terminalName: string): string | null {
  const ends = listSignboardEnds(route);
  const matchingEnd = findMatchingEnd(ends, terminalName);
  if (matchingEnd) return matchingEnd;

  // The only terminal without a match stands for the only end without one.
  const matchedEnds = route.terminals.flatMap(({ name }) => findMatchingEnd(ends, name) ?? []);
  const unmatchedEnds = ends.filter((end) => !matchedEnds.includes(end));
  const isOnlyUnmatched = matchedEnds.length === route.terminals.length - 1;
  return isOnlyUnmatched && unmatchedEnds.length === 1 ? unmatchedEnds[0] : null;
}

const terminalsByPattern = new WeakMap<Pattern, NamedTerminal[]>();

/** Cached, because a search asks for the terminals of every ride that it offers. */
function getNamedTerminals(pattern: Pattern): NamedTerminal[] {
  const { route, track } = pattern;
  const terminals =
    terminalsByPattern.get(pattern) ??
    track.terminals.map(({ name, pathIndex }) => ({
      name: findMatchingEnd(listSignboardEnds(route), name) ?? name,
      signboardName: findSignboardName(route, name),
      offsetM: track.vertices[pathIndex].offsetM,
    }));
  terminalsByPattern.set(pattern, terminals);
  return terminals;
}

/**
 * "Toward" is the signboard's end that the longest part of the ride heads for. "Via" lists the
 * terminals that the ride passes through, which can include that end.
 */
export function findRideTerminals({ pattern, board, distanceM }: Ride): RideTerminals {
  const { isLoop, lengthM } = pattern.track;
  const terminalsAhead = getNamedTerminals(pattern)
    .map(({ name, signboardName, offsetM }) => {
      const deltaM = offsetM - board.offsetM;
      return { name, signboardName, aheadM: isLoop ? (deltaM + lengthM) % lengthM : deltaM };
    })
    .filter(({ aheadM }) => aheadM >= DEPARTURE_RADIUS_M)
    .sort((a, b) => a.aheadM - b.aheadM);
  if (terminalsAhead.length === 0) return { towardTerminalName: null, viaTerminalNames: [] };

  const endsAhead = terminalsAhead.filter(({ signboardName }) => signboardName !== null);
  const targets = endsAhead.length > 0 ? endsAhead : terminalsAhead;
  const rideParts = targets.map(({ name, signboardName, aheadM }, index) => ({
    name: signboardName ?? name,
    partM: Math.min(aheadM, distanceM) - (targets[index - 1]?.aheadM ?? 0),
  }));
  const passedTerminals = terminalsAhead.filter(
    ({ aheadM }) => aheadM < distanceM - ARRIVAL_RADIUS_M,
  );
  return {
    towardTerminalName: findMinBy(rideParts, ({ partM }) => -partM).name,
    viaTerminalNames: [...new Set(passedTerminals.map(({ name }) => name))],
  };
}

export function isBoardedAtStand({ pattern: { track }, board }: Ride): boolean {
  return track.terminals.some(
    ({ isStand, pathIndex }) =>
      isStand && measurePlanarDistanceM(track.vertices[pathIndex], board) <= STAND_QUEUE_LENGTH_M,
  );
}
