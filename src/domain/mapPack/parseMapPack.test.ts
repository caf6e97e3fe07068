import { runToCompletion } from '@/domain/incrementalTask';
import { createMapPack } from '@test/fixtures/mapPack';

import { parseMapPack } from './parseMapPack';

const PACK = createMapPack();

function parseWithFields(fields: object) {
  return runToCompletion(parseMapPack({ ...PACK, ...fields }));
}

test('ignores fields that a later server adds', () => {
  expect(parseWithFields({ buildings: [] })).toEqual(PACK);
});

test('accepts the placeholder version and date of an unpublished pack', () => {
  expect(parseWithFields({ version: 0, publishedAt: '0001-01-01' }).version).toBe(0);
});

test.each([
  ['another schema version', { schemaVersion: 2 }],
  ['a missing edge column', { edges: { segmentCounts: [], startNodes: [] } }],
  ['an unknown road class', { streetGroups: [{ name: null, roadClass: 'canal', paths: [] }] }],
  ['a polygon without rings', { waterPolygons: [[]] }],
])('refuses %s', (_description, fields) => {
  expect(() => parseWithFields(fields)).toThrow();
});
