import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { MapPack } from '@/domain/mapPack/types';

import { BUILD_DIRECTORY, SERVER_DIRECTORY, SHARED_MAP_DIRECTORY } from './paths';
import { runServerCommand } from './serverCli';

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'map-packs');

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.pyc'))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Hashes what determines a pack's content: the extract, the dataset's source and the builder. */
function computeCacheKey(mapSource: string): string {
  const inputPaths = [
    ...listFiles(path.join(SERVER_DIRECTORY, 'data')),
    ...listFiles(path.join(SERVER_DIRECTORY, 'pakadto')),
  ];
  const hash = createHash('sha256');
  for (const inputPath of inputPaths) hash.update(readFileSync(inputPath));
  // A country's extract is too large to read at each start, so its metadata stands for it.
  for (const mapPath of statSync(mapSource).isDirectory() ? listFiles(mapSource) : [mapSource]) {
    const { size, mtimeMs } = statSync(mapPath);
    hash.update(`${mapPath} ${size} ${mtimeMs}`);
  }
  return hash.digest('hex').slice(0, 16);
}

/** Builds the map pack of a file or directory, unless it is cached, and returns its path. */
export async function ensureMapPack(
  mapSource = SHARED_MAP_DIRECTORY,
  signal?: AbortSignal,
): Promise<string> {
  const packPath = path.join(CACHE_DIRECTORY, `${computeCacheKey(mapSource)}.json`);
  if (!existsSync(packPath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    await runServerCommand(['build-map', mapSource, '--output', packPath], { signal });
  }
  return packPath;
}

export async function loadMapPack(): Promise<MapPack> {
  return JSON.parse(readFileSync(await ensureMapPack(), 'utf8')) as MapPack;
}
