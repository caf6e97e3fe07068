/**
 * Writes one page that compares the working data with the current release.
 * Usage: npm run review -- [--data DIR] [--output FILE]
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { toManilaDate } from '@/domain/dataset/fareRules';
import { parseDataset } from '@/domain/dataset/parseDataset';
import type { Dataset } from '@/domain/dataset/types';
import { runToCompletion } from '@/domain/incrementalTask';

import { buildReview } from './reviewCommand/buildReview';
import { listTotals, renderReviewPage } from './reviewCommand/ReviewPage';
import { BUILD_DIRECTORY, SERVER_DIRECTORY } from './support/paths';
import { runServerCommand } from './support/serverCli';

const OPTIONS = {
  data: { type: 'string', default: path.join(SERVER_DIRECTORY, 'data') },
  output: { type: 'string', default: path.join(BUILD_DIRECTORY, 'review.html') },
} as const;

/** npm runs a script in the project's directory; file arguments are relative to the caller's. */
function resolveArgument(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

async function readDataset(serverArgs: string[]): Promise<Dataset> {
  return runToCompletion(parseDataset(JSON.parse(await runServerCommand(serverArgs))));
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: OPTIONS });
  const outputPath = resolveArgument(options.output);
  if (!/\.html?$/i.test(outputPath)) throw new Error(`--output ${outputPath} must end in .html`);

  const [released, working] = await Promise.all([
    readDataset(['show']),
    readDataset(['compile', resolveArgument(options.data)]),
  ]);
  console.log('Planning the trips between major landmarks…');
  const review = buildReview(released, working, toManilaDate(Date.now()));
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, renderReviewPage(review));

  for (const { label, count } of listTotals(review)) console.log(`  ${label}: ${count}`);
  console.log(`Wrote ${outputPath}, compared with version ${released.version}.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
