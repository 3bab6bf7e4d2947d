// No airport in the tests uses this zone, so code that reads the phone's zone fails them.
process.env.TZ = 'Asia/Kathmandu';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify',
  '@maplibre',
  'victory-native',
  'd3-',
  'internmap',
];

function createProject(platform, testMatch) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch,
    testEnvironment: '<rootDir>/test/skiaEnvironment.cjs',
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/setup.cjs'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/globalSetup.cjs',
  globalTeardown: '<rootDir>/test/globalTeardown.cjs',
  testTimeout: 240_000,
  projects: [
    createProject('ios', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/**/*.test.tsx']),
  ],
};
