import { createDevice, createRelease } from '@test/fakes/device';

const HOUR_MS = 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

test.each([
  { elapsedHours: 23.9, expectedVersion: 2 },
  { elapsedHours: 24, expectedVersion: 3 },
  { elapsedHours: -1, expectedVersion: 3 },
])(
  'a launch $elapsedHours h after a check ends on version $expectedVersion',
  async ({ elapsedHours, expectedVersion }) => {
    const { server, installDataset, launchApp } = createDevice();
    await installDataset(createRelease(2));
    server.publishDataset(createRelease(3));
    const launchTimeMs = Date.now() + elapsedHours * HOUR_MS;
    jest.spyOn(Date, 'now').mockReturnValue(launchTimeMs);

    const app = await launchApp();
    await app.checkForUpdatesIfDue();

    expect(app.getDataset().version).toBe(expectedVersion);
  },
);

test('a manual check during an automatic download shares it and its result', async () => {
  const { server, launchApp } = createDevice();
  server.publishDataset(createRelease(2));
  const app = await launchApp();
  void app.checkForUpdatesIfDue();
  await new Promise<void>((resolve) => {
    app.update.subscribe(({ phase }) => phase === 'downloadingDataset' && resolve());
  });

  expect(await app.checkForUpdates()).toMatchObject({ datasetChanges: { addedRouteCount: 1 } });
  expect(server.getRequestedUrls()).toEqual(['manifest.json', 'dataset-2.json']);
});
