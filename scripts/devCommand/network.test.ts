import { once } from 'node:events';
import { createServer } from 'node:net';

import { findFreePort, LOOPBACK_ADDRESS } from './network';

test('findFreePort returns the preferred port when it is free', async () => {
  const freePort = await findFreePort(0);

  expect(await findFreePort(freePort)).toBe(freePort);
});

test('findFreePort returns another port when the preferred one is in use', async () => {
  const usedPort = await findFreePort(0);
  const server = createServer().listen(usedPort, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  const port = await findFreePort(usedPort);
  server.close();

  expect(port).not.toBe(usedPort);
});
