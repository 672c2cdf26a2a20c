import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import {defineConfig} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SHIPPED = [
  'app/src/**',
  'app/web/**',
  'app/index.js',
  'domain/src/**',
  'server/src/**',
];
const TYPED_SOURCE = [
  '{app/src,app/web,domain/src,server/src,dev,bench,scripts}/**/*.{ts,tsx}',
];

const ban = (regex, message) => ({regex, message});
const noTooling = ban(
  '(^|/)(dev|test|test-native|bench)/',
  'Nothing shipped imports dev/, test/ or bench/.',
);
const noIconBarrel = {
  ...ban('^lucide-react-native$', 'Import icons one by one.'),
  allowTypeImports: true,
};
const noReact = ban('^(?!\\.).*react', 'This layer is plain TypeScript.');
const onlyPorts = ban(
  '/device/(?!ports$)',
  'Only entry points choose a device.',
);
const noSubmissions = ban(
  '\\./submissions/',
  'submissions/ depends on alerts/, never the reverse.',
);
const noPlatform = ban(
  '^(node:|react|fastify|kysely)|/(app|server)/',
  'domain is pure.',
);
const appBans = [noTooling, onlyPorts, noIconBarrel];

const restrict = (files, patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

/** The folders of app/src, from the top. None imports from a row above its own, but for the colours. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components'],
  ['hooks'],
  ['contexts', 'themes'],
  ['core'],
  ['lib'],
  ['api'],
  ['device'],
  ['i18n'],
];
const WITHOUT_REACT = ['core', 'lib', 'api', 'i18n'];

const layerRules = LAYERS.slice(1).flatMap((folders, index) => {
  const above = LAYERS.slice(0, index + 1).flat();
  const noneAbove = ban(
    `\\.\\./(App|${above.join('|')})(/(?!palettes)|$)`,
    'Imports run from screens downward.',
  );
  return folders.map(folder =>
    restrict(
      [`app/src/${folder}/**`],
      [
        ...appBans,
        noneAbove,
        ...(WITHOUT_REACT.includes(folder) ? [noReact] : []),
      ],
    ),
  );
});

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      'app/{android,ios,build}/',
      'test-results/',
      'playwright-report/',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  // Metro, Babel, Jest and Tailwind load their settings as CommonJS.
  {
    files: ['app/**/*.js'],
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: TYPED_SOURCE,
    languageOptions: {
      parserOptions: {
        project: ['server/tsconfig.json', 'app/tsconfig.json', 'tsconfig.json'],
      },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    extends: [reactNative],
    rules: {
      // `void` marks a promise that is left to run.
      'no-void': 'off',
      // `const Row = memo(function Row` is how a memoised component keeps its name.
      '@typescript-eslint/no-shadow': 'off',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: SHIPPED,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {name: '__DEV__', message: 'Hand the part in from an entry point.'},
      ],
    },
  },
  restrict(SHIPPED, [noTooling]),
  restrict(['domain/src/**'], [noTooling, noPlatform]),
  restrict(['app/src/**'], appBans),
  layerRules,
  restrict(['server/src/alerts/**'], [noTooling, noSubmissions]),
);
