import { createPath, createPoint } from '@test/fixtures/dataset';

import { createLineFeature, createPointFeature } from './geoJson';
import { resolveMapPress } from './mapPress';

const POINT = createPoint(0, 0);

function createRouteLine(routeId: string) {
  return createLineFeature(createPath([0, -100], [0, 100]), { routeId });
}

test('a press on empty ground selects nothing', () => {
  expect(resolveMapPress({ point: POINT, features: [] })).toBeNull();
});

test('a route that is reported from two tiles is selected once', () => {
  const features = ['7', '7', '18'].map(createRouteLine);

  expect(resolveMapPress({ point: POINT, features })).toMatchObject({ routeIds: ['7', '18'] });
});

test('a route code selects its own route and not the lines under it', () => {
  const features = [createRouteLine('7'), createPointFeature(POINT, { routeId: '18' })];

  expect(resolveMapPress({ point: POINT, features })).toMatchObject({ routeIds: ['18'] });
});

test('the nearer of two landmarks is selected, at its own position', () => {
  const features = [
    createPointFeature(createPoint(90, 0), { name: 'Far Market' }),
    createPointFeature(createPoint(30, 0), { name: 'Near Market' }),
  ];

  expect(resolveMapPress({ point: POINT, features })).toMatchObject({
    name: 'Near Market',
    point: createPoint(30, 0),
  });
});

test('a landmark labelled with a short name is selected under its full name', () => {
  const features = [createPointFeature(POINT, { name: 'NGC', fullName: 'Government Center' })];

  expect(resolveMapPress({ point: POINT, features })).toMatchObject({ name: 'Government Center' });
});
