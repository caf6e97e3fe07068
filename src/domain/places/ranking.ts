import FlatQueue from 'flatqueue';

import type { GeoPoint } from '@/domain/geo/coordinates';

import { MAX_QUERY_WORD_COUNT, tokenizeQuery } from './lexicon';
import { listCompounds, type IndexedName, type NameIndex } from './nameIndex';
import type { PlaceMatch } from './types';
import { matchWord, type WordMatches } from './vocabulary';

const MAX_MATCH_COUNT = 20;

/** A match that scores this much below the best one is noise. */
const MAX_SCORE_GAP = 0.4;
const MIN_COMPLETE_MATCH_SCORE = 0.8;

/** Priorities are negated scores. */
type MatchQueue = FlatQueue<PlaceMatch>;

/** Returns the best matches of `query`, one per place, in descending order of score. */
export function rankMatches(
  index: NameIndex,
  query: string,
  origin: GeoPoint | null,
): PlaceMatch[] {
  const queryWords = tokenizeQuery(query).slice(0, MAX_QUERY_WORD_COUNT);
  const queue: MatchQueue = new FlatQueue();
  enqueueMatches(queue, index, joinSplitWords(index, queryWords), origin);
  // No name accounts for every word, so they may be one misspelt word: "magic land".
  if (queryWords.length === 2 && getBestScore(queue) < MIN_COMPLETE_MATCH_SCORE) {
    enqueueMatches(queue, index, listCompounds(queryWords), origin);
  }
  return takeBestMatches(queue);
}

function enqueueMatches(
  queue: MatchQueue,
  index: NameIndex,
  queryWords: string[],
  origin: GeoPoint | null,
): void {
  const candidates = new Set<IndexedName>();
  const terms = [...new Set(queryWords)].map((word) => {
    const matches = matchWord(index.vocabulary, word);
    const names = findNames(index, matches);
    names.forEach((name) => candidates.add(name));
    return { matches, weight: computeTermWeight(index.nameCount, names.size) };
  });
  candidates.forEach((name) => {
    const score = scoreName(name, terms);
    const { match } = name.entry;
    if (score !== null) queue.push(match, computeDistancePenalty(match, origin) - score);
  });
}

/** Rewrites "city mall" as "citymall" where a name has the two as one word. */
function joinSplitWords(index: NameIndex, words: string[]): string[] {
  const compounds = listCompounds(words);
  const start = compounds.findIndex((compound) =>
    index.namesByWord.get(compound)?.some((name) => name.words.includes(compound)),
  );
  return start < 0
    ? words
    : [...words.slice(0, start), compounds[start], ...words.slice(start + 2)];
}

function findNames(index: NameIndex, matches: WordMatches): Set<IndexedName> {
  const names = new Set<IndexedName>();
  matches.forEach((_, word) => index.namesByWord.get(word)?.forEach((name) => names.add(name)));
  return names;
}

function getBestScore(queue: MatchQueue): number {
  return -(queue.peekValue() ?? 0);
}

function takeBestMatches(queue: MatchQueue): PlaceMatch[] {
  const minScore = getBestScore(queue) - MAX_SCORE_GAP;
  const matches = new Set<PlaceMatch>();
  while (matches.size < MAX_MATCH_COUNT && getBestScore(queue) >= minScore) {
    const match = queue.pop();
    if (!match) break;
    matches.add(match);
  }
  return [...matches];
}

/** Value of a query word found in a place's category or address, relative to its name. */
const CONTEXT_FACTOR = 0.8;
/** Score added for a name that the query spells out in full. */
const COVERAGE_BONUS = 0.2;
const MIN_RELEVANCE = 0.45;
/** About 0.001 per 10 km, which orders the branches of a chain and little else. */
const PENALTY_PER_DEGREE = 0.01;

interface QueryTerm {
  matches: WordMatches;
  /** Inverse document frequency: "libertad" says more than "street". */
  weight: number;
}

/** Words in under 1% of the names weigh alike, so an unknown word cannot outweigh a rare one. */
function computeTermWeight(nameCount: number, matchedNameCount: number): number {
  return Math.log(1 + 1 / Math.max(matchedNameCount / nameCount, 0.01));
}

/** Returns null when `name` accounts for too little of the query. */
function scoreName(name: IndexedName, terms: QueryTerm[]): number | null {
  let totalWeight = 0;
  let matchedWeight = 0;
  let matchedWordCount = 0;
  for (const { matches, weight } of terms) {
    const wordSimilarity = findBestSimilarity(name.words, matches);
    const compoundSimilarity = findBestSimilarity(name.compounds, matches);
    const contextSimilarity = CONTEXT_FACTOR * findBestSimilarity(name.contextWords, matches);
    totalWeight += weight;
    matchedWeight += weight * Math.max(wordSimilarity, compoundSimilarity, contextSimilarity);
    if (compoundSimilarity > wordSimilarity) matchedWordCount += 2;
    else if (wordSimilarity > 0) matchedWordCount += 1;
  }
  const relevance = matchedWeight / totalWeight;
  if (relevance < MIN_RELEVANCE) return null;
  const coverage = Math.min(1, matchedWordCount / name.words.length);
  // Part of an alias is often only a qualifier: "araneta" means the avenue, not "Gaisano Araneta".
  const coverageBonus = name.isAlias && coverage < 1 ? 0 : COVERAGE_BONUS * coverage;
  return relevance * (1 + coverageBonus + name.entry.prominence);
}

function computeDistancePenalty(place: GeoPoint, origin: GeoPoint | null): number {
  if (!origin) return 0;
  return PENALTY_PER_DEGREE * Math.hypot(place.lat - origin.lat, place.lng - origin.lng);
}

function findBestSimilarity(words: string[], matches: WordMatches): number {
  let bestSimilarity = 0;
  for (const word of words) {
    const similarity = matches.get(word) ?? 0;
    if (similarity > bestSimilarity) bestSimilarity = similarity;
  }
  return bestSimilarity;
}
