import {
  addInterchangeableRide,
  createRideLeg,
  createWalkLeg,
  DRIVING_NORTH,
  DRIVING_SOUTH,
  GuidedTrip,
  ON_FOOT,
  startRiding,
  startWaiting,
  WEAK_FIX,
} from '@test/fixtures/guidedTrip';
import type { Offset } from '@test/fixtures/mapPack';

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
    expect(trip.moveTo(-300, 0).walkTo(-200, 0).stepName).toBe('walk 0');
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
});

describe('a ride', () => {
  test('continues 60 m before the drop-off', () => {
    expect(startRiding().moveTo(0, 2940, DRIVING_NORTH).stepName).toBe('ride 1');
  });

  test('ends within 40 m of the drop-off', () => {
    expect(startRiding().moveTo(0, 2961, DRIVING_NORTH).stepName).toBe('walk 2');
  });

  test('ends when fixes fall 60 m before and 60 m after the drop-off', () => {
    const trip = startRiding().driveTo(0, 2940).advanceTime(14).receiveFix(0, 3060, DRIVING_NORTH);
    expect([trip.stepName, trip.alerts]).toEqual(['walk 2', ['getReady', 'getOff']]);
  });
});

describe('a ride on an interchangeable route', () => {
  function boardRide(offsets: Offset[], routeEnd: Offset) {
    const ride = addInterchangeableRide(createRideLeg([0, 0], [0, 2000]), offsets, routeEnd);
    return new GuidedTrip([ride, createWalkLeg([0, 2000], [-200, 2000])]).standFor(5);
  }

  function boardRouteThatTurnsOff() {
    return boardRide(
      [
        [0, 0],
        [0, 1900],
      ],
      [1000, 1900],
    );
  }

  test('that takes other streets ends at its own drop-off', () => {
    const trip = boardRide(
      [
        [0, 0],
        [400, 500],
        [400, 2000],
        [100, 2000],
      ],
      [100, 3000],
    );
    trip.driveTo(400, 500).driveTo(400, 2000).driveTo(135, 2000);
    expect(trip.alerts).toEqual(['getReady', 'getOff']);
  });

  test('that turns off early ends when it stops at its drop-off', () => {
    expect(boardRouteThatTurnsOff().driveTo(0, 1900).standFor(4).alerts).toContain('getOff');
  });

  test('that turns off early ends when it turns', () => {
    expect(boardRouteThatTurnsOff().driveTo(0, 1900).driveTo(45, 1900).alerts).toContain('getOff');
  });

  test('that turns off early does not end the ride on the planned route', () => {
    expect(boardRouteThatTurnsOff().driveTo(0, 1950).stepName).toBe('ride 0');
  });
});

describe('a ride that passes its drop-off on the way out', () => {
  function startOutAndBackRide() {
    return new GuidedTrip([createRideLeg([0, 0], [0, 1500], [10, 1500], [10, 1000])]).standFor(5);
  }

  test('continues on the first pass', () => {
    expect(startOutAndBackRide().driveTo(0, 900).driveTo(10, 1000).stepName).toBe('ride 0');
  });

  test('ends on the second pass, without a heading', () => {
    const trip = startOutAndBackRide().driveTo(5, 1500, 8, WEAK_FIX).driveTo(5, 1000, 8, WEAK_FIX);
    expect(trip.stepName).toBe('arrival 0');
  });

  test('is matched by heading after a dropout across the turn', () => {
    const trip = startOutAndBackRide()
      .driveTo(0, 900)
      .advanceTime(100)
      .moveTo(0, 1200, DRIVING_SOUTH);
    expect(trip.session.progress.remainingM).toBeCloseTo(200, -1);
  });
});
