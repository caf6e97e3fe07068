import { encode } from '@mapbox/polyline';

import { createPath, createPoint } from '@test/fixtures/dataset';
import { createStreetMap, encodeRectangle, encodeStreets } from '@test/fixtures/mapPack';
import { createStreet, formatPath } from '@test/fixtures/streetWalks';

import type { MapPack } from './types';

const STREETS = encodeStreets([
  createStreet('0,0 > 0,500', { name: 'Main Street', roadClass: 'major' }),
  createStreet('0,0 > 300,0'),
]);

function replaceEdges(columns: Partial<MapPack['edges']>) {
  return { edges: { ...STREETS.edges, ...columns } };
}

test('decodes each street with its name and class', () => {
  const { streetCount, getStreet } = createStreetMap(STREETS);
  const streets = Array.from({ length: streetCount }, (_, index) => getStreet(index));
  expect(streets.map(({ name, roadClass, path }) => [name, roadClass, formatPath(path)])).toEqual([
    ['Main Street', 'major', '0,0 > 0,500'],
    [null, 'local', '0,0 > 300,0'],
  ]);
});

test('decodes polygons as closed rings', () => {
  const { parkPolygons } = createStreetMap({ parkPolygons: [[encodeRectangle(0, 0, 50, 20)]] });
  expect(formatPath(parkPolygons[0][0])).toBe('0,0 > 50,0 > 50,20 > 0,20 > 0,0');
});

test.each<[string, Partial<MapPack>, string]>([
  ['no streets', encodeStreets([]), 'has no streets'],
  ['a missing node', replaceEdges({ endNodes: [1, 3] }), 'refers to node 3'],
  ['a short node column', replaceEdges({ startNodes: [0] }), 'refers to node undefined'],
  [
    'an edge longer than its street',
    replaceEdges({ segmentCounts: [2, 1] }),
    'edge 0 does not fit',
  ],
  ['an empty edge', replaceEdges({ segmentCounts: [0, 2] }), 'edge 0 does not fit'],
  [
    'a street without edges',
    { ...replaceEdges({ segmentCounts: [1] }), nodeCount: 2 },
    'edge 1 does not fit',
  ],
  ['an edge without a street', replaceEdges({ segmentCounts: [1, 1, 1] }), 'has 3 edges'],
  ['a missing bridge', { gradeSeparatedEdges: [2] }, 'refers to edge 2'],
  ['an impossible node count', { nodeCount: 1e9 }, 'nodeCount 1000000000 exceeds'],
  ['a stray vertex', encodeStreets([createStreet('0,0 > 900000,900000')]), 'm long'],
  [
    'an open ring',
    { waterPolygons: [[encode(createPath([0, 0], [9, 0], [9, 9], [0, 9]))]] },
    'not closed',
  ],
])('refuses a pack with %s', (_description, fields, expectedMessage) => {
  expect(() => createStreetMap({ ...STREETS, ...fields })).toThrow(expectedMessage);
});

describe('findNearestStreet', () => {
  const { findNearestStreet } = createStreetMap(STREETS);

  test('measures to the nearest point between two vertices', () => {
    expect(findNearestStreet(createPoint(30, 260), 50)?.distanceM).toBeCloseTo(30, 0);
  });

  test('finds nothing beyond maxDistanceM', () => {
    expect(findNearestStreet(createPoint(60, 260), 50)).toBeNull();
  });

  test('skips a nearer street that is not eligible', () => {
    const street = findNearestStreet(createPoint(40, 5), 50, ({ name }) => name !== null);
    expect(street?.name).toBe('Main Street');
  });
});
