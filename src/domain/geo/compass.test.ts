import { toCompassDirection } from './compass';

test.each([
  [0, 'north'],
  [22, 'north'],
  [23, 'northeast'],
  [180, 'south'],
  [-180, 'south'],
  [-90, 'west'],
  [-10, 'north'],
  [350, 'north'],
])('a bearing of %d degrees is %s', (bearingDeg, expectedDirection) => {
  expect(toCompassDirection(bearingDeg)).toBe(expectedDirection);
});
