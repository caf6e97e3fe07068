import type { ConcurrentlyCommandInput } from 'concurrently';

import { LOOPBACK_ADDRESS } from './network';
import { EXPO_ENVIRONMENT } from '../support/expoCli';
import { DEV_DATABASE_PATH, PYTHON_PATH, SERVER_DIRECTORY } from '../support/paths';
import { createDatabaseEnvironment } from '../support/serverCli';

export interface Endpoints {
  /** This computer's address as the phone sees it. */
  host: string;
  serverPort: number;
  metroPort: number;
  previewPort: number;
}

export function defineProcesses(endpoints: Endpoints): ConcurrentlyCommandInput[] {
  const { host, serverPort, metroPort, previewPort } = endpoints;
  const isLoopback = host === LOOPBACK_ADDRESS;
  const listenAddress = isLoopback ? LOOPBACK_ADDRESS : '0.0.0.0';
  return [
    {
      name: 'server',
      command: `"${PYTHON_PATH}" -m pakadto serve --host ${listenAddress} --port ${serverPort}`,
      cwd: SERVER_DIRECTORY,
      env: createDatabaseEnvironment(DEV_DATABASE_PATH),
    },
    {
      name: 'preview',
      command: `expo start dev --host localhost --port ${previewPort}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_DATASET_BASE_URL: `http://${LOOPBACK_ADDRESS}:${serverPort}`,
      },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --host ${isLoopback ? 'localhost' : 'lan'} --port ${metroPort}`,
      // In a terminal, this process gets it for Expo's QR code and key commands.
      raw: process.stdout.isTTY,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        PAKADTO_DATASET_BASE_URL: `http://${host}:${serverPort}`,
      },
    },
  ];
}

export function describeEndpoints({ host, serverPort, metroPort, previewPort }: Endpoints): string {
  return `
  Browser preview      http://localhost:${previewPort}
  Metro for the phone  http://${host}:${metroPort}
  Dataset server       http://${host}:${serverPort}/manifest.json

  Press Ctrl-C to stop.
`;
}
