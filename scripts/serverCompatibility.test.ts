/** Installed copies of version 1.0 must keep updating from this server. */
import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { z } from 'zod';

import type { Dataset, Manifest, MapPack } from '@/api/types.gen';
import {
  datasetSchemaVersion1,
  manifestSchemaVersion1,
  mapPackSchemaVersion1,
} from '@test/fixtures/parsersVersion1';

import { SERVER_DIRECTORY } from './support/paths';
import { runServerCommand } from './support/serverCli';

const SETUP_TIMEOUT_MS = 180_000;

const directory = mkdtempSync(path.join(tmpdir(), 'pakadto-compatibility-'));

beforeAll(async () => {
  const source = path.join(directory, 'data');
  const packPath = path.join(directory, 'unpublished.json');
  const options = { databasePath: path.join(directory, 'releases.sqlite3') };
  cpSync(path.join(SERVER_DIRECTORY, 'data'), source, { recursive: true });
  cpSync(path.join(SERVER_DIRECTORY, 'examples/notices.csv'), path.join(source, 'notices.csv'));
  appendFileSync(path.join(source, 'fares.csv'), 'city,modern,99,4,3,99,2999-01-01,no,Test\n');

  await runServerCommand(['publish', source, '--yes'], options);
  await runServerCommand(['build-map', 'tests/map_pack/town.osm', '--output', packPath]);
  await runServerCommand(['publish-map', packPath], options);
  await runServerCommand(['export', directory], options);
}, SETUP_TIMEOUT_MS);

afterAll(() => rmSync(directory, { recursive: true }));

function readExportedFile<Document>(fileName: string): Document {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as Document;
}

/** The return type makes tsc reject a new enum value, even one that no data uses yet. */
function readExport(): {
  manifest: z.input<typeof manifestSchemaVersion1>;
  dataset: z.input<typeof datasetSchemaVersion1>;
  mapPack: z.input<typeof mapPackSchemaVersion1>;
} {
  const manifest = readExportedFile<Manifest>('manifest.json');
  return {
    manifest,
    dataset: readExportedFile<Dataset>(manifest.url),
    mapPack: readExportedFile<MapPack>('map-pack-1.json'),
  };
}

test.each([
  ['manifest', manifestSchemaVersion1],
  ['dataset', datasetSchemaVersion1],
  ['mapPack', mapPackSchemaVersion1],
] as const)('version 1.0 accepts the published %s', (kind, schema) => {
  expect(schema.safeParse(readExport()[kind]).error).toBeUndefined();
});

test('version 1.0 never sees a fare before its effective date', () => {
  const { fareRules, publishedAt } = datasetSchemaVersion1.parse(readExport().dataset);
  expect(fareRules.filter((rule) => rule.effectiveDate > publishedAt)).toEqual([]);
});
