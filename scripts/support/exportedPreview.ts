import { spawn } from 'node:child_process';
import path from 'node:path';

import { runExpoCommand } from './expoCli';
import { PROJECT_DIRECTORY } from './paths';
import { waitUntilListening, type RunningServer } from './serverProcess';

/** Builds the browser preview for production, and returns the output directory. */
export async function exportPreview(projectDirectory: string): Promise<string> {
  await runExpoCommand(['export', 'dev', '--platform', 'web'], projectDirectory);
  return path.join(projectDirectory, 'dev/dist');
}

/** Serves static files on a free loopback port. */
export function serveDirectory(directory: string): Promise<RunningServer> {
  const args = ['-u', '-m', 'http.server', '0', '--bind', '127.0.0.1'];
  return waitUntilListening(spawn('python3', args, { cwd: directory }));
}

export async function startExportedPreview(): Promise<RunningServer> {
  return serveDirectory(await exportPreview(PROJECT_DIRECTORY));
}
