import { encode } from '@mapbox/polyline';

import { createPath } from '@test/fixtures/dataset';
import { encodeRectangle, type Offset } from '@test/fixtures/mapPack';
import {
  createStreet,
  findWalkBetweenPins,
  formatPath,
  type MapFixture,
} from '@test/fixtures/streetWalks';

function traceWalk(map: MapFixture, from: Offset, to: Offset) {
  return formatPath(findWalkBetweenPins(map, from, to)?.geometry);
}

test('a pin joins the main road rather than a slightly nearer driveway', () => {
  const streets = [
    createStreet('0,0 > 0,300', { roadClass: 'major' }),
    createStreet('0,300 > 35,300 > 35,50', { roadClass: 'service' }),
  ];
  expect(traceWalk({ streets }, [20, 100], [0, 0])).toBe('20,100 > 0,100 > 0,0');
});

test('a pin deep in a block leaves on the side of its destination', () => {
  const streets = [createStreet('0,-300 > 0,300 > 150,300 > 150,-300')];
  expect(traceWalk({ streets }, [70, 0], [150, -200])).toBe('70,0 > 150,0 > 150,-200');
});

test('a pin on a house does not leave through the houses behind it', () => {
  const streets = [createStreet('0,0 > 0,200 > 45,200 > 45,0')];
  expect(traceWalk({ streets }, [20, 100], [45, 0])).toBe('20,100 > 0,100 > 0,200 > 45,200 > 45,0');
});

test('two pins in one field are joined directly', () => {
  const streets = [createStreet('0,0 > 0,500')];
  expect(traceWalk({ streets }, [100, 100], [100, 200])).toBe('100,100 > 100,200');
});

describe('beside a river', () => {
  const RIVER_MAP = {
    streets: [
      createStreet('0,-100 > 300,-100'),
      createStreet('0,-100 > 0,30', { isBridge: true }),
      createStreet('0,30 > 300,30'),
    ],
    waterPolygons: [[encodeRectangle(-3000, 0, 3000, 20)]],
  };

  test('a pin on the bank ignores a nearer street on the other bank', () => {
    expect(traceWalk(RIVER_MAP, [200, -10], [100, 30])).toBe(
      '200,-10 > 200,-100 > 0,-100 > 0,30 > 100,30',
    );
  });

  test('a pin on the water reaches the nearest bank', () => {
    expect(traceWalk(RIVER_MAP, [200, 10], [100, 30])).toBe('200,10 > 200,30 > 100,30');
  });

  test('a pin beside the bridge enters it at its end', () => {
    expect(traceWalk(RIVER_MAP, [20, -40], [100, 30])).toBe(
      '20,-40 > 20,-100 > 0,-100 > 0,30 > 100,30',
    );
  });

  test('a pin on the bridge walks along it', () => {
    expect(traceWalk(RIVER_MAP, [0, -40], [100, 30])).toBe('0,-40 > 0,30 > 100,30');
  });

  test('pins far from any street get a straight-line estimate', () => {
    expect(findWalkBetweenPins(RIVER_MAP, [2000, 100], [2000, 400])?.isStraightLine).toBe(true);
  });

  test('a straight-line estimate does not cross the river', () => {
    expect(findWalkBetweenPins(RIVER_MAP, [2000, 100], [2000, -100])).toBeNull();
  });
});

describe('inside a campus with its gate at 0,0', () => {
  const MAIN_ROAD = createStreet('0,-100 > 0,0 > 0,200', { roadClass: 'major' });
  const compounds = [
    { outline: encodeRectangle(20, -100, 220, 100), gates: encode(createPath([0, 0])) },
  ];

  test('a pin leaves by the gate rather than by the lane behind the back wall', () => {
    const streets = [MAIN_ROAD, createStreet('0,200 > 250,200 > 250,-100')];
    expect(traceWalk({ streets, compounds }, [200, 0], [0, -100])).toBe('200,0 > 0,0 > 0,-100');
  });

  test('a pin follows a mapped drive to the gate', () => {
    const streets = [MAIN_ROAD, createStreet('0,0 > 100,50 > 200,50', { roadClass: 'service' })];
    expect(traceWalk({ streets, compounds }, [180, 60], [0, -100])).toBe(
      '180,60 > 180,50 > 100,50 > 0,0 > 0,-100',
    );
  });

  test('a pin on a mapped street stays on it', () => {
    const streets = [MAIN_ROAD, createStreet('0,200 > 150,200 > 150,0')];
    expect(traceWalk({ streets, compounds }, [150, 0], [0, 0])).toBe(
      '150,0 > 150,200 > 0,200 > 0,0',
    );
  });
});
