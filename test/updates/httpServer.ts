import { once } from 'node:events';
import { createServer, type RequestListener, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

const runningServers: Server[] = [];

async function stopServer(server: Server) {
  if (!server.listening) return;
  server.close().closeAllConnections();
  await once(server, 'close');
}

afterEach(() => Promise.all(runningServers.splice(0).map(stopServer)));

/** Starts a loopback server that stops after the test. */
export async function startHttpServer(handleRequest?: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  runningServers.push(server);
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => stopServer(server),
    /** Returns the unsent response to the next request. */
    acceptRequest: async () => (await once(server, 'request'))[1] as ServerResponse,
  };
}
