import type { Landmark } from '@/domain/dataset/types';
import { getRideLegs } from '@/domain/planner/tripOption';
import { createLandmark } from '@test/fixtures/dataset';
import { createStreet, createWalkModel } from '@test/fixtures/streetWalks';
import { createOneWay, planScenario, type Scenario } from '@test/planner/tinyNetwork';

import { describeWaypoint } from './describeWaypoint';
import { translators } from './translate';

const MINOR = { isMajor: false };
const UNNAMED_ROUTE = createOneWay('A', [0, 0], [0, 9000]);
const LACSON_ROUTE = { ...UNNAMED_ROUTE, streets: [{ name: 'Lacson Street', startIndex: 0 }] };

/** Plans a northbound ride that ends 5 km from the origin. */
function planRide(fields: Partial<Scenario>) {
  const scenario: Scenario = { routes: [LACSON_ROUTE], from: [0, 0], to: [0, 5000], ...fields };
  return getRideLegs(planScenario(scenario).options[0])[0];
}

function describeDropOff(fields: Partial<Scenario>) {
  return describeWaypoint(translators.en, planRide(fields).to);
}

describe('the landmark', () => {
  test.each<[string, Landmark[], string]>([
    ['within 100 m is "at"', [createLandmark('Market', 90, 5000)], 'at Market'],
    ['over 100 m away is "near"', [createLandmark('Market', 110, 5000)], 'near Market'],
    [
      'goes by its short name',
      [createLandmark('Memorial Regional Hospital', 50, 5000, { shortName: 'Provincial' })],
      'at Provincial',
    ],
    [
      'is a major one rather than a nearer minor one',
      [createLandmark('Inn', 30, 5000, MINOR), createLandmark('Market', 140, 5000)],
      'near Market',
    ],
  ])('%s', (_, landmarks, expectedLocation) => {
    expect(describeDropOff({ landmarks }).location).toBe(expectedLocation);
  });

  test('is the destination rather than a nearer one', () => {
    const landmarks = [createLandmark('Manokan', 30, 5000), createLandmark('Stadium', 250, 5000)];

    expect(describeDropOff({ landmarks, to: [250, 5000] }).location).toBe('near Stadium');
  });

  test('is the one that the destination is named after', () => {
    const landmarks = [
      createLandmark('Terminal', 30, 5000),
      createLandmark('Destination', 60, 5000),
    ];

    expect(describeDropOff({ landmarks }).location).toBe('at Destination');
  });
});

describe('the cross street', () => {
  const ROAD = createStreet('0,0 > 0,5000 > 0,9000', { name: 'Lacson St' });

  test('comes from another route when there is no map pack', () => {
    const streets = [{ name: 'Burgos Avenue', startIndex: 0 }];
    const routes = [LACSON_ROUTE, { ...createOneWay('B', [-900, 5010], [900, 5010]), streets }];

    expect(describeDropOff({ routes }).location).toBe('at Lacson corner Burgos');
  });

  test('comes from the map pack, after the landmark', () => {
    const streets = [ROAD, createStreet('0,5000 > 300,5000', { name: '6th Street' })];
    const landmarks = [createLandmark('Market', 50, 5000)];

    expect(describeDropOff({ landmarks, walkModel: createWalkModel({ streets }) }).address).toBe(
      'at Market, Lacson corner 6th',
    );
  });

  test('is never the same road under another spelling', () => {
    const walkModel = createWalkModel({ streets: [ROAD] });

    expect(describeDropOff({ walkModel }).location).toBe('on Lacson Street');
  });
});

describe('with no landmark or corner nearby', () => {
  const routes = [UNNAMED_ROUTE];

  test('a drop-off is measured from the last landmark passed', () => {
    const landmarks = [createLandmark('Chapel', 30, 4590)];

    expect(describeDropOff({ routes, landmarks }).address).toBe('400 m past Chapel, Centro');
  });

  test('a boarding point is measured by the compass', () => {
    const { from } = planRide({ routes, landmarks: [createLandmark('Chapel', 0, 600)] });

    expect(describeWaypoint(translators.en, from).target).toBe('the road 600 m south of Chapel');
  });

  test('the barangay is named', () => {
    const landmarks = [createLandmark('Granada', 900, 5000, { category: 'barangay' })];

    expect(describeDropOff({ routes, landmarks }).location).toBe('in the Granada area');
  });

  test('a point that nothing names is given by its coordinates', () => {
    expect(describeDropOff({ routes }).location).toBe('at 10.70520, 122.95000');
  });
});

test.each([
  ['fil', 'Malapit sa Market'],
  ['hil', 'Lapit sa Market'],
] as const)('the title in %s is "%s"', (language, expectedTitle) => {
  const { to } = planRide({ landmarks: [createLandmark('Market', 200, 5000)] });

  expect(describeWaypoint(translators[language], to).title).toBe(expectedTitle);
});
