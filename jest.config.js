// Expected instants are written for UTC. A test that needs another zone sets it.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@bacons',
  '@gorhom',
  'p-retry',
  'is-network-error',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

/** Rules, storage, store and subscribers import nothing from React Native, so they run once. */
const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testEnvironment: '<rootDir>/test/setup/timeZoneEnvironment.js',
  testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
  testPathIgnorePatterns: ['\\.phone\\.test\\.ts$'],
};

/** Screen tests (`*.test.tsx`) and native-module tests (`*.phone.test.ts`) run per platform. */
function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.{test.tsx,phone.test.ts}'],
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      // Metro uses these sources. In the CommonJS builds, worklets capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-sortables$': '<rootDir>/node_modules/react-native-sortables/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/renderer.ts',
    ],
  };
}

module.exports = {
  projects: [logicProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
};
