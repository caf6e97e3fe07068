import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
/** `npm run dev` publishes unfinished edits, so it never opens the database of real releases. */
export const DEV_DATABASE_PATH = path.join(SERVER_DIRECTORY, 'dev.sqlite3');

/** Generated output, ignored by git. */
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

/** Optional public data beside the repository: map extracts, other networks, reference cases. */
export const SHARED_DIRECTORY = path.resolve(PROJECT_DIRECTORY, '../shared');
export const SHARED_MAP_DIRECTORY = path.join(SHARED_DIRECTORY, 'map');
export const HAS_SHARED_DATA = existsSync(SHARED_DIRECTORY);
export const SHARED_DATA_SKIP_REASON = 'the public data directory ../shared is absent';
