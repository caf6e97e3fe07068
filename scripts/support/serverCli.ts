import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';

import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt';
const LISTENING_URL_PATTERN = /running on (http:\S+)\s/;

interface ServerOptions {
  /** SQLite file. Defaults to the server's configured database. */
  databasePath?: string;
  /** Terminates the process when aborted. */
  signal?: AbortSignal;
}

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

function createProcessOptions({ databasePath, signal }: ServerOptions): {
  cwd: string;
  env: NodeJS.ProcessEnv;
  signal?: AbortSignal;
} {
  const overrides = databasePath ? { PAKADTO_DATABASE_URL: `sqlite:///${databasePath}` } : {};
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
  const child = spawn(PYTHON_PATH, args, createProcessOptions(options));
  const closeEvent = once(child, 'close');

  async function stop(): Promise<void> {
    child.kill();
    await closeEvent;
  }

  return new Promise((resolve, reject) => {
    let log = '';
    child.stderr.setEncoding('utf8').on('data', (chunk: string) => {
      log += chunk;
      const url = LISTENING_URL_PATTERN.exec(log)?.[1];
      if (url) resolve({ url, stop });
    });
    closeEvent.then(() => reject(new Error(`The server exited before listening:\n${log}`)), reject);
  });
}
