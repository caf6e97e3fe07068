import axios, { isAxiosError } from 'axios';

import { readBlob } from './readBlob';
import { UpdateError } from './updateError';

/**
 * A download times out unless it finishes, or receives `MIN_PROGRESS_BYTES` more, within
 * `TIMEOUT_MS`. Axios's own `timeout` limits the whole transfer on Android, which a map pack on a
 * slow connection exceeds, and only the idle time on iOS, which a trickling response never does.
 */
const TIMEOUT_MS = 10_000;
const MIN_PROGRESS_BYTES = 10_000;

function createSizeError(url: string, maxBytes: number): UpdateError {
  return new UpdateError('tooLarge', `The body of ${url} exceeds ${maxBytes} bytes.`);
}

function classifyRequestError(url: string, error: unknown): UpdateError {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status
    ? new UpdateError('serverError', `GET ${url} returned status ${status}.`, error)
    : new UpdateError('unreachable', `GET ${url} received no complete response.`, error);
}

export async function downloadBytes(
  url: string,
  maxBytes: number,
): Promise<Uint8Array<ArrayBuffer>> {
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
