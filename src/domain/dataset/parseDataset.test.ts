import { runToCompletion } from '@/domain/incrementalTask';
import bundledJson from '@assets/data/dataset.json';
import { createDataset } from '@test/fixtures/dataset';

import { parseDataset } from './parseDataset';

const { routes, fareRules, landmarks } = createDataset();

function parseWithFields(fields: object) {
  return runToCompletion(parseDataset({ ...createDataset(), ...fields }));
}

test('accepts the bundled dataset without losing a field', () => {
  expect(runToCompletion(parseDataset(bundledJson))).toEqual(bundledJson);
});

test.each([
  ['one vertex', { path: [[10.6, 122.9]] }, 'vertices'],
  ['swapped coordinates', { path: routes[0].path.map(([lat, lng]) => [lng, lat]) }, 'vertices'],
  ['coordinates as text', { path: routes[0].path.map((point) => point.map(String)) }, 'vertices'],
  ['a colour name', { color: 'red' }, 'color'],
  ['no vehicle kind', { vehicleKinds: [] }, 'vehicleKinds'],
  ['an area without an outline', { area: 'murcia' }, 'missing area "murcia"'],
  ['a vehicle kind without a fare rule', { fareZoneId: 'silay' }, 'no modern fare rule'],
  ['a terminal past its path', { terminals: [{ name: 'End', pathIndex: 2 }] }, 'path index 2'],
  ['a street past its path', { streets: [{ name: null, startIndex: 5 }] }, 'path index 5'],
])('rejects a route with %s', (_, routeFields, expectedMessage) => {
  expect(() => parseWithFields({ routes: [{ ...routes[0], ...routeFields }] })).toThrow(
    expectedMessage,
  );
});

test.each([
  ['no routes', { routes: [] }, 'routes'],
  ['a duplicate route id', { routes: [routes[0], routes[0]] }, 'Duplicate route id "12b"'],
  ['a duplicate fare rule', { fareRules: [...fareRules, fareRules[0]] }, 'Duplicate fare rule'],
  ['a negative fare', { fareRules: [{ ...fareRules[0], perKm: -1 }] }, 'perKm'],
  ['a landmark without a position', { landmarks: [{ ...landmarks[0], lat: undefined }] }, 'lat'],
])('rejects a dataset with %s', (_, fields, expectedMessage) => {
  expect(() => parseWithFields(fields)).toThrow(expectedMessage);
});
