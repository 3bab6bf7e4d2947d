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
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  const plugins = [require.resolve('./test/requireContextPlugin.cjs')];
  const transformer = [babelJest, { ...babelOptions, plugins }];
  return {
    ...preset,
    testMatch,
    testEnvironment: '<rootDir>/test/skiaEnvironment.cjs',
    setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/setup.cjs'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: { ...preset.transform, '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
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
    createProject('ios', ['<rootDir>/{src,test}/**/*.test.{ts,tsx}', '!**/test/android/**']),
    createProject('android', ['<rootDir>/test/**/*.test.tsx']),
  ],
};
