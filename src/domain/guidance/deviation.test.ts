import {
  createRideLeg,
  DRIVING_NORTH,
  GuidedTrip,
  startRiding,
  startWaiting,
  WEAK_FIX,
} from '@test/fixtures/guidedTrip';

describe('off route', () => {
  test('is not raised 145 m from the leg', () => {
    expect(startRiding().moveTo(145, 1000).session.state).toBe('active');
  });

  test('is raised 155 m from the leg', () => {
    expect(startRiding().moveTo(155, 1000).session.state).toBe('offRoute');
  });

  test('changes once when fixes alternate between 145 m and 155 m', () => {
    const trip = startRiding().moveTo(145, 1000);
    const states = [145, 155, 145, 155, 145].map(
      (eastM) => trip.receiveFix(eastM, 1000).session.state,
    );
    expect(states).toEqual(['active', 'offRoute', 'offRoute', 'offRoute', 'offRoute']);
  });

  test('clears when the rider returns', () => {
    expect(startRiding().moveTo(200, 1000).moveTo(90, 1000).session.state).toBe('active');
  });

  test.each([85, 500])(
    'is not raised 200 m from the leg by fixes with an accuracy of %i m',
    (accuracyM) => {
      expect(startRiding().moveTo(200, 1000, { accuracyM }).session.state).toBe('active');
    },
  );
});

describe('wrong way', () => {
  test('is raised when the jeep leaves the boarding point in the opposite direction', () => {
    expect(startWaiting().driveTo(0, -110).session.deviation).toBe('wrongWay');
  });

  test('is raised when the jeep turns back along the ride', () => {
    const trip = startRiding().driveTo(0, 1000).driveTo(0, 840);
    expect(trip.session.deviation).toBe('wrongWay');
  });

  test('is not raised for a rider who walks up the road', () => {
    expect(startWaiting().walkTo(0, -110).session.deviation).toBeNull();
  });

  test('persists while the jeep stops in traffic', () => {
    const trip = startWaiting().driveTo(0, -110).standFor(60);
    expect(trip.session.deviation).toBe('wrongWay');
  });

  test('is raised without a speed', () => {
    const trip = startWaiting().driveTo(0, -300, 5, WEAK_FIX);
    expect(trip.alerts).toEqual(['wrongWay']);
  });

  test('is replaced by directions, without another warning, when the rider walks back', () => {
    const trip = startWaiting().driveTo(0, -400).standFor(5).walkTo(0, -370);
    expect([trip.session.deviation, trip.cues.slice(-2)]).toEqual([
      'offLeg',
      ['wrongWay', 'maneuver'],
    ]);
  });

  test('clears at the boarding point', () => {
    const trip = startWaiting().driveTo(0, -110).walkTo(0, -20);
    expect(trip.session.deviation).toBeNull();
  });
});

describe('past the drop-off', () => {
  test('is raised when the jeep drives on', () => {
    const trip = startRiding().driveTo(0, 3110);
    expect(trip.session.deviation).toBe('pastDropOff');
  });

  test('is the only warning when the jeep passes at 2.5 m/s', () => {
    const trip = startRiding().driveTo(0, 2800).driveTo(0, 3400, 2.5);
    expect(trip.alerts).toEqual(['getReady', 'getOff', 'pastDropOff']);
  });

  test('is raised after a dropout across the drop-off', () => {
    expect(
      startRiding().driveTo(0, 2600).advanceTime(80).moveTo(0, 3400, DRIVING_NORTH).session
        .deviation,
    ).toBe('pastDropOff');
  });

  test('is raised when the drop-off is the destination', () => {
    const trip = new GuidedTrip([createRideLeg([0, 0], [0, 1000])]).standFor(5).driveTo(0, 1110);
    expect(trip.session.deviation).toBe('pastDropOff');
  });

  test('is not raised for a rider who walks on along the road', () => {
    const trip = startRiding().driveTo(0, 3000).walkTo(0, 3110);
    expect(trip.session.deviation).toBeNull();
  });
});

test('a rider who walks away after arriving gets no warning', () => {
  const trip = startRiding().driveTo(0, 3000).walkTo(600, 3000);
  expect(trip.session.state).toBe('ended');
});
