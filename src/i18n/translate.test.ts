import { translators } from './translate';

test('count selects the plural form', () => {
  expect([1, 2].map((count) => translators.en('trip.rideCount', { count }))).toEqual([
    '1 ride',
    '2 rides',
  ]);
});

test.each(['%{to}', '%{x}', '{{to}}', '$&', '$1', '_#$#_'])(
  'the parameter value %s is inserted verbatim',
  (from) => {
    expect(translators.en('trip.endpoints', { from, to: 'Bata' })).toBe(`${from} to Bata`);
  },
);
