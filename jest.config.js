/** Packages that ship untranspiled or ES-module-only code. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@rnmapbox',
  '@gorhom',
  '@shopify/flash-list',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'standard-navigation',
];

/** Directories whose code imports nothing from React Native. */
const PLATFORM_INDEPENDENT_DIRECTORIES = [
  'bench',
  'scripts',
  'src/domain',
  'src/i18n',
  'src/theme',
  'test/reference',
].map((directory) => `<rootDir>/${directory}/`);

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // Metro's entry point. Worklets in the CommonJS build capture the whole react-native module.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  modulePathIgnorePatterns: ['<rootDir>/(build|dist|dev/dist|server)/'],
  setupFilesAfterEnv: ['<rootDir>/test/setupConsole.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', ...PLATFORM_INDEPENDENT_DIRECTORIES],
    setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, '<rootDir>/test/setupNativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: PLATFORM_INDEPENDENT_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
