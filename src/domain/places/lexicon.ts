import { normalizeText } from './normalizeText';
import { listNumberSpellings, normalizeNumbers } from './numberWords';
import type { PlaceCategory } from './types';

export const MAX_QUERY_WORD_COUNT = 10;

/** Abbreviations and other spellings, mapped to the word that the index holds. */
const CANONICAL_WORDS = new Map(
  Object.entries({
    ave: 'avenue',
    bgy: 'barangay',
    bldg: 'building',
    blvd: 'boulevard',
    brgy: 'barangay',
    centre: 'center',
    ctr: 'center',
    fr: 'father',
    govt: 'government',
    hda: 'hacienda',
    hs: 'highschool',
    hts: 'heights',
    hwy: 'highway',
    mcdo: 'mcdonalds',
    mkt: 'market',
    mt: 'mount',
    natl: 'national',
    prk: 'purok',
    pta: 'punta',
    rd: 'road',
    st: 'saint',
    sta: 'santa',
    stn: 'station',
    sto: 'santo',
    sts: 'street',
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

/** Filipino, Hiligaynon and informal words, with the words of a name that each may stand for. */
const SYNONYMS = new Map(
  Object.entries({
    'bangga crossing junction': 'bangga crossing junction',
    'bangko banko': 'bank bdo bpi landbank metrobank pnb rcbc',
    bcd: 'bacolod',
    'bombero bumbero': 'fire',
    'botica botika drugstore parmasya pharmacy': 'botica botika drug drugstore pharmacy',
    'buluthuan eskuwelahan eskwela eskwelahan iskul paaralan': 'school',
    'calle dalan kalye': 'street',
    elementarya: 'elementary',
    'estasyon istasyon': 'station terminal',
    gasolinahan: 'caltex gas gasoline petron seaoil shell',
    hayskul: 'highschool',
    jabee: 'jollibee',
    'jeep jeepney paradahan sakayan': 'jeepney terminal',
    kapehan: 'cafe coffee',
    kapilya: 'chapel',
    katedral: 'cathedral',
    kolehiyo: 'college',
    'mercado merkado palengke tiangge tienda tinda': 'market',
    munisipyo: 'cityhall municipalhall',
    ospital: 'hospital',
    'erport hulugpaan paliparan': 'airport',
    panaderya: 'bakery bakeshop',
    'daungan pantalan': 'pier port wharf',
    parke: 'park',
    'patyo sementeryo': 'cemetery memorialpark',
    plasa: 'plaza',
    'presinto pulis pulisya': 'police',
    simbahan: 'cathedral church',
    unibersidad: 'university',
  }).flatMap(([words, meanings]) =>
    words.split(' ').map((word) => [word, meanings.split(' ')] as const),
  ),
);

/** Particles, and the words of a question around a name, in the three languages. */
const STOP_WORDS = new Set(
  `along and at beside cor corner de directions do from hello here how im in is me meet near
  nearby nearest of on please pls thanks the to where wheres
  ako ang ba dito kanto malapit mag magkita mga nandito nasa nasaan ng ni paano pano papunta
  papuntang po pumunta pupunta sa saan salamat sumakay tayo yung
  ara ari bala dapit didto diin diri kadto kag karon kita ko lapit magkadto makadto nga pa pakadto
  palihog sakay sang ta`.split(/\s+/),
);

/** Filler whose words also occur in names, or start them: "Go Hotels", "North Point". */
const FILLER_PHRASES =
  /\b(?:(?:can )?i )?(?:want to )?(?:get|go|going|ride|way) to\b|\b(?:see you|po)\b/g;

/** Where someone stands relative to the place that follows: "atubang sang Riverside". */
const RELATIVE_POSITION =
  /\b(?:across|behind|in ?front|inside|opposite|outside|(?:atubang|guwa|gwa|harap|kilid|labas|likod|loob|sulod|tabi|tapat|tupad) (?:ng|sa|sang))(?= )/g;

/** The label of a field in a pasted invitation or listing. */
const FIELD_LABEL = /^(?:address|location|venue)(?= )/;

/** The formal Filipino names of a barangay hall, and of the councils that sit in it. */
const BARANGAY_HALL =
  /\b(?:bahay pamahalaan|(?:bulwagang|sangguniang) (?:barangay|pambarangay|kabataan))(?: ng barangay)?\b/;

/** A longer stop word is unlikely to be the start of a name. */
const MAX_UNFINISHED_STOP_WORD_LENGTH = 3;

/** Words that favour a name that has them, and do not count against one that lacks them. */
const OPTIONAL_WORDS = new Set(
  `area bangga barangay bgy branch brgy city crossing entrance gate jeep jeepney lobby lokal
  paradahan sakayan`.split(/\s+/),
);

/** Riders' names for streets that the map calls otherwise. */
const STREET_ALIASES = new Map([
  ['Benigno S. Aquino Jr. Drive', 'North Drive'],
  ['Carlos Hilado Highway', 'Circumferential Road'],
  ['P. Hernaez Street', 'Libertad Street'],
]);

/** Words that riders add to a name to say what kind of place it is. */
export const CATEGORY_WORDS: Record<PlaceCategory, string[]> = {
  attraction: ['resort'],
  barangay: ['barangay'],
  business: ['building', 'office', 'shop', 'store'],
  church: ['church', 'parish', 'chapel'],
  food: ['restaurant', 'cafe'],
  government: ['office'],
  hospital: ['hospital', 'clinic'],
  hotel: ['hotel'],
  junction: ['crossing'],
  mall: ['mall', 'supermarket'],
  market: ['market', 'public'],
  park: ['park'],
  school: ['school', 'college', 'university', 'campus'],
  street: ['street', 'avenue', 'road', 'drive', 'highway'],
  subdivision: ['subdivision', 'village'],
  terminal: ['terminal'],
};

function splitWords(text: string): string[] {
  return normalizeNumbers(text).replace(BARANGAY_HALL, 'barangay hall').split(' ').filter(Boolean);
}

/** Drops filler. A short stop word stays at the end, where "sa" may be the start of "San". */
export function tokenizeQuery(query: string): string[] {
  const text = normalizeText(query).replace(FIELD_LABEL, '').replace(RELATIVE_POSITION, '');
  const words = splitWords(text.replace(FILLER_PHRASES, ' '));
  // An address ends in "Bacolod City", and the area is named "Bacolod".
  if (words.length > 2 && words.at(-1) === 'city') words.pop();
  const keywords = words.filter(
    (word, index) =>
      !STOP_WORDS.has(word) ||
      (index === words.length - 1 && word.length <= MAX_UNFINISHED_STOP_WORD_LENGTH),
  );
  return keywords.length > 0 ? keywords : words.slice(-1);
}

/** Returns the words of a place name, with abbreviations written out. */
export function tokenizeName(name: string): string[] {
  return splitWords(normalizeText(name)).map((word, index, words) => {
    const suffix = index === words.length - 1 ? CANONICAL_SUFFIXES.get(word) : undefined;
    return suffix ?? CANONICAL_WORDS.get(word) ?? word;
  });
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

export function isOptionalWord(queryWord: string): boolean {
  return OPTIONAL_WORDS.has(queryWord) || STOP_WORDS.has(queryWord);
}

/** Returns the other spellings of `queryWord`. */
export function listExpansions(queryWord: string): string[] {
  return [CANONICAL_WORDS, CANONICAL_SUFFIXES]
    .flatMap((table) => table.get(queryWord) ?? [])
    .concat(listNumberSpellings(queryWord));
}

/** A street named for a person also goes by their initials: "F. Y. Manalo" for "Felix Y. Manalo". */
export function listStreetAliases(streetName: string): string[] {
  const abbreviatedName = streetName.replace(/\b([A-Z])[a-z]+ (?=[A-Z]\. )/, '$1. ');
  const aliases = [abbreviatedName, STREET_ALIASES.get(streetName) ?? streetName];
  return aliases.filter((alias) => alias !== streetName);
}

export function listSynonyms(queryWord: string): string[] {
  return SYNONYMS.get(queryWord) ?? [];
}
