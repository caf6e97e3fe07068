import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { LANGUAGES } from '@/i18n/language';
import { colorsByScheme } from '@/theme/colors';

import createConfig, { staticConfig } from '../app.config';
import { runExpoCommand } from './support/expoCli';

interface NativeConfig {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist };
}

const PRODUCTION_VARIABLES = {
  EAS_BUILD_PROFILE: 'production',
  PAKADTO_MAPBOX_TOKEN: 'pk.example',
  PAKADTO_DATASET_BASE_URL: 'https://localhost/data',
};

function createConfigWith(variables: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

describe('the introspected native config', () => {
  let manifest: AndroidManifest['manifest'];
  let infoPlist: InfoPlist;

  beforeAll(async () => {
    const json = await runExpoCommand(['config', '--type', 'introspect', '--json']);
    const { _internal } = JSON.parse(json) as { _internal: { modResults: NativeConfig } };
    manifest = _internal.modResults.android.manifest.manifest;
    infoPlist = _internal.modResults.ios.infoPlist;
  });

  test('requests only foreground location, network and vibration on Android', () => {
    const permissions = manifest['uses-permission']
      ?.filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);

    expect(permissions?.sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('describes only foreground location, motion and the local network on iOS', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client adds the local network key, and strips it from release builds.
    expect(usageKeys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('has an iOS scene manifest', () => {
    expect(infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  test('declares no iOS background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('disables Android backup', () => {
    expect(manifest.application?.[0].$['android:allowBackup']).toBe('false');
  });
});

describe('createConfig', () => {
  test.each(LANGUAGES)('has both iOS usage descriptions in %s', (language) => {
    const locale = createConfigWith({}).locales?.[language];

    expect(locale).toHaveProperty('ios.NSLocationWhenInUseUsageDescription');
    expect(locale).toHaveProperty('ios.NSMotionUsageDescription');
  });

  test('keeps the EAS project ID beside the settings', () => {
    jest.replaceProperty(staticConfig, 'extra', { eas: { projectId: 'example' } });

    const { extra } = createConfigWith({ PAKADTO_MAPBOX_TOKEN: 'pk.example' });

    expect(extra).toEqual({ eas: { projectId: 'example' }, mapboxToken: 'pk.example' });
  });

  test('uses the brand colour behind the adaptive icon', () => {
    const { android } = createConfigWith({});

    expect(android?.adaptiveIcon?.backgroundColor).toBe(colorsByScheme.light.brand);
  });

  test('uses the page colours behind the splash image', () => {
    const plugin = createConfigWith({}).plugins?.find(([name]) => name === 'expo-splash-screen');

    expect(plugin?.[1]).toMatchObject({
      backgroundColor: colorsByScheme.light.page,
      dark: { backgroundColor: colorsByScheme.dark.page },
    });
  });

  test('passes the Mapbox token to the app', () => {
    const { extra } = createConfigWith({ PAKADTO_MAPBOX_TOKEN: 'pk.example' });

    expect(extra).toEqual({ mapboxToken: 'pk.example' });
  });

  test('treats blank variables as unset', () => {
    const { extra } = createConfigWith({ PAKADTO_MAPBOX_TOKEN: ' ', PAKADTO_DATASET_BASE_URL: '' });

    expect(extra).toEqual({});
  });

  test('rejects a secret Mapbox token', () => {
    expect(() => createConfigWith({ PAKADTO_MAPBOX_TOKEN: 'sk.example' })).toThrow('public token');
  });

  test('removes the trailing slash of the dataset URL', () => {
    const { extra } = createConfigWith({ PAKADTO_DATASET_BASE_URL: 'http://127.0.0.1:8000/' });

    expect(extra).toEqual({ datasetBaseUrl: 'http://127.0.0.1:8000' });
  });

  test('rejects a dataset URL without a protocol', () => {
    expect(() => createConfigWith({ PAKADTO_DATASET_BASE_URL: 'localhost:8000' })).toThrow(
      'must be an http: or https: URL, received "localhost:8000"',
    );
  });

  test.each([
    ['preview', 'http://localhost'],
    ['production', 'http://localhost'],
    ['production', ''],
  ])('rejects the %s profile with the dataset URL "%s"', (profile, url) => {
    const variables = {
      ...PRODUCTION_VARIABLES,
      EAS_BUILD_PROFILE: profile,
      PAKADTO_DATASET_BASE_URL: url,
    };

    expect(() => createConfigWith(variables)).toThrow('must be an https: URL');
  });

  test('rejects the production profile without a Mapbox token', () => {
    const variables = { ...PRODUCTION_VARIABLES, PAKADTO_MAPBOX_TOKEN: '' };

    expect(() => createConfigWith(variables)).toThrow('PAKADTO_MAPBOX_TOKEN must be set');
  });

  test('accepts the production profile with a token and an HTTPS dataset URL', () => {
    const { extra } = createConfigWith(PRODUCTION_VARIABLES);

    expect(extra).toEqual({ mapboxToken: 'pk.example', datasetBaseUrl: 'https://localhost/data' });
  });
});
