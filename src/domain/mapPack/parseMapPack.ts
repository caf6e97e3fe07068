import { z } from 'zod';

import { parseItems } from '@/domain/dataset/parseItems';
import type { IncrementalTask } from '@/domain/incrementalTask';

import { mapPackSchema } from './mapPackSchema';
import type { MapPack } from './types';

/** Leaves the items of the long arrays to `parseItems`. */
const topLevelSchema = mapPackSchema.extend({
  streetGroups: z.array(z.unknown()),
  places: z.array(z.unknown()),
});

/** The incremental equivalent of `mapPackSchema.parse(json)`. */
export function* parseMapPack(json: unknown): IncrementalTask<MapPack> {
  const fields = topLevelSchema.parse(json);
  return {
    ...fields,
    streetGroups: yield* parseItems(mapPackSchema.shape.streetGroups.element, fields.streetGroups),
    places: yield* parseItems(mapPackSchema.shape.places.element, fields.places),
  };
}
