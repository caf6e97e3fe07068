import {
  createRideLeg,
  DRIVING_NORTH,
  GuidedTrip,
  startRiding,
  startWaiting,
} from '@test/fixtures/guidedTrip';

describe('a stray fix at the drop-off, at km 1 of a 5 km ride', () => {
  function receiveStrayFix() {
    const trip = new GuidedTrip([createRideLeg([0, 0], [0, 5000])]);
    return trip.standFor(5).driveTo(0, 1000).receiveFix(0, 5000, DRIVING_NORTH);
  }

  test('gives no alert', () => {
    expect(receiveStrayFix().driveTo(0, 4600).alerts).toEqual([]);
  });

  test('leaves both alerts for the real drop-off', () => {
    expect(receiveStrayFix().driveTo(0, 5000).alerts).toEqual(['getReady', 'getOff']);
  });

  test('gives no alert when no other fix follows', () => {
    expect(receiveStrayFix().advanceTime(20).alerts).toEqual([]);
  });
});

test('one fix 160 m along the route does not end the wait', () => {
  expect(startWaiting().receiveFix(0, 160, DRIVING_NORTH).stepName).toBe('wait 1');
});

test.each([1, 2, 3, 4])('%i fixes 300 m off the route raise no warning', (fixCount) => {
  const trip = startRiding().driveTo(0, 1000);
  for (let count = 0; count < fixCount; count++) trip.receiveFix(300, 1000, DRIVING_NORTH);
  expect(trip.session.state).toBe('active');
});

test('a jump as the first fix after a dropout raises no warning', () => {
  const trip = startRiding().driveTo(0, 1000).advanceTime(25).receiveFix(300, 1200, DRIVING_NORTH);
  expect(trip.session.state).toBe('active');
});

describe('a single fix 200 m off the leg', () => {
  test('shows the banner, silently, when it is the first fix', () => {
    const trip = new GuidedTrip().receiveFix(-200, -200);
    expect([trip.session.state, trip.alerts]).toEqual(['offRoute', []]);
  });

  test('shows the banner, silently, once the next fix is overdue', () => {
    const trip = startWaiting().receiveFix(200, 0).advanceTime(3);
    expect([trip.session.state, trip.alerts]).toEqual(['offRoute', []]);
  });

  test('is announced once other fixes confirm it', () => {
    expect(new GuidedTrip().moveTo(-200, -200).alerts).toEqual(['offLeg']);
  });
});

test.each([
  ['a NaN coordinate', { point: [NaN, 122.95] as [number, number] }],
  ['a latitude of 95 degrees', { point: [95, 122.95] as [number, number] }],
  ['a NaN accuracy', { accuracyM: NaN }],
])('a fix with %s is discarded', (_, fields) => {
  const trip = startRiding();
  const { fix } = trip.session;
  expect(trip.moveTo(0, 110, fields).session.fix).toBe(fix);
});

test('a NaN speed and heading count as missing', () => {
  const trip = startWaiting().driveTo(0, 3000, 8, { speedMps: NaN, headingDeg: NaN });
  expect(trip.alerts).toEqual(['getReady', 'getOff']);
});

test('a speed of 0 on every fix, which is how Android reports none, suppresses no alert', () => {
  const trip = startWaiting().driveTo(0, 3200, 8, { speedMps: 0, headingDeg: null });
  expect(trip.alerts).toEqual(['getReady', 'getOff', 'pastDropOff']);
});

test('one fix every 20 s on the highway is followed', () => {
  const trip = startWaiting();
  for (let northM = 400; northM <= 2800; northM += 400) trip.advanceTime(19).receiveFix(0, northM);
  expect(trip.alerts).toContain('getReady');
});
