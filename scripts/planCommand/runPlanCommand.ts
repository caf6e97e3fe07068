import { parseArgs } from 'node:util';

import { toManilaDate } from '@/domain/dataset/fareRules';
import { runToCompletion } from '@/domain/incrementalTask';
import { buildPlannerIndexes } from '@/domain/indexes/buildIndexes';
import { planTrips } from '@/domain/planner/planTrips';
import type { PlanRequest } from '@/domain/planner/types';
import { areEndpointsTooClose, validateEndpoints } from '@/domain/planner/validateEndpoints';
import { bundledDataset } from '@/services/bundledDataset';

import { readMapPackFile, readQueriesFile, readRoutesFile, type QueryJson } from './inputFiles';
import { serializeOption } from './serializeOption';

const USAGE =
  'Usage: npm run --silent plan -- --queries Q.json [--routes R.geojson] [--map-pack FILE]';

const OPTIONS = {
  queries: { type: 'string' },
  routes: { type: 'string' },
  'map-pack': { type: 'string' },
  help: { type: 'boolean' },
} as const;

function createRequest({ from, to }: QueryJson): PlanRequest {
  return {
    from: { label: 'your starting point', ...from, source: 'pin' },
    to: { label: 'your destination', ...to, source: 'pin' },
    ridePreference: 'cheapest',
    avoidedRouteIds: [],
    travelDate: toManilaDate(Date.now()),
    allowsDetour: false,
  };
}

/** Yields one JSON line for each query. Throws before the first line if any input is invalid. */
export function* runPlanCommand(args: string[]): Generator<string> {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (values.help) {
    yield USAGE;
    return;
  }
  if (!values.queries) throw new Error(`--queries is required.\n${USAGE}`);

  const queries = readQueriesFile(values.queries);
  const dataset = values.routes === undefined ? bundledDataset : readRoutesFile(values.routes);
  const streetMap = values['map-pack'] === undefined ? null : readMapPackFile(values['map-pack']);
  const { routeIndex } = runToCompletion(buildPlannerIndexes({ dataset, streetMap }));

  for (const query of queries) {
    const isRefused = values.routes
      ? areEndpointsTooClose(query.from, query.to)
      : validateEndpoints(dataset.areas, query.from, query.to) !== null;
    const result = isRefused ? null : planTrips(routeIndex, createRequest(query));
    yield JSON.stringify({
      options: result?.options.map(serializeOption) ?? [],
      feederOptions: result?.feederOptions.map(serializeOption) ?? [],
    });
  }
}
