const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'nativewind',
  'lucide-react-native',
  'standard-navigation',
  'ky',
  'd3-[^/]*',
  'internmap',
  'magvar',
  'metar-taf-parser',
  'suncalc',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/output/', '<rootDir>/generated/server/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@generated/(.*)$': '<rootDir>/generated/app/$1',
    '\\.css$': '<rootDir>/src/testing/empty-module.ts',
    '^expo-crypto$': '<rootDir>/src/testing/node-crypto.ts',
  },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
    ],
    '\\.data$': '<rootDir>/src/testing/data-asset-transformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

const screenConfig = {
  ...sharedConfig,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,scripts,dev,content}/**/*.test.ts'],
    },
    {
      ...screenConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx'],
    },
    {
      ...screenConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/**/*.smoke.test.tsx'],
    },
  ],
};
