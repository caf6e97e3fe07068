import type { PlaceRef } from '@/domain/places/types';

import type { SavedPlace } from './savedPlace';

/** In Unicode code points. */
export const MAX_LABEL_LENGTH = 40;

export type LabelError = 'empty' | 'tooLong' | 'duplicate';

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

/** `otherPlaces` excludes the place that is being renamed. */
export function validateLabel(text: string, otherPlaces: SavedPlace[]): LabelError | null {
  const length = measureLabelLength(text);
  if (length === 0) return 'empty';
  if (length > MAX_LABEL_LENGTH) return 'tooLong';
  const lowercaseLabel = normalizeLabel(text).toLowerCase();
  const isDuplicate = otherPlaces.some((place) => place.label.toLowerCase() === lowercaseLabel);
  return isDuplicate ? 'duplicate' : null;
}

/** Returns the whole words of a search match's name that fit. A pin or a fix has no name. */
export function suggestLabel({ label, source }: PlaceRef): string {
  if (source === 'pin' || source === 'gps') return '';
  const words = normalizeLabel(label).split(' ');
  while (measureLabelLength(words.join(' ')) > MAX_LABEL_LENGTH) words.pop();
  return words.join(' ');
}
