import { Directory, File, Paths } from 'expo-file-system';

import { GLYPH_RANGE } from '../assetTypes';
import { mapAssets } from '../mapAssets';
import type { WriteMapSource } from '../types';

function createEmptyDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
  directory.create();
}

export function getGlyphDirectory(): Directory {
  return new Directory(Paths.cache, 'map-glyphs/');
}

/** Copies the bundled glyphs to files: the renderer loads glyphs by URL only. */
export function writeGlyphFiles(): void {
  const directory = getGlyphDirectory();
  createEmptyDirectory(directory);
  for (const [fontName, glyphs] of Object.entries(mapAssets.glyphsByFont)) {
    new File(directory, `${fontName}.${GLYPH_RANGE}.pbf`).write(glyphs, { encoding: 'base64' });
  }
}

/** The writer's first call deletes the sources of the previous launch. */
export function createMapSourceWriter(): WriteMapSource {
  let fileCount = 0;
  return function* writeMapSource(chunks) {
    const directory = new Directory(Paths.cache, 'map-sources');
    if (fileCount === 0 || !directory.exists) createEmptyDirectory(directory);

    const file = new File(directory, `${fileCount++}.geojson`);
    file.create();
    for (const chunk of chunks) {
      file.write(chunk, { append: true });
      yield;
    }
    return file.uri;
  };
}
