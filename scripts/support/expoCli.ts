import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from './paths';

/** Makes Expo's command line work without internet access. Headless mode downloads no DevTools. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs `expo` and returns its stdout. A failure's message includes its stderr. */
export async function runExpoCommand(
  args: string[],
  projectDirectory = PROJECT_DIRECTORY,
): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    maxBuffer: Infinity,
  });
  return stdout;
}
