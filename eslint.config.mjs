import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-bootsplash',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera*',
];

const NO_DEV_CODE = {
  regex: '^(\\.\\./)+(dev|e2e|bench|server)/',
  message: 'Release code must not import development or server code.',
};
const NO_DEVICE_LIBRARIES = {
  group: [...DEVICE_LIBRARIES, '**/device/native'],
  message: 'Only src/device/native uses device libraries. Use the Device interface.',
};
const NO_STORE_BINDINGS = {
  group: ['react-redux', '@reduxjs/*'],
  message: 'This layer has no store access. Pass the data in.',
};
const NO_UI_LIBRARIES = {
  regex: '^(react|react-native|@react-navigation/.*)$',
  allowTypeImports: true,
  message: 'This layer also runs in plain Node, so it must not import UI libraries.',
};

const UI_LAYERS = ['screens', 'navigation', 'hooks', 'components'];

/** Forbids `src/<layer>` to import `forbiddenLayers` and `extraPatterns`. */
function restrictLayer(layer, forbiddenLayers, extraPatterns = []) {
  const noUpwardImports = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    message: 'Imports point one way: screens → hooks, components → store → services → domain.',
  };
  const patterns = [NO_DEV_CODE, NO_DEVICE_LIBRARIES, noUpwardImports, ...extraPatterns];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_IN_HERMES = 'Missing or incomplete in Hermes, although Node and Chromium have it.';
const MISSING_GLOBALS = ['structuredClone', 'TextDecoder', 'crypto', 'Buffer'];
const MISSING_METHODS = ['toSorted', 'throwIfAborted', 'isWellFormed', 'toWellFormed'];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

const COLOR_PATTERN = '/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i';

/** Type information is slow to load, so only `npm run lint` sets LINT_WITH_TYPES. */
const TYPE_AWARE_RULES = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: TEST_FILES,
  languageOptions: { parserOptions: { projectService: true } },
  rules: { '@typescript-eslint/no-floating-promises': 'error' },
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'screenshots', 'test-results', '**/*.generated.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, NO_DEVICE_LIBRARIES] }],
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: MISSING_IN_HERMES })),
        ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: MISSING_IN_HERMES })),
        ),
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/styles/**'],
    rules: {
      'react-native/no-color-literals': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: 'Colours belong in src/styles.' },
      ],
    },
  },
  restrictLayer('hooks', ['screens']),
  restrictLayer('components', ['screens', 'navigation', 'store'], [NO_STORE_BINDINGS]),
  restrictLayer('store', UI_LAYERS, [NO_UI_LIBRARIES]),
  restrictLayer('services', [...UI_LAYERS, 'store'], [NO_UI_LIBRARIES]),
  restrictLayer('domain', [...UI_LAYERS, 'store', 'services(?!/api/schema)'], [NO_UI_LIBRARIES]),
  restrictLayer('device', [...UI_LAYERS, 'store', 'services']),
  {
    files: ['src/device/native/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE] }] },
  },
  process.env.LINT_WITH_TYPES ? TYPE_AWARE_RULES : {},
);
