import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPhoneFileStorage } from '@/services/storage/fileStorage';
import { createDevice, createRelease } from '@test/fakes/device';

test('two updates on AsyncStorage and expo-file-system leave only the latest release', async () => {
  const { server, launchApp } = createDevice();
  const phoneStorage = { keyValueStorage: AsyncStorage, fileStorage: createPhoneFileStorage() };
  for (const version of [2, 3]) {
    server.publishDataset(createRelease(version));
    await (await launchApp(phoneStorage)).checkForUpdates();
  }

  expect(await phoneStorage.fileStorage.listNames()).toHaveLength(1);
  expect((await launchApp(phoneStorage)).getDataset()).toEqual(createRelease(3));
});
