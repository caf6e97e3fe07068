const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['‘’`]/g;
const SEPARATORS = /[^a-z0-9]+/g;

/**
 * Reduces `text` to lowercase ASCII words separated by single spaces, so that case, accents,
 * Unicode form and punctuation do not affect a match: "Lopue’s – Doña" becomes "lopues dona".
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim();
}
