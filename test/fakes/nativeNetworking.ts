/**
 * Installs React Native's own XMLHttpRequest and FileReader, with their native modules replaced
 * by node:http. Import it before axios, which looks for XMLHttpRequest when it loads.
 */
import { EventEmitter, once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { gunzipSync } from 'node:zlib';

type SendRequestArguments = [
  method: string,
  trackingName: unknown,
  url: string,
  headers: Record<string, string>,
  body: unknown,
  responseType: string,
  hasProgressListener: boolean,
  timeoutMs: number,
  onCreate: (requestId: number) => void,
  withCredentials: boolean,
];

const events = new EventEmitter();
const requests = new Map<number, ClientRequest>();
const blobs = new Map<string, Buffer>();

function forwardResponse(requestId: number, response: IncomingMessage) {
  let received = Buffer.alloc(0);
  events.emit('didReceiveNetworkResponse', [requestId, response.statusCode, response.headers]);
  response.on('data', (chunk: Buffer) => {
    received = Buffer.concat([received, chunk]);
    // As on Android, progress counts compressed bytes.
    events.emit('didReceiveNetworkDataProgress', [requestId, received.length, -1]);
  });
  response.on('error', ({ message }) =>
    events.emit('didCompleteNetworkResponse', [requestId, message]),
  );
  response.on('end', () => {
    const body = response.headers['content-encoding'] === 'gzip' ? gunzipSync(received) : received;
    const blobId = String(requestId);
    blobs.set(blobId, body);
    events.emit('didReceiveNetworkData', [requestId, { blobId, offset: 0, size: body.length }]);
    events.emit('didCompleteNetworkResponse', [requestId]);
  });
}

const mockNetworking = {
  addListener(eventName: string, listener: () => void) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  },
  sendRequest(
    ...[method, , url, headers, , , , , onCreate, withCredentials]: SendRequestArguments
  ) {
    const requestId = requests.size + 1;
    const cookieHeader = withCredentials ? { cookie: 'visitor=42' } : {};
    const httpRequest = request(url, {
      method,
      headers: { ...headers, ...cookieHeader },
      agent: false,
    })
      .on('response', (response) => forwardResponse(requestId, response))
      .on('error', ({ message }) => events.emit('didCompleteNetworkResponse', [requestId, message]))
      .end();
    requests.set(requestId, httpRequest);
    onCreate(requestId);
  },
  abortRequest: (requestId: number) => requests.get(requestId)?.destroy(),
};

const mockFileReader = {
  readAsDataURL({ blobId, offset, size }: { blobId: string; offset: number; size: number }) {
    const base64 = blobs.get(blobId)?.toString('base64', offset, offset + size);
    return Promise.resolve(`data:application/octet-stream;base64,${base64}`);
  },
};

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: mockNetworking,
}));
jest.mock('react-native/Libraries/Blob/NativeFileReaderModule', () => ({
  __esModule: true,
  default: mockFileReader,
}));

function requireClass(path: string) {
  return jest.requireActual<{ default: unknown }>(`react-native/Libraries/${path}`).default;
}

Object.assign(globalThis, {
  XMLHttpRequest: requireClass('Network/XMLHttpRequest'),
  FileReader: requireClass('Blob/FileReader'),
});

/** Resolves when the next chunk of a response body has reached XMLHttpRequest. */
export async function waitForBodyChunk() {
  await once(events, 'didReceiveNetworkDataProgress');
}
