import { createPath } from '@test/fixtures/dataset';
import {
  createRideLeg,
  createWalkLeg,
  DRIVING_NORTH,
  DRIVING_SOUTH,
  GuidedTrip,
  ON_FOOT,
  startRiding,
  startWaiting,
} from '@test/fixtures/guidedTrip';

describe('a walk', () => {
  test('continues 41 m from its end', () => {
    expect(new GuidedTrip().moveTo(-41, 0).stepName).toBe('walk 0');
  });

  test('ends 39 m from its end', () => {
    expect(new GuidedTrip().moveTo(-39, 0).stepName).toBe('wait 1');
  });

  test('stays current where it touches the last leg', () => {
    const trip = new GuidedTrip([
      createWalkLeg([-300, 0], [0, 0]),
      createRideLeg([0, 0], [0, 600], [-200, 600]),
      createWalkLeg([-200, 600], [-200, 0]),
    ]);
    expect(trip.moveTo(-200, 0).stepName).toBe('walk 0');
  });

  test('ends when the rider reaches the route further along', () => {
    expect(new GuidedTrip().moveTo(0, 250, ON_FOOT).moveTo(0, 255, ON_FOOT).stepName).toBe(
      'wait 1',
    );
  });

  test('to the destination ends the trip', () => {
    const trip = new GuidedTrip([createWalkLeg([0, 0], [300, 0])]);
    expect(trip.moveTo(270, 0).session.state).toBe('ended');
  });

  test('is not ended by an inaccurate fix', () => {
    expect(new GuidedTrip().moveTo(0, 0, { accuracyM: 200 }).stepName).toBe('walk 0');
  });
});

describe('a walk that passes its end behind a wall', () => {
  function startDetour() {
    return new GuidedTrip([createWalkLeg([0, 0], [0, 300], [30, 300], [30, 50])]).moveTo(0, 50);
  }

  test('continues there', () => {
    expect(startDetour().stepName).toBe('walk 0');
  });

  test('ends when the rider finds a way through', () => {
    expect(startDetour().moveTo(25, 50).stepName).toBe('arrival 0');
  });
});

describe('waiting', () => {
  test('continues where the ride passes its own boarding point again', () => {
    const trip = new GuidedTrip([createRideLeg([0, 0], [0, -100], [40, -100], [40, 2000])]);
    expect(trip.moveTo(40, 0, ON_FOOT).stepName).toBe('wait 0');
  });

  test('continues while the rider strolls along the kerb', () => {
    expect(startWaiting().moveTo(0, 80, ON_FOOT).stepName).toBe('wait 1');
  });

  test('ends when the rider moves along the route at vehicle speed', () => {
    expect(startWaiting().moveTo(0, 60, DRIVING_NORTH).stepName).toBe('ride 1');
  });

  test('ends by distance alone on a phone that reports no speed', () => {
    expect(startWaiting().moveTo(0, 160).stepName).toBe('ride 1');
  });

  test('is not ended by the previous jeep as it rolls to a stop', () => {
    const trip = new GuidedTrip([
      createRideLeg([0, 0], [0, 1000]),
      createRideLeg([0, 1000], [0, 3000]),
    ]);
    trip.pressButton('next').moveTo(0, 970, DRIVING_NORTH).moveTo(0, 1060, DRIVING_NORTH);
    expect(trip.stepName).toBe('wait 1');
  });
});

describe('a ride', () => {
  test('continues 60 m before the drop-off', () => {
    expect(startRiding().moveTo(0, 2940, DRIVING_NORTH).stepName).toBe('ride 1');
  });

  test('ends within 40 m of the drop-off', () => {
    expect(startRiding().moveTo(0, 2961, DRIVING_NORTH).stepName).toBe('walk 2');
  });

  test('ends when fixes fall 60 m before and 60 m after the drop-off', () => {
    expect(startRiding().moveTo(0, 2940).moveTo(0, 3060).stepName).toBe('walk 2');
  });

  test('on an interchangeable route that takes other streets is tracked', () => {
    const otherPath = createPath([0, 0], [400, 500], [400, 2500], [0, 3000]);
    const trip = new GuidedTrip([
      { ...createRideLeg([0, 0], [0, 3000]), interchangeableGeometries: [otherPath] },
    ]);
    trip.moveTo(400, 1000, DRIVING_NORTH).moveTo(400, 1500, DRIVING_NORTH);
    expect([trip.stepName, trip.session.state]).toEqual(['ride 0', 'active']);
  });
});

describe('a ride that passes its drop-off on the way out', () => {
  function startOutAndBackRide() {
    return new GuidedTrip([createRideLeg([0, 0], [0, 1500], [10, 1500], [10, 1000])]).pressButton(
      'next',
    );
  }

  test('continues on the first pass', () => {
    expect(startOutAndBackRide().moveTo(0, 900).moveTo(10, 1000).stepName).toBe('ride 0');
  });

  test('ends on the second pass', () => {
    const trip = startOutAndBackRide();
    for (const northM of [900, 1100, 1300, 1480, 1300, 1150, 1020]) trip.moveTo(5, northM);
    expect(trip.stepName).toBe('arrival 0');
  });

  test('is matched by heading after a dropout across the turn', () => {
    const trip = startOutAndBackRide().moveTo(0, 900, DRIVING_NORTH).moveTo(0, 1200, DRIVING_SOUTH);
    expect(trip.session.progress.remainingM).toBeCloseTo(200, -1);
  });
});

describe('a later leg', () => {
  test('becomes current on return from the background', () => {
    const trip = new GuidedTrip().moveTo(-300, 0).resumeAfter(900);
    expect(trip.moveTo(120, 3000, ON_FOOT).stepName).toBe('walk 2');
  });

  test('becomes current when guidance starts on board', () => {
    expect(new GuidedTrip().moveTo(0, 1500, DRIVING_NORTH).stepName).toBe('ride 1');
  });

  test('does not become current when the rider cannot have reached it', () => {
    expect(new GuidedTrip().moveTo(-300, 0).moveTo(120, 3000).stepName).toBe('walk 0');
  });
});
