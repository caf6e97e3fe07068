import FlatQueue from 'flatqueue';

import type { GeoPoint } from '@/domain/geo/coordinates';

import type { GazetteerEntry } from './gazetteerEntries';
import { listCompounds, type IndexedName, type NameIndex } from './nameIndex';
import { createPhrase, matchPhrase, type Phrase } from './phraseMatching';
import type { FindStreet } from './streetSections';
import type { PlaceMatch } from './types';

const MAX_MATCH_COUNT = 20;
/** A match that scores this much below the best one is noise. */
const MAX_SCORE_GAP = 0.4;
const MIN_SUGGESTION_RELEVANCE = 0.45;
/** A query that spells out a whole name may add this share of unknown words, such as a title. */
const MAX_EXTRA_FRACTION = 0.3;

/** Score added for a name that the query spells out. Before a comma, the name is finished. */
const COVERAGE_BONUS = { unfinishedName: 0.2, finishedName: 0.6 };
/** Score added for each later part of an address that fits the place. */
const QUALIFIER_BONUS = 0.5;
/** Score added for a place at the origin. It halves at `HALF_BONUS_DISTANCE_DEG`, about 1.7 km. */
const PROXIMITY_BONUS = 0.15;
const HALF_BONUS_DISTANCE_DEG = 0.015;

const CHAIN_CATEGORIES: PlaceMatch['category'][] = ['food', 'business', 'mall'];
/** The most that a suffix and prominence separate branches: "Jollibee" and "Jollibee Silay". */
const MAX_BRANCH_SCORE_GAP = 0.2;

export interface SearchRequest {
  index: NameIndex;
  findStreet: FindStreet;
  findLandmarkName: (point: GeoPoint) => string | null;
  origin: GeoPoint | null;
  /** Whether to accept a name that accounts for only part of the query, or only loosely. */
  allowsWeakMatches: boolean;
}

interface Candidate {
  entry: GazetteerEntry;
  relevance: number;
  /** Without the proximity bonus. */
  score: number;
  proximityBonus: number;
  streetName: string | null;
}

/** Returns the places that the first of `parts` names, best first. The other parts qualify it. */
export function rankMatches(request: SearchRequest, parts: string[][]): PlaceMatch[] {
  const { index, findStreet, findLandmarkName, origin } = request;
  const [nameWords = [], ...qualifierParts] = parts;
  const qualifiers = qualifierParts.map((words) => createPhrase(index, findStreet, words));
  let candidates = listCandidates(request, joinSplitWords(index, nameWords), qualifiers);
  // No name accounts for both words, so they may be one misspelt word: "magic land".
  if (nameWords.length === 2 && candidates.length === 0) {
    candidates = listCandidates(request, listCompounds(nameWords), qualifiers);
  }

  const bestCandidates = selectBestCandidates(candidates);
  if (bestCandidates.length === 0) return [];
  const branches = origin ? listBranches(candidates, bestCandidates[0]) : [];
  const matchesByEntry = new Map<GazetteerEntry, PlaceMatch>();
  for (const { entry, streetName } of [...branches, ...bestCandidates]) {
    if (matchesByEntry.has(entry) || matchesByEntry.size === MAX_MATCH_COUNT) continue;
    const landmarkName = entry.needsLandmark ? findLandmarkName(entry.match) : null;
    matchesByEntry.set(entry, { ...entry.match, streetName, landmarkName });
  }
  return [...matchesByEntry.values()];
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

function listCandidates(
  request: SearchRequest,
  nameWords: string[],
  qualifiers: Phrase[],
): Candidate[] {
  const phrase = createPhrase(request.index, request.findStreet, nameWords);
  const names = new Set<IndexedName>();
  for (const term of phrase.terms) term.names.forEach((name) => names.add(name));
  const candidates: Candidate[] = [];
  names.forEach((name) => {
    const candidate = scoreName(request, name, phrase, qualifiers);
    if (candidate) candidates.push(candidate);
  });
  return candidates;
}

/** Returns null when `name` accounts for too little of `phrase`. */
function scoreName(
  { origin, allowsWeakMatches }: SearchRequest,
  name: IndexedName,
  phrase: Phrase,
  qualifiers: Phrase[],
): Candidate | null {
  const { entry, keywordCount } = name;
  const nameMatch = matchPhrase(name, phrase, 'name');
  const { relevance, missingFraction } = nameMatch;
  let { nameWordCount, streetName } = nameMatch;
  const isSpeltOut = nameWordCount >= keywordCount;
  const isWeak = missingFraction > (isSpeltOut ? MAX_EXTRA_FRACTION : 0);
  // Maps lengthen names: "Calea Pastries and Coffee" is Calea, if the address has its street.
  const mayBeLongerName = isSpeltOut && !name.isAlias && name.words[0] === phrase.terms[0].word;
  const isSuggested =
    allowsWeakMatches && (mayBeLongerName || relevance >= MIN_SUGGESTION_RELEVANCE);
  if (isWeak && !isSuggested && !mayBeLongerName) return null;

  let bonus = entry.prominence;
  for (const qualifier of qualifiers) {
    const qualifierMatch = matchPhrase(name, qualifier, 'qualifier');
    if (qualifierMatch.missingFraction > 0) continue;
    bonus += QUALIFIER_BONUS * qualifierMatch.relevance;
    nameWordCount += qualifierMatch.nameWordCount;
    streetName ??= qualifierMatch.streetName;
  }
  if (isWeak && !isSuggested && streetName === null) return null;

  const coverage = Math.min(1, nameWordCount / keywordCount);
  // Part of an alias is often only a qualifier: "araneta" means the avenue, not "Gaisano Araneta".
  if (!name.isAlias || coverage === 1) {
    bonus += coverage * COVERAGE_BONUS[qualifiers.length > 0 ? 'finishedName' : 'unfinishedName'];
  }
  const proximityBonus = origin ? computeProximityBonus(entry.match, origin) : 0;
  return { entry, relevance, score: relevance * (1 + bonus), proximityBonus, streetName };
}

function computeProximityBonus(place: GeoPoint, origin: GeoPoint): number {
  const distanceDeg = Math.hypot(place.lat - origin.lat, place.lng - origin.lng);
  return PROXIMITY_BONUS / (1 + distanceDeg / HALF_BONUS_DISTANCE_DEG);
}

/** Returns the best candidate of each of the best places, in descending order of score. */
function selectBestCandidates(candidates: Candidate[]): Candidate[] {
  const queue = new FlatQueue<Candidate>();
  for (const candidate of candidates) {
    queue.push(candidate, -(candidate.score + candidate.proximityBonus));
  }
  const minScore = (queue.peek()?.score ?? 0) - MAX_SCORE_GAP;
  const candidatesByEntry = new Map<GazetteerEntry, Candidate>();
  while (candidatesByEntry.size < MAX_MATCH_COUNT) {
    const candidate = queue.pop();
    if (!candidate || candidate.score < minScore) break;
    if (!candidatesByEntry.has(candidate.entry)) candidatesByEntry.set(candidate.entry, candidate);
  }
  return [...candidatesByEntry.values()];
}

/** If `best` is a shop, returns the shops that match as well as it does, nearest first. */
function listBranches(candidates: Candidate[], best: Candidate): Candidate[] {
  const isBranch = ({ entry, relevance, score }: Candidate): boolean =>
    relevance === best.relevance &&
    best.score - score <= MAX_BRANCH_SCORE_GAP &&
    CHAIN_CATEGORIES.includes(entry.match.category);
  if (!isBranch(best)) return [];
  return candidates.filter(isBranch).sort((a, b) => b.proximityBonus - a.proximityBonus);
}
