import Constants from 'expo-constants';

import { getAppConfig } from './appConfig';
import createConfig from '../../app.config';
import { version } from '../../package.json';

jest.mock('expo-constants', () => ({ expoConfig: null }));

/** Embeds the config that a build with these environment variables has. */
function embedConfig(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
  jest.replaceProperty(Constants, 'expoConfig', createConfig());
}

afterEach(() => jest.restoreAllMocks());

test('the app reads the settings that the build was given', () => {
  embedConfig({
    PAKADTO_MAPBOX_TOKEN: 'pk.example',
    PAKADTO_DATASET_BASE_URL: 'https://localhost/data/',
  });
  expect(getAppConfig()).toMatchObject({
    mapboxToken: 'pk.example',
    datasetBaseUrl: 'https://localhost/data',
  });
});

test('a build without settings has only the package version', () => {
  embedConfig({});
  expect(getAppConfig()).toEqual({ version });
});
