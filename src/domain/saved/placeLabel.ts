import type { PlaceRef } from '@/domain/places/types';

import type { SavedPlace } from './savedPlace';

/** In Unicode code points. */
export const MAX_LABEL_LENGTH = 40;

export type LabelError = 'empty' | 'tooLong' | 'duplicate';

/** Control and format characters, variation selectors, Hangul fillers and the blank Braille cell. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Returns the stored form of `text`: composed, trimmed, and with single spaces. */
export function normalizeLabel(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

export function measureLabelLength(text: string): number {
  return [...normalizeLabel(text)].length;
}

/** Reduces `text` to what a reader sees. The stored label keeps the joiners that emoji need. */
function toVisibleKey(text: string): string {
  return normalizeLabel(normalizeLabel(text).replace(INVISIBLE_CHARACTERS, '')).toLowerCase();
}

/** `otherPlaces` excludes the place that is being renamed. */
export function validateLabel(text: string, otherPlaces: SavedPlace[]): LabelError | null {
  const key = toVisibleKey(text);
  if (key === '') return 'empty';
  if (measureLabelLength(text) > MAX_LABEL_LENGTH) return 'tooLong';
  const isDuplicate = otherPlaces.some(({ label }) => toVisibleKey(label) === key);
  return isDuplicate ? 'duplicate' : null;
}

/** Returns `label`, or "Home 2" for "Home" if one of `otherPlaces` has that label. */
export function makeLabelUnique(label: string, otherPlaces: SavedPlace[]): string {
  let uniqueLabel = label;
  for (let number = 2; validateLabel(uniqueLabel, otherPlaces) === 'duplicate'; number++) {
    const suffix = ` ${number}`;
    uniqueLabel = [...label].slice(0, MAX_LABEL_LENGTH - suffix.length).join('') + suffix;
  }
  return uniqueLabel;
}

/** Returns the whole words of a search match's name that fit. A pin or a fix has no name. */
export function suggestLabel({ label, source }: PlaceRef): string {
  if (source === 'pin' || source === 'gps') return '';
  const words = normalizeLabel(label).split(' ');
  while (measureLabelLength(words.join(' ')) > MAX_LABEL_LENGTH) words.pop();
  return words.join(' ');
}
