import Constants from 'expo-constants';

/** The values that app.config.ts takes from environment variables at build time. */
export interface BuildSettings {
  /** Absent in a build without map tiles. */
  mapboxToken?: string;
  /** The URL under which manifest.json is served, without a trailing slash. */
  datasetBaseUrl?: string;
}

export interface AppConfig extends BuildSettings {
  version: string;
}

export function getAppConfig(): AppConfig {
  const { mapboxToken, datasetBaseUrl } = (Constants.expoConfig?.extra ?? {}) as BuildSettings;
  return { version: Constants.expoConfig?.version ?? '', mapboxToken, datasetBaseUrl };
}
