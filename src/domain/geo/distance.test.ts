import * as fc from 'fast-check';

import { sumBy } from '@/domain/collections';

import { roundDistanceM, roundPartsM } from './distance';

const parts = fc.array(fc.nat(500), { minLength: 1 });

test('rounded parts add up to the rounded total', () => {
  const property = fc.property(parts, (partsM) => {
    const totalM = sumBy(partsM, Number);

    expect(sumBy(roundPartsM(partsM, totalM), Number)).toBe(roundDistanceM(totalM));
  });

  fc.assert(property, { seed: 1 });
});

test('the rounding error is spread over the parts', () => {
  expect(roundPartsM([24, 24, 24, 24], 96)).toEqual([20, 30, 20, 30]);
});
