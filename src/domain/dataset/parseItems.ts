import type { ZodType } from 'zod';

import type { IncrementalTask } from '@/domain/incrementalTask';

/** The incremental equivalent of `z.array(schema).parse(items)`. */
export function* parseItems<Item>(
  schema: ZodType<Item>,
  items: unknown[],
): IncrementalTask<Item[]> {
  const parsedItems: Item[] = [];
  for (const item of items) {
    parsedItems.push(schema.parse(item));
    yield;
  }
  return parsedItems;
}
