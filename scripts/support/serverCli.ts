import { execFile, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';

import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { waitUntilListening, type RunningServer } from './serverProcess';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt';

interface ServerOptions {
  /** SQLite file. Defaults to the server's configured database. */
  databasePath?: string;
  /** Terminates the process when aborted. */
  signal?: AbortSignal;
}

export function createDatabaseEnvironment(databasePath: string): Record<string, string> {
  return { PAKADTO_DATABASE_URL: `sqlite:///${databasePath}` };
}

function createProcessOptions({ databasePath, signal }: ServerOptions): {
  cwd: string;
  env: NodeJS.ProcessEnv;
  signal?: AbortSignal;
} {
  const overrides = databasePath ? createDatabaseEnvironment(databasePath) : {};
  return { cwd: SERVER_DIRECTORY, env: { ...process.env, ...overrides }, signal };
}

/** Runs `python -m pakadto` and returns its stdout. A failure's message includes its stderr. */
export async function runServerCommand(
  args: string[],
  options: ServerOptions = {},
): Promise<string> {
  try {
    const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', 'pakadto', ...args], {
      ...createProcessOptions(options),
      maxBuffer: Infinity,
    });
    return stdout;
  } catch (cause) {
    if (existsSync(PYTHON_PATH) && !String(cause).includes('ModuleNotFoundError')) throw cause;
    throw new Error(`The server's packages are missing. Run:\n\n  ${INSTALL_COMMAND}\n`, { cause });
  }
}

/** Starts the server on a free loopback port and resolves once it listens. */
export function startServer(options: ServerOptions): Promise<RunningServer> {
  const args = ['-m', 'pakadto', 'serve', '--host', '127.0.0.1', '--port', '0'];
  return waitUntilListening(spawn(PYTHON_PATH, args, createProcessOptions(options)));
}
