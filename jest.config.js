const { availableParallelism } = require('node:os');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@rn-primitives',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
];

/** Screens, components and adapters run once under each phone platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupPlatformTests.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.+)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
  // node-pg-migrate is published only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!node-pg-migrate/)'],
};

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // Jest's default is one worker on two cores. Over four could exhaust PostgreSQL's connections.
  maxWorkers: Math.min(4, availableParallelism()),
  // Each screen suite leaves React Native's modules in its worker's heap.
  workerIdleMemoryLimit: '1GB',
  // The first test of a screen suite also transforms and loads every route.
  testTimeout: 120_000,
};
