import { createPoint } from '@test/fixtures/dataset';
import type { Offset, StreetFixture } from '@test/fixtures/mapPack';
import { createStreet, createWalkRouter, formatPath } from '@test/fixtures/streetWalks';

const HIGHWAY = { name: 'Highway', roadClass: 'major' } as const;

function traceWalkToRoute(streets: StreetFixture[], pin: Offset, routePoint: Offset) {
  const tree = createWalkRouter({ streets }).buildWalkTree(createPoint(...pin), 800);
  return formatPath(tree.findWalkTo(createPoint(...routePoint))?.geometry);
}

test('a route on a divided road is reached from either carriageway', () => {
  const streets = [
    createStreet('0,0 > 0,300 > 10,320', HIGHWAY),
    createStreet('15,0 > 15,300 > 10,320', HIGHWAY),
  ];
  expect(traceWalkToRoute(streets, [0, 20], [15, 100])).toBe('0,20 > 0,100 > 15,100');
});

test('a route whose path strays over a car park is reached from the main road', () => {
  const streets = [
    createStreet('0,0 > 0,300', HIGHWAY),
    createStreet('0,300 > 10,300 > 10,80', { roadClass: 'service' }),
  ];
  expect(traceWalkToRoute(streets, [0, 20], [10, 100])).toBe('0,20 > 0,100 > 10,100');
});

test('a route is not reached from a parallel street behind a wall', () => {
  const streets = [createStreet('0,0 > 0,300', HIGHWAY), createStreet('0,300 > 20,300 > 20,0')];
  expect(traceWalkToRoute(streets, [20, 20], [0, 100])).toBe('20,20 > 20,300 > 0,300 > 0,100');
});

test('a route on an overpass is not reached from the street below', () => {
  const streets = [
    createStreet('0,0 > 0,200', { ...HIGHWAY, isBridge: true }),
    createStreet('-50,100 > 100,100 > 0,0'),
  ];
  expect(traceWalkToRoute(streets, [50, 100], [0, 105])).toBe('50,100 > 100,100 > 0,0 > 0,105');
});

test('a route on a flyover is reached along the side lane', () => {
  const streets = [
    createStreet('0,0 > 0,400', { ...HIGHWAY, isBridge: true }),
    createStreet('0,-100 > 0,0 > 10,30 > 10,370 > 0,400', { roadClass: 'secondary' }),
  ];
  expect(traceWalkToRoute(streets, [0, -100], [0, 200])).toBe(
    '0,-100 > 0,0 > 10,30 > 10,200 > 0,200',
  );
});

test('a route on a road that the pack lacks is reached from the nearest street', () => {
  expect(traceWalkToRoute([createStreet('0,0 > 0,500')], [0, 0], [100, 400])).toBe(
    '0,0 > 0,400 > 100,400',
  );
});

test('a stop far from a winding road joins it at one point, which bounds the index build', () => {
  const vertices = Array.from({ length: 100 }, (_, index): Offset => [(index % 2) * 5, index * 10]);
  const { streets } = createWalkRouter({ streets: [{ ...HIGHWAY, vertices }] }, [[300, 500]]);
  expect(streets?.stopTable.stops[0].anchors).toHaveLength(1);
});
