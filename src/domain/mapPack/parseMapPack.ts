import { z } from 'zod';

import { zLandmark, zMapPack, zStreetGroup } from '@/api/zod.gen';
import { parseItems } from '@/domain/dataset/schemas';
import type { IncrementalTask } from '@/domain/incrementalTask';

import type { MapPack } from './types';

export const MAP_PACK_SCHEMA_VERSION = zMapPack.shape.schemaVersion.value;

/** The elements are too many for one synchronous pass; `decodeMapPack` checks each in slices. */
const edgeColumnSchema = z.custom<number[]>(Array.isArray, 'Expected an array');

/** Leaves the items of the long arrays to `parseItems`. */
const topLevelSchema = zMapPack.extend({
  streetGroups: z.array(z.unknown()),
  places: z.array(z.unknown()),
  edges: z.object({
    segmentCounts: edgeColumnSchema,
    startNodes: edgeColumnSchema,
    endNodes: edgeColumnSchema,
  }),
});

/** Validates the schema of `json`. `decodeMapPack` checks its geometry and its references. */
export function* parseMapPack(json: unknown): IncrementalTask<MapPack> {
  const fields = topLevelSchema.parse(json);
  return {
    ...fields,
    streetGroups: yield* parseItems(zStreetGroup, fields.streetGroups),
    places: yield* parseItems(zLandmark, fields.places),
  };
}
