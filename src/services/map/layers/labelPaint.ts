import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '@/theme/mapColors';

import type { SymbolLayer } from '../types';

export function createLabelPaint(
  colors: MapColors,
  textColor: string | ExpressionSpecification,
  haloWidth = 1.4,
): SymbolLayer['paint'] {
  return {
    'text-color': textColor,
    'text-halo-color': colors.labelHalo,
    'text-halo-width': haloWidth,
  };
}
