import type { AppServices } from '@/services/appServices';
import { loadPersistedStores } from '@/store/loadPersistedStores';
import { createToastStore } from '@/store/toastStore';
import { createFakeReleaseServer } from '@test/fakes/releaseServer';
import { createFakeServices } from '@test/fakes/services';
import { createFakeFileStorage, createFakeKeyValueStorage } from '@test/fakes/storage';
import { createDataset, createPath, createRoute } from '@test/fixtures/dataset';

/** Returns the fixture dataset with a route and fares that only this `version` has. */
export function createRelease(version: number) {
  const { routes, fareRules } = createDataset();
  return createDataset({
    version,
    routes: [
      ...routes,
      createRoute({ code: `V${version}`, path: createPath([0, 7000], [5000, 7000]) }),
    ],
    fareRules: fareRules.map((rule) => ({ ...rule, baseFare: rule.baseFare + version })),
  });
}

/** The fake storage settles in microtasks, so one turn of the event loop completes every write. */
export function waitForWrites() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** A phone whose storage outlives the app, and the server that it updates from. */
export function createDevice(storedItems: Record<string, string> = {}) {
  const server = createFakeReleaseServer();
  const keyValueStorage = createFakeKeyValueStorage(storedItems);
  const fileStorage = createFakeFileStorage();

  /** Loads the stores up to the point where the first screen would render. */
  async function launchApp(overrides: Partial<AppServices> = {}) {
    await waitForWrites();
    const { downloadFile } = server;
    const services = createFakeServices({
      keyValueStorage,
      fileStorage,
      downloadFile,
      ...overrides,
    });
    const toast = createToastStore();
    const stores = await loadPersistedStores(services, toast);
    const { finishLoading, checkForUpdates, checkForUpdatesIfDue } = stores.update.getState();
    const getDataset = () => stores.dataset.getState().dataset;
    return { ...stores, toast, finishLoading, checkForUpdates, checkForUpdatesIfDue, getDataset };
  }

  /** Publishes `dataset`, launches the app and lets it update. */
  async function installDataset(dataset = createRelease(2)) {
    server.publishDataset(dataset);
    const app = await launchApp();
    await app.checkForUpdates();
    return app;
  }

  function truncateFiles() {
    for (const [name, bytes] of fileStorage.files) fileStorage.files.set(name, bytes.slice(0, -1));
  }

  return { server, keyValueStorage, fileStorage, launchApp, installDataset, truncateFiles };
}

export type Device = ReturnType<typeof createDevice>;
