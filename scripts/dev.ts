/**
 * Starts the server, Metro for the phone and the browser preview.
 * Usage: npm run dev -- [--host ADDRESS]
 */
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { findFreePort, findLanAddress } from './devCommand/network';
import { defineProcesses, describeEndpoints, type Endpoints } from './devCommand/processes';
import { seedDataset, seedMapPack } from './devCommand/seed';

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { host: { type: 'string' } } });
  await seedDataset();

  const endpoints: Endpoints = {
    host: options.host ?? findLanAddress(),
    serverPort: await findFreePort(8000),
    metroPort: await findFreePort(8081),
    previewPort: await findFreePort(8082),
  };
  const { result } = concurrently(defineProcesses(endpoints), {
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    prefixColors: ['auto'],
  });
  console.log(describeEndpoints(endpoints));

  const mapPackController = new AbortController();
  void seedMapPack(mapPackController.signal);
  // The process that failed has already printed its error.
  await result.catch(() => {
    process.exitCode = 1;
  });
  mapPackController.abort();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
