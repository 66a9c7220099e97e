// These packages ship as ES modules or JSX, which Jest must transform.
const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'uuid',
  'yaml',
];

const transformIgnorePatterns = [`node_modules/(?!${untranspiledPackages.join('|')})`];

const phone = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.(js|ts|tsx)$': 'babel-jest',
    '\\.(png|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns,
};

function adapterTests(platform) {
  return {
    ...phone,
    displayName: platform,
    testMatch: ['<rootDir>/__tests__/native/**/*.test.{ts,tsx}'],
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with each test file. On two cores one worker runs them all.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...phone,
      displayName: 'app',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/native/'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUp.ts'],
    },
    adapterTests('android'),
    adapterTests('ios'),
    {
      displayName: 'server',
      // React Native's preset rewrites classes and generators for Hermes. Node needs none of that.
      transform: {
        '\\.(js|ts)$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      transformIgnorePatterns,
      testMatch: ['<rootDir>/{domain,server}/__tests__/**/*.test.ts'],
    },
  ],
};
