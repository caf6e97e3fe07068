import { getAppConfig } from './appConfig';

jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.2.3',
    extra: { mapboxToken: 'pk.example', datasetBaseUrl: 'https://localhost/data' },
  },
}));

test('getAppConfig returns the version and the build settings of the embedded config', () => {
  expect(getAppConfig()).toEqual({
    version: '1.2.3',
    mapboxToken: 'pk.example',
    datasetBaseUrl: 'https://localhost/data',
  });
});
