/**
 * Writes the files generated from the server. With --check, fails if one of them is stale.
 * --yes confirms suspicious changes to the bundled dataset.
 */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { PROJECT_DIRECTORY } from './support/paths';
import { runServerCommand } from './support/serverCli';

const API_DIRECTORY = 'src/api';

/** Returns the TypeScript types and the zod schemas, by their paths in the project. */
async function generateApiFiles(openApiDocument: string): Promise<Record<string, string>> {
  // The package cannot be loaded with `require`, to which tsx compiles a static import.
  const { createClient } = await import('@hey-api/openapi-ts');
  const [context] = await createClient({
    input: JSON.parse(openApiDocument) as Record<string, unknown>,
    // `clean` empties the directory even in a dry run.
    output: { path: API_DIRECTORY, entryFile: false, clean: false },
    // The updater needs no client, so only the models are generated.
    parser: {
      filters: {
        operations: { exclude: ['/./'] },
        schemas: { include: ['Dataset', 'Manifest', 'MapPack'] },
        orphans: true,
      },
    },
    plugins: ['@hey-api/typescript', { name: 'zod', comments: false }],
    logs: { level: 'silent', file: false },
    dryRun: true,
  });
  return Object.fromEntries(
    context.gen
      .render()
      .map((file) => [`${API_DIRECTORY}/${path.basename(file.path)}`, file.content]),
  );
}

/** Returns the expected content of each generated file, by its path in the project. */
async function generateFiles(isConfirmed = false): Promise<Record<string, string>> {
  const [openApiDocument, bundledDataset] = await Promise.all([
    runServerCommand(['openapi']),
    runServerCommand(['bundle', 'data', ...(isConfirmed ? ['--yes'] : [])]),
  ]);
  return {
    'server/openapi.json': openApiDocument,
    ...(await generateApiFiles(openApiDocument)),
    'assets/data/dataset.json': bundledDataset,
  };
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: { check: { type: 'boolean' }, yes: { type: 'boolean' } },
  });
  for (const [relativePath, content] of Object.entries(await generateFiles(options.yes))) {
    const filePath = path.join(PROJECT_DIRECTORY, relativePath);
    if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) {
      console.log(`${relativePath} is up to date.`);
    } else if (options.check) {
      console.error(`${relativePath} is stale. Run \`npm run generate\`.`);
      process.exitCode = 1;
    } else {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
      console.log(`Wrote ${relativePath}.`);
    }
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
