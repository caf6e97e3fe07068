import {
  CircleLayer,
  LineLayer,
  ShapeSource,
  SymbolLayer,
  type LineLayerStyle,
  type CircleLayerStyle,
  type SymbolLayerStyle,
} from '@rnmapbox/maps';
import { memo, type ComponentProps, type ReactElement } from 'react';

import { LOWEST_LABEL_LAYER_ID } from '../layers/labelLayers';
import type { MapOverlay, OverlayLayer } from '../types';

/** A hosted style loads its glyphs from Mapbox, which does not serve our font names. */
const HOSTED_FONT_STACK = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

type LayerStyle = CircleLayerStyle & LineLayerStyle & SymbolLayerStyle;
type LayerFilter = ComponentProps<typeof LineLayer>['filter'];

/** The library takes layout and paint properties as one object with camel-case keys. */
function toLayerStyle({ layout, paint }: OverlayLayer, isOnHostedStyle: boolean): LayerStyle {
  const style: LayerStyle = Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
  return isOnHostedStyle && style.textFont ? { ...style, textFont: HOSTED_FONT_STACK } : style;
}

interface MapboxOverlayProps extends MapOverlay {
  isOnHostedStyle: boolean;
}

/** Memoised, because ShapeSource stringifies its shape on every render. */
export const MapboxOverlay = memo(function MapboxOverlay({
  id,
  data,
  layers,
  isBelowBaseLabels,
  isOnHostedStyle,
}: MapboxOverlayProps): ReactElement {
  // A layer that names an absent layer waits for it forever, so no hosted layer is named.
  const belowLayerId = isBelowBaseLabels && !isOnHostedStyle ? LOWEST_LABEL_LAYER_ID : undefined;
  return (
    <ShapeSource id={id} shape={data}>
      {layers.map((layer) => {
        const props = {
          id: layer.id,
          belowLayerID: belowLayerId,
          filter: layer.filter as LayerFilter,
          style: toLayerStyle(layer, isOnHostedStyle),
        };
        if (layer.type === 'line') return <LineLayer key={layer.id} {...props} />;
        if (layer.type === 'circle') return <CircleLayer key={layer.id} {...props} />;
        return <SymbolLayer key={layer.id} {...props} />;
      })}
    </ShapeSource>
  );
});
