import type { Connection } from '@/domain/dataset/types';
import { createLandmark } from '@test/fixtures/dataset';
import type { Offset, StreetFixture } from '@test/fixtures/mapPack';
import { createStreet, createWalkModel, formatPath } from '@test/fixtures/streetWalks';
import {
  createTwoWay,
  listFeederTrips,
  planScenario,
  type Scenario,
} from '@test/planner/tinyNetwork';

import { getFeederLegs } from '../tripOption';

/** The route's highway, and a road that leaves it 1 km before the village's latitude. */
const STREETS = [
  createStreet('0,0 > 0,7000 > 0,8000 > 0,9000', { roadClass: 'major' }),
  createStreet('0,7000 > 2000,7000 > 2000,8000 > 2000,8100'),
];
const ROAD_TO_VILLAGE = '0,7000 > 2000,7000 > 2000,8000 > 2000,8100';

function createScenario(extraStreets: StreetFixture[], to: Offset = [2000, 8100]): Scenario {
  return {
    routes: [createTwoWay('A', [0, 0], [0, 9000])],
    walkModel: createWalkModel({ streets: [...STREETS, ...extraStreets] }),
    from: [0, 0],
    to,
  };
}

function getTricycleLeg(scenario: Scenario) {
  return getFeederLegs(planScenario(scenario).feederOptions[0])[0];
}

function traceTricycle(scenario: Scenario) {
  return formatPath(getTricycleLeg(scenario).geometry);
}

test('the change to a tricycle is chosen by road, not by the straight line', () => {
  expect(traceTricycle(createScenario([]))).toBe(ROAD_TO_VILLAGE);
});

test('the way back follows the same road', () => {
  expect(traceTricycle({ ...createScenario([]), from: [2000, 8100], to: [0, 0] })).toBe(
    '2000,8100 > 2000,8000 > 2000,7000 > 0,7000',
  );
});

test('a tricycle takes a shorter public road', () => {
  expect(traceTricycle(createScenario([createStreet('0,8000 > 2000,8000')]))).toBe(
    '0,8000 > 2000,8000 > 2000,8100',
  );
});

test.each<[string, Partial<StreetFixture>]>([
  ['footpath', { roadClass: 'footpath' }],
  ['farm track', { roadClass: 'service', isTrack: true }],
  ['private road', { isPrivate: true }],
])('a tricycle takes no shortcut along a %s', (_, fields) => {
  const shortcut = createStreet('0,8000 > 2000,8000', fields);
  expect(traceTricycle(createScenario([shortcut]))).toBe(ROAD_TO_VILLAGE);
});

test('a tricycle enters a private road to reach a pin on it', () => {
  const driveway = createStreet('2000,8100 > 2000,8600', { isPrivate: true });
  expect(traceTricycle(createScenario([driveway], [2000, 8500]))).toBe(
    `${ROAD_TO_VILLAGE} > 2000,8500`,
  );
});

test('the rider walks from where the road ends', () => {
  const footpath = createStreet('2000,8100 > 2000,8400 > 2200,8400', { roadClass: 'footpath' });
  const isolatedLane = createStreet('2200,8400 > 2300,8400');

  expect(listFeederTrips(createScenario([footpath, isolatedLane], [2250, 8400]))).toEqual([
    'A (0,0)→(0,7000) 7000 m ₱18.5 ~ tricycle (0,7000)→(2000,8100) 3100 m ~ walk 550 m',
  ]);
});

test('a pin with no mapped road within walking distance gets an estimate', () => {
  expect(getTricycleLeg(createScenario([], [5000, 9000])).isStraightLine).toBe(true);
});

test('a nearby pin on an isolated road is not reached by way of the distant jeep route', () => {
  const longRoad = createStreet('2000,8000 > 9000,8000', { roadClass: 'secondary' });
  const isolatedRoad = createStreet('9000,10000 > 9000,10200');
  const scenario: Scenario = {
    ...createScenario([longRoad, isolatedRoad], [9000, 10000]),
    from: [9000, 8000],
  };

  expect(listFeederTrips(scenario)).toEqual(['tricycle (9000,8000)→(9000,10000) 2600 m']);
});

test('a tricycle is not hired for a few steps between two walks', () => {
  const scenario: Scenario = { ...createScenario([], [3100, 8060]), from: [2000, 9200] };

  expect(listFeederTrips(scenario)).toEqual([expect.stringMatching(/^walk \d+ m$/)]);
});

test('a shuttle that stops short of its place is followed by one walk to the pin', () => {
  const place = createLandmark('Resort', 2000, 8300);
  const pickup = createLandmark('Depot', 0, 5000);
  const connections: Connection[] = [
    { id: 'shuttle', mode: 'shuttle', place, pickup, year: 2015, source: 'example.org' },
  ];

  expect(listFeederTrips({ ...createScenario([], [2100, 8400]), connections })).toContainEqual(
    expect.stringMatching(/shuttle \S+ \d+ m ~ walk 3\d\d m$/),
  );
});
