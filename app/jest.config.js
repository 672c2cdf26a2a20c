const preset = require('@react-native/jest-preset');

// These ship syntax that Node cannot load as it is.
const UNTRANSPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@noble',
  '@notifee',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

const onPlatform = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: platform},
  roots: ['<rootDir>/test-native'],
  resolver: '<rootDir>/test-native/support/resolver.js',
  setupFiles: [
    '<rootDir>/test-native/support/likeHermes.js',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test-native/support/setup.ts'],
  transform: {
    // Metro puts what `import()` names into the one bundle, and so does this.
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
  clearMocks: true,
});

module.exports = {
  projects: [
    onPlatform('android'),
    // The views are the same on both, and compiling them is half of the run.
    {...onPlatform('ios'), testMatch: ['**/*.test.ts']},
  ],
  // With a cold cache, each further worker would compile the same files again.
  maxWorkers: 1,
  // With a cold cache, Babel's work falls inside the first render.
  testTimeout: 240_000,
};
