import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns the address at which a phone on the same network reaches this computer. */
export function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? LOOPBACK_ADDRESS;
}

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

/** Returns `preferredPort` if it is free, or else a port that the system assigns. */
export function findFreePort(preferredPort: number): Promise<number> {
  return probePort(preferredPort).catch(() => probePort(0));
}
