import type { TurnKind, WalkManeuver } from '@/domain/walking/types';
import { createPoint } from '@test/fixtures/dataset';
import {
  addInterchangeableRide,
  createRideLeg,
  createWalkLeg,
  GuidedTrip,
  startRiding,
  startWaiting,
} from '@test/fixtures/guidedTrip';

import {
  findNextManeuver,
  findRideLandmarks,
  getLegRemainingM,
  getPossibleRoutes,
  getTripProgress,
} from './tripProgress';
import type { RideStep } from './types';

describe('findNextManeuver', () => {
  function createManeuver(turn: TurnKind, distanceM: number): WalkManeuver {
    return {
      turn,
      distanceM,
      heading: 'north',
      streetName: null,
      landmarkName: null,
      reference: null,
    };
  }

  function startStreetWalk() {
    const maneuvers = [
      createManeuver('depart', 100),
      createManeuver('right', 200),
      createManeuver('left', 150),
    ];
    return new GuidedTrip([
      { ...createWalkLeg([0, 0], [0, 100], [200, 100], [200, 250]), maneuvers },
    ]);
  }

  function describeNextManeuver({ step, session }: GuidedTrip) {
    const next = findNextManeuver(step, session);
    return next && `${next.maneuver.turn} ${Math.round(next.distanceM)} m`;
  }

  test.each([
    [0, 0, 'depart 100 m'],
    [0, 40, 'right 60 m'],
    [10, 100, 'right 0 m'],
    [50, 100, 'left 150 m'],
    [200, 150, null],
  ])('at (%i, %i) returns %s', (eastM, northM, expected) => {
    expect(describeNextManeuver(startStreetWalk().moveTo(eastM, northM))).toBe(expected);
  });

  test('does not return to a passed turn through noise', () => {
    expect(describeNextManeuver(startStreetWalk().moveTo(30, 100).moveTo(0, 90))).toMatch(/^left/);
  });

  test('returns to a passed turn when the rider walks back', () => {
    expect(describeNextManeuver(startStreetWalk().moveTo(30, 100).moveTo(0, 30))).toBe(
      'right 70 m',
    );
  });
});

test('off the leg, the remaining distance is the direct distance to its end', () => {
  const { step, session } = new GuidedTrip().moveTo(-300, -400);
  expect(getLegRemainingM(step, session)).toBeCloseTo(500, -1);
});

test('a step ahead of the rider has its whole length', () => {
  const { step, session } = startRiding().driveTo(0, 1000).pressButton('next');
  expect(getLegRemainingM(step, session)).toBe(200);
});

describe('on a ride that route 3B leaves between 500 m and 1,500 m', () => {
  function boardRide() {
    const landmarks = { Market: 300, Church: 1000, Hospital: 1700, Bakery: 1950 };
    const passedLandmarks = Object.entries(landmarks).map(([name, offsetM]) => ({
      name,
      offsetM,
      point: createPoint(20, offsetM),
      isMajor: true,
      category: 'market' as const,
    }));
    const ride = addInterchangeableRide(
      { ...createRideLeg([0, 0], [0, 2000]), passedLandmarks },
      [
        [0, 0],
        [0, 500],
        [400, 500],
        [400, 1500],
        [0, 1500],
        [0, 2000],
      ],
      [0, 3000],
    );
    return new GuidedTrip([ride]).standFor(5);
  }

  function describeLandmarks({ step, session }: GuidedTrip) {
    const { next, beforeDropOff } = findRideLandmarks(step as RideStep, session);
    return [next, beforeDropOff].map(
      (landmark) => landmark && `${landmark.name} ${Math.round(landmark.distanceM)} m`,
    );
  }

  function listRouteCodes({ step, session }: GuidedTrip) {
    return getPossibleRoutes(step as RideStep, session).map((route) => route.code);
  }

  test.each([
    [100, ['Market 200 m', 'Hospital 1600 m']],
    [1200, ['Hospital 500 m', 'Hospital 500 m']],
    [1800, ['Bakery 150 m', null]],
  ])('the landmarks at %i m are %j', (northM, expected) => {
    expect(describeLandmarks(boardRide().driveTo(0, northM))).toEqual(expected);
  });

  test('a rider on 3B is not shown a landmark that it bypasses', () => {
    const trip = boardRide().driveTo(0, 500).driveTo(400, 500);
    expect(describeLandmarks(trip)[0]).toBe('Hospital 1600 m');
  });

  test('either route is possible on the shared street', () => {
    expect(listRouteCodes(boardRide().driveTo(0, 400))).toEqual(['2', '3B']);
  });

  test('the rider’s route stays known after the two meet again', () => {
    const trip = boardRide().driveTo(0, 500).driveTo(400, 500).driveTo(400, 1500);
    expect(listRouteCodes(trip.driveTo(0, 1500).driveTo(0, 1800))).toEqual(['3B']);
  });
});

describe('getTripProgress', () => {
  test('includes the wait while the rider is waiting', () => {
    const { itinerary, session } = startWaiting();
    expect(getTripProgress(itinerary, session).remainingMin).toBe(5 + 12 + 3);
  });

  test('covers the rest of the ride and the last walk', () => {
    const { itinerary, session } = startRiding().moveTo(0, 1450);
    const { remainingM, remainingMin, completedFraction } = getTripProgress(itinerary, session);
    expect([Math.round(remainingM), remainingMin, completedFraction.toFixed(2)]).toEqual([
      1750,
      6 + 3,
      '0.50',
    ]);
  });
});
