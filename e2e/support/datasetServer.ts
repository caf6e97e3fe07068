import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test } from '@playwright/test';

import { ensureMapPack } from '../../scripts/support/mapPack';
import { HAS_SHARED_DATA, SHARED_DATA_SKIP_REASON } from '../../scripts/support/paths';
import { runServerCommand, startServer } from '../../scripts/support/serverCli';
import type { RunningServer } from '../../scripts/support/serverProcess';

export interface DatasetServer extends RunningServer {
  /** Runs `python -m pakadto` on this server's database. */
  runCommand: (...args: string[]) => Promise<string>;
  /** Skips the current test where ../shared is absent. */
  publishMapPack: () => Promise<void>;
}

/** Provides `callback` with the real server, on a temporary database that holds server/data. */
export async function withDatasetServer(
  callback: (server: DatasetServer) => Promise<void>,
): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'pakadto-server-'));
  const options = { databasePath: path.join(directory, 'releases.sqlite3') };
  const runCommand = (...args: string[]) => runServerCommand(args, options);

  async function publishMapPack() {
    test.skip(!HAS_SHARED_DATA, SHARED_DATA_SKIP_REASON);
    await runCommand('publish-map', await ensureMapPack());
  }

  const server = await startServer(options);
  try {
    await runCommand('publish', 'data', '--yes');
    await callback({ ...server, runCommand, publishMapPack });
  } finally {
    await server.stop();
    rmSync(directory, { recursive: true });
  }
}
