import { fontFamilies } from '@/theme/typography';

import type { PhoneBundle } from '../support/phoneBundles';

const APP_MODULE = 'src/App.tsx';
const FONT_TYPES = ['otf', 'ttf'];
const EXPECTED_FONTS = [...Object.values(fontFamilies), 'Ionicons'];

const DEVELOPMENT_DIRECTORIES = [
  'bench/',
  'dev/',
  'e2e/',
  'scripts/',
  'test/',
  'node_modules/maplibre-gl/',
  'node_modules/react-native-web/',
];

function isDevelopmentModule(modulePath: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some((directory) => modulePath.startsWith(directory));
}

export function findBundleProblems({ modulePaths, assets }: PhoneBundle): string[] {
  const fonts = assets.filter(({ type }) => FONT_TYPES.includes(type)).map(({ name }) => name);
  const unexpectedItems = [
    ...modulePaths.filter(isDevelopmentModule),
    ...fonts.filter((font) => !EXPECTED_FONTS.includes(font)),
  ];
  // Requiring APP_MODULE detects a change of path format, which would hide development modules.
  const missingItems = [APP_MODULE, ...EXPECTED_FONTS].filter(
    (item) => !modulePaths.includes(item) && !fonts.includes(item),
  );
  return [
    ...unexpectedItems.map((item) => `contains ${item}`),
    ...missingItems.map((item) => `lacks ${item}`),
  ];
}
