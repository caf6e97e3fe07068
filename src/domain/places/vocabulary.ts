import Fuse from 'fuse.js';

import { appendValue, forEachInBatches } from '@/domain/collections';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { listExpansions, listSynonyms } from './lexicon';

/** Similarity from 0 to 1 of each indexed word that a query word may mean. */
export type WordMatches = Map<string, number>;

/** The indexed words by bigram. A leading space marks the bigram at the start of a word. */
export type Vocabulary = Map<string, string[]>;

/** Below this, a word only resembles the query word, as "convention" does "concentrix". */
export const MIN_CLOSE_SIMILARITY = 0.65;

const SYNONYM_SIMILARITY = 0.95;
const MIN_PREFIX_SIMILARITY = 0.8;
const MAX_PREFIX_SIMILARITY = 0.95;
const MAX_TYPO_SIMILARITY = 0.85;
const TRANSPOSITION_SIMILARITY = 0.7;
const LONGER_NUMBER_SIMILARITY = 0.7;
const MAX_LOOSE_SIMILARITY = 0.6;

const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TYPO_CANDIDATE_COUNT = 16;
/** Errors per letter: one from five letters in a whole word, and from seven in part of one. */
const MAX_CLOSE_ERROR_RATE = { wholeWord: 0.23, partOfWord: 0.15 };

/** Allows one error from four letters and two from seven, at the start of the word. */
const FUSE_OPTIONS = { includeScore: true, isCaseSensitive: true, threshold: 0.3, distance: 8 };

export function* buildVocabulary(words: string[]): IncrementalTask<Vocabulary> {
  const vocabulary: Vocabulary = new Map();
  yield* forEachInBatches(words, (word) => {
    forEachBigram(word, (bigram) => appendValue(vocabulary, bigram, word));
  });
  return vocabulary;
}

/** Finds the words that `queryWord` equals, abbreviates, translates, starts or misspells. */
export function matchWord(vocabulary: Vocabulary, queryWord: string): WordMatches {
  // A number with one wrong digit is another place, not a typo.
  const allowsTypos = queryWord.length >= MIN_TYPO_WORD_LENGTH && !/\d/.test(queryWord);
  const matches = allowsTypos ? matchTypos(vocabulary, queryWord) : new Map<string, number>();
  for (const word of findCompletions(vocabulary, queryWord)) {
    const typedFraction = queryWord.length / word.length;
    const bonus = (MAX_PREFIX_SIMILARITY - MIN_PREFIX_SIMILARITY) * typedFraction;
    const isLongerNumber = /^\d+$/.test(word.slice(0, queryWord.length + 1));
    matches.set(word, isLongerNumber ? LONGER_NUMBER_SIMILARITY : MIN_PREFIX_SIMILARITY + bonus);
  }
  for (const word of listSynonyms(queryWord)) matches.set(word, SYNONYM_SIMILARITY);
  for (const word of [queryWord, ...listExpansions(queryWord)]) matches.set(word, 1);
  return matches;
}

function findCompletions(vocabulary: Vocabulary, prefix: string): string[] {
  const lastBigram = ` ${prefix}`.slice(-2);
  return (vocabulary.get(lastBigram) ?? []).filter((word) => word.startsWith(prefix));
}

function matchTypos(vocabulary: Vocabulary, queryWord: string): WordMatches {
  const matches: WordMatches = new Map();
  const fuse = new Fuse(findTypoCandidates(vocabulary, queryWord), FUSE_OPTIONS);
  for (const { item, score = 0 } of fuse.search(queryWord)) {
    // fuse.js also matches part of a word, where chance resemblances are more common.
    const isWholeWord = Math.abs(item.length - queryWord.length) <= 1;
    const isClose = score <= MAX_CLOSE_ERROR_RATE[isWholeWord ? 'wholeWord' : 'partOfWord'];
    const similarity = MAX_TYPO_SIMILARITY * (1 - score);
    matches.set(item, isClose ? similarity : Math.min(similarity, MAX_LOOSE_SIMILARITY));
  }
  // fuse.js counts two swapped letters as two errors, which rejects them in a short word.
  for (const word of listTranspositions(queryWord)) {
    matches.set(word, Math.max(TRANSPOSITION_SIMILARITY, matches.get(word) ?? 0));
  }
  return matches;
}

/** Narrows the vocabulary to the words that share the most bigrams with `queryWord`. */
function findTypoCandidates(vocabulary: Vocabulary, queryWord: string): string[] {
  const sharedCounts = new Map<string, number>();
  const minSharedCount = Math.floor(queryWord.length / 2);
  const candidates: string[] = [];
  forEachBigram(queryWord, (bigram) => {
    for (const word of vocabulary.get(bigram) ?? []) {
      const sharedCount = (sharedCounts.get(word) ?? 0) + 1;
      sharedCounts.set(word, sharedCount);
      if (sharedCount === minSharedCount) candidates.push(word);
    }
  });
  return candidates
    .map((word) => ({ word, sharedCount: sharedCounts.get(word) ?? 0 }))
    .sort((a, b) => b.sharedCount - a.sharedCount || a.word.length - b.word.length)
    .slice(0, MAX_TYPO_CANDIDATE_COUNT)
    .map(({ word }) => word);
}

/** Visits each distinct bigram without allocating a list: the build calls this for every word. */
function forEachBigram(word: string, visitBigram: (bigram: string) => void): void {
  const paddedWord = ` ${word}`;
  for (let index = 0; index < word.length; index++) {
    const bigram = paddedWord.slice(index, index + 2);
    if (paddedWord.indexOf(bigram) === index) visitBigram(bigram);
  }
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}
