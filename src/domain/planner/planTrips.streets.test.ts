import { runToCompletion } from '@/domain/incrementalTask';
import { buildStreetWalkModel } from '@/domain/walking/streetWalkModel';
import { createStreetMap, encodeStreets, type Offset } from '@test/fixtures/mapPack';
import { createOneWay, listTrips } from '@test/planner/tinyNetwork';

function createStreet(...vertices: Offset[]) {
  return { vertices };
}

function createWalkModel(...streets: { vertices: Offset[] }[]) {
  const streetMap = createStreetMap({ ...encodeStreets(streets), waterPolygons: [] });
  return runToCompletion(buildStreetWalkModel(streetMap, []));
}

const routeA = createOneWay('A', [0, 0], [3000, 0]);

test('the rider boards where the side street meets the route', () => {
  const walkModel = createWalkModel(
    createStreet([0, 0], [440, 0], [3000, 0]),
    createStreet([100, 200], [440, 200], [440, 0]),
  );

  expect(listTrips({ routes: [routeA], walkModel, from: [100, 200], to: [3000, 0] })).toEqual([
    'walk 540 m ~ A (440,0)→(3000,0) 2560 m ₱13',
  ]);
});

test('a route 100 m away is not boardable when the only crossing is 1 km off', () => {
  const walkModel = createWalkModel(
    createStreet([0, 0], [1000, 0], [3000, 0]),
    createStreet([0, 100], [1000, 100], [1000, 0]),
  );

  expect(listTrips({ routes: [routeA], walkModel, from: [0, 100], to: [3000, 0] })).toEqual([]);
});

describe('a transfer between streets 200 m apart', () => {
  const routes = [routeA, createOneWay('B', [2000, 200], [5000, 200])];

  test('is made at the street that links them', () => {
    const walkModel = createWalkModel(
      createStreet([0, 0], [2560, 0], [3000, 0]),
      createStreet([2000, 200], [2560, 200], [5000, 200]),
      createStreet([2560, 0], [2560, 200]),
    );

    expect(listTrips({ routes, walkModel, from: [0, 0], to: [5000, 200] })).toEqual([
      'A (0,0)→(2560,0) 2560 m ₱13 ~ walk 200 m ~ B (2560,200)→(5000,200) 2440 m ₱13',
    ]);
  });

  test('is impossible when the street walk exceeds 400 m', () => {
    const walkModel = createWalkModel(
      createStreet([0, 0], [3300, 0], [3300, 200]),
      createStreet([2000, 200], [3300, 200], [5000, 200]),
    );

    expect(listTrips({ routes, walkModel, from: [0, 0], to: [5000, 200] })).toEqual([]);
  });
});
