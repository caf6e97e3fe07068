/** Sizes are in dp. */

export const spacing = { xxs: 2, xs: 6, sm: 10, md: 12, gutter: 16, sheetGutter: 20, section: 24 };

export const radii = { chip: 6, tile: 10, card: 14, banner: 16, sheet: 28, pill: 999 };

export const iconSizes = { inline: 14, row: 18, control: 22 };

export const MIN_TARGET_SIZE = 44;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  /** The white ring separates the element from a dark map, where a shadow is invisible. */
  overMap: '0 0 0 1px rgba(255, 255, 255, 0.14), 0 2px 12px rgba(0, 0, 0, 0.18)',
};
