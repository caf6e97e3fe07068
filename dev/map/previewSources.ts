import { addProtocol, type Map as MapLibreMap } from 'maplibre-gl';

import type { IncrementalTask } from '@/domain/incrementalTask';
import { GLYPH_RANGE, MAP_IMAGE_SCALE } from '@/services/map/assetTypes';
import { mapAssets } from '@/services/map/mapAssets';

export const GLYPH_DIRECTORY_URL = 'glyphs://';

// The preview draws text from the phone's glyph files, so a fault in them shows here too.
addProtocol('glyphs', ({ url }) => {
  const fontName = url.slice(GLYPH_DIRECTORY_URL.length).replace(`.${GLYPH_RANGE}.pbf`, '');
  const bytes = Uint8Array.from(atob(mapAssets.glyphsByFont[fontName]), (byte) =>
    byte.charCodeAt(0),
  );
  return Promise.resolve({ data: bytes.buffer });
});

export async function addMapImages(map: MapLibreMap): Promise<void> {
  await Promise.all(
    Object.entries(mapAssets.imagesByName).map(async ([name, { uri, isSdf }]) => {
      const image = Object.assign(new Image(), { src: uri });
      await image.decode();
      map.addImage(name, image, { pixelRatio: MAP_IMAGE_SCALE, sdf: isSdf });
    }),
  );
}

export function* writeBlobMapSource(chunks: Iterable<string>): IncrementalTask<string> {
  const parts: string[] = [];
  for (const chunk of chunks) {
    parts.push(chunk);
    yield;
  }
  return URL.createObjectURL(new Blob(parts));
}
