/**
 * Returns the server's URL: the page's `datasetBaseUrl` query parameter, which browser tests set,
 * or else the variable that `npm run dev` sets. Without either, the page's own origin serves no
 * manifest, so the bundled dataset stays in use.
 */
export function getDatasetBaseUrl(): string {
  const environmentUrl = process.env.EXPO_PUBLIC_DATASET_BASE_URL;
  const queryUrl = new URLSearchParams(window.location.search).get('datasetBaseUrl');
  return queryUrl ?? environmentUrl ?? window.location.origin;
}
