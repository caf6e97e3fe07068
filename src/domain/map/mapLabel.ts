import type { Bounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/coordinates';

const MAX_LABEL_LENGTH = 56;

/**
 * Reduces `text` to Latin-1, the one glyph range that the app bundles. A character from another
 * range would make the renderer request a missing file and drop every label of that tile.
 */
export function toMapLabel(text: string): string {
  const label = text
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/[^\u0020-\u007e\u00a1-\u00fe]/g, '')
    .trim();
  return label.length > MAX_LABEL_LENGTH ? `${label.slice(0, MAX_LABEL_LENGTH).trim()}...` : label;
}

export type MapSide = 'west' | 'east';

/** Returns the half of `bounds` that contains `point`. */
export function findMapSide([, lng]: LatLng, { west, east }: Bounds): MapSide {
  return lng > (west + east) / 2 ? 'east' : 'west';
}
