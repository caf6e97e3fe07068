/** Schemas derived from the generated ones. Every object schema ignores unknown fields. */
import type { ZodType } from 'zod';

import { zLandmark, zManifest, zReleaseInfo } from '@/api/zod.gen';
import { mapIncrementally } from '@/domain/collections';
import type { IncrementalTask } from '@/domain/incrementalTask';

const checksumSchema = zReleaseInfo.shape.checksum.toLowerCase();

export const geoPointSchema = zLandmark.pick({ lat: true, lng: true });

export const releaseInfoSchema = zReleaseInfo.extend({ checksum: checksumSchema });

export const manifestSchema = zManifest.extend({
  checksum: checksumSchema,
  mapPack: releaseInfoSchema.nullish(),
});

/** The incremental equivalent of `z.array(schema).parse(items)`. */
export function parseItems<Item>(schema: ZodType<Item>, items: unknown[]): IncrementalTask<Item[]> {
  return mapIncrementally(items, (item) => schema.parse(item));
}
