/**
 * An exhaustive search that shares no code with the planner. It tries every boarding, alighting and
 * transfer between samples 40 m apart, for every sequence of up to three routes.
 */
import type { RouteLine } from '@/domain/dataset/types';
import type { Offset } from '@test/fixtures/mapPack';

const SAMPLE_SPACING_M = 40;

/** Each limit is 5% tighter than the planner's, so that no optimum depends on the sampling. */
const MAX_ACCESS_WALK_M = 760;
const MAX_TRANSFER_WALK_M = 380;
const MIN_RIDE_M = 315;
const MAX_DETOUR_RATIO = 2.375;

/** The fixture dataset's rates. Each base fare covers 4 km. */
const RATES: Record<string, { baseFare: number; perKm: number }> = {
  'city traditional': { baseFare: 13, perKm: 1.8 },
  'city modern': { baseFare: 15, perKm: 2.2 },
  'silay traditional': { baseFare: 14, perKm: 2 },
};

export interface PlanarRoute extends Pick<RouteLine, 'direction' | 'fareZoneId'> {
  /** A loop's closing segment is implied. */
  offsets: Offset[];
}

interface Sample {
  point: Offset;
  offsetM: number;
}

/** The cheapest way found to stand at `point`. */
interface State {
  point: Offset;
  cost: number;
  rideM: number;
  firstBoarding: Offset | null;
}

export function computeExactFare(zoneId: string, vehicleKind: string, distanceM: number) {
  const { baseFare, perKm } = RATES[`${zoneId} ${vehicleKind}`];
  return baseFare + Math.max(0, distanceM / 1000 - 4) * perKm;
}

function measureM(from: Offset, to: Offset) {
  return ((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2) ** 0.5;
}

function samplePath(path: Offset[]): Sample[] {
  const samples = [{ point: path[0], offsetM: 0 }];
  for (const end of path.slice(1)) {
    const { point: start, offsetM } = samples[samples.length - 1];
    const stepCount = Math.ceil(measureM(start, end) / SAMPLE_SPACING_M);
    for (let step = 1; step <= stepCount; step++) {
      const interpolate = (axis: number) =>
        start[axis] + ((end[axis] - start[axis]) * step) / stepCount;
      const point: Offset = [interpolate(0), interpolate(1)];
      samples.push({ point, offsetM: offsetM + measureM(start, point) });
    }
  }
  return samples;
}

function listDirectedPaths({ direction, offsets }: PlanarRoute): Offset[][] {
  return {
    oneway: [offsets],
    loop: [[...offsets, offsets[0]]],
    bidirectional: [offsets, [...offsets].reverse()],
  }[direction];
}

function findCheapestState(states: State[]): State | undefined {
  return states.reduce((best, state) => (state.cost < best.cost ? state : best), states[0]);
}

function walkToPoint(states: State[], point: Offset, maxWalkM: number): State | undefined {
  return findCheapestState(
    states
      .filter((state) => measureM(state.point, point) <= maxWalkM)
      .map((state) => ({ ...state, cost: state.cost + measureM(state.point, point) / 100 })),
  );
}

/** Returns the cheapest arrival at each sample of `path`, after a walk from one of `states`. */
function ridePath(route: PlanarRoute, path: Offset[], states: State[], maxWalkM: number): State[] {
  const samples = samplePath(path);
  const lapM = route.direction === 'loop' ? samples[samples.length - 1].offsetM : 0;
  const arrivals: State[] = [];
  for (const board of samples) {
    const previous = walkToPoint(states, board.point, maxWalkM);
    if (!previous) continue;
    samples.forEach(({ point, offsetM }, index) => {
      const rideM = offsetM - board.offsetM + (offsetM < board.offsetM ? lapM : 0);
      if (rideM < MIN_RIDE_M || rideM > MAX_DETOUR_RATIO * measureM(board.point, point)) return;
      const fare = computeExactFare(route.fareZoneId, 'traditional', rideM);
      const cost = previous.cost + 10 + fare + rideM / 2000;
      if (arrivals[index] && arrivals[index].cost <= cost) return;
      const firstBoarding = previous.firstBoarding ?? board.point;
      arrivals[index] = { point, cost, rideM: previous.rideM + rideM, firstBoarding };
    });
  }
  return Object.values(arrivals);
}

/** Returns the cheapest trip of each sequence of `routes` that continues from `states`. */
function listTrips(routes: PlanarRoute[], states: State[], to: Offset, rideCount: number): State[] {
  if (rideCount === 3 || states.length === 0) return [];
  const maxWalkM = rideCount === 0 ? MAX_ACCESS_WALK_M : MAX_TRANSFER_WALK_M;
  return routes.flatMap((route) => {
    const arrivals = listDirectedPaths(route).flatMap((path) =>
      ridePath(route, path, states, maxWalkM),
    );
    const unusedRoutes = routes.filter((other) => other !== route);
    return listTrips(unusedRoutes, arrivals, to, rideCount + 1).concat(
      walkToPoint(arrivals, to, MAX_ACCESS_WALK_M) ?? [],
    );
  });
}

/** Returns the lowest search cost by traditional jeeps; infinite if there is no trip. */
export function findLowestSearchCost(routes: PlanarRoute[], from: Offset, to: Offset) {
  const origin: State = { point: from, cost: 0, rideM: 0, firstBoarding: null };
  const directTrips = listTrips(routes, [origin], to, 0).filter(
    ({ rideM, firstBoarding, point }) =>
      rideM <= MAX_DETOUR_RATIO * measureM(firstBoarding!, point),
  );
  return Math.min(...directTrips.map((trip) => trip.cost));
}
