/** Writes the files generated from the server. With --check, fails if one of them is stale. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { PROJECT_DIRECTORY } from './support/paths';
import { runServerCommand } from './support/serverCli';

/** Returns the expected content of each generated file, by its path in the project. */
async function generateFiles(): Promise<Record<string, string>> {
  const [openApiDocument, bundledDataset] = await Promise.all([
    runServerCommand(['openapi']),
    runServerCommand(['bundle', 'data']),
  ]);
  return {
    'server/openapi.json': openApiDocument,
    'src/api/schema.ts': COMMENT_HEADER + astToString(await openapiTS(openApiDocument)),
    'assets/data/dataset.json': bundledDataset,
  };
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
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
