import { manifestSchema } from '@/domain/dataset/manifestSchema';
import type { Manifest } from '@/domain/dataset/types';

import { downloadBytes } from './downloadBytes';
import { UpdateError } from './updateError';

/** Downloads a file of the release server. `url` is resolved against the manifest's location. */
export type DownloadFile = (url: string, maxBytes: number) => Promise<Uint8Array<ArrayBuffer>>;

const MAX_MANIFEST_BYTES = 100_000;

export function createFileDownloader(
  datasetBaseUrl: string | undefined,
  { allowsHttp } = { allowsHttp: __DEV__ },
): DownloadFile {
  return async (url, maxBytes) => {
    if (!datasetBaseUrl) throw new UpdateError('notConfigured', 'datasetBaseUrl is not set.');
    const baseUrl = new URL(`${datasetBaseUrl}/`);
    const { href, origin, protocol } = new URL(url, baseUrl);
    if (origin !== baseUrl.origin) {
      throw new UpdateError('forbiddenUrl', `${href} is outside the origin ${baseUrl.origin}.`);
    }
    if (protocol !== 'https:' && !allowsHttp) {
      throw new UpdateError('forbiddenUrl', `A release build requires HTTPS, received ${href}.`);
    }
    return downloadBytes(href, maxBytes);
  };
}

export async function fetchManifest(downloadFile: DownloadFile): Promise<Manifest> {
  const bytes = await downloadFile('manifest.json', MAX_MANIFEST_BYTES);
  try {
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw new UpdateError('invalidManifest', 'manifest.json does not match its schema.', error);
  }
}
