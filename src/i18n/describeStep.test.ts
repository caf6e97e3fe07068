import { getRideLegs } from '@/domain/planner/tripOption';
import type { WalkLeg } from '@/domain/planner/types';
import { createLandmark } from '@test/fixtures/dataset';
import type { Offset } from '@test/fixtures/mapPack';
import { createOneWay, createTwoWay, planScenario, type Scenario } from '@test/planner/tinyNetwork';

import { describeWalk } from './describeLeg';
import { describeCrossing, describeRideDirection, describeWhereToWait } from './describeStep';
import { translators } from './translate';

const t = translators.en;
const NORTH_SOUTH = createTwoWay('A', [0, -6000], [0, 6000]);

function planOption(fields: Partial<Scenario>) {
  return planScenario({ routes: [NORTH_SOUTH], from: [0, 0], to: [0, 4000], ...fields }).options[0];
}

function describeLastWait(fields: Partial<Scenario>) {
  const option = planOption(fields);
  const [ride] = getRideLegs(option).slice(-1);
  return describeWhereToWait(t, ride, option.legs[option.legs.indexOf(ride) - 1]);
}

describe('where to wait', () => {
  test.each<[Offset, Offset, string]>([
    [[-200, 0], [0, 4000], 'Cross the road. Wait on the east side, where traffic heads north'],
    [[200, 0], [0, 4000], 'No need to cross. Wait on the east side, where traffic heads north'],
    [[200, 0], [0, -4000], 'Cross the road. Wait on the west side, where traffic heads south'],
    [[5, 0], [0, 4000], 'Wait on the east side, where traffic heads north'],
  ])('from %j to %j is "%s"', (from, to, expectedText) => {
    expect(describeLastWait({ from, to })).toBe(expectedText);
  });

  test.each([
    [40, 'Wait on the Market side'],
    [-40, 'Wait opposite Market'],
  ])('going north, with a landmark %d m east, is "%s"', (eastM, expectedText) => {
    expect(describeLastWait({ landmarks: [createLandmark('Market', eastM, 0)] })).toBe(
      expectedText,
    );
  });

  test('is the stand, where a route has one', () => {
    const terminals = [{ name: 'Bacolod', pathIndex: 0, isStand: true }];
    const routes = [{ ...createOneWay('A', [0, 0], [0, 6000]), terminals }];

    expect(describeLastWait({ routes })).toMatch(/^Get on at the stand/);
  });
});

describe('a transfer from a northbound jeep', () => {
  const FIRST_ROUTE = createOneWay('A', [0, 0], [0, 3000]);

  test.each<[string, Offset[], RegExp]>([
    ['in the same direction', [[0, 6000]], /^Stay where you get off/],
    ['onto a cross street', [[3000, 3000]], /^Go round the corner. Wait on the south side/],
  ])('%s', (_, path, expectedText) => {
    const routes = [FIRST_ROUTE, createOneWay('B', [0, 3000], ...path)];

    expect(describeLastWait({ routes, to: path[0] })).toMatch(expectedText);
  });

  test('in the opposite direction is across the road', () => {
    const [northbound] = getRideLegs(planOption({}));
    const [southbound] = getRideLegs(planOption({ from: [0, 4000], to: [0, 0] }));

    expect(describeWhereToWait(t, southbound, northbound)).toMatch(/^Cross the road/);
  });

  test('with a short walk to a cross street goes round the corner', () => {
    const routes = [FIRST_ROUTE, createOneWay('B', [60, 3000], [3000, 3000])];

    const walk = planOption({ routes, to: [3000, 3000] }).legs[1] as WalkLeg;

    expect(describeWalk(t, walk)).toBe('Walk 60 m to transfer, round the corner');
  });
});

test.each([
  [-200, 'Cross the road after you get off'],
  [200, null],
])('after a northbound ride, a walk %d m east begins with %j', (eastM, expectedText) => {
  const walk = planOption({ to: [eastM, 4000] }).legs[1] as WalkLeg;

  expect(describeCrossing(t, walk)).toBe(expectedText);
});

test.each([
  ['Bata', ['Libertad'], 'Toward Bata, via Libertad'],
  ['Bata', ['Bata'], 'Toward Bata'],
  [null, [], 'Heading north'],
])('toward %s through %j reads "%s"', (towardTerminalName, viaTerminalNames, expectedText) => {
  const ride = { ...getRideLegs(planOption({}))[0], towardTerminalName, viaTerminalNames };

  expect(describeRideDirection(t, ride)).toBe(expectedText);
});
