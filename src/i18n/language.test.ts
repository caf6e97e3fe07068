import { resolveLanguage } from './language';

test.each([
  [['hil', 'en'], 'hil'],
  [['tl'], 'fil'],
  [['ceb', 'fil'], 'fil'],
  [['ja'], 'en'],
  [[], 'en'],
])('device languages %j resolve to %s', (languageCodes, expected) => {
  expect(resolveLanguage(languageCodes)).toBe(expected);
});
