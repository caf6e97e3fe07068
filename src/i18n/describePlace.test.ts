import { formatPlaceAddress } from './describePlace';
import { translators } from './translate';

const ADDRESS = {
  streetName: null,
  landmarkName: 'The Ruins',
  barangay: 'Zone 15',
  areaName: 'Talisay',
};

test('a place is located by a nearby landmark', () => {
  expect(formatPlaceAddress(translators.en, 'Cafe', ADDRESS)).toBe('Near The Ruins, Talisay');
});

test('a place is not said to be near itself', () => {
  expect(formatPlaceAddress(translators.en, 'The Ruins', ADDRESS)).toBe('Zone 15, Talisay');
});
