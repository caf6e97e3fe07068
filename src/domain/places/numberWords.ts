/** The words for 1 to 20, then for 30 and 40: streets and barangays are numbered up to 41. */
const CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen twenty thirty forty`.split(/\s+/);
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth thirtieth
  fortieth`.split(/\s+/);
/** Locals number barangays and zones in Spanish. */
const SPANISH_CARDINALS = `uno dos tres kwatro singko sais syete otso nwebe dyis onse dose trese
  katorse kinse`.split(/\s+/);

const NUMERAL_PREFIX = /\b(?:no |0+)(?=\d)/g;
const COMPOUND_NUMBER = new RegExp(
  `\\b(twenty|thirty|forty) ?(${[...ORDINALS.slice(0, 9), ...CARDINALS.slice(0, 9)].join('|')})\\b`,
  'g',
);
const SEVEN_ELEVEN = /\b(?:7|seven) ?(?:11|eleven)\b/g;

function getNumericValue(wordIndex: number): number {
  return wordIndex < 20 ? wordIndex + 1 : (wordIndex - 17) * 10;
}

function formatOrdinal(value: number): string {
  return `${value}${['st', 'nd', 'rd'][value - 1] ?? 'th'}`;
}

const ENGLISH_NUMERALS = [
  ...CARDINALS.map((word, index) => [word, String(getNumericValue(index))] as const),
  ...ORDINALS.map((word, index) => [word, formatOrdinal(getNumericValue(index))] as const),
];
const NUMERALS_BY_WORD = new Map([
  ...ENGLISH_NUMERALS,
  ...SPANISH_CARDINALS.map((word, index) => [word, String(getNumericValue(index))] as const),
]);
const WORDS_BY_NUMERAL = new Map(ENGLISH_NUMERALS.map(([word, numeral]) => [numeral, word]));

/** Rewrites "no 01" as "1", "twenty first" as "21st" and "7 11" as "7 eleven" in normalized text. */
export function normalizeNumbers(text: string): string {
  return text
    .replace(NUMERAL_PREFIX, '')
    .replace(SEVEN_ELEVEN, '7 eleven')
    .replace(
      COMPOUND_NUMBER,
      (_, tens: string, units: string) =>
        `${NUMERALS_BY_WORD.get(tens)?.[0]}${NUMERALS_BY_WORD.get(units)}`,
    );
}

/** Returns ["6th"] for "sixth" and the reverse, and nothing for a word that is no number. */
export function listNumberSpellings(word: string): string[] {
  const spelling = NUMERALS_BY_WORD.get(word) ?? WORDS_BY_NUMERAL.get(word);
  return spelling ? [spelling] : [];
}
