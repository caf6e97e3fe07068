import {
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

describe('a later leg', () => {
  test('becomes current on return from the background', () => {
    const trip = new GuidedTrip().moveTo(-300, 0).resumeAfter(900);
    expect(trip.moveTo(120, 3000, ON_FOOT).stepName).toBe('walk 2');
  });

  test('becomes current, without an alert, when the whole ride passed in the background', () => {
    const trip = startWaiting().resumeAfter(900).moveTo(20, 3000, ON_FOOT);
    expect([trip.stepName, trip.alerts]).toEqual(['walk 2', []]);
  });

  test('becomes current when guidance starts on board', () => {
    expect(new GuidedTrip().moveTo(0, 1500, DRIVING_NORTH).stepName).toBe('ride 1');
  });

  test('becomes current when the rider gets off early and walks to it', () => {
    const trip = startRiding().driveTo(0, 2850).walkTo(140, 2990);
    expect([trip.stepName, trip.alerts]).toEqual(['walk 2', ['getReady']]);
  });

  test('does not become current when the rider cannot have reached it', () => {
    expect(new GuidedTrip().moveTo(-300, 0).moveTo(120, 3000).stepName).toBe('walk 0');
  });
});

describe('a resumed trip whose second ride comes back along the first', () => {
  function resumeTrip() {
    return new GuidedTrip([
      createWalkLeg([-300, 0], [0, 0]),
      createRideLeg([0, 0], [0, 3000]),
      createRideLeg([0, 3000], [0, 1500], [2000, 1500]),
      createWalkLeg([2000, 1500], [2000, 1200]),
    ]).restartApp();
  }

  test.each<[string, Offset, object]>([
    ['walk 0', [-100, 0], ON_FOOT],
    ['wait 1', [0, 0], { speedMps: 0 }],
    ['ride 1', [0, 1000], { speedMps: 0 }],
    ['ride 1', [0, 2000], DRIVING_NORTH],
    ['wait 2', [0, 2970], { speedMps: 0 }],
    ['wait 2', [0, 2920], WEAK_FIX],
    ['ride 2', [0, 2800], DRIVING_SOUTH],
    ['walk 3', [2000, 1480], ON_FOOT],
    ['walk 3', [2100, 1300], ON_FOOT],
    ['arrival 3', [2000, 1210], ON_FOOT],
  ])('announces only "%s" at %j with %j', (expected, offset, fields) => {
    const trip = resumeTrip().moveTo(...offset, fields);
    expect([trip.stepName, trip.cues]).toEqual([expected, ['step']]);
  });

  test('says nothing until the first fix is confirmed', () => {
    const trip = resumeTrip().receiveFix(500, 500).receiveFix(500, 500);
    expect([trip.session.isLocating, trip.session.state, trip.cues]).toEqual([true, 'active', []]);
  });

  test('ignores a stray first fix near a drop-off', () => {
    const trip = resumeTrip().receiveFix(0, 2900, DRIVING_NORTH).moveTo(0, 1000, DRIVING_NORTH);
    expect([trip.stepName, trip.alerts]).toEqual(['ride 1', []]);
  });

  test('corrects its guess by the direction of travel when fixes have no heading', () => {
    const trip = resumeTrip().moveTo(0, 2500, WEAK_FIX).driveTo(0, 2200, 6, WEAK_FIX);
    expect([trip.stepName, trip.alerts]).toEqual(['ride 2', []]);
  });

  test('warns a rider who was carried past the drop-off meanwhile', () => {
    expect(resumeTrip().moveTo(0, 3600, DRIVING_NORTH).alerts).toEqual(['pastDropOff']);
  });

  test('stops locating when no fix arrives', () => {
    const { session } = resumeTrip().advanceTime(30);
    expect([session.isLocating, session.state]).toEqual([false, 'signalLost']);
  });
});
