import { existsSync } from 'node:fs';
import path from 'node:path';

import { ensureMapPack } from '../support/mapPack';
import { SHARED_MAP_DIRECTORY } from '../support/paths';
import { runServerCommand } from '../support/serverCli';

/** Migrates the database and publishes server/data, unless it is the current release. */
export async function seedDataset(): Promise<void> {
  process.stdout.write(await runServerCommand(['publish', 'data', '--yes']));
}

function findMapDirectory(): string | undefined {
  const configuredDirectory = process.env.PAKADTO_MAP_DIRECTORY;
  if (configuredDirectory) return path.resolve(configuredDirectory);
  return existsSync(SHARED_MAP_DIRECTORY) ? SHARED_MAP_DIRECTORY : undefined;
}

/** Builds and publishes the map pack. The app works without one, so a failure is only reported. */
export async function seedMapPack(signal: AbortSignal): Promise<void> {
  const mapDirectory = findMapDirectory();
  if (!mapDirectory) {
    console.log(
      'No map pack: PAKADTO_MAP_DIRECTORY is not set. Walks are straight-line estimates.',
    );
    return;
  }
  try {
    const packPath = await ensureMapPack(mapDirectory, signal);
    process.stdout.write(await runServerCommand(['publish-map', packPath, '--yes'], { signal }));
  } catch (error) {
    if (!signal.aborted) console.error(`No map pack from ${mapDirectory}. ${String(error)}`);
  }
}
