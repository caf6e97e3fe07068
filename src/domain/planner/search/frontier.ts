import type { RouteLine } from '@/domain/dataset/types';

import { MAX_STOP_WALK_M, MAX_TRANSFER_WALK_M } from '../limits';
import { SAMPLE_SPACING_M } from '../network/buildTracks';
import { CELL_SIZE_M } from '../network/stops';
import type { PatternStop } from '../network/types';
import type { Query } from '../query';
import type { RouteIndex } from '../routeIndex';
import { createCosts, findMinCost, lowerCosts } from './lowerBounds';
import { enforceLoopGuard, passesLoopGuard, scanPattern, type ScanBounds } from './scanPattern';
import type { Boarding, Frontier, PatternScan, SearchDirection, SearchRide } from './types';

/** A ride that ends at a stop, from which a transfer walk can start. */
interface Arrival {
  ride: SearchRide;
  /** Includes the stop's transfer penalty. */
  cost: number;
  x: number;
  y: number;
}

/** Returns the stops that are at most `walkSlackM` further from an endpoint than its nearest. */
export function createAccessFrontier(
  query: Query,
  direction: SearchDirection,
  walkSlackM: number,
): Frontier {
  const { stops, cells, patterns } = query.index;
  const { walkCostPerM, walkTolerance } = query;
  const endpoint = direction > 0 ? query.from : query.to;
  const maxWalkM = Math.min(
    endpoint.shortestWalkM + walkSlackM,
    endpoint.maxWalkM + walkTolerance.accessM,
  );
  const stopCosts = createCosts(stops.length);
  const cellCosts = createCosts(cells.length);
  const patternCosts = createCosts(patterns.length);
  const { stopIndexes, distancesM } = endpoint.walkTree.nearbyStops;
  stopIndexes.forEach((stopIndex, nearbyIndex) => {
    if (distancesM[nearbyIndex] > maxWalkM) return;
    const cost = distancesM[nearbyIndex] * walkCostPerM;
    const { cellIndex, patternStops } = stops[stopIndex];
    stopCosts[stopIndex] = cost;
    if (cost < cellCosts[cellIndex]) cellCosts[cellIndex] = cost;
    for (let index = 0; index < patternStops.length; index++) {
      const { patternIndex } = patternStops[index];
      if (cost < patternCosts[patternIndex]) patternCosts[patternIndex] = cost;
    }
  });

  function findBoarding(stop: PatternStop, maxCost: number): Boarding | null {
    const cost = stopCosts[stop.stopIndex];
    return cost < maxCost ? { stop, cost, walkM: cost / walkCostPerM, previous: undefined } : null;
  }

  const costs = { stopCosts, cellCosts, patternCosts };
  return { endpoint, direction, rideCount: 0, scans: [], ...costs, findBoarding };
}

/**
 * Returns the two cheapest rides to each stop whose routes differ. A trip never uses a route twice,
 * so the runner-up connects to the route of the best.
 */
function selectBestRides(
  scans: PatternScan[],
  bounds: ScanBounds,
  stopCount: number,
): SearchRide[] {
  const stopIndexes: number[] = [];
  const bestRides = new Array<SearchRide | undefined>(stopCount);
  const runnerUpRides = new Array<SearchRide | undefined>(stopCount);
  const runnerUpCosts = createCosts(stopCount);

  function getMaxCost({ end: { stopIndex }, route }: SearchRide): number {
    const best = bestRides[stopIndex];
    return best?.route === route ? best.cost : runnerUpCosts[stopIndex];
  }

  function insertRide(ride: SearchRide): void {
    const { stopIndex } = ride.end;
    const best = bestRides[stopIndex];
    if (!best || ride.cost < best.cost) bestRides[stopIndex] = ride;
    if (!best) {
      stopIndexes.push(stopIndex);
    } else if (best.route !== ride.route) {
      const runnerUp = ride.cost < best.cost ? best : ride;
      runnerUpRides[stopIndex] = runnerUp;
      runnerUpCosts[stopIndex] = runnerUp.cost;
    }
  }

  // Allowed rides are inserted first, so that most deferred rides skip `enforceLoopGuard`.
  const deferredRides: SearchRide[] = [];
  for (const scan of scans) {
    scanPattern(scan, { ...bounds, maxStopCosts: runnerUpCosts }).forEach((ride) => {
      if (ride.cost >= getMaxCost(ride)) return;
      if (passesLoopGuard(ride)) insertRide(ride);
      else deferredRides.push(ride);
    });
  }
  deferredRides.forEach((ride) => {
    const maxCost = getMaxCost(ride);
    const allowedRide = ride.cost < maxCost && enforceLoopGuard(ride, maxCost);
    if (allowedRide) insertRide(allowedRide);
  });
  return stopIndexes
    .map((stopIndex) => bestRides[stopIndex])
    .concat(stopIndexes.map((stopIndex) => runnerUpRides[stopIndex]))
    .filter((ride) => ride !== undefined);
}

