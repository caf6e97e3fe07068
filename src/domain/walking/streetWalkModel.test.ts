import * as fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { measurePathLengthM } from '@/domain/geo/distance';
import { createPoint } from '@test/fixtures/dataset';
import { encodeRectangle, type Offset } from '@test/fixtures/mapPack';
import {
  createStreet,
  createWalkRouter,
  findWalkBetweenPins,
  formatPath,
} from '@test/fixtures/streetWalks';

const CRESCENT = { streets: [createStreet('0,0 > 0,100 > 100,100 > 100,0')] };

test('a walk takes the shorter way round a block', () => {
  const streets = [createStreet('0,0 > 0,300 > 100,300 > 100,0'), createStreet('0,0 > 100,0')];
  const walk = findWalkBetweenPins({ streets }, [-10, 100], [110, 150]);
  expect(formatPath(walk?.geometry)).toBe('-10,100 > 0,100 > 0,0 > 100,0 > 100,150 > 110,150');
});

test('a walk within one edge follows its bends against the vertex order', () => {
  const walk = findWalkBetweenPins(CRESCENT, [100, 50], [0, 20]);
  expect(formatPath(walk?.geometry)).toBe('100,50 > 100,100 > 0,100 > 0,20');
});

test('a walk on a ring road passes through its only node', () => {
  const streets = [createStreet('0,0 > 0,200 > 200,200 > 200,0 > 0,0')];
  const walk = findWalkBetweenPins({ streets }, [0, 50], [50, 0]);
  expect(formatPath(walk?.geometry)).toBe('0,50 > 0,0 > 50,0');
});

test('findWalkFrom ends at the root', () => {
  const tree = createWalkRouter(CRESCENT).buildWalkTree(createPoint(0, 20), 800);
  expect(formatPath(tree.findWalkFrom(createPoint(50, 100))?.geometry)).toBe(
    '50,100 > 0,100 > 0,20',
  );
});

test.each([
  [310, true],
  [290, false],
])('a limit of %d m applies to the 300 m on the street', (maxDistanceM, isFound) => {
  const walk = createWalkRouter(CRESCENT).findWalk(
    createPoint(0, 0),
    createPoint(100, 0),
    maxDistanceM,
  );
  expect(walk !== null).toBe(isFound);
});

test('a stop off the centre line is at distance 0 from itself', () => {
  const router = createWalkRouter(CRESCENT, [[12, 50]]);
  expect(router.measureStopWalkM(0, 0, 400)).toBe(0);
});

describe('from any pin', () => {
  const LIMIT_M = 500;
  const STOPS: Offset[] = [
    [5, 40],
    [0, 180],
    [-8, 300],
    [150, 0],
    [300, 390],
    [420, 100],
    [900, 0],
  ];
  const router = createWalkRouter(
    {
      streets: [
        createStreet('0,0 > 0,100 > 0,400', { name: 'Main Street', roadClass: 'major' }),
        createStreet('0,0 > 300,0 > 300,150 > 150,120 > 0,100'),
        createStreet('0,400 > 150,300 > 300,400', { roadClass: 'footpath' }),
      ],
      waterPolygons: [[encodeRectangle(-2000, 200, 2000, 230)]],
    },
    STOPS,
  );
  const trees = fc
    .tuple(fc.integer({ min: -600, max: 1000 }), fc.integer({ min: -300, max: 700 }))
    .map((offset) => router.buildWalkTree(createPoint(...offset), LIMIT_M));
  const walks = fc
    .tuple(trees, fc.constantFrom(...STOPS))
    .map(([tree, stop]) => tree.findWalkTo(createPoint(...stop)))
    .filter((walk) => walk !== null);

  test('the distance to a nearby stop is the length of the walk to it', () => {
    fc.assert(
      fc.property(trees, fc.nat(STOPS.length - 1), ({ nearbyStops, findWalkTo }, stopIndex) => {
        const listedM = nearbyStops.distancesM[nearbyStops.stopIndexes.indexOf(stopIndex)];
        const walk = findWalkTo(createPoint(...STOPS[stopIndex]));
        expect(Math.abs((listedM ?? LIMIT_M) - (walk?.distanceM ?? LIMIT_M))).toBeLessThan(2);
      }),
    );
  });

  test('a walk is as long as its geometry', () => {
    fc.assert(
      fc.property(walks, ({ geometry, distanceM }) => {
        expect(measurePathLengthM(geometry)).toBeCloseTo(distanceM, 0);
      }),
    );
  });

  test('the maneuvers add up to a street walk', () => {
    const streetWalks = walks.filter((walk) => !walk.isStraightLine);
    fc.assert(
      fc.property(streetWalks, ({ getManeuvers, distanceM }) => {
        const totalM = sumBy(getManeuvers(), (maneuver) => maneuver.distanceM);
        expect(Math.abs(totalM - distanceM)).toBeLessThan(1);
      }),
    );
  });
});
