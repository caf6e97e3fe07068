import type { RouteLine } from '@/domain/dataset/types';
import { MAX_QUERY_WORD_COUNT, tokenizeQuery } from '@/domain/places/lexicon';
import { matchWord } from '@/domain/places/vocabulary';

import type { RouteFeature, RouteSearchIndex, SearchEntry } from './routeSearchIndex';

/** As in "route 2" and "SM to Bata". */
const FILLER_WORDS = new Set(['route', 'ruta', 'jeep', 'to', 'papuntang', 'pakadto']);

/** Drops the misspelt readings of a query that also has an exact one. */
const MAX_SIMILARITY_GAP = 0.2;

/** Added to a match's score, so that equally good matches rank in this order. */
const BONUSES: Record<SearchEntry['kind'], number> = {
  route: 0.8,
  street: 0.5,
  majorLandmark: 0.2,
  landmark: 0,
};

/** The score for matching a whole name rather than a small part of it. */
const COVERAGE_WEIGHT = 0.2;

/** Ranks the route that passes nearer to a matched landmark first. */
const DISTANCE_WEIGHT_PER_KM = 0.2;

/** A short prefix matches hundreds of landmarks; only those ranked above this are measured. */
const MAX_LANDMARK_RANK = 30;

export interface RouteMatch {
  score: number;
  /** What matched, if not the route's own code or name. */
  features: RouteFeature[];
}

type RouteMatches = Map<RouteLine, RouteMatch>;

/** The similarity, from 0 to 1, of one query word to the best word of each entry. */
type EntrySimilarities = Map<SearchEntry, number>;

function matchEntries(index: RouteSearchIndex, queryWord: string): EntrySimilarities {
  const similarities: EntrySimilarities = new Map();
  matchWord(index.vocabulary, queryWord).forEach((similarity, word) => {
    for (const entry of index.entriesByWord.get(word) ?? []) {
      if (similarity > (similarities.get(entry) ?? 0)) similarities.set(entry, similarity);
    }
  });
  return similarities;
}

function getDistanceKm(feature: RouteFeature | null): number {
  return feature?.kind === 'landmark' ? feature.distanceM / 1000 : 0;
}

/** Finds the routes of the entries that match every word of a phrase. */
function matchPhrase(phrase: EntrySimilarities[]): RouteMatches {
  const candidates: { entry: SearchEntry; similarity: number }[] = [];
  let bestSimilarity = 0;
  phrase[0].forEach((_, entry) => {
    const similarity = Math.min(...phrase.map((word) => word.get(entry) ?? 0));
    if (similarity > 0) candidates.push({ entry, similarity });
    bestSimilarity = Math.max(bestSimilarity, similarity);
  });

  const bestEntries = candidates
    .filter(({ similarity }) => similarity >= bestSimilarity - MAX_SIMILARITY_GAP)
    .map(({ entry, similarity }) => {
      const coverage = Math.min(1, phrase.length / entry.wordCount);
      return { entry, nameScore: similarity + BONUSES[entry.kind] + COVERAGE_WEIGHT * coverage };
    })
    .sort((first, second) => second.nameScore - first.nameScore)
    .filter(
      ({ entry }, rank) => ['route', 'street'].includes(entry.kind) || rank < MAX_LANDMARK_RANK,
    );

  const matches: RouteMatches = new Map();
  for (const { entry, nameScore } of bestEntries) {
    for (const { route, feature } of entry.listRoutes()) {
      const score = nameScore / (1 + DISTANCE_WEIGHT_PER_KM * getDistanceKm(feature));
      if (score > (matches.get(route)?.score ?? 0)) {
        matches.set(route, { score, features: feature ? [feature] : [] });
      }
    }
  }
  return matches;
}

/** Reads the query as two places, such as "sm libertad", and finds the routes that serve both. */
function matchPhrasePair(words: EntrySimilarities[]): RouteMatches {
  const matches: RouteMatches = new Map();
  for (let splitIndex = 1; splitIndex < words.length; splitIndex++) {
    const secondMatches = matchPhrase(words.slice(splitIndex));
    matchPhrase(words.slice(0, splitIndex)).forEach((first, route) => {
      const second = secondMatches.get(route);
      if (!second || first.score + second.score <= (matches.get(route)?.score ?? 0)) return;
      const features = [...first.features, ...second.features];
      matches.set(route, { score: first.score + second.score, features });
    });
  }
  return matches;
}

/** A number is a route code, not Barangay 1 or 1st Street, whenever a code starts with it. */
function matchCodes(routes: RouteLine[], text: string): RouteMatches {
  if (!/^\d/.test(text)) return new Map();
  return new Map(
    routes
      .filter((route) => route.code.toLowerCase().startsWith(text))
      .map((route) => [route, { score: 1, features: [] }]),
  );
}

function matchNames(index: RouteSearchIndex, queryWords: string[]): RouteMatches {
  const words = queryWords.map((word) => matchEntries(index, word));
  const matches = matchPhrase(words);
  return matches.size > 0 ? matches : matchPhrasePair(words);
}

/** Returns the routes that match `query`, or null if the query has no word to search for. */
export function searchRoutes(index: RouteSearchIndex, query: string): RouteMatches | null {
  const queryWords = tokenizeQuery(query)
    .filter((word) => !FILLER_WORDS.has(word))
    .slice(0, MAX_QUERY_WORD_COUNT);
  if (queryWords.length === 0) return null;

  const code = queryWords.join('');
  const codeMatches = matchCodes(index.routes, code);
  const matches = codeMatches.size > 0 ? codeMatches : matchNames(index, queryWords);
  const exactRoute = index.routes.find((route) => route.code.toLowerCase() === code);
  if (exactRoute) matches.set(exactRoute, { score: Number.MAX_VALUE, features: [] });
  return matches;
}
