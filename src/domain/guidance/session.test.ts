import { DRIVING_NORTH, GuidedTrip, startRiding, startWaiting } from '@test/fixtures/guidedTrip';

describe('the signal', () => {
  test('is not lost after 29 s without a fix', () => {
    expect(startWaiting().advanceTime(29).session.state).toBe('active');
  });

  test('is lost after 30 s without a fix', () => {
    expect(startWaiting().advanceTime(30).session.state).toBe('signalLost');
  });

  test('is lost when no first fix arrives', () => {
    expect(new GuidedTrip().advanceTime(30).session.state).toBe('signalLost');
  });

  test('discards the last position when it is lost', () => {
    expect(startWaiting().advanceTime(30).session.fix).toBeNull();
  });

  test('returns with the next fix', () => {
    expect(startWaiting().advanceTime(30).moveTo(0, 0).session.state).toBe('active');
  });

  test('is not lost while the rider stands at the kerb', () => {
    expect(startWaiting().advanceTime(20).moveTo(0, 0).advanceTime(20).session.state).toBe(
      'active',
    );
  });

  test('is not lost through time in the background', () => {
    expect(startWaiting().resumeAfter(600).advanceTime(1).session.state).toBe('active');
  });
});

describe('Next', () => {
  test('steps through the whole trip', () => {
    const trip = new GuidedTrip();
    const stepNames = Array.from({ length: 5 }, () => trip.pressButton('next').stepName);
    expect(stepNames).toEqual(['wait 1', 'ride 1', 'walk 2', 'arrival 2', 'arrival 2']);
  });

  test('works while the signal is lost', () => {
    const trip = startWaiting().advanceTime(30).pressButton('next');
    expect([trip.stepName, trip.session.state]).toEqual(['ride 1', 'signalLost']);
  });
});

describe('Previous', () => {
  test('does nothing on the first step', () => {
    expect(new GuidedTrip().pressButton('previous').stepName).toBe('walk 0');
  });

  test('is not undone by fixes at the end of the step', () => {
    expect(startWaiting().pressButton('previous').moveTo(0, 0).moveTo(-5, 5).stepName).toBe(
      'walk 0',
    );
  });

  test('is not undone by fixes from a moving jeep', () => {
    const trip = startRiding().pressButton('previous');
    expect(trip.moveTo(0, 200, DRIVING_NORTH).moveTo(0, 300, DRIVING_NORTH).stepName).toBe(
      'wait 1',
    );
  });

  test('raises no warning for a rider who is on a later leg', () => {
    const trip = startRiding().pressButton('previous').pressButton('previous');
    expect(trip.moveTo(0, 1000, DRIVING_NORTH).session.state).toBe('active');
  });

  test('expires after 200 m, so that the drop-off is not missed', () => {
    const trip = startRiding().pressButton('previous');
    for (const northM of [200, 410, 420]) trip.moveTo(0, northM, DRIVING_NORTH);
    expect(trip.stepName).toBe('ride 1');
  });

  test('expires when the rider repeats the step', () => {
    expect(startWaiting().pressButton('previous').moveTo(-120, 0).moveTo(-10, 0).stepName).toBe(
      'wait 1',
    );
  });
});

test('a tick that changes nothing returns the same session', () => {
  const trip = startRiding();
  const { session } = trip;
  expect(trip.advanceTime(1).session).toBe(session);
});
