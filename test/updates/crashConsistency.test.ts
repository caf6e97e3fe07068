import type { AppServices } from '@/services/appServices';
import { createDevice, createRelease, type Device } from '@test/fakes/device';

/** The writes of one update, in order. */
const WRITES = [
  'setItem download/dataset',
  'writeBytes',
  'setItem release/dataset',
  'deleteFile',
  'setItem release/lastCheckedAt',
];

/** Decides the fate of a write. `applyWrite` performs it. */
type WriteInterceptor = (writeName: string, applyWrite: () => Promise<void>) => Promise<void>;

function interceptWrites(
  { keyValueStorage, fileStorage }: Device,
  intercept: WriteInterceptor,
): Partial<AppServices> {
  return {
    keyValueStorage: {
      ...keyValueStorage,
      setItem: (key, value) =>
        intercept(`setItem ${key}`, () => keyValueStorage.setItem(key, value)),
    },
    fileStorage: {
      ...fileStorage,
      writeBytes: async (name, bytes) => {
        // A file write is not atomic, so a failed one leaves a part behind.
        await fileStorage.writeBytes(name, bytes.slice(0, 100));
        await intercept('writeBytes', () => fileStorage.writeBytes(name, bytes));
      },
      deleteFile: (name) => intercept('deleteFile', () => fileStorage.deleteFile(name)),
    },
  };
}

let device: Device;

beforeEach(async () => {
  device = createDevice();
  await device.installDataset(createRelease(2));
  device.server.publishDataset(createRelease(3));
});

async function runUpdate(intercept: WriteInterceptor) {
  const app = await device.launchApp(interceptWrites(device, intercept));
  return { app, result: await app.checkForUpdates() };
}

async function expectReleaseAfterRestart(expectedVersion: number) {
  expect((await device.launchApp()).getDataset()).toEqual(createRelease(expectedVersion));
  expect(device.fileStorage.files.size).toBe(1);
}

function rejectWrite() {
  return Promise.reject(new Error('ENOSPC'));
}

test('the cases below cover every write of an update', async () => {
  const writeNames: string[] = [];
  await runUpdate((writeName, applyWrite) => {
    writeNames.push(writeName);
    return applyWrite();
  });
  expect(writeNames).toEqual(WRITES);
});

describe.each([
  { write: WRITES[0], versionBefore: 2, versionAfter: 2 },
  { write: WRITES[1], versionBefore: 2, versionAfter: 2 },
  { write: WRITES[2], versionBefore: 2, versionAfter: 3 },
  { write: WRITES[3], versionBefore: 3, versionAfter: 3 },
  { write: WRITES[4], versionBefore: 3, versionAfter: 3 },
])('the data is wholly old or wholly new when $write', ({ write, versionBefore, versionAfter }) => {
  test('fails', async () => {
    const { app } = await runUpdate((name, applyWrite) =>
      name === write ? rejectWrite() : applyWrite(),
    );
    expect(app.getDataset()).toEqual(createRelease(versionBefore));
    await expectReleaseAfterRestart(versionBefore);
  });

  test('takes effect but reports a failure', async () => {
    await runUpdate((name, applyWrite) =>
      name === write ? applyWrite().then(rejectWrite) : applyWrite(),
    );
    await expectReleaseAfterRestart(versionAfter);
  });

  test('is interrupted by the end of the process', async () => {
    await new Promise<void>((endProcess) => {
      void runUpdate((name, applyWrite) =>
        name === write ? new Promise(() => endProcess()) : applyWrite(),
      );
    });
    await expectReleaseAfterRestart(versionBefore);
  });
});

test('a full disk is reported, and the partial file is deleted at once', async () => {
  const { result } = await runUpdate((name, applyWrite) =>
    name === 'writeBytes' ? rejectWrite() : applyWrite(),
  );
  expect(result).toEqual({ datasetFailure: 'storageError' });
  expect(device.fileStorage.files.size).toBe(1);
});

test('a short write that reports success is detected', async () => {
  const { result } = await runUpdate((name, applyWrite) =>
    name === 'writeBytes' ? Promise.resolve() : applyWrite(),
  );
  expect(result).toEqual({ datasetFailure: 'storageError' });
  await expectReleaseAfterRestart(2);
});
