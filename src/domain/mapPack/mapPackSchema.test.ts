import { createMapPack } from '@test/fixtures/mapPack';

import { mapPackSchema } from './mapPackSchema';

const PACK = createMapPack();

test('ignores fields that a later server adds', () => {
  expect(mapPackSchema.parse({ ...PACK, buildings: [] })).toEqual(PACK);
});

test('accepts the placeholder version and date of an unpublished pack', () => {
  const unpublishedPack = { ...PACK, version: 0, publishedAt: '0001-01-01' };
  expect(mapPackSchema.safeParse(unpublishedPack).success).toBe(true);
});

test.each([
  ['another schema version', { schemaVersion: 2 }],
  ['a missing edge column', { edges: { segmentCounts: [], startNodes: [] } }],
  ['an unknown road class', { streetGroups: [{ name: null, roadClass: 'canal', paths: [] }] }],
  ['a polygon without rings', { waterPolygons: [[]] }],
])('refuses %s', (_description, fields) => {
  expect(mapPackSchema.safeParse({ ...PACK, ...fields }).success).toBe(false);
});
