/**
 * Map matching. A ride may pass a point twice, and its interchangeable routes share streets, so the
 * nearest segment may be the wrong one. Every nearby pass is kept with the cost of the cheapest
 * sequence of matches that leads to it (the Viterbi algorithm). Costs are in metres.
 */
import { findMinBy } from '@/domain/collections';

import type { PathIndex, PathPass } from './pathIndex';
import { compareHeading, type Position, type RelativeDirection } from './position';
import { MAX_BACKTRACK_M, OFF_ROUTE_DISTANCE_M, ON_PATH_DISTANCE_M } from './thresholds';

/** A distance from the path up to this is noise, and costs nothing. */
const NOISE_DISTANCE_M = 40;

const REVERSED_COST_M = 50;

/** Bounds the evidence that a discarded pass needs to become the likeliest again. */
const MAX_COST_M = 400;

/** Where the paths coincide, the first one is the likeliest. */
const ALTERNATIVE_PATH_PENALTY_M = 120;

/** Within a gap in the fixes, the rider may well have travelled further than the direct distance. */
const GAP = { minDurationS: 12, skipCostRatio: 0.1 };

export interface PathMatch extends Omit<PathPass, 'bearingDeg'> {
  direction: RelativeDirection;
  /** How far the rider has moved backwards along this pass. */
  backtrackM: number;
  /** Relative to the cheapest match. */
  costM: number;
}

type PreviousMatch = Pick<PathMatch, 'offsetM' | 'backtrackM' | 'costM'>;

function computeTransitionCostM(from: PreviousMatch, to: PathPass, position: Position): number {
  const advanceM = to.offsetM - from.offsetM;
  if (advanceM < 0) return -advanceM;
  const skippedM = Math.max(0, advanceM - position.displacementM);
  return position.elapsedS < GAP.minDurationS ? skippedM : skippedM * GAP.skipCostRatio;
}

function matchPass(pass: PathPass, position: Position, previousMatches: PathMatch[]): PathMatch {
  const { pathIndex, offsetM, remainingM, distanceM } = pass;
  const origins: PreviousMatch[] = previousMatches.filter((match) => match.pathIndex === pathIndex);
  const entryCostM = previousMatches.length === 0 ? offsetM * GAP.skipCostRatio : MAX_COST_M;
  origins.push({ offsetM, backtrackM: 0, costM: entryCostM });
  const getCostM = (match: PreviousMatch): number =>
    match.costM + computeTransitionCostM(match, pass, position);
  const origin = findMinBy(origins, getCostM);

  const direction = compareHeading(position, pass.bearingDeg);
  const retreatM = Math.min(origin.offsetM - offsetM, position.displacementM);
  return {
    pathIndex,
    distanceM,
    offsetM,
    remainingM,
    direction,
    backtrackM: direction === 'along' ? 0 : Math.max(0, origin.backtrackM + retreatM),
    costM:
      getCostM(origin) +
      Math.max(0, distanceM - NOISE_DISTANCE_M - position.toleranceM) +
      (direction === 'against' ? REVERSED_COST_M : 0),
  };
}

function getRank({ costM, distanceM, pathIndex }: PathMatch): number {
  return costM + distanceM + (pathIndex > 0 ? ALTERNATIVE_PATH_PENALTY_M : 0);
}

/**
 * Returns the matches of `position` within the off-route distance of `path`, likeliest first.
 * Without `previousMatches`, an earlier pass is the likelier.
 */
export function matchPath(
  path: PathIndex,
  position: Position,
  previousMatches: PathMatch[] = [],
): PathMatch[] {
  const matches = path
    .findPasses(position.point, OFF_ROUTE_DISTANCE_M + position.toleranceM)
    .map((pass) => matchPass(pass, position, previousMatches));
  const minCostM = Math.min(...matches.map((match) => match.costM));
  for (const match of matches) match.costM = Math.min(match.costM - minCostM, MAX_COST_M);
  return matches.sort((a, b) => getRank(a) - getRank(b));
}

/** Checks whether the fixes so far leave `match` possible, although it may not be the likeliest. */
export function isPlausible(match: PathMatch): boolean {
  return match.costM < MAX_COST_M / 2;
}

export function isOnPath(
  match: PathMatch | undefined,
  position: Position,
  radiusM = ON_PATH_DISTANCE_M,
): boolean {
  return match !== undefined && match.distanceM <= radiusM + position.toleranceM;
}

/** Checks whether any of the paths of `path` passes within `radiusM` of `position`. */
export function isNearPath(
  path: PathIndex,
  position: Position,
  radiusM = ON_PATH_DISTANCE_M,
): boolean {
  return path.findPasses(position.point, radiusM + position.toleranceM).length > 0;
}

export function isBacktracking(match: PathMatch, position: Position): boolean {
  return match.backtrackM >= MAX_BACKTRACK_M + position.toleranceM;
}

/** Checks that nothing says that the rider travels in another direction than the path. */
export function mayFollowPath(match: PathMatch, position: Position): boolean {
  const isAligned = match.direction === 'along' || match.direction === 'unknown';
  return isAligned && !isBacktracking(match, position);
}
