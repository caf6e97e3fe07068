import { toMapLabel } from './mapLabel';

test.each([
  ['Doña Juliana', 'Doña Juliana'],
  ['Don\u0303a Juliana', 'Doña Juliana'],
  ['Lopue’s – East', "Lopue's - East"],
  ['Balay 🏠', 'Balay'],
])('writes "%s" with the bundled glyphs', (text, expectedLabel) => {
  expect(toMapLabel(text)).toBe(expectedLabel);
});

test('truncates a long label', () => {
  expect(toMapLabel('a'.repeat(200))).toBe(`${'a'.repeat(56)}...`);
});
