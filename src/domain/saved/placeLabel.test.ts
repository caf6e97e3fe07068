import { createPlace } from '@test/fixtures/dataset';

import { makeLabelUnique, suggestLabel, validateLabel } from './placeLabel';

const OTHER_PLACES = [
  { id: '1', label: 'Doña Juliana', lat: 10.65, lng: 122.96, address: '', createdAt: '' },
];

test.each([
  ['one character', 'A', null],
  ['40 characters inside spaces', ` ${'a'.repeat(40)} `, null],
  ['40 emoji', '🏠'.repeat(40), null],
  ['41 characters', 'a'.repeat(41), 'tooLong'],
  ['only whitespace', ' \n\u00a0\u200b', 'empty'],
  ['a word joiner', '\u2060', 'empty'],
  ['a Hangul filler', '\u3164', 'empty'],
  ['a blank Braille cell', '\u2800', 'empty'],
  ['an emoji with joiners', '👨‍👩‍👧', null],
  ['another label with a soft hyphen', 'Doña Julia\u00adna', 'duplicate'],
  ['another label in a different case', 'DOÑA JULIANA', 'duplicate'],
  ['another label with extra spaces', ' Doña  Juliana ', 'duplicate'],
  ['another label in decomposed form', 'Doña Juliana'.normalize('NFD'), 'duplicate'],
])('validates %s', (_, label, expectedError) => {
  expect(validateLabel(label, OTHER_PLACES)).toBe(expectedError);
});

test('numbers a label that is taken', () => {
  expect(makeLabelUnique('Doña Juliana', OTHER_PLACES)).toBe('Doña Juliana 2');
});

test('suggests the whole words of a long name that fit', () => {
  const place = createPlace('Corazon Locsin Montelibano Memorial Regional Hospital', 0, 0);
  expect(suggestLabel(place)).toBe('Corazon Locsin Montelibano Memorial');
});

test('suggests no label for a map pin', () => {
  expect(suggestLabel({ ...createPlace('Lacson Street, Bacolod', 0, 0), source: 'pin' })).toBe('');
});
