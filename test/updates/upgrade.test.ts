/** What version 1.0 downloaded must open in every later version. Never edit the fixture. */
import { createHash } from 'node:crypto';

import { createDevice } from '@test/fakes/device';
import releases from '@test/fixtures/releasesSchema1.json';

/** Stores the releases under the keys and file names that version 1.0 used, and launches the app. */
async function launchAfterUpgrade() {
  const device = createDevice();
  for (const [kind, content] of Object.entries(releases)) {
    const { version, publishedAt } = content;
    const bytes = Uint8Array.from(Buffer.from(JSON.stringify(content)));
    const checksum = createHash('sha256').update(bytes).digest('hex');
    const value = { version, publishedAt, checksum, fetchedAt: '2027-01-05T01:00:00.000Z' };
    device.fileStorage.files.set(`${kind}-${version}-${checksum}.json`, bytes);
    device.keyValueStorage.items.set(
      `release/${kind}`,
      JSON.stringify({ formatVersion: 1, value }),
    );
  }
  const app = await device.launchApp();
  await app.finishLoading();
  return app.dataset.getState();
}

test('the downloaded dataset loads without data loss', async () => {
  const { dataset } = await launchAfterUpgrade();
  expect(dataset).toEqual(releases.dataset);
});

test('the downloaded map pack loads without data loss', async () => {
  const { mapPackInfo, streetMap } = await launchAfterUpgrade();
  expect(mapPackInfo?.version).toBe(releases.mapPack.version);
  expect(streetMap?.places).toMatchObject(releases.mapPack.places);
});
