import { mapImageNames } from '../assetTypes';
import type { OverlayLayer } from '../types';

/**
 * Labels avoid other symbols but not lines. Transparent symbols along each line, placed first,
 * keep the labels of every lower layer off it.
 */
export function createLabelMaskLayers(): OverlayLayer[] {
  return [
    {
      id: 'line-mask',
      type: 'symbol',
      filter: ['!=', ['get', 'isFaded'], true],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 8,
        'icon-image': mapImageNames.blank,
        'icon-allow-overlap': true,
        'icon-padding': 0,
      },
    },
  ];
}
