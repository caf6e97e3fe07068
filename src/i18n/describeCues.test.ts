import {
  createFeederLeg,
  createWalkLeg,
  GuidedTrip,
  startRiding,
  startWaiting,
} from '@test/fixtures/guidedTrip';

import { describeCues } from './describeCues';
import { translators } from './translate';

const { en, fil, hil } = translators;

test('a walk is spoken with its unit spelled out', () => {
  expect(describeCues(en, ['step'], new GuidedTrip(), 'regular')).toBe(
    'Walk 300 metres to Public Plaza.',
  );
});

test('a turn is spoken with the distance to it', () => {
  const maneuver = {
    heading: 'north',
    streetName: 'Lacson Street',
    landmarkName: null,
    reference: null,
    distanceM: 100,
  } as const;
  const leg = createWalkLeg([0, 0], [0, 100], [100, 100]);
  leg.maneuvers.push({ ...maneuver, turn: 'depart' }, { ...maneuver, turn: 'right' });
  expect(describeCues(en, ['maneuver'], new GuidedTrip([leg]).moveTo(0, 20), 'regular')).toBe(
    'In 80 metres: Turn right onto Lacson Street.',
  );
});

test('waiting names the signboard, the direction and the passenger’s fare', () => {
  expect(describeCues(en, ['step'], startWaiting(), 'discounted')).toBe(
    'Wait for the Bata - Libertad jeep. Toward Bata. Wait on the east side, where traffic heads north. Have 10.5 pesos ready.',
  );
});

test('a ride names its drop-off', () => {
  expect(describeCues(en, ['step'], startRiding(), 'regular')).toBe(
    'In 2.9 kilometres: Get off at Capitol Park.',
  );
});

test('the get-ready alert names the call and the landmark', () => {
  expect(describeCues(hil, ['getReady'], startRiding(), 'regular')).toBe(
    "Preparar na. Hambal 'Lugar lang'. Naog sa Capitol Park.",
  );
});

test('a weak signal is told apart from a lost one', () => {
  const trip = startRiding().standFor(30, { accuracyM: 500 });
  expect(describeCues(en, ['signalLost'], trip, 'regular')).toMatch(/^Weak GPS signal\. Watch for/);
});

test('a rider who left the wrong jeep is directed to the boarding point', () => {
  const trip = startWaiting().driveTo(0, -400).walkTo(0, -350);
  expect(describeCues(en, ['maneuver'], trip, 'regular')).toMatch(/^Walk 350 metres to .*Start/);
});

describe('a tricycle leg', () => {
  const feeder = createFeederLeg([0, 0], [2000, 0]);

  test.each([
    ['English', en, /Flag down a tricycle.*Agree the fare/],
    ['Filipino', fil, /Pumara ng traysikel.*pamasahe/],
    ['Hiligaynon', hil, /Para sang traysikol.*plete/],
  ])('says in %s to look for one and to agree the fare', (_, t, expected) => {
    expect(describeCues(t, ['step'], new GuidedTrip([feeder]), 'regular')).toMatch(expected);
  });

  test('says to arrange the ride back from a remote place', () => {
    const trip = new GuidedTrip([{ ...feeder, needsReturnArrangement: true }]);
    expect(describeCues(en, ['step'], trip, 'regular')).toContain('arrange your ride back');
  });

  test('gives only the distance to a rider who is already under way', () => {
    const trip = new GuidedTrip([feeder]).restartApp().moveTo(1000, 0);
    expect(describeCues(en, ['step'], trip, 'regular')).toBe(
      'In 1.3 kilometres: Get off at The Ruins.',
    );
  });
});
