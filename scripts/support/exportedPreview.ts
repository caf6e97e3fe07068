import { spawn } from 'node:child_process';
import path from 'node:path';

import { runExpoCommand } from './expoCli';
import { PROJECT_DIRECTORY } from './paths';
import { waitUntilListening, type RunningServer } from './serverProcess';

/** Builds the browser preview for production and serves it on a free loopback port. */
export async function startExportedPreview(): Promise<RunningServer> {
  await runExpoCommand(['export', 'dev', '--platform', 'web']);
  const child = spawn('python3', ['-u', '-m', 'http.server', '0', '--bind', '127.0.0.1'], {
    cwd: path.join(PROJECT_DIRECTORY, 'dev/dist'),
  });
  return waitUntilListening(child);
}
