/** Shared by the app and by scripts/buildMapAssets.ts, which renders the assets. */

export const mapFonts = { medium: 'Inter-Medium', bold: 'Inter-Bold' };

/** The code points that each font's glyph file covers, as it appears in a glyph URL. */
export const GLYPH_RANGE = '0-255';

/** Pixels per dp. */
export const MAP_IMAGE_SCALE = 3;

/** In dp. At this size the arrow fits a line of the same width. */
export const ARROW_IMAGE_SIZE = 8;

/** A landmark's icon is named by this prefix and its category. */
export const PLACE_IMAGE_PREFIX = 'pakadto-place-';

/** The prefix avoids the image names of Mapbox's styles. */
export const mapImageNames = {
  arrow: 'pakadto-arrow',
  blank: 'pakadto-blank',
  chip: 'pakadto-chip',
  heading: 'pakadto-heading',
  pin: 'pakadto-pin',
  shuttle: 'pakadto-shuttle',
  tricycle: 'pakadto-tricycle',
};

export interface MapImage {
  /** A PNG data URI. */
  uri: string;
  /** True for a signed distance field, which a layer colours with `icon-color`. */
  isSdf: boolean;
}

export interface MapAssets {
  /** Base64 glyph files. */
  glyphsByFont: Record<string, string>;
  imagesByName: Record<string, MapImage>;
}
