import type { RouteLine } from '@/domain/dataset/types';
import type { Offset } from '@test/fixtures/mapPack';
import { createLoop, createTwoWay, planScenario } from '@test/planner/tinyNetwork';

import { getRideLegs } from '../tripOption';

function planFirstRide(route: RouteLine, from: Offset, to: Offset) {
  return getRideLegs(planScenario({ routes: [route], from, to }).options[0])[0];
}

/** Puts one terminal on each of the path's first vertices. */
function nameRoute(route: RouteLine, signboard: string, terminalNames: (string | null)[]) {
  const terminals = terminalNames.flatMap((name, pathIndex) => (name ? { name, pathIndex } : []));
  return { ...route, signboard, terminals };
}

const SQUARE = createLoop('A', [0, 0], [3000, 0], [3000, 3000], [0, 3000]);
const LINE = createTwoWay('B', [0, 0], [3000, 0], [6000, 0]);

describe('on a loop', () => {
  const route = nameRoute(SQUARE, 'Bata - Libertad', ['Libertad', null, 'Bata']);

  test.each<[string, Offset, Offset, string, string[]]>([
    ['outbound', [1000, 0], [3000, 1000], 'Bata', []],
    ['inbound', [0, 2500], [0, 500], 'Libertad', []],
    ['from one terminal to the other', [0, 40], [3000, 3000], 'Bata', []],
    ['that soon leaves a terminal behind', [0, 900], [2900, 0], 'Bata', ['Libertad']],
    ['that mostly precedes a terminal', [0, 2900], [1200, 0], 'Libertad', ['Libertad']],
    ['to just past a terminal', [0, 2000], [200, 0], 'Libertad', []],
  ])('a ride %s', (_, from, to, towardTerminalName, viaTerminalNames) => {
    expect(planFirstRide(route, from, to)).toMatchObject({ towardTerminalName, viaTerminalNames });
  });
});

test('a ride against the path order heads for the first terminal', () => {
  const route = nameRoute(LINE, 'Bata - Libertad', ['Libertad', null, 'Bata']);

  expect(planFirstRide(route, [5000, 0], [1000, 0]).towardTerminalName).toBe('Libertad');
});

test.each([
  ['Airport Subdivision', 'Airport Subd. - Libertad', 'Airport Subd.'],
  ['Riverside', 'Shopping - Libertad via La Salle', 'Shopping'],
  ['Bata', 'Green Line', 'Bata'],
])('the terminal %s under the signboard "%s" is called %s', (terminal, signboard, expectedName) => {
  const route = nameRoute(LINE, signboard, ['Libertad', null, terminal]);

  expect(planFirstRide(route, [1000, 0], [5000, 0]).towardTerminalName).toBe(expectedName);
});

test('a terminal that is not on the signboard is only ever "via"', () => {
  const route = nameRoute(LINE, 'Bata - Libertad', ['Libertad', 'Depot', 'Bata']);

  expect(planFirstRide(route, [500, 0], [3800, 0])).toMatchObject({
    towardTerminalName: 'Bata',
    viaTerminalNames: ['Depot'],
  });
});
