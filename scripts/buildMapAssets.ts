/**
 * Renders the map's glyphs and images from the Inter and Ionicons packages. Mapbox's renderer cannot
 * use the app's fonts: without these glyph files it draws no text offline.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { mapFonts, type MapAssets } from '@/services/map/assetTypes';

import { renderGlyphFile } from './mapAssets/glyphs';
import { renderMarkerImages } from './mapAssets/markerImages';
import { renderSdfImages } from './mapAssets/sdfImages';

const OUTPUT_PATH = path.resolve(__dirname, '../assets/map/assets.json');

const FONT_MODULES = {
  [mapFonts.medium]: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  [mapFonts.bold]: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

const assets: MapAssets = {
  glyphsByFont: Object.fromEntries(
    Object.entries(FONT_MODULES).map(([fontName, fontModule]) => [
      fontName,
      renderGlyphFile(fontName, require.resolve(fontModule)).toString('base64'),
    ]),
  ),
  imagesByName: { ...renderMarkerImages(), ...renderSdfImages() },
};

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(assets));
