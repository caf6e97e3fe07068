import {
  createFeederLeg,
  createRideLeg,
  createWalkLeg,
  DRIVING_NORTH,
  GuidedTrip,
} from '@test/fixtures/guidedTrip';

import { getLegRemainingM } from './tripProgress';

describe('a tricycle after a jeep, planned as a straight line', () => {
  function createTrip() {
    return new GuidedTrip([
      createRideLeg([0, 0], [0, 1000]),
      createFeederLeg([0, 1000], [2000, 1000]),
    ]);
  }

  function reachDropOff() {
    return createTrip().standFor(5).driveTo(0, 1000);
  }

  function takeOtherRoad() {
    return reachDropOff().standFor(30).driveTo(0, 1800).driveTo(2000, 1800);
  }

  test('raises no warning on the jeep’s road or on any other', () => {
    expect(takeOtherRoad().alerts).toEqual(['getReady', 'getOff']);
  });

  test('estimates the remaining distance from wherever it is', () => {
    const { step, session } = takeOtherRoad();
    expect(getLegRemainingM(step, session)).toBeCloseTo(800 * 1.3, -1);
  });

  test('continues 50 m from its end', () => {
    expect(takeOtherRoad().driveTo(2000, 1050).stepName).toBe('feeder 1');
  });

  test('ends within 40 m of its end', () => {
    expect(takeOtherRoad().driveTo(2000, 1035).session.state).toBe('ended');
  });

  test('ends at a gate 120 m short', () => {
    expect(takeOtherRoad().driveTo(2000, 1120).standFor(50).session.state).toBe('ended');
  });

  test('does not hide a missed drop-off', () => {
    expect(reachDropOff().driveTo(0, 1200).session.deviation).toBe('pastDropOff');
  });

  test('is found on resuming far from the line', () => {
    const trip = createTrip().restartApp().moveTo(1000, 1800, DRIVING_NORTH);
    expect([trip.stepName, trip.alerts]).toEqual(['feeder 1', []]);
  });
});

describe('a tricycle to a jeep', () => {
  function leaveOrigin() {
    const legs = [createFeederLeg([2000, 0], [0, 0]), createRideLeg([0, 0], [0, 1000])];
    return new GuidedTrip(legs).moveTo(2000, 0);
  }

  test.each([-800, 800])(
    'that joins the jeep’s road %i m north of the stop is not the jeep',
    (northM) => {
      const trip = leaveOrigin().driveTo(2000, northM).driveTo(0, northM).standFor(60);
      trip
        .driveTo(0, northM / 4)
        .standFor(60)
        .driveTo(0, 0);
      expect([trip.stepName, trip.cues]).toEqual(['wait 1', ['step']]);
    },
  );

  test('that sets the rider down elsewhere on the route suppresses no alert', () => {
    const trip = leaveOrigin().driveTo(0, 250).standFor(30).driveTo(0, 1000);
    expect(trip.alerts).toEqual(['getReady', 'getOff']);
  });
});

test('a tricycle hailed before the planned pickup raises no warning', () => {
  const trip = new GuidedTrip([
    createWalkLeg([0, 0], [200, 0]),
    createFeederLeg([200, 0], [200, 3000]),
  ]);
  trip.standFor(5).walkTo(50, 0).driveTo(50, 1000);
  expect([trip.stepName, trip.alerts]).toEqual(['feeder 1', []]);
});

test('a planned road that passes beside the end earlier does not end the leg there', () => {
  const trip = new GuidedTrip([createFeederLeg([0, 0], [0, 1000], [30, 1000], [30, 500])]);
  expect(trip.standFor(5).driveTo(0, 600).stepName).toBe('feeder 0');
});

test.each([
  ['shuttle', ['getReady']],
  ['tricycle', []],
] as const)('the alerts at the end of a %s are %j', (mode, expected) => {
  const trip = new GuidedTrip([{ ...createFeederLeg([0, 0], [0, 2000]), mode }]);
  expect(trip.standFor(5).driveTo(0, 2000).alerts).toEqual(expected);
});
