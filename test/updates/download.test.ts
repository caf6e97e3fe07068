// eslint-disable-next-line import/order -- It installs XMLHttpRequest, which must precede axios.
import { waitForBodyChunk } from '@test/fakes/nativeNetworking';

import { randomBytes } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { createFileDownloader } from '@/services/updater/releaseClient';

import { startHttpServer } from './httpServer';

const MAX_BYTES = 500_000;

/** Starts a download. `outcome` resolves to the bytes or to the error. */
async function startDownload() {
  const server = await startHttpServer();
  const download = createFileDownloader(`${server.url}/data`)('dataset-2.json', MAX_BYTES);
  const outcome = download.catch((error: unknown) => error);
  const response = await server.acceptRequest();

  async function sendChunk(byteCount: number) {
    response.write(Buffer.alloc(byteCount));
    await waitForBodyChunk();
  }
  return { outcome, response, sendChunk };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('returns the exact bytes of a body that spans several chunks', async () => {
  const body = randomBytes(150_001);
  const { outcome, response } = await startDownload();
  response.end(body);
  expect(body.equals((await outcome) as Uint8Array)).toBe(true);
});

test('resolves the URL against the directory of the manifest', async () => {
  const { response } = await startDownload();
  expect(response.req.url).toBe('/data/dataset-2.json');
});

test('sends no cookie or other identifier', async () => {
  const { response } = await startDownload();
  expect(Object.keys(response.req.headers).sort()).toEqual([
    'accept',
    'cache-control',
    'connection',
    'host',
  ]);
});

test('accepts a response that arrives just within 10 s', async () => {
  const { outcome, response } = await startDownload();
  jest.advanceTimersByTime(9999);
  response.end('{}');
  expect(await outcome).toHaveLength(2);
});

test('times out after 10 s without a response', async () => {
  const { outcome } = await startDownload();
  jest.advanceTimersByTime(10_000);
  expect(await outcome).toMatchObject({ failure: 'timeout' });
});

test('times out after 10 s of a trickling body', async () => {
  const { outcome, sendChunk } = await startDownload();
  for (let second = 0; second < 10; second++) {
    await sendChunk(20);
    jest.advanceTimersByTime(1000);
  }
  expect(await outcome).toMatchObject({ failure: 'timeout' });
});

test('times out 10 s after a body stalls', async () => {
  const { outcome, sendChunk } = await startDownload();
  await sendChunk(30_000);
  jest.advanceTimersByTime(10_000);
  expect(await outcome).toMatchObject({ failure: 'timeout' });
});

test('finishes a two-minute download at a steady 2 kB/s', async () => {
  const { outcome, response, sendChunk } = await startDownload();
  for (let second = 0; second < 120; second++) {
    await sendChunk(2000);
    jest.advanceTimersByTime(1000);
  }
  response.end();
  expect(await outcome).toHaveLength(240_000);
});

test('aborts an unfinished body that exceeds the size limit', async () => {
  jest.useRealTimers();
  const { outcome, response } = await startDownload();
  response.write(Buffer.alloc(MAX_BYTES + 1));
  expect(await outcome).toMatchObject({ failure: 'tooLarge' });
});

test('applies the size limit to the decompressed body', async () => {
  const { outcome, response } = await startDownload();
  response
    .writeHead(200, { 'Content-Encoding': 'gzip' })
    .end(gzipSync(Buffer.alloc(MAX_BYTES + 1)));
  expect(await outcome).toMatchObject({ failure: 'tooLarge' });
});

test.each(['http:', ''])('refuses a URL on another origin, with scheme "%s"', async (scheme) => {
  const server = await startHttpServer();
  const otherServer = await startHttpServer((_, response) => response.end('{}'));
  const url = `${otherServer.url.replace('http:', scheme)}/dataset-2.json`;
  const download = createFileDownloader(server.url)(url, MAX_BYTES);
  await expect(download).rejects.toMatchObject({ failure: 'forbiddenUrl' });
});

test('refuses HTTP in a release build', async () => {
  jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false);
  const server = await startHttpServer((_, response) => response.end('{}'));
  const download = createFileDownloader(server.url)('manifest.json', MAX_BYTES);
  await expect(download).rejects.toMatchObject({ failure: 'forbiddenUrl' });
});

test('reports a build without a base URL', async () => {
  const download = createFileDownloader(undefined)('manifest.json', MAX_BYTES);
  await expect(download).rejects.toMatchObject({ failure: 'notConfigured' });
});
