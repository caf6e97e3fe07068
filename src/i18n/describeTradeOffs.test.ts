import { describeTradeOffs } from './describeTradeOffs';
import { translators } from './translate';

const NO_DIFFERENCE = { fare: 0, walkM: 0, rides: 0, durationMin: 0, aircon: null };

test('gains are listed before costs', () => {
  expect(describeTradeOffs(translators.en, { ...NO_DIFFERENCE, fare: 2, walkM: -300 })).toEqual([
    { text: '300 m less walking', isGain: true },
    { text: '₱2 more', isGain: false },
  ]);
});

test('differences within the error of the estimates are omitted', () => {
  expect(
    describeTradeOffs(translators.en, { ...NO_DIFFERENCE, walkM: 20, durationMin: -1 }),
  ).toEqual([{ text: 'About the same', isGain: false }]);
});
