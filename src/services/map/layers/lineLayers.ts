import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { ARROW_IMAGE_SIZE, mapImageNames } from '../assetTypes';
import type { LineLayer, SymbolLayer } from '../types';
import { ROUND_LINE_LAYOUT } from './expressions';

export function createLineLayer(
  id: string,
  filter: ExpressionSpecification,
  paint: LineLayer['paint'],
): LineLayer {
  return { id, type: 'line', filter, layout: ROUND_LINE_LAYOUT, paint };
}

/** `lineWidth` and `lineOffset` are those of the line that the arrows are drawn on. */
export function createArrowLayer(
  id: string,
  filter: ExpressionSpecification,
  lineWidth: number,
  lineOffset = 0,
): SymbolLayer {
  const scale = lineWidth / ARROW_IMAGE_SIZE;
  return {
    id,
    type: 'symbol',
    filter,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 30,
      'icon-image': mapImageNames.arrow,
      'icon-size': scale,
      'icon-offset': [0, lineOffset / scale],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  };
}
