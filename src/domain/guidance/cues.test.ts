import {
  createRideLeg,
  createWalkLeg,
  DRIVING_NORTH,
  GuidedTrip,
  ON_FOOT,
  startRiding,
} from '@test/fixtures/guidedTrip';

describe('the get-ready alert', () => {
  test('has not fired 310 m before the drop-off', () => {
    expect(startRiding().moveTo(0, 2690).cues).not.toContain('getReady');
  });

  test('fires once when fixes alternate around 300 m', () => {
    const trip = startRiding().moveTo(0, 2710).moveTo(0, 2680).moveTo(0, 2720);
    expect(trip.cues.filter((cue) => cue === 'getReady')).toHaveLength(1);
  });

  test('fires on a fix with the 65 m accuracy of Wi-Fi positioning', () => {
    expect(startRiding().moveTo(0, 2750, { accuracyM: 65 }).cues).toContain('getReady');
  });

  test('fires on boarding a 300 m ride', () => {
    const trip = new GuidedTrip([createRideLeg([0, 0], [0, 300])]).moveTo(0, 60, DRIVING_NORTH);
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
    return trip.pressButton('next').moveTo(0, 990).moveTo(0, 1000).moveTo(0, 1000);
  }

  test('shows together with the next boarding at a 25 m transfer', () => {
    const trip = reachShortTransfer();
    expect([trip.stepName, trip.session.isAlighting]).toEqual(['wait 2', true]);
  });

  test('is announced once at a 25 m transfer', () => {
    expect(reachShortTransfer().cues).toEqual(['step', 'getOff', 'step', 'step']);
  });

  test('ends after 30 s', () => {
    expect(reachShortTransfer().advanceTime(30).session.isAlighting).toBe(false);
  });

  test('ends when the rider walks on', () => {
    expect(startRiding().moveTo(0, 3000).moveTo(60, 3000, ON_FOOT).session.isAlighting).toBe(false);
  });

  test('is not given for a ride that ended while the app was in the background', () => {
    expect(startRiding().resumeAfter(900).moveTo(155, 3000).cues).not.toContain('getOff');
  });
});

test('a lost signal is announced once', () => {
  expect(new GuidedTrip().advanceTime(30).advanceTime(30).cues).toEqual(['signalLost']);
});

test('a deviation is announced once', () => {
  expect(new GuidedTrip().moveTo(-300, 200).moveTo(-300, 220).cues).toEqual(['offLeg']);
});
