import { findFareRule } from '@/domain/dataset/fareRules';
import { createDataset } from '@test/fixtures/dataset';

import { computeFare } from './computeFare';

const { fareRules } = createDataset();
const cityRule = findFareRule(fareRules, 'city', 'traditional')!;

test.each([
  [300, 13],
  [4000, 13],
  [4001, 13.25],
  [6300, 17.25],
])('a ride of %i m at ₱13 for 4 km and ₱1.80 a km costs ₱%d', (distanceM, expectedFare) => {
  expect(computeFare(cityRule, distanceM, 'regular')).toBe(expectedFare);
});

test('a fare that is exactly on a step is not rounded up by floating-point error', () => {
  const rule = { ...cityRule, baseFare: 0, minFare: 0, perKm: 2.2 };

  expect(computeFare(rule, 29_000, 'regular')).toBe(55);
});

test('the minimum fare applies until the distance fare exceeds it', () => {
  const rule = { ...cityRule, minFare: 15 };

  expect(computeFare(rule, 5000, 'regular')).toBe(15);
  expect(computeFare(rule, 6000, 'regular')).toBe(16.75);
});

test('the discount is taken before rounding', () => {
  expect(computeFare(cityRule, 6300, 'discounted')).toBe(13.75);
});

test('a rule is found by zone and vehicle kind', () => {
  expect(findFareRule(fareRules, 'silay', 'traditional')?.baseFare).toBe(14);
  expect(findFareRule(fareRules, 'silay', 'modern')).toBeUndefined();
});
