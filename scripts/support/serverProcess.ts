import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';

const LOOPBACK_URL_PATTERN = /(http:\/\/127\.0\.0\.1:\d+)\D/;

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Resolves when `child` logs the loopback URL on which it listens. */
export function waitUntilListening(child: ChildProcessWithoutNullStreams): Promise<RunningServer> {
  const closeEvent = once(child, 'close');

  async function stop(): Promise<void> {
    child.kill();
    await closeEvent;
  }

  return new Promise((resolve, reject) => {
    let log = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk: string) => {
        log += chunk;
        const url = LOOPBACK_URL_PATTERN.exec(log)?.[1];
        if (url) resolve({ url, stop });
      });
    }
    closeEvent.then(() => reject(new Error(`The server exited before listening:\n${log}`)), reject);
  });
}
