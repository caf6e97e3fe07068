import type { Leg } from '@/domain/planner/types';
import { createLandmark, createPlace } from '@test/fixtures/dataset';
import { createRideLeg } from '@test/fixtures/guidedTrip';
import { createOneWay, planScenario } from '@test/planner/tinyNetwork';

import { createMarkerFeatures } from './markerFeatures';

const HOME = createPlace('Home', -100, 0);
const SCHOOL = createPlace('School', 700, 3000);
const RIDE = createRideLeg([0, 0], [0, 3000]);

function listValues(propertyName: string, legs: Leg[], { to = SCHOOL, isFaded = false } = {}) {
  const features = createMarkerFeatures(HOME, to, legs, () => isFaded);
  return features.map(({ properties }) => properties?.[propertyName] as unknown);
}

test('labels both stops of a ride and both endpoints', () => {
  expect(listValues('label', [RIDE])).toEqual(['Start', 'Capitol Park', 'Home', 'School']);
});

test('shows a name once', () => {
  const to = createPlace('Capitol Park', 50, 3000);

  expect(listValues('label', [RIDE], { to })).toEqual(['Start', 'Capitol Park', 'Home', '']);
});

test('does not repeat a stop’s short name in full at the endpoint', () => {
  const routes = [createOneWay('A', [0, 0], [0, 3000])];
  const landmarks = [createLandmark('School', 50, 3000, { shortName: 'NOHS' })];
  const [{ legs }] = planScenario({ routes, landmarks, from: [0, 0], to: [50, 3000] }).options;

  expect(listValues('label', legs).slice(1)).toEqual(['NOHS', 'Home', '']);
});

test('does not label the stops of a faded ride', () => {
  expect(listValues('label', [RIDE], { isFaded: true })).toEqual(['', '', 'Home', 'School']);
});

test('labels an endpoint at a higher zoom the closer it is to a stop', () => {
  expect(listValues('labelMinZoom', [RIDE])).toEqual([0, 0, 14, 12]);
});

test('labels the endpoints at every zoom when there is no ride', () => {
  expect(listValues('labelMinZoom', [])).toEqual([0, 0]);
});
