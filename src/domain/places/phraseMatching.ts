import { findMinBy, sumBy } from '@/domain/collections';
import { toLatLng, type LatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';

import type { GazetteerEntry } from './gazetteerEntries';
import { isOptionalWord } from './lexicon';
import type { IndexedName, NameIndex } from './nameIndex';
import type { FindStreet } from './streetSections';
import { matchWord, MIN_CLOSE_SIMILARITY, type WordMatches } from './vocabulary';

/** Value of a query word found in a place's category or address, relative to its name. */
const CONTEXT_FACTOR = 0.8;

/** How far a branch may be from the street that riders call it by. */
const MAX_STREET_DISTANCE_M = 100;
/** A little over `MAX_STREET_DISTANCE_M`. */
const STREET_MARGIN_DEG = 0.001;
/** Riders also call a branch by a barangay whose official boundary it is just outside. */
const VICINITIES = {
  landmark: { maxDistanceM: 250, factor: 1 },
  barangay: { maxDistanceM: 1200, factor: 0.6 },
};
/** Words that fit more streets than this, such as "san", locate nothing. */
const MAX_LOCATOR_COUNT = 24;

interface QueryTerm {
  word: string;
  matches: WordMatches;
  /** The names that hold one of `matches`. */
  names: Set<IndexedName>;
  /** Inverse document frequency: "libertad" says more than "street". */
  weight: number;
  isRequired: boolean;
}

/** One comma-separated part of a query. */
export interface Phrase {
  terms: QueryTerm[];
  totalWeight: number;
  /** Finds a street or a landmark that `terms` name and that `entry` is near. */
  findVicinity: (entry: GazetteerEntry, terms: QueryTerm[]) => Vicinity | null;
}

interface Vicinity {
  /** At most 1, and half as much at the distance limit. */
  similarity: number;
  streetName: string | null;
}

interface PhraseMatch {
  /** The weighted mean similarity of the terms, from 0 to 1. */
  relevance: number;
  /** The share of the phrase's weight in required terms that nothing accounts for. */
  missingFraction: number;
  /** How many words of the name the phrase matches. */
  nameWordCount: number;
  /** The street beside the place that the phrase names. */
  streetName: string | null;
}

export function createPhrase(index: NameIndex, findStreet: FindStreet, words: string[]): Phrase {
  const terms = [...new Set(words)].map((word) => createTerm(index, word, word === words.at(-1)));
  const locatorsByWords = new Map<string, GazetteerEntry[]>();
  return {
    terms,
    totalWeight: sumBy(terms, ({ weight }) => weight),
    findVicinity(entry, locatorTerms) {
      const key = locatorTerms.map(({ word }) => word).join(' ');
      const locators =
        locatorsByWords.get(key) ?? findLocators(locatorTerms, locatorTerms[0] !== terms[0]);
      locatorsByWords.set(key, locators);
      return locators.length > 0 ? measureVicinity(entry, locators, findStreet) : null;
    },
  };
}

function createTerm(index: NameIndex, word: string, isLast: boolean): QueryTerm {
  const matches = matchWord(index.vocabulary, word);
  const names = new Set<IndexedName>();
  matches.forEach((_, match) => index.namesByWord.get(match)?.forEach((name) => names.add(name)));
  // Words in under 1% of the names weigh alike, so an unknown word cannot outweigh a rare one.
  const weight = Math.log(1 + 1 / Math.max(names.size / index.nameCount, 0.01));
  // An initial, or the first letters of a word that is still being typed.
  const isFragment = word.length <= (isLast ? 2 : 1) && !/\d/.test(word);
  return { word, matches, names, weight, isRequired: !isFragment && !isOptionalWord(word) };
}

/**
 * Matches each term against the words of `name` and its context. The remaining terms may name a
 * street or a landmark nearby, as in "mcdo lacson". In a qualifier, all of the terms may.
 */
export function matchPhrase(
  name: IndexedName,
  phrase: Phrase,
  role: 'name' | 'qualifier',
): PhraseMatch {
  const remainingTerms: QueryTerm[] = [];
  let closeWeight = 0;
  let looseWeight = 0;
  let missingWeight = 0;
  let nameWordCount = 0;
  let isNamed = role === 'qualifier';
  for (const term of phrase.terms) {
    const wordSimilarity = findBestSimilarity(name.words, term.matches);
    const compoundSimilarity = findBestSimilarity(name.compounds, term.matches);
    const nameSimilarity = Math.max(wordSimilarity, compoundSimilarity);
    const contextSimilarity = findBestSimilarity(name.contextWords, term.matches);
    // In "Jollibee, Silay", a branch in Silay gains nothing from also having "Silay" in its name.
    const isContext = role === 'qualifier' && contextSimilarity >= MIN_CLOSE_SIMILARITY;
    const similarity = Math.max(isContext ? 0 : nameSimilarity, CONTEXT_FACTOR * contextSimilarity);
    if (nameSimilarity > 0 && !isContext) {
      nameWordCount += compoundSimilarity > wordSimilarity ? 2 : 1;
    }
    if (Math.max(nameSimilarity, contextSimilarity) >= MIN_CLOSE_SIMILARITY) {
      closeWeight += term.weight * similarity;
      isNamed ||= term.isRequired && nameSimilarity >= MIN_CLOSE_SIMILARITY;
    } else {
      looseWeight += term.weight * similarity;
      if (term.isRequired) missingWeight += term.weight;
      if (!isOptionalWord(term.word)) remainingTerms.push(term);
    }
  }

  const canBeBranch = isNamed && remainingTerms.length > 0 && isSite(name.entry);
  const vicinity = canBeBranch ? phrase.findVicinity(name.entry, remainingTerms) : null;
  const remainingWeight = vicinity
    ? CONTEXT_FACTOR * vicinity.similarity * sumBy(remainingTerms, ({ weight }) => weight)
    : looseWeight;
  return {
    relevance: (closeWeight + remainingWeight) / phrase.totalWeight,
    missingFraction: vicinity ? 0 : missingWeight / phrase.totalWeight,
    nameWordCount,
    streetName: vicinity?.streetName ?? null,
  };
}

/** The point of a street or a barangay is only its middle, so what is near it means little. */
function isSite({ match }: GazetteerEntry): boolean {
  return match.category !== 'street' && match.category !== 'barangay';
}

/**
 * Returns the streets that `terms` name, and the other places whose whole name they spell. Such a
 * place must follow the name: "starbucks ayala" is the café by the mall, not the mall by the café.
 */
function findLocators(terms: QueryTerm[], isAfterName: boolean): GazetteerEntry[] {
  const locators = new Set<GazetteerEntry>();
  findMinBy(terms, ({ names }) => names.size).names.forEach((name) => {
    const { entry, contextWords } = name;
    if (!entry.streetBounds && (!isAfterName || name.keywordCount > terms.length)) return;
    const minSimilarity = entry.streetBounds ? MIN_CLOSE_SIMILARITY : 1;
    const nameWords = name.words.concat(name.compounds);
    const nameTerms = terms.filter(
      ({ matches }) => findBestSimilarity(contextWords, matches) < minSimilarity,
    );
    // "Drive" alone names no street, but "Alijis" names Alijis Road as well as its barangay.
    const isNamed = terms.some(({ matches }) => matches.has(name.words[0])) || nameTerms.length > 0;
    if (
      isNamed &&
      nameTerms.every(({ matches }) => findBestSimilarity(nameWords, matches) >= minSimilarity)
    ) {
      locators.add(entry);
    }
  });
  return locators.size <= MAX_LOCATOR_COUNT ? [...locators] : [];
}

function measureVicinity(
  { match }: GazetteerEntry,
  locators: GazetteerEntry[],
  findStreet: FindStreet,
): Vicinity | null {
  const point = toLatLng(match);
  const streetNames = locators
    .filter(
      ({ streetBounds: bounds }) =>
        bounds &&
        Math.max(bounds.south - match.lat, match.lat - bounds.north) <= STREET_MARGIN_DEG &&
        Math.max(bounds.west - match.lng, match.lng - bounds.east) <= STREET_MARGIN_DEG,
    )
    .map((street) => street.match.label);
  const street =
    streetNames.length > 0 &&
    findStreet(point, MAX_STREET_DISTANCE_M, (name) => streetNames.includes(name));
  if (street) {
    const similarity = 1 - street.distanceM / (2 * MAX_STREET_DISTANCE_M);
    return { similarity, streetName: street.name };
  }

  const similarity = Math.max(...locators.map((locator) => measureCloseness(point, locator)));
  return similarity > 0 ? { similarity, streetName: null } : null;
}

function measureCloseness(point: LatLng, { match }: GazetteerEntry): number {
  if (match.category === 'street') return 0;
  const { maxDistanceM, factor } =
    VICINITIES[match.category === 'barangay' ? 'barangay' : 'landmark'];
  const distanceM = measureDistanceM(point, toLatLng(match));
  return distanceM > maxDistanceM ? 0 : factor * (1 - distanceM / (2 * maxDistanceM));
}

function findBestSimilarity(words: string[], matches: WordMatches): number {
  let bestSimilarity = 0;
  for (const word of words) {
    const similarity = matches.get(word) ?? 0;
    if (similarity > bestSimilarity) bestSimilarity = similarity;
  }
  return bestSimilarity;
}
