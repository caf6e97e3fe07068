import { normalizeText } from './normalizeText';

test.each([
  ['case', 'LIBERTAD Market', 'libertad market'],
  ['a composed accent', 'Do\u00f1a', 'dona'],
  ['a decomposed accent', 'Don\u0303a', 'dona'],
  ['a compatibility character', 'Zone Ⅲ', 'zone iii'],
  ['a straight apostrophe', "Lopue's", 'lopues'],
  ['a typographic apostrophe', 'Lopue’s', 'lopues'],
  ['punctuation and spacing', '  Bata – Libertad (Loop) ', 'bata libertad loop'],
])('normalizeText removes the effect of %s', (_, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('normalizeText returns no word for punctuation alone', () => {
  expect(normalizeText(' - . ')).toBe('');
});
