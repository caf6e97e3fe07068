import { createWalkLeg, GuidedTrip, startRiding, startWaiting } from '@test/fixtures/guidedTrip';

import { describeCues } from './describeCues';
import { translators } from './translate';

const { en, hil } = translators;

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
    'Wait for the Bata - Libertad jeep. Toward Bata. Have 10.5 pesos ready.',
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
