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

/** Returns a function that calls `computeValue` once for each key. */
export function memoize<Key, Value extends object | null>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    const cachedValue = valuesByKey.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue(key);
    valuesByKey.set(key, value);
    return value;
  };
}

/** Yields after each item. */
export function* mapIncrementally<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): IncrementalTask<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield;
  }
  return results;
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item of lowest value. `items` must not be empty. */
export function findMinBy<Item>(items: Item[], getValue: (item: Item) => number): Item {
  return items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best));
}

/** Returns a function that calls `computeValue` once, when the value is first needed. */
export function createLazyValue<Value extends object>(computeValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= computeValue());
}

/** Gives `object` a property that is computed when it is first read, which copying also does. */
export function addLazyProperty<Target extends object, Key extends string, Value extends object>(
  object: Target,
  key: Key,
  computeValue: () => Value,
): Target & Record<Key, Value> {
  const descriptor = { get: createLazyValue(computeValue), enumerable: true };
  return Object.defineProperty(object, key, descriptor) as Target & Record<Key, Value>;
}

/** Like a spread of both arguments, but leaves the lazy properties of `object` uncomputed. */
export function copyWithChanges<Target extends object>(
  object: Target,
  changes: Partial<Target>,
): Target {
  const copy = Object.defineProperties({}, Object.getOwnPropertyDescriptors(object)) as Target;
  return Object.assign(copy, changes);
}
