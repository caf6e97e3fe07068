import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { geoPointSchema } from '@/domain/dataset/schemas';
import type { Dataset } from '@/domain/dataset/types';
import { runToCompletion } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import { parseMapPack } from '@/domain/mapPack/parseMapPack';
import type { StreetMap } from '@/domain/mapPack/types';
import { bundledDataset } from '@/services/bundledDataset';

import { buildGeojsonDataset, routeCollectionSchema } from './geojsonDataset';

const placeSchema = geoPointSchema.extend({ label: z.string().optional() });
const querySchema = z.object({ from: placeSchema, to: placeSchema });

export type QueryJson = z.infer<typeof querySchema>;

const MAX_REPORTED_ISSUE_COUNT = 5;

function describeError(error: Error): string {
  if (error instanceof z.ZodError) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    return `invalid content\n${z.prettifyError({ issues })}`;
  }
  return error instanceof SyntaxError ? `invalid JSON (${error.message})` : error.message;
}

/** Reads and validates a JSON file. Any error's message names `filePath` and the cause. */
function readJsonFile<Value>(filePath: string, parse: (json: unknown) => Value): Value {
  try {
    return parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${describeError(error as Error)}`, { cause: error });
  }
}

export function readQueriesFile(filePath: string): QueryJson[] {
  return readJsonFile(filePath, (json) => z.array(querySchema).parse(json));
}

export function readRoutesFile(filePath: string): Dataset {
  const collection = readJsonFile(filePath, (json) => routeCollectionSchema.parse(json));
  return buildGeojsonDataset(bundledDataset, collection);
}

export function readMapPackFile(filePath: string): StreetMap {
  return readJsonFile(filePath, (json) =>
    runToCompletion(decodeMapPack(runToCompletion(parseMapPack(json)))),
  );
}
