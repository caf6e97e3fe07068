import type { Landmark } from '@/domain/dataset/types';
import { runToCompletion } from '@/domain/incrementalTask';
import { straightLineWalkModel } from '@/domain/walking/straightLineWalkModel';
import { createDataset, createLandmark, createPlace } from '@test/fixtures/dataset';
import { createOneWay, planScenario } from '@test/planner/tinyNetwork';

import { planTrips } from '../planTrips';
import { buildRouteIndex } from '../routeIndex';
import { getRideLegs } from '../tripOption';

const MINOR = { isMajor: false };

/** Rides 2 km north, then 2 km east. */
function listPassedLandmarks(landmarks: Landmark[]) {
  const routes = [createOneWay('A', [0, 0], [0, 2000], [2000, 2000])];
  const [option] = planScenario({ routes, landmarks, from: [0, 0], to: [2000, 2000] }).options;
  return getRideLegs(option)[0].passedLandmarks.map(({ name, offsetM }) => `${name} ${offsetM}`);
}

test('landmarks are listed in driving order, with their distance along the ride', () => {
  const landmarks = [createLandmark('Market', 500, 2040), createLandmark('Chapel', -30, 700)];

  expect(listPassedLandmarks(landmarks)).toEqual(['Chapel 700', 'Market 2500']);
});

test('of two landmarks that stand together, the better known is listed', () => {
  const landmarks = [createLandmark('Inn', 10, 700, MINOR), createLandmark('Market', 90, 800)];

  expect(listPassedLandmarks(landmarks)).toEqual(['Market 800']);
});

test.each([
  ['a minor landmark a block from the road', createLandmark('Inn', 100, 700, MINOR)],
  ['the centre of a subdivision', createLandmark('Homes', 20, 700, { category: 'subdivision' })],
  ['the landmark that names the drop-off', createLandmark('Market', 1800, 2040)],
])('%s is not listed', (_, landmark) => {
  expect(listPassedLandmarks([landmark])).toEqual([]);
});

test('a search looks up no name until one is read', () => {
  const index = runToCompletion(buildRouteIndex(createDataset(), straightLineWalkModel));
  const findMatches = jest.spyOn(index.landmarkIndex, 'findMatches');

  const { options } = planTrips(index, {
    from: createPlace('Libertad Market', -220, 0),
    to: createPlace('Capitol Park', -60, 4000),
    ridePreference: 'cheapest',
    avoidedRouteIds: [],
    travelDate: '2027-01-09',
    allowsDetour: false,
  });

  expect(findMatches).not.toHaveBeenCalled();
  expect(getRideLegs(options[0])[0].to.label).toBe('Capitol Park');
  expect(findMatches).toHaveBeenCalled();
});
