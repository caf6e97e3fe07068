import type { TurnKind, WalkManeuver } from '@/domain/walking/types';
import { createWalkLeg, GuidedTrip, startRiding, startWaiting } from '@test/fixtures/guidedTrip';

import { findNextManeuver, getLegRemainingM, getTripProgress } from './tripProgress';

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
