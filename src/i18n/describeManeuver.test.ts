import { createLandmark } from '@test/fixtures/dataset';
import type { Offset } from '@test/fixtures/mapPack';
import { createStreet, findWalkBetweenPins, type MapFixture } from '@test/fixtures/streetWalks';

import { describeManeuver } from './describeManeuver';
import { translators } from './translate';

const ROAD = createStreet('0,0 > 0,100 > 0,110 > 0,200 > 0,400');
const RIGHT_TURN = createStreet('0,200 > 100,200');

function listInstructions(map: MapFixture, from: Offset, to: Offset, vehicleBearingDeg?: number) {
  const maneuvers = findWalkBetweenPins(map, from, to)?.getManeuvers(vehicleBearingDeg) ?? [];
  return maneuvers.map((maneuver) => describeManeuver(translators.en, maneuver));
}

describe('a right turn', () => {
  test.each([
    ['no other street', [], 'Take the first right'],
    ['a street on the right', [createStreet('0,100 > 80,100')], 'Take the second right'],
    ['a street on the left', [createStreet('0,100 > -80,100')], 'Take the first right'],
    [
      'a divided road',
      [createStreet('0,100 > 80,100'), createStreet('0,110 > 80,110')],
      'Take the second right',
    ],
    [
      'a driveway',
      [createStreet('0,100 > 80,100', { roadClass: 'service' })],
      'Take the first right',
    ],
  ])('after %s', (_, otherStreets, expectedText) => {
    const streets = [ROAD, RIGHT_TURN, ...otherStreets];

    expect(listInstructions({ streets }, [0, 0], [100, 200])[1]).toBe(expectedText);
  });

  test.each([
    ['-100,200 > 0,200 > 100,200', 'Take the first right, at the end of the road'],
    ['0,200 > 100,200', 'Take the first right, where the road bends'],
  ])('with no way ahead, onto %s', (path, expectedText) => {
    const streets = [createStreet('0,0 > 0,200'), createStreet(path)];

    expect(listInstructions({ streets }, [0, 0], [100, 200])[1]).toBe(expectedText);
  });

  test('at a landmark needs no count', () => {
    const map = { streets: [ROAD, RIGHT_TURN], places: [createLandmark('Bakery', 15, 215)] };

    expect(listInstructions(map, [0, 0], [100, 200])[1]).toBe('Turn right at Bakery');
  });
});

describe('the first instruction', () => {
  test.each<[string, Partial<MapFixture>, string]>([
    ['a landmark ahead', { places: [createLandmark('Bakery', 15, 250)] }, 'Walk toward Bakery'],
    [
      'a named street ahead',
      { streets: [ROAD, { ...RIGHT_TURN, name: 'Luna' }] },
      'Walk toward Luna',
    ],
    ['a landmark behind', { places: [createLandmark('Bakery', 15, 0)] }, 'Walk away from Bakery'],
    ['the compass, with nothing in sight', {}, 'Head north'],
  ])('uses %s', (_, fields, expectedText) => {
    const map = { streets: [ROAD], ...fields };

    expect(listInstructions(map, [0, 100], [0, 400])[0]).toBe(expectedText);
  });

  test('from far off the road is followed by one at the road', () => {
    expect(listInstructions({ streets: [ROAD] }, [0, -60], [0, 400])).toEqual([
      'Walk out to the road, to the north',
      'Continue straight when you reach the road',
    ]);
  });

  test('does not put the road ahead when the walk doubles back from it', () => {
    const streets = [createStreet('-100,0 > 15,0'), createStreet('15,0 > 15,-10 > 60,-200')];

    expect(listInstructions({ streets }, [0, -7], [60, -200])[0]).not.toMatch(/to the road/);
  });

  test('from a door is left or right', () => {
    expect(listInstructions({ streets: [ROAD] }, [20, 50], [0, 400])).toEqual([
      'Facing the road, go right',
    ]);
  });

  test.each([
    [0, 'Keep going the way you were riding'],
    [180, 'Walk back the way you came'],
    [-90, 'Take the side road on this side'],
    [90, 'Take the side road on the far side'],
  ])('going north after a ride on a bearing of %d is "%s"', (bearingDeg, expectedText) => {
    expect(listInstructions({ streets: [ROAD] }, [0, 0], [0, 400], bearingDeg)).toEqual([
      expectedText,
    ]);
  });
});
