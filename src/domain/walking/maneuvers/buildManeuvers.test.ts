import { createLandmark } from '@test/fixtures/dataset';
import type { Offset } from '@test/fixtures/mapPack';
import { createStreet, findWalkBetweenPins, type MapFixture } from '@test/fixtures/streetWalks';

const LUNA_STREET = createStreet('0,0 > 0,200', { name: 'Luna' });
const SIDE_STREET = createStreet('0,200 > 100,200');

/** Describes the walk from `from` to `to`, with distances rounded to 10 m. */
function describeWalk(map: MapFixture, from: Offset, to: Offset) {
  return findWalkBetweenPins(map, from, to)
    ?.getManeuvers()
    .map(({ turn, heading, streetName, landmarkName, distanceM }) =>
      [
        turn,
        heading,
        streetName && `on ${streetName}`,
        landmarkName && `at ${landmarkName}`,
        Math.round(distanceM / 10) * 10,
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join(', ');
}

test.each<[Offset, string]>([
  [[100, 200], 'right east'],
  [[-100, 200], 'left west'],
  [[71, 271], 'slightRight northeast'],
  [[-71, 271], 'slightLeft northwest'],
  [[20, 102], 'uTurn south'],
])('the turn toward %j is "%s"', (end, expectedTurn) => {
  const streets = [
    LUNA_STREET,
    createStreet(`0,200 > ${end.join()}`),
    createStreet('0,200 > 0,300'),
  ];
  expect(describeWalk({ streets }, [0, 0], end)).toBe(
    `depart north on Luna 200, ${expectedTurn} 100`,
  );
});

test('a new street name is announced without a turn', () => {
  const streets = [LUNA_STREET, createStreet('0,200 > 0,300', { name: 'Rizal' })];
  expect(describeWalk({ streets }, [0, 0], [0, 300])).toBe(
    'depart north on Luna 200, straight north on Rizal 100',
  );
});

test('a staggered crossing is no turn', () => {
  const streets = [
    LUNA_STREET,
    createStreet('0,200 > 10,200 > 90,200'),
    createStreet('10,200 > 10,300'),
  ];
  expect(describeWalk({ streets }, [0, 0], [10, 300])).toBe('depart north on Luna 310');
});

test('two quick turns to one side are no U-turn', () => {
  const streets = [LUNA_STREET, createStreet('0,200 > 10,200 > 10,100')];
  expect(describeWalk({ streets }, [0, 0], [10, 100])).toBe(
    'depart north on Luna 200, right east 10, right south 100',
  );
});

test('a gentle bend of one street is no turn', () => {
  const streets = [createStreet('0,0 > 0,200 > 71,271')];
  expect(describeWalk({ streets }, [0, 0], [71, 271])).toBe('depart north 300');
});

test('a rounded corner of one street is one turn', () => {
  const streets = [createStreet('0,0 > 0,190 > 7,197 > 107,197')];
  expect(describeWalk({ streets }, [0, 0], [107, 197])).toBe('depart north 200, right east 100');
});

test('the steps between a door and its street get no instruction', () => {
  expect(describeWalk({ streets: [LUNA_STREET] }, [20, 50], [-20, 150])).toBe(
    'depart north on Luna 140',
  );
});

test('a long way to the street gets its own instruction', () => {
  expect(describeWalk({ streets: [LUNA_STREET] }, [80, 50], [0, 200])).toBe(
    'depart west 80, right north on Luna 150',
  );
});

test('a walk across the road has one instruction', () => {
  expect(describeWalk({ streets: [LUNA_STREET] }, [-10, 50], [10, 50])).toBe('depart east 20');
});

test('a turn names the landmark at its corner', () => {
  const map = { streets: [LUNA_STREET, SIDE_STREET], places: [createLandmark('Bakery', 15, 215)] };
  expect(describeWalk(map, [0, 0], [100, 200])).toBe(
    'depart north on Luna 200, right east at Bakery 100',
  );
});

test.each([
  ['a distant landmark', createLandmark('Bakery', -80, 200)],
  ['the centre of a subdivision', createLandmark('Homes', 15, 215, { category: 'subdivision' })],
  ['the place being left', createLandmark('Bakery', 0, 160)],
])('a turn does not name %s', (_description, place) => {
  const map = { streets: [LUNA_STREET, SIDE_STREET], places: [place] };
  expect(describeWalk(map, [0, 160], [100, 200])).toBe('depart north on Luna 40, right east 100');
});
