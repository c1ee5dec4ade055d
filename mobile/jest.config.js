const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, in addition to those that jest-expo transforms. */
const ES_MODULE_PACKAGES = 'lucide-react-native|d3-|internmap|@shopify/flash-list';

function buildProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
    // Under jest-expo, the React Native build of axios sends nothing.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  projects: [buildProject('ios'), buildProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