/** Returns the arrivals in each cell, cheapest first, and the frontier's cost tables. */
function indexArrivals(
  { stops, cells, patterns, getTransferPenalty }: RouteIndex,
  rides: SearchRide[],
): { arrivalsByCell: (Arrival[] | undefined)[] } & Pick<
  Frontier,
  'stopCosts' | 'cellCosts' | 'patternCosts'
> {
  const arrivalsByCell = new Array<Arrival[]>(cells.length);
  const stopCosts = createCosts(stops.length);
  rides.forEach((ride) => {
    const { stopIndex } = ride.end;
    const { x, y, cellIndex } = stops[stopIndex];
    const cost = ride.cost + getTransferPenalty(stopIndex);
    if (cost < stopCosts[stopIndex]) stopCosts[stopIndex] = cost;
    (arrivalsByCell[cellIndex] ??= []).push({ ride, cost, x, y });
  });

  const cellCosts = createCosts(cells.length);
  arrivalsByCell.forEach((arrivals, cellIndex) => {
    const { cost } = arrivals.sort((a, b) => a.cost - b.cost)[0];
    lowerCosts(cellCosts, cells[cellIndex].neighborIndexes, cost);
  });

  const patternCosts = patterns.map((pattern) => findMinCost(cellCosts, pattern.cellIndexes));
  return { arrivalsByCell, stopCosts, cellCosts, patternCosts };
}

function repeatsRoute(ride: SearchRide, route: RouteLine, otherRoute?: RouteLine): boolean {
  return ride.route === route || ride.route === otherRoute || ride.start.previous?.route === route;
}

/**
 * Returns the frontier after a ride of `scans` and a transfer walk. A walk is measured only
 * when its straight line could win, so the index needs no table of transfers.
 */
export function createTransferFrontier(
  { index, from, to, walkCostPerM, walkTolerance, maxTotalWalkM }: Query,
  { endpoint, direction, rideCount }: Frontier,
  scans: PatternScan[],
  bounds: ScanBounds,
): Frontier {
  const { stops, cells, walkRouter } = index;
  const maxWalkM = Math.min(
    MAX_TRANSFER_WALK_M + walkTolerance.transferM,
    maxTotalWalkM - from.shortestWalkM - to.shortestWalkM + SAMPLE_SPACING_M,
  );
  const bestRides = selectBestRides(scans, bounds, stops.length);
  const { arrivalsByCell, ...costs } = indexArrivals(index, bestRides);

  function findBoarding(
    stop: PatternStop,
    maxCost: number,
    route: RouteLine,
    otherRoute?: RouteLine,
  ): Boarding | null {
    const { x, y } = stops[stop.stopIndex];
    const { neighborIndexes } = cells[stop.cellIndex];
    let best: Boarding | null = null;
    let bestCost = maxCost;
    for (let neighbor = 0; neighbor < neighborIndexes.length; neighbor++) {
      const arrivals = arrivalsByCell[neighborIndexes[neighbor]];
      if (!arrivals || arrivals[0].cost >= bestCost) continue;
      const cell = cells[neighborIndexes[neighbor]];
      const cellGapM = Math.max(Math.abs(cell.x - x), Math.abs(cell.y - y)) - CELL_SIZE_M / 2;
      if (cellGapM > maxWalkM) continue;
      const minWalkCost = cellGapM > 0 ? cellGapM * walkCostPerM : 0;
      for (let arrivalIndex = 0; arrivalIndex < arrivals.length; arrivalIndex++) {
        const arrival = arrivals[arrivalIndex];
        if (arrival.cost + minWalkCost >= bestCost) break;
        const deltaX = arrival.x - x;
        const deltaY = arrival.y - y;
        const squaredDistance = deltaX * deltaX + deltaY * deltaY;
        if (squaredDistance > maxWalkM * maxWalkM) continue;
        const breakEvenM = (bestCost - arrival.cost) / walkCostPerM;
        if (squaredDistance >= breakEvenM * breakEvenM) continue;

        const { ride } = arrival;
        if (repeatsRoute(ride, route, otherRoute)) continue;
        const walkM = walkRouter.measureStopWalkM(
          ride.end.stopIndex,
          stop.stopIndex,
          MAX_STOP_WALK_M,
        );
        if (walkM > maxWalkM || walkM >= breakEvenM) continue;
        bestCost = arrival.cost + walkM * walkCostPerM;
        best = { stop, cost: bestCost, walkM, previous: ride };
      }
    }
    return best;
  }

  return { endpoint, direction, rideCount: rideCount + 1, scans, ...costs, findBoarding };
}
