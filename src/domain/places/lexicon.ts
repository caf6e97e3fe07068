import { splitWords } from './normalizeText';
import type { PlaceMatch } from './types';

export const MAX_QUERY_WORD_COUNT = 10;

/** Abbreviations, and Filipino and Hiligaynon words, mapped to the word that the index holds. */
const CANONICAL_WORDS = new Map(
  Object.entries({
    711: '7eleven',
    ave: 'avenue',
    bgy: 'barangay',
    bldg: 'building',
    blvd: 'boulevard',
    brgy: 'barangay',
    centre: 'center',
    ctr: 'center',
    eskwelahan: 'school',
    fr: 'father',
    govt: 'government',
    hs: 'highschool',
    hwy: 'highway',
    katedral: 'cathedral',
    merkado: 'market',
    mkt: 'market',
    mt: 'mount',
    natl: 'national',
    ospital: 'hospital',
    paaralan: 'school',
    palengke: 'market',
    pta: 'punta',
    rd: 'road',
    sementeryo: 'cemetery',
    simbahan: 'church',
    st: 'saint',
    sta: 'santa',
    stn: 'station',
    sto: 'santo',
    subd: 'subdivision',
  }),
);

/** Readings that apply to the last word of a name: "St. Jude" is a saint, "Lacson St." a street. */
const CANONICAL_SUFFIXES = new Map(
  Object.entries({
    dr: 'drive',
    st: 'street',
    i: '1',
    ii: '2',
    iii: '3',
    iv: '4',
    v: '5',
    vi: '6',
  }),
);

const STOP_WORDS = new Set([
  'and',
  'at',
  'cor',
  'corner',
  'de',
  'kanto',
  'ng',
  'ni',
  'of',
  'sa',
  'sang',
  'the',
]);

/** Words that riders add to a name to say what kind of place it is. */
export const CATEGORY_WORDS: Record<PlaceMatch['category'], string[]> = {
  attraction: ['resort'],
  barangay: ['barangay'],
  business: [],
  church: ['church', 'parish', 'chapel'],
  food: ['restaurant'],
  government: ['office'],
  hospital: ['hospital', 'clinic'],
  hotel: ['hotel'],
  junction: ['crossing', 'bangga'],
  mall: ['mall', 'supermarket'],
  market: ['market', 'public'],
  park: ['park'],
  school: ['school', 'college', 'university'],
  street: ['street', 'avenue', 'road', 'drive', 'highway'],
  subdivision: ['subdivision', 'village'],
  terminal: ['terminal'],
};

/** Drops stop words, except at the end, where "sa" may be the start of "San". */
export function tokenizeQuery(query: string): string[] {
  const words = splitWords(query);
  // An address ends in "Bacolod City", and the area is named "Bacolod".
  if (words.length > 2 && words.at(-1) === 'city') words.pop();
  return words.filter((word, index) => index === words.length - 1 || !STOP_WORDS.has(word));
}

/** Returns the words of a place name, with abbreviations written out. */
export function tokenizeName(name: string): string[] {
  return splitWords(name).map((word, index, words) => {
    const suffix = index === words.length - 1 ? CANONICAL_SUFFIXES.get(word) : undefined;
    return suffix ?? CANONICAL_WORDS.get(word) ?? word;
  });
}

/** Returns every word that `queryWord` may stand for. */
export function listExpansions(queryWord: string): string[] {
  return [CANONICAL_WORDS, CANONICAL_SUFFIXES].flatMap((table) => table.get(queryWord) ?? []);
}
