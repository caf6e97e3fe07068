import { appendValue, forEachInBatches } from '@/domain/collections';
import type { IncrementalTask } from '@/domain/incrementalTask';

import type { GazetteerEntry } from './gazetteerEntries';
import { CATEGORY_WORDS, isStopWord, tokenizeName } from './lexicon';
import { buildVocabulary, type Vocabulary } from './vocabulary';

/** The label or one alias of an entry. */
export interface IndexedName {
  entry: GazetteerEntry;
  isAlias: boolean;
  words: string[];
  /** How many of `words` a query needs to spell the name out: at least 1, and no stop word. */
  keywordCount: number;
  /** Each pair of adjacent words without the space, as in "lasalle" and "sumag". */
  compounds: string[];
  /** Words for the entry's category, barangay and area. They qualify a match but never make one. */
  contextWords: string[];
}

export interface NameIndex {
  nameCount: number;
  namesByWord: Map<string, IndexedName[]>;
  vocabulary: Vocabulary;
}

export function* buildNameIndex(entries: GazetteerEntry[]): IncrementalTask<NameIndex> {
  const namesByWord = new Map<string, IndexedName[]>();
  const contextWordsByKey = new Map<string, string[]>();
  let nameCount = 0;
  yield* forEachInBatches(entries, (entry) => {
    const { category, barangay, areaName } = entry.match;
    const contextKey = `${category}/${barangay}/${areaName}`;
    const contextWords = contextWordsByKey.get(contextKey) ?? listContextWords(entry);
    contextWordsByKey.set(contextKey, contextWords);
    for (const text of listNames(entry)) {
      const words = tokenizeName(text);
      const isAlias = text !== entry.match.label;
      const keywordCount = words.filter((word) => !isStopWord(word)).length || 1;
      const name = {
        entry,
        isAlias,
        words,
        keywordCount,
        compounds: listCompounds(words),
        contextWords,
      };
      for (const word of words.concat(name.compounds)) appendValue(namesByWord, word, name);
      nameCount += 1;
    }
  });
  const vocabulary = yield* buildVocabulary([...namesByWord.keys()]);
  return { nameCount, namesByWord, vocabulary };
}

function listNames({ match, aliases }: GazetteerEntry): string[] {
  const names = [match.label, ...aliases];
  if (match.category !== 'barangay' || match.label.startsWith('Barangay')) return names;
  return names.concat(names.map((name) => `Barangay ${name}`));
}

export function listCompounds(words: string[]): string[] {
  return words.slice(1).map((word, index) => words[index] + word);
}

function listContextWords({ match }: GazetteerEntry): string[] {
  // "Barangay" alone would make every place in a numbered barangay look like a barangay.
  const barangayWords = tokenizeName(match.barangay ?? '').filter((word) => word !== 'barangay');
  return [
    ...(match.category ? CATEGORY_WORDS[match.category] : []),
    ...barangayWords,
    ...listCompounds(barangayWords),
    ...tokenizeName(match.areaName),
  ];
}
