import {
  createRideLeg,
  DRIVING_NORTH,
  DRIVING_SOUTH,
  GuidedTrip,
  ON_FOOT,
  startRiding,
  startWaiting,
} from '@test/fixtures/guidedTrip';

describe('off route', () => {
  test('is not raised 145 m from the leg', () => {
    expect(startRiding().moveTo(145, 1000).session.state).toBe('active');
  });

  test('is raised 155 m from the leg', () => {
    expect(startRiding().moveTo(155, 1000).session.state).toBe('offRoute');
  });

  test('changes once when fixes alternate between 145 m and 155 m', () => {
    const trip = startRiding();
    const states = [145, 155, 145, 155, 145].map((eastM) => trip.moveTo(eastM, 1000).session.state);
    expect(states).toEqual(['active', 'offRoute', 'offRoute', 'offRoute', 'offRoute']);
  });

  test('clears when the rider returns', () => {
    expect(startRiding().moveTo(200, 1000).moveTo(90, 1000).session.state).toBe('active');
  });

  test.each([65, 500])('is not raised by a fix with an accuracy of %i m', (accuracyM) => {
    expect(startRiding().moveTo(200, 1000, { accuracyM }).session.state).toBe('active');
  });
});

describe('wrong way', () => {
  test('is raised when the jeep leaves the boarding point in the opposite direction', () => {
    expect(startWaiting().moveTo(0, -110, DRIVING_SOUTH).session.deviation).toBe('wrongWay');
  });

  test('is raised when the jeep turns back along the ride', () => {
    const trip = startRiding().moveTo(0, 1000, DRIVING_NORTH).moveTo(0, 840, DRIVING_SOUTH);
    expect(trip.session.deviation).toBe('wrongWay');
  });

  test('is not raised for a rider who walks up the road', () => {
    expect(startWaiting().moveTo(0, -110, ON_FOOT).session.deviation).toBeNull();
  });

  test('persists while the jeep stops in traffic', () => {
    const trip = startWaiting().moveTo(0, -110, DRIVING_SOUTH).moveTo(0, -200, { speedMps: 0 });
    expect(trip.session.deviation).toBe('wrongWay');
  });

  test('clears at the boarding point', () => {
    const trip = startWaiting().moveTo(0, -110, DRIVING_SOUTH).moveTo(0, -20, ON_FOOT);
    expect(trip.session.deviation).toBeNull();
  });
});

describe('past the drop-off', () => {
  test('is raised when the jeep drives on', () => {
    const trip = startRiding().moveTo(0, 2980, DRIVING_NORTH).moveTo(0, 3110, DRIVING_NORTH);
    expect(trip.session.deviation).toBe('pastDropOff');
  });

  test('is raised after a dropout across the drop-off', () => {
    expect(startRiding().moveTo(0, 3500, DRIVING_NORTH).session.deviation).toBe('pastDropOff');
  });

  test('is raised when the drop-off is the destination', () => {
    const trip = new GuidedTrip([createRideLeg([0, 0], [0, 1000])]).pressButton('next');
    trip.moveTo(0, 980, DRIVING_NORTH).moveTo(0, 1110, DRIVING_NORTH);
    expect(trip.session.deviation).toBe('pastDropOff');
  });

  test('is not raised for a rider who walks on along the road', () => {
    const trip = startRiding().moveTo(0, 2980, DRIVING_NORTH).moveTo(0, 3110, ON_FOOT);
    expect(trip.session.deviation).toBeNull();
  });

  test('is not raised when the rider presses Next during the ride', () => {
    const trip = startRiding().pressButton('next').moveTo(0, 200, DRIVING_NORTH);
    expect(trip.session.deviation).toBe('offLeg');
  });
});

test('a rider who walks away after arriving gets no warning', () => {
  const trip = startRiding().moveTo(0, 3000).moveTo(200, 3000).moveTo(600, 3000, ON_FOOT);
  expect(trip.session.state).toBe('ended');
});
