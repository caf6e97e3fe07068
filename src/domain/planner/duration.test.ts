import { createRideLeg, createWalkLeg } from '@test/fixtures/guidedTrip';

import { hasLateNightRide } from './duration';

const WALK = { ...createWalkLeg([-800, 0], [0, 0]), durationMin: 10 };
const RIDE = { ...createRideLeg([0, 0], [0, 6000]), durationMin: 30 };

test.each([
  ['20:49', false],
  ['20:50', true],
  ['04:49', true],
  ['04:50', false],
])('a ride boarded ten minutes after %s in Manila is late at night: %s', (time, expected) => {
  const departureMs = Date.parse(`2027-01-09T${time}:00+08:00`);

  expect(hasLateNightRide({ legs: [WALK, RIDE] }, departureMs)).toBe(expected);
});

test('a walk has no late-night ride', () => {
  expect(hasLateNightRide({ legs: [WALK] }, Date.parse('2027-01-09T23:00:00+08:00'))).toBe(false);
});
