import { catalog } from './catalog';
import type { MessageTree } from './defineMessages';

const PLACEHOLDER_PATTERN = /%\{\w+\}/g;

/** Replaces each message with the sorted names of its placeholders. */
function extractPlaceholders(tree: MessageTree | string): unknown {
  if (typeof tree === 'string') return [...new Set(tree.match(PLACEHOLDER_PATTERN))].sort();
  return Object.fromEntries(
    Object.entries(tree).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

describe.each(['fil', 'hil'] as const)('%s', (language) => {
  test.each(Object.entries(catalog))('%s has the English keys and placeholders', (_, messages) => {
    expect(extractPlaceholders(messages[language])).toEqual(extractPlaceholders(messages.en));
  });
});
