/** Writes the files generated from the server. With --check, fails if one of them is stale. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

/** Returns the command's output, or exits if it fails: the command prints its own errors. */
function runServerCommand(...args: string[]): string {
  const { error, status, stdout } = spawnSync(PYTHON_PATH, ['-m', 'pakadto', ...args], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (error) throw error;
  if (status !== 0) process.exit(1);
  return stdout;
}

/** Returns the expected content of each generated file, by its path in the project. */
async function generateFiles(): Promise<Record<string, string>> {
  const openApiDocument = runServerCommand('openapi');
  return {
    'server/openapi.json': openApiDocument,
    'src/api/schema.ts': COMMENT_HEADER + astToString(await openapiTS(openApiDocument)),
    'assets/data/dataset.json': runServerCommand('bundle', 'data'),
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

void main();
