import assetsJson from '@assets/map/assets.json';

import type { MapAssets } from './assetTypes';

/** Rendered by scripts/buildMapAssets.ts after each package installation. */
export const mapAssets: MapAssets = assetsJson;
