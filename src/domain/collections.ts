import type { IncrementalTask } from './incrementalTask';

const BATCH_SIZE = 64;

export function* forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): IncrementalTask<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    items.slice(start, start + BATCH_SIZE).forEach((item) => visitItem(item));
    yield;
  }
}

export function appendValue<Key, Value>(multimap: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = multimap.get(key);
  if (values) values.push(value);
  else multimap.set(key, [value]);
}
