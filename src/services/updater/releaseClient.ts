import axios, { isAxiosError } from 'axios';

import { manifestSchema } from '@/domain/dataset/schemas';
import type { Manifest } from '@/domain/dataset/types';

import { UpdateError } from './updateError';

/** Downloads a file of the release server. `url` is resolved against the manifest's location. */
export type DownloadFile = (url: string, maxBytes: number) => Promise<Uint8Array<ArrayBuffer>>;

const MAX_MANIFEST_BYTES = 100_000;
const CHUNK_BYTES = 64 * 1024;

/**
 * A download times out unless it finishes, or receives `MIN_PROGRESS_BYTES` more, within
 * `TIMEOUT_MS`. Axios's own `timeout` limits the whole transfer on Android, which a map pack on a
 * slow connection exceeds, and only the idle time on iOS, which a trickling response never does.
 */
const TIMEOUT_MS = 10_000;
const MIN_PROGRESS_BYTES = 10_000;

/** React Native's Blob has no `arrayBuffer` method. */
function readArrayBuffer(blob: Blob): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as ArrayBuffer);
    reader.onerror = () => reject(new Error('Reading a blob failed.', { cause: reader.error }));
    reader.readAsArrayBuffer(blob);
  });
}

/**
 * Reads `blob` in chunks. React Native passes binary data as base64 and decodes it in JavaScript,
 * so reading a map pack at once would block rendering for several hundred milliseconds.
 */
async function readBlob(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(blob.size);
  for (let offset = 0; offset < blob.size; offset += CHUNK_BYTES) {
    const chunk = await readArrayBuffer(blob.slice(offset, offset + CHUNK_BYTES));
    bytes.set(new Uint8Array(chunk), offset);
  }
  return bytes;
}

function createSizeError(url: string, maxBytes: number): UpdateError {
  return new UpdateError('tooLarge', `The body of ${url} exceeds ${maxBytes} bytes.`);
}

function classifyRequestError(url: string, error: unknown): UpdateError {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status
    ? new UpdateError('serverError', `GET ${url} returned status ${status}.`, error)
    : new UpdateError('unreachable', `GET ${url} received no complete response.`, error);
}

async function downloadBytes(url: string, maxBytes: number): Promise<Uint8Array<ArrayBuffer>> {
  const controller = new AbortController();
  let abortReason: UpdateError | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let bytesAtTimerStart = 0;

  function abortRequest(reason: UpdateError): void {
    // React Native's AbortController discards the argument of `abort`.
    abortReason = reason;
    controller.abort();
  }

  function restartTimer(receivedBytes: number): void {
    clearTimeout(timer);
    bytesAtTimerStart = receivedBytes;
    timer = setTimeout(
      () => abortRequest(new UpdateError('timeout', `GET ${url} timed out.`)),
      TIMEOUT_MS,
    );
  }

  restartTimer(0);
  const { data } = await axios
    .get<Blob>(url, {
      responseType: 'blob',
      signal: controller.signal,
      // React Native sends and stores cookies by default.
      withCredentials: false,
      // The HTTP cache would serve a stale manifest, or repeat a damaged body on every retry.
      headers: { 'Cache-Control': 'no-cache' },
      // Axios ignores `maxContentLength` on React Native.
      onDownloadProgress: ({ loaded }) => {
        if (loaded > maxBytes) abortRequest(createSizeError(url, maxBytes));
        else if (loaded - bytesAtTimerStart >= MIN_PROGRESS_BYTES) restartTimer(loaded);
      },
    })
    .catch((error: unknown) => Promise.reject(abortReason ?? classifyRequestError(url, error)))
    .finally(() => clearTimeout(timer));

  // Android reports progress in compressed bytes.
  if (data.size > maxBytes) throw createSizeError(url, maxBytes);
  return readBlob(data);
}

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
