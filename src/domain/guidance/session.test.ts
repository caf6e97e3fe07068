import { GuidedTrip, startRiding, startWaiting } from '@test/fixtures/guidedTrip';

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

describe('fixes that are too poor to use', () => {
  test('are reported as a weak signal after 30 s', () => {
    const trip = startWaiting().standFor(30, { accuracyM: 500 });
    expect([trip.session.signalProblem, trip.alerts]).toEqual(['weak', ['signalLost']]);
  });

  test('stop being reported with the next good fix', () => {
    const trip = startWaiting().standFor(30, { accuracyM: 500 }).standFor(1);
    expect(trip.session.state).toBe('active');
  });
});

describe('without a location', () => {
  test('Next steps through the whole trip', () => {
    const trip = new GuidedTrip();
    const stepNames = Array.from({ length: 5 }, () => trip.pressButton('next').stepName);
    expect(stepNames).toEqual(['wait 1', 'ride 1', 'walk 2', 'arrival 2', 'arrival 2']);
  });

  test('Next works while the signal is lost', () => {
    const trip = startWaiting().advanceTime(30).pressButton('next');
    expect([trip.stepName, trip.session.state]).toEqual(['ride 1', 'signalLost']);
  });

  test('Previous does nothing on the first step', () => {
    expect(new GuidedTrip().pressButton('previous').stepName).toBe('walk 0');
  });

  test('the last step ends the trip', () => {
    expect(new GuidedTrip().showStep(4).session.state).toBe('ended');
  });

  test('a step that the trip does not have is ignored', () => {
    expect(new GuidedTrip().showStep(9).stepName).toBe('walk 0');
  });
});

describe('looking at another step', () => {
  test('and back, 90 m before the boarding point, still leads to the wait', () => {
    const trip = new GuidedTrip().moveTo(-90, 0).pressButton('next').pressButton('previous');
    expect(trip.walkTo(0, 0).stepName).toBe('wait 1');
  });

  test.each([0, 1, 3, 4])(
    '(%i) in mid-ride suppresses no alert and raises no warning',
    (stepIndex) => {
      const trip = startRiding().driveTo(0, 2650).showStep(stepIndex);
      trip.driveTo(0, 2900).showStep(stepIndex).driveTo(0, 3000);
      expect(trip.alerts).toEqual(['getReady', 'getOff']);
    },
  );

  test('is not undone by the next fixes', () => {
    expect(startRiding().pressButton('previous').driveTo(0, 250).stepName).toBe('wait 1');
  });

  test('ends after 200 m', () => {
    expect(startRiding().pressButton('next').driveTo(0, 320).stepName).toBe('ride 1');
  });

  test('ends with an alert, which is spoken first', () => {
    const trip = startRiding().driveTo(0, 2650).pressButton('next');
    const cueCount = trip.cues.length;
    trip.driveTo(0, 2710);
    expect([trip.stepName, trip.cues.slice(cueCount)]).toEqual(['ride 1', ['getReady']]);
  });

  test('does not end the trip at the arrival while a ride is ahead', () => {
    expect(startRiding().showStep(4).session.state).toBe('active');
  });
});

test('Next on the last walk ends the trip permanently', () => {
  const trip = startRiding().driveTo(0, 3000).walkTo(50, 3000).pressButton('next');
  expect(trip.walkTo(100, 3400).session.state).toBe('ended');
});

test('a tick that changes nothing returns the same session', () => {
  const trip = startRiding();
  const { session } = trip;
  expect(trip.advanceTime(1).session).toBe(session);
});
