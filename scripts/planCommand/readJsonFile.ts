import { readFileSync } from 'node:fs';

import { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 5;

function describeError(error: Error): string {
  if (error instanceof z.ZodError) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    return `invalid content\n${z.prettifyError({ issues })}`;
  }
  return error instanceof SyntaxError ? `invalid JSON (${error.message})` : error.message;
}

/** Reads and validates a JSON file. Any error's message names `filePath` and the cause. */
export function readJsonFile<Value>(filePath: string, parse: (json: unknown) => Value): Value {
  try {
    return parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${describeError(error as Error)}`, { cause: error });
  }
}
