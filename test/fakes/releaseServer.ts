import { createHash } from 'node:crypto';

import type { Dataset, Manifest, ReleaseInfo } from '@/domain/dataset/types';
import type { MapPack } from '@/domain/mapPack/types';
import { UpdateError } from '@/services/updater/updateError';

/** Overrides fields of the manifest. `body` replaces the file, and gets a correct checksum. */
type ReleaseOverrides = Partial<ReleaseInfo> & { body?: string };

/** An in-memory release server. It answers 404 until the first `publishDataset`. */
export function createFakeReleaseServer() {
  const bodies = new Map<string, Buffer>();
  let manifest: Partial<Manifest> = {};

  function addRelease(name: string, content: Dataset | MapPack, overrides: ReleaseOverrides = {}) {
    const { body = JSON.stringify(content), ...fields } = overrides;
    const { version, publishedAt } = content;
    const url = `${name}-${version}.json`;
    const checksum = createHash('sha256').update(body).digest('hex');
    bodies.set(url, Buffer.from(body));
    return { version, publishedAt, checksum, url, ...fields };
  }

  function updateManifest(fields: Partial<Manifest>) {
    manifest = { ...manifest, ...fields };
    bodies.set('manifest.json', Buffer.from(JSON.stringify(manifest)));
  }

  const downloadFile = jest.fn((url: string) => {
    const body = bodies.get(url);
    if (!body) return Promise.reject(new UpdateError('serverError', `GET ${url} returned 404.`));
    return Promise.resolve(Uint8Array.from(body));
  });

  return {
    bodies,
    downloadFile,
    getRequestedUrls: () => downloadFile.mock.calls.map(([url]) => url),
    publishDataset: (dataset: Dataset, overrides?: ReleaseOverrides) =>
      updateManifest(addRelease('dataset', dataset, overrides)),
    publishMapPack: (mapPack: MapPack, overrides?: ReleaseOverrides) =>
      updateManifest({ mapPack: addRelease('map-pack', mapPack, overrides) }),
  };
}
