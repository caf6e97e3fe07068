import { HAS_SHARED_DATA, SHARED_DATA_SKIP_REASON } from '../scripts/support/paths';

/**
 * Declares tests that read ../shared. Where it is absent, `defineTests` is not called, so it may
 * read files directly.
 */
export function describeWithSharedData(title: string, defineTests: () => void) {
  if (HAS_SHARED_DATA) {
    describe(title, defineTests);
  } else {
    process.stderr.write(`Skipping "${title}": ${SHARED_DATA_SKIP_REASON}.\n`);
    test.skip(title, () => undefined);
  }
}
