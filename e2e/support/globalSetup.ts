import { startExportedPreview } from '../../scripts/support/exportedPreview';
import { HAS_SHARED_DATA, SHARED_DATA_SKIP_REASON } from '../../scripts/support/paths';

/** Serves the preview, unless PAKADTO_PREVIEW_URL names a running one. Returns the teardown. */
export default async function providePreview() {
  if (!HAS_SHARED_DATA) console.log(`Skipping map pack tests: ${SHARED_DATA_SKIP_REASON}.`);
  if (process.env.PAKADTO_PREVIEW_URL) return undefined;

  console.log('Exporting the preview…');
  const preview = await startExportedPreview();
  // Each worker process evaluates playwright.config.ts again, with this environment.
  process.env.PAKADTO_PREVIEW_URL = preview.url;
  return preview.stop;
}
