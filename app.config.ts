import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';
import type { Language } from './src/i18n/language';
import type { BuildSettings } from './src/services/appConfig';

// Expo transpiles only this file, so it cannot import the theme. A test compares the values.
const BRAND_COLOR = '#FF6F00';
const PAGE_COLORS = { light: '#FFFFFF', dark: '#0F0F0F' };

const APPLICATION_ID = 'ph.pakadto.app';
const RELEASE_PROFILES = ['preview', 'production'];

/** iOS shows this text in its permission prompt. Android's prompt has no custom text. */
const LOCATION_PROMPTS: Record<Language, string> = {
  en: 'Pakadto uses your location to find jeeps near you and to tell you when to get off. It stays on this phone.',
  fil: 'Ginagamit ng Pakadto ang lokasyon mo para maghanap ng malapit na jeep at sabihin kung kailan bababa. Sa teleponong ito lang ito nananatili.',
  hil: 'Ginagamit sang Pakadto ang imo lokasyon para mangita sang lapit nga jeep kag isugid kung san-o ka manaog. Nagapabilin lang ini sa sini nga telepono.',
};

/** Never shown, but Apple rejects an upload without it, because expo-location links CoreMotion. */
const MOTION_PROMPTS: Record<Language, string> = {
  en: 'Pakadto’s location library can read motion activity. Pakadto does not use it, and works without it.',
  fil: 'Kayang basahin ng location library ng Pakadto ang galaw ng telepono. Hindi ito ginagamit ng Pakadto, at gumagana ang app kahit wala ito.',
  hil: 'Makabasa ang location library sang Pakadto sang hulag sang telepono. Wala ini ginagamit sang Pakadto, kag nagagana ang app bisan wala ini.',
};

function createLocale(language: Language): { ios: Record<string, string> } {
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: LOCATION_PROMPTS[language],
      NSMotionUsageDescription: MOTION_PROMPTS[language],
    },
  };
}

function readMapboxToken(): string | undefined {
  const token = process.env.PAKADTO_MAPBOX_TOKEN?.trim() || undefined;
  if (!token && process.env.EAS_BUILD_PROFILE === 'production') {
    throw new Error('PAKADTO_MAPBOX_TOKEN must be set for the production profile.');
  }
  if (token && !token.startsWith('pk.')) {
    throw new Error('PAKADTO_MAPBOX_TOKEN must be a public token ("pk.…"): the app embeds it.');
  }
  return token;
}

function readDatasetBaseUrl(): string | undefined {
  const url = process.env.PAKADTO_DATASET_BASE_URL?.trim() ?? '';
  const isRelease = RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? '');
  if (!url && !isRelease) return undefined;

  const protocols = isRelease ? ['https:'] : ['http:', 'https:'];
  if (!URL.canParse(url) || !protocols.includes(new URL(url).protocol)) {
    const expected = `an ${protocols.join(' or ')} URL`;
    throw new Error(`PAKADTO_DATASET_BASE_URL must be ${expected}, received "${url}".`);
  }
  return url.replace(/\/+$/, '');
}

function readContactEmail(): string | undefined {
  const address = process.env.PAKADTO_CONTACT_EMAIL?.trim() || undefined;
  if (address && !z.email().safeParse(address).success) {
    throw new Error(`PAKADTO_CONTACT_EMAIL must be an email address, received "${address}".`);
  }
  return address;
}

export const staticConfig: ExpoConfig = {
  name: 'Pakadto',
  slug: 'pakadto',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/brand/icon.png',
  updates: { enabled: false },
  locales: { en: createLocale('en'), fil: createLocale('fil'), hil: createLocale('hil') },
  // Add `eas: { projectId }` here after `eas init`.
  extra: {},
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Plain HTTP is limited to the local network, where `npm run dev` serves.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would copy saved places and recent searches off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: 'geo' }] },
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-status-bar',
    // A build with Xcode 27 crashes at launch without a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PROMPTS.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_PROMPTS.en,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 168,
        backgroundColor: PAGE_COLORS.light,
        dark: { image: './assets/brand/splash.png', backgroundColor: PAGE_COLORS.dark },
      },
    ],
  ],
};

export default function createConfig(): ExpoConfig {
  const settings: BuildSettings = {
    mapboxToken: readMapboxToken(),
    datasetBaseUrl: readDatasetBaseUrl(),
    contactEmail: readContactEmail(),
  };
  return { ...staticConfig, extra: { ...staticConfig.extra, ...settings } };
}
