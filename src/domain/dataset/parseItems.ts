import type { ZodType } from 'zod';

import { mapIncrementally } from '@/domain/collections';
import type { IncrementalTask } from '@/domain/incrementalTask';

/** The incremental equivalent of `z.array(schema).parse(items)`. */
export function parseItems<Item>(schema: ZodType<Item>, items: unknown[]): IncrementalTask<Item[]> {
  return mapIncrementally(items, (item) => schema.parse(item));
}
