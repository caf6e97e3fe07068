import { sumBy } from '@/domain/collections';
import { getRideLegs } from '@/domain/planner/tripOption';
import type { TripOption } from '@/domain/planner/types';
import type { Offset } from '@test/fixtures/mapPack';
import { findLowestSearchCost, type PlanarRoute } from '@test/planner/bruteForce';
import { createLoop, createOneWay, createTwoWay, planScenario } from '@test/planner/tinyNetwork';
import { createRandom, type Random } from '@test/simulation/random';

const NETWORK_COUNT = 120;
const ROUTE_COUNT = 5;
const JUNCTION_COORDINATES_M = [0, 610, 1300, 1850, 2600, 3170, 3900, 4560];
const ROUTE_FACTORIES = { oneway: createOneWay, bidirectional: createTwoWay, loop: createLoop };

/** Half of the routes follow the street grid, and so share streets; the others run diagonally. */
function generateRoute({ pickItem }: Random): PlanarRoute {
  const pickJunction = (): Offset => [
    pickItem(JUNCTION_COORDINATES_M),
    pickItem(JUNCTION_COORDINATES_M),
  ];
  const [start, end] = [pickJunction(), pickJunction()];
  return {
    offsets: [start, pickItem<Offset>([[start[0], end[1]], pickJunction()]), end],
    direction: pickItem(['oneway', 'bidirectional', 'loop'] as const),
    fareZoneId: pickItem(['city', 'city', 'silay']),
  };
}

function generatePin({ pickItem, pickNumber }: Random, { offsets }: PlanarRoute): Offset {
  const [eastM, northM] = pickItem(offsets);
  return [eastM + pickNumber(-500, 500), northM + pickNumber(-500, 500)];
}

function computeSearchCost(option: TripOption) {
  return option.score + sumBy(getRideLegs(option), (ride) => ride.distanceM) / 2000;
}

function compareOnNetwork(seed: number) {
  const random = createRandom(seed);
  const network = Array.from({ length: ROUTE_COUNT }, () => generateRoute(random));
  const [from, to] = [generatePin(random, network[0]), generatePin(random, network[1])];
  const routes = network.map(({ offsets, direction, fareZoneId }, index) => ({
    ...ROUTE_FACTORIES[direction](`R${index}`, ...offsets),
    fareZoneId,
  }));
  const { options } = planScenario({ routes, from, to });
  return {
    seed,
    rideCount: options.at(0)?.rides,
    plannerCost: Math.min(...options.map(computeSearchCost)),
    optimalCost: findLowestSearchCost(network, from, to),
  };
}

const comparisons = Array.from({ length: NETWORK_COUNT }, (_, seed) =>
  compareOnNetwork(seed),
).filter(({ optimalCost }) => optimalCost < Infinity);

test('the reference finds the cost of a trip that is worked out by formula', () => {
  const routes: PlanarRoute[] = [
    {
      offsets: [
        [0, 0],
        [6000, 0],
      ],
      direction: 'oneway',
      fareZoneId: 'city',
    },
    {
      offsets: [
        [6000, 200],
        [6000, 2200],
      ],
      direction: 'oneway',
      fareZoneId: 'silay',
    },
  ];

  expect(findLowestSearchCost(routes, [-100, 0], [6000, 2200])).toBeCloseTo(
    2 * 10 + (16.6 + 14) + 300 / 100 + 8 * 0.5,
    0,
  );
});

test('the generated networks need trips of one, two and three rides', () => {
  expect(comparisons.map(({ rideCount }) => rideCount)).toEqual(expect.arrayContaining([1, 2, 3]));
});

test('the planner is within 1.0 of the exhaustive search wherever that finds a trip', () => {
  expect(
    comparisons.filter(({ plannerCost, optimalCost }) => plannerCost > optimalCost + 1),
  ).toEqual([]);
});
