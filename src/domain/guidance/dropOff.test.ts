import { createRideLeg, DRIVING_NORTH, DRIVING_SOUTH, GuidedTrip } from '@test/fixtures/guidedTrip';
import type { Offset } from '@test/fixtures/mapPack';

import { findRideInDoubt } from './tripProgress';

/** Rides north towards a transfer at (0, 1000), from where the second ride follows `offsets`. */
function approachTransfer(...offsets: Offset[]) {
  const legs = [createRideLeg([0, 0], [0, 1000]), createRideLeg([0, 1000], ...offsets)];
  return new GuidedTrip(legs).standFor(5).driveTo(0, 850);
}

describe('a transfer to a jeep that shares the next kilometre', () => {
  function reachTransfer() {
    return approachTransfer([0, 2000], [2000, 2000]).driveTo(0, 1000);
  }

  test('is made after a 20 s stop', () => {
    const trip = reachTransfer().standFor(20).driveTo(0, 1500);
    expect([trip.stepName, trip.alerts]).toEqual(['ride 1', ['getReady', 'getOff']]);
  });

  test('is made by a rider who was set down 90 m late', () => {
    const trip = reachTransfer().driveTo(0, 1090).standFor(60).driveTo(0, 1500);
    expect([trip.stepName, trip.alerts]).toEqual(['ride 1', ['getReady', 'getOff']]);
  });

  test('is not made by the first jeep as it rolls to a stop', () => {
    expect(reachTransfer().driveTo(0, 1090).stepName).toBe('wait 1');
  });

  test('is missed without a stop', () => {
    const trip = reachTransfer().driveTo(0, 1110);
    expect([trip.stepName, trip.session.deviation]).toEqual(['wait 1', 'pastDropOff']);
  });

  test('is in doubt after no stop, while the routes share the street', () => {
    expect(findRideInDoubt(reachTransfer().driveTo(0, 1300))?.legIndex).toBe(1);
  });

  test('is no longer in doubt once the routes have parted', () => {
    expect(findRideInDoubt(reachTransfer().driveTo(0, 2200))).toBeNull();
  });

  test('is made when the rider confirms an instant change', () => {
    const trip = reachTransfer().driveTo(0, 1300).pressButton('confirmTransfer').driveTo(0, 1320);
    expect([trip.stepName, trip.session.deviation]).toEqual(['ride 1', null]);
  });

  test('turns out to be missed when the routes part, after a mistaken confirmation', () => {
    const trip = reachTransfer().driveTo(0, 1300).pressButton('confirmTransfer').driveTo(0, 2200);
    expect(trip.session.deviation).toBe('pastDropOff');
  });

  test('turns out to be missed when the routes part, after a stop in traffic', () => {
    const trip = reachTransfer().standFor(20).driveTo(0, 2110);
    expect([trip.stepName, trip.session.deviation]).toEqual(['wait 1', 'pastDropOff']);
  });

  test('turns out to be made when the routes part, after an instant change', () => {
    const trip = reachTransfer().driveTo(0, 2000).driveTo(150, 2000);
    expect([trip.stepName, trip.session.deviation]).toEqual(['ride 1', null]);
  });

  test('can still be made further along the shared street', () => {
    const trip = reachTransfer().driveTo(0, 1300).standFor(60).driveTo(0, 1500);
    expect([trip.stepName, trip.session.deviation]).toEqual(['ride 1', null]);
  });

  test('is not made by standing further along the shared street', () => {
    expect(reachTransfer().driveTo(0, 1300).standFor(60).stepName).toBe('wait 1');
  });

  test('is not made by walking back along the shared street', () => {
    const trip = reachTransfer().driveTo(0, 1600).walkTo(0, 1400);
    expect([trip.stepName, trip.session.deviation]).toEqual(['wait 1', null]);
  });

  test('the wrong way is told apart from staying on the first jeep', () => {
    const trip = reachTransfer().standFor(20).driveTo(0, 500);
    expect(trip.alerts).toEqual(['getReady', 'getOff', 'wrongWay']);
  });
});

describe.each([40, 300])('a signal that returns after %i s, 70 m into the second ride', (gapS) => {
  test.each<[string, Offset, Offset, object]>([
    ['goes on', [0, 3000], [0, 1070], DRIVING_NORTH],
    ['turns off', [2000, 1000], [70, 1000], { speedMps: 8, headingDeg: 90 }],
    ['goes back', [0, -1000], [0, 930], DRIVING_SOUTH],
  ])('that %s does not say to get off', (_, rideEnd, offset, fields) => {
    const trip = approachTransfer(rideEnd)
      .advanceTime(gapS)
      .moveTo(...offset, fields);
    expect([trip.stepName, trip.alerts]).toEqual(['ride 1', ['getReady', 'signalLost']]);
  });
});
