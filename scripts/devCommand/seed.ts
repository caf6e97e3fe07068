import { existsSync } from 'node:fs';
import path from 'node:path';

import { ensureMapPack } from '../support/mapPack';
import { DEV_DATABASE_PATH, SHARED_MAP_DIRECTORY } from '../support/paths';
import { runServerCommand } from '../support/serverCli';

/** Publishes server/data to the development database, unless it is the current release. */
export async function seedDataset(): Promise<void> {
  await publishRelease(['publish', 'data']);
}

/** Builds and publishes the map pack. The app works without one, so a failure is only reported. */
export async function seedMapPack(signal: AbortSignal): Promise<void> {
  const mapSource = findMapSource();
  if (!mapSource) {
    console.log('No map pack: PAKADTO_MAP_FILE is not set. Walks are straight-line estimates.');
    return;
  }
  try {
    console.log(`Preparing the map pack from ${mapSource}.`);
    await publishRelease(['publish-map', await ensureMapPack(mapSource, signal)], signal);
  } catch (error) {
    if (!signal.aborted) console.error(`No map pack from ${mapSource}. ${String(error)}`);
  }
}

function findMapSource(): string | undefined {
  const configuredPath = process.env.PAKADTO_MAP_FILE || process.env.PAKADTO_MAP_DIRECTORY;
  if (configuredPath) return path.resolve(process.env.INIT_CWD ?? '.', configuredPath);
  return existsSync(SHARED_MAP_DIRECTORY) ? SHARED_MAP_DIRECTORY : undefined;
}

/** No rider receives these releases, so a suspicious change needs no confirmation. */
async function publishRelease(args: string[], signal?: AbortSignal): Promise<void> {
  const options = { databasePath: DEV_DATABASE_PATH, signal };
  process.stdout.write(await runServerCommand([...args, '--yes'], options));
}
