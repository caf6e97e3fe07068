import { validateStyleMin, type LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { mapColorsByScheme } from '@/theme/mapColors';

import {
  createAlternativeLayers,
  createLegLayers,
  createVehicleLayers,
  createWalkStreetLayers,
} from './layers/legLayers';
import {
  createMarkerLayers,
  createPositionLayers,
  createSelectionLayers,
} from './layers/markerLayers';
import {
  createLabelMaskLayers,
  createNetworkLayers,
  createNetworkCodeLayers,
  createRouteLayers,
} from './layers/routeLayers';
import { createLocalStyle } from './localStyle';

const OVERLAY_LAYER_FACTORIES = [
  createAlternativeLayers,
  createLabelMaskLayers,
  createLegLayers,
  createMarkerLayers,
  createNetworkLayers,
  createPositionLayers,
  createSelectionLayers,
  createNetworkCodeLayers,
  createRouteLayers,
  createVehicleLayers,
  createWalkStreetLayers,
];

test.each(['light', 'dark'] as const)(
  'every %s layer follows the style specification',
  (scheme) => {
    const style = createLocalStyle(scheme, {}, 'file:///glyphs/');
    const overlayLayers = OVERLAY_LAYER_FACTORIES.flatMap((createLayers) =>
      createLayers(mapColorsByScheme[scheme]),
    );
    style.layers.push(
      ...overlayLayers.map((layer): LayerSpecification => ({ ...layer, source: 'roads' })),
    );

    expect(validateStyleMin(style)).toEqual([]);
  },
);
