import type { GeoPoint } from '@/domain/geo/coordinates';

import type { IndexedName } from './nameIndex';
import type { WordMatches } from './vocabulary';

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
export function computeTermWeight(nameCount: number, matchedNameCount: number): number {
  return Math.log(1 + 1 / Math.max(matchedNameCount / nameCount, 0.01));
}

/** Returns null when `name` accounts for too little of the query. */
export function scoreName(name: IndexedName, terms: QueryTerm[]): number | null {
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

export function computeDistancePenalty(place: GeoPoint, origin: GeoPoint | null): number {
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
