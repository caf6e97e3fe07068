import '@test/fakes/nativeNetworking';

import type { ServerResponse } from 'node:http';

import { createFileDownloader } from '@/services/updater/releaseClient';
import { createDevice, createRelease, type Device } from '@test/fakes/device';

import { startHttpServer } from './httpServer';

type SendResponse = (response: ServerResponse, body: Buffer) => void;

const PORTAL_PAGE = '<!doctype html><title>Free Wi-Fi</title>';

let device: Device;

beforeEach(async () => {
  device = createDevice();
  await device.installDataset(createRelease(2));
  device.server.publishDataset(createRelease(3));
});

/** Serves the published files over HTTP, except those that have an entry in `sendersByName`. */
function serveReleases(sendersByName: Partial<Record<string, SendResponse>> = {}) {
  return startHttpServer(({ url = '' }, response) => {
    const name = url.slice(1);
    const body = device.server.bodies.get(name) ?? Buffer.alloc(0);
    const sendResponse = sendersByName[name] ?? (() => response.end(body));
    sendResponse(response, body);
  });
}

async function expectFailedUpdate({ url }: { url: string }, expectedFailure: string) {
  const app = await device.launchApp({ downloadFile: createFileDownloader(url) });
  expect(await app.checkForUpdates()).toEqual({ datasetFailure: expectedFailure });
  expect(app.getDataset()).toEqual(createRelease(2));
  expect(device.fileStorage.files.size).toBe(1);
  expect((await device.launchApp()).getDataset()).toEqual(createRelease(2));
}

test('installs a release over HTTP', async () => {
  const { url } = await serveReleases();
  const app = await device.launchApp({ downloadFile: createFileDownloader(url) });
  await app.checkForUpdates();
  expect(app.getDataset()).toEqual(createRelease(3));
});

describe('keeps the installed dataset, also after a restart', () => {
  test('when the connection is refused', async () => {
    const server = await serveReleases();
    await server.stop();
    await expectFailedUpdate(server, 'unreachable');
  });

  test.each(['manifest.json', 'dataset-3.json'])('when %s returns status 500', async (name) => {
    const server = await serveReleases({ [name]: (response) => response.writeHead(500).end() });
    await expectFailedUpdate(server, 'serverError');
  });

  test('when a captive portal answers the manifest request', async () => {
    const server = await serveReleases({
      'manifest.json': (response) => response.end(PORTAL_PAGE),
    });
    await expectFailedUpdate(server, 'invalidManifest');
  });

  test('when a captive portal answers the dataset request', async () => {
    const server = await serveReleases({
      'dataset-3.json': (response) => response.end(PORTAL_PAGE),
    });
    await expectFailedUpdate(server, 'checksumMismatch');
  });

  test('when the body is truncated', async () => {
    const server = await serveReleases({
      'dataset-3.json': (response, body) => response.end(body.subarray(0, 1000)),
    });
    await expectFailedUpdate(server, 'checksumMismatch');
  });

  test('when the connection closes during the download', async () => {
    const server = await serveReleases({
      'dataset-3.json': (response, body) =>
        response.write(body.subarray(0, 1000), () => response.destroy()),
    });
    await expectFailedUpdate(server, 'unreachable');
  });
});
