import Constants from 'expo-constants';

/** The values that app.config.ts takes from environment variables at build time. */
export interface BuildSettings {
  /** Absent in a build without map tiles. */
  mapboxToken?: string;
  /** The URL under which manifest.json is served, without a trailing slash. */
  datasetBaseUrl?: string;
  /** Absent in a build that offers no way to report a mistake. */
  contactEmail?: string;
}

export interface AppConfig extends BuildSettings {
  version: string;
}

export function getAppConfig(): AppConfig {
  const settings = Constants.expoConfig?.extra as BuildSettings | undefined;
  return { ...settings, version: Constants.expoConfig?.version ?? '' };
}
