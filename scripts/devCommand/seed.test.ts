import { existsSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { defineProcesses } from './processes';
import { seedDataset, seedMapPack } from './seed';
import { BUILD_DIRECTORY, DEV_DATABASE_PATH, SERVER_DIRECTORY } from '../support/paths';
import { runServerCommand } from '../support/serverCli';

jest.mock('../support/paths', () => {
  const paths = jest.requireActual<{ BUILD_DIRECTORY: string }>('../support/paths');
  const directory = `${paths.BUILD_DIRECTORY}/seed-test-${process.pid}`;
  return { ...paths, BUILD_DIRECTORY: directory, DEV_DATABASE_PATH: `${directory}/dev.sqlite3` };
});

const SEED_TIMEOUT_MS = 180_000;
const RELEASE_DATABASE_PATH = path.join(BUILD_DIRECTORY, 'releases.sqlite3');

beforeAll(async () => {
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  jest.replaceProperty(process, 'env', {
    ...process.env,
    PAKADTO_DATABASE_URL: `sqlite:///${RELEASE_DATABASE_PATH}`,
    PAKADTO_MAP_FILE: path.join(SERVER_DIRECTORY, 'tests/map_pack/town.osm.pbf'),
  });
  jest.spyOn(console, 'log').mockReturnValue();
  jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  await seedDataset();
  await seedMapPack(new AbortController().signal);
  jest.restoreAllMocks();
}, SEED_TIMEOUT_MS);

afterAll(() => rmSync(BUILD_DIRECTORY, { recursive: true }));

test('seeding leaves the configured release database alone', () => {
  expect(existsSync(RELEASE_DATABASE_PATH)).toBe(false);
});

test('the development database gets the dataset and a pack built from PAKADTO_MAP_FILE', async () => {
  const history = await runServerCommand(['history'], { databasePath: DEV_DATABASE_PATH });
  expect(history).toMatch(/dataset[^]*map-pack/);
});

test('the development server serves the development database', () => {
  const endpoints = { host: '127.0.0.1', serverPort: 1, metroPort: 2, previewPort: 3 };
  expect(defineProcesses(endpoints)[0]).toMatchObject({
    env: { PAKADTO_DATABASE_URL: `sqlite:///${DEV_DATABASE_PATH}` },
  });
});
