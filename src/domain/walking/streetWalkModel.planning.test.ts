import type { LatLng } from '@/domain/geo/coordinates';
import { createPath, createRoute } from '@test/fixtures/dataset';
import { encodeRectangle, type Offset } from '@test/fixtures/mapPack';
import {
  createStreet,
  createWalkModel,
  formatPath,
  type MapFixture,
} from '@test/fixtures/streetWalks';
import { planScenario } from '@test/planner/tinyNetwork';

const NORTH_BANK_PATH = createPath([-3000, 100], [3000, 100]);

/** Two streets, 100 m apart, with a river between them. */
function createRiverMap(bridgeEastM: number): MapFixture {
  return {
    streets: [
      createStreet(`-3000,0 > ${bridgeEastM},0 > 3000,0`),
      createStreet(`-3000,100 > ${bridgeEastM},100 > 3000,100`),
      createStreet(`${bridgeEastM},0 > ${bridgeEastM},100`, { isBridge: true }),
    ],
    waterPolygons: [[encodeRectangle(-4000, 30, 4000, 70)]],
  };
}

function planOptions(map: MapFixture, paths: LatLng[][], from: Offset, to: Offset) {
  const routes = paths.map((path, index) => createRoute({ code: `R${index}`, path }));
  return planScenario({ routes, walkModel: createWalkModel(map), from, to }).options;
}

test('a route across a river is not boardable when the bridge is 1 km away', () => {
  expect(planOptions(createRiverMap(1000), [NORTH_BANK_PATH], [0, 0], [2900, 100])).toEqual([]);
});

test('a route across a river is boarded at the end of a near bridge', () => {
  const [option] = planOptions(createRiverMap(-330), [NORTH_BANK_PATH], [0, 0], [2900, 100]);
  expect(formatPath(option.legs[0].geometry)).toBe('0,0 > -330,0 > -330,100');
});

test.each([
  [100, 1],
  [200, 0],
])(
  'a transfer with a bridge %d m past both terminals gives %d options',
  (bridgeEastM, expectedCount) => {
    const paths = [createPath([0, -3000], [0, 0]), createPath([0, 100], [0, 3000])];
    const map = {
      streets: [
        createStreet(`0,-3000 > 0,0 > ${bridgeEastM},0 > ${bridgeEastM},100 > 0,100 > 0,3000`),
      ],
    };
    expect(planOptions(map, paths, [0, -2900], [0, 2900])).toHaveLength(expectedCount);
  },
);

test('a route that leaves the pack ends with a straight-line walk', () => {
  const map = { streets: [createStreet('0,-200 > 0,100 > 500,100')] };
  const [option] = planOptions(map, [NORTH_BANK_PATH], [0, -200], [2500, 400]);
  expect(option.legs).toMatchObject([
    { isStraightLine: false },
    { kind: 'ride' },
    { isStraightLine: true },
  ]);
});
