import { z } from 'zod';

import { geoPointSchema } from '@/domain/dataset/datasetSchema';
import type { Dataset } from '@/domain/dataset/types';
import { runToCompletion } from '@/domain/incrementalTask';
import { decodeMapPack } from '@/domain/mapPack/decodeMapPack';
import { parseMapPack } from '@/domain/mapPack/parseMapPack';
import type { StreetMap } from '@/domain/mapPack/types';
import { bundledDataset } from '@/services/bundledDataset';

import { buildGeojsonDataset, routeCollectionSchema } from './geojsonDataset';
import { readJsonFile } from './readJsonFile';

const placeSchema = geoPointSchema.extend({ label: z.string().optional() });
const querySchema = z.object({ from: placeSchema, to: placeSchema });

export type QueryJson = z.infer<typeof querySchema>;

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
