import type { RouteLine } from '@/domain/dataset/types';
import { createLandmark } from '@test/fixtures/dataset';
import { createStreet, createWalkModel } from '@test/fixtures/streetWalks';
import { createOneWay, planScenario } from '@test/planner/tinyNetwork';

const routes = [createOneWay('A', [0, 0], [3000, 0])];

test('there is no cause when a trip exists', () => {
  expect(planScenario({ routes, from: [0, 0], to: [3000, 0] }).noTripCause).toBeNull();
});

test('a distant pin is named with its distance and the nearest route point', () => {
  const landmarks = [createLandmark('Market', 2000, 30)];

  expect(
    planScenario({ routes, landmarks, from: [0, 0], to: [2000, 1250] }).noTripCause,
  ).toMatchObject({
    kind: 'tooFarFromRoute',
    distantEndpoints: [{ endpoint: 'to', nearestRouteDistanceM: 1250 }],
  });
});

test('both pins are named when both are distant', () => {
  expect(planScenario({ routes, from: [0, 830], to: [3000, 2000] }).noTripCause).toMatchObject({
    distantEndpoints: [
      { endpoint: 'from', nearestRouteDistanceM: 830 },
      { endpoint: 'to', nearestRouteDistanceM: 2000 },
    ],
  });
});

test('nearby pins that only a long road connects are named as such', () => {
  const streets = [createStreet('0,3000 > 0,0 > 300,0 > 300,3000')];
  const walkModel = createWalkModel({ streets });

  expect(planScenario({ routes, walkModel, from: [0, 3000], to: [300, 3000] }).noTripCause).toEqual(
    {
      kind: 'noMappedPath',
      straightLineM: expect.closeTo(300, 0) as number,
    },
  );
});

test('avoided routes are counted when they are the cause', () => {
  const { noTripCause } = planScenario({
    routes,
    from: [0, 0],
    to: [3000, 0],
    avoidedRouteIds: ['A'],
  });

  expect(noTripCause).toEqual({ kind: 'avoidedRoutes', avoidedRouteCount: 1, hasDetour: false });
});

test('avoided routes are not blamed when they would give no trip either', () => {
  const { noTripCause } = planScenario({
    routes,
    from: [3000, 0],
    to: [0, 0],
    avoidedRouteIds: ['A'],
  });

  expect(noTripCause).toEqual({ kind: 'noConnection' });
});

test('the long way round is offered when it is the only trip', () => {
  const outAndBack = [...routes, createOneWay('B', [3000, 0], [0, 1500])];

  expect(planScenario({ routes: outAndBack, from: [0, 0], to: [0, 1500] }).noTripCause).toEqual({
    kind: 'detourOnly',
  });
});

describe('beside a long way round', () => {
  const outAndBack = [...routes, createOneWay('B', [3000, 0], [0, 1600])];

  function findCauseAvoiding(route: RouteLine) {
    return planScenario({
      routes: [...outAndBack, route],
      from: [0, 0],
      to: [0, 1600],
      avoidedRouteIds: [route.id],
    }).noTripCause;
  }

  test('an avoided route that goes direct is named first', () => {
    expect(findCauseAvoiding(createOneWay('Direct', [0, 0], [0, 1600]))).toEqual({
      kind: 'avoidedRoutes',
      avoidedRouteCount: 1,
      hasDetour: true,
    });
  });

  test('an avoided route that is also a detour is not reported as the cause', () => {
    expect(findCauseAvoiding(createOneWay('A2', [0, 0], [3000, 0]))).toEqual({
      kind: 'detourOnly',
    });
  });
});

test('a dataset with no active route has no connection', () => {
  const inactiveRoutes = [{ ...routes[0], active: false }];

  expect(planScenario({ routes: inactiveRoutes, from: [0, 0], to: [3000, 0] }).noTripCause).toEqual(
    { kind: 'noConnection' },
  );
});
