const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gluestack-ui'
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '\\.css$': '<rootDir>/test/support/emptyModule.ts'
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`]
};

const createScreenProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  setupFiles: [
    '<rootDir>/test/support/matchHermesIntl.ts',
    '<rootDir>/test/support/mockNativeModules.ts'
  ]
});

const createNodeProject = (name) => ({
  ...sharedConfig,
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  setupFiles: ['<rootDir>/test/support/matchHermesIntl.ts'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }]
  }
});

module.exports = {
  testTimeout: 300_000,
  projects: [
    createNodeProject('unit'),
    createScreenProject('ios'),
    createScreenProject('android'),
    createNodeProject('native')
  ]
};
