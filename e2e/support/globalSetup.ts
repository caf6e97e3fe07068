import { startExportedPreview } from '../../scripts/support/exportedPreview';

/** Serves the preview, unless PAKADTO_PREVIEW_URL names a running one. Returns the teardown. */
export default async function providePreview() {
  if (process.env.PAKADTO_PREVIEW_URL) return undefined;

  console.log('Exporting the preview…');
  const preview = await startExportedPreview();
  // Each worker process evaluates playwright.config.ts again, with this environment.
  process.env.PAKADTO_PREVIEW_URL = preview.url;
  return preview.stop;
}
