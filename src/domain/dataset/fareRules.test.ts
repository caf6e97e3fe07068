import { createDataset } from '@test/fixtures/dataset';

import { findFareRule, resolveFareRules, toManilaDate } from './fareRules';

test.each([
  ['2027-12-31T15:59:59Z', '2027-12-31'],
  ['2027-12-31T16:00:00Z', '2028-01-01'],
])('%s is %s in Manila', (timestamp, expectedDate) => {
  expect(toManilaDate(Date.parse(timestamp))).toBe(expectedDate);
});

describe('resolveFareRules', () => {
  const { fareRules } = createDataset();
  const cityRule = findFareRule(fareRules, 'city', 'traditional')!;
  const upcomingFareRules = [
    { ...cityRule, baseFare: 16, effectiveDate: '2029-01-01' },
    { ...cityRule, baseFare: 14, effectiveDate: '2028-01-01' },
  ];

  test.each([
    ['the day before a rise', '2027-12-31', 13],
    ['the day of a rise', '2028-01-01', 14],
    ['a day after two rises', '2030-06-01', 16],
    ['the date of a reset clock', '1970-01-01', 13],
  ])('on %s', (_, date, expectedFare) => {
    const rules = resolveFareRules({ fareRules, upcomingFareRules }, date);

    expect(findFareRule(rules, 'city', 'traditional')?.baseFare).toBe(expectedFare);
  });

  test('keeps the rules that no upcoming one replaces', () => {
    const rules = resolveFareRules({ fareRules, upcomingFareRules }, '2028-01-01');

    expect(rules).toEqual(
      fareRules.map((rule) => (rule === cityRule ? upcomingFareRules[1] : rule)),
    );
  });
});
