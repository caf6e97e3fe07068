import {
  createRideLeg,
  createWalkLeg,
  GuidedTrip,
  ON_FOOT,
  startRiding,
  WEAK_FIX,
} from '@test/fixtures/guidedTrip';

describe('the get-ready alert', () => {
  test('has not fired 310 m before the drop-off', () => {
    expect(startRiding().moveTo(0, 2690).cues).not.toContain('getReady');
  });

  test('fires once when fixes alternate around 300 m', () => {
    const trip = startRiding().moveTo(0, 2710).moveTo(0, 2680).moveTo(0, 2720);
    expect(trip.cues.filter((cue) => cue === 'getReady')).toHaveLength(1);
  });

  test('fires when every fix has an accuracy of 80 m and no speed', () => {
    const trip = new GuidedTrip().moveTo(0, 0, WEAK_FIX).driveTo(0, 2750, 8, WEAK_FIX);
    expect(trip.alerts).toEqual(['getReady']);
  });

  test('fires on boarding a 300 m ride', () => {
    const trip = new GuidedTrip([createRideLeg([0, 0], [0, 300])]).standFor(5).driveTo(0, 70);
    expect(trip.cues).toEqual(['step', 'getReady']);
  });
});

describe('the instruction to get off', () => {
  function reachShortTransfer() {
    const trip = new GuidedTrip([
      createRideLeg([0, 0], [0, 1000]),
      createWalkLeg([0, 1000], [25, 1000]),
      createRideLeg([25, 1000], [2000, 1000]),
    ]);
    return trip.standFor(5).driveTo(0, 1000);
  }

  test('shows together with the next boarding at a 25 m transfer', () => {
    const trip = reachShortTransfer();
    expect([trip.stepName, trip.session.isAlighting]).toEqual(['wait 2', true]);
  });

  test('is announced once at a 25 m transfer', () => {
    expect(reachShortTransfer().alerts).toEqual(['getReady', 'getOff']);
  });

  test('ends after 30 s', () => {
    expect(reachShortTransfer().advanceTime(30).session.isAlighting).toBe(false);
  });

  test('ends when the rider has walked away from the drop-off', () => {
    const trip = startRiding().driveTo(0, 3000).moveTo(60, 3000, ON_FOOT);
    expect(trip.moveTo(65, 3000, ON_FOOT).session.isAlighting).toBe(false);
  });

  test('ends when the rider boards the next jeep', () => {
    expect(reachShortTransfer().standFor(10).driveTo(110, 1000).session.isAlighting).toBe(false);
  });

  test('is not given for a ride that ended while the app was in the background', () => {
    expect(startRiding().resumeAfter(900).moveTo(30, 3000).cues).not.toContain('getOff');
  });
});

test('a lost signal is announced once', () => {
  expect(new GuidedTrip().advanceTime(30).advanceTime(30).cues).toEqual(['signalLost']);
});

test('a deviation is announced once', () => {
  expect(new GuidedTrip().moveTo(-300, 200).moveTo(-300, 220).cues).toEqual(['offLeg']);
});
