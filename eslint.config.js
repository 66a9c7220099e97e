const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const tests = ['**/__tests__/**', 'e2e/**'];
const phoneCode = ['App.tsx', 'index.js', 'src/**', 'domain/**', 'model-viewer/*.ts'];

/** Matches a relative import that passes through one of these folders. */
function folders(...names) {
  return `^\\.(.*/)?(${names.join('|')})/`;
}

function packages(...names) {
  return `^(${names.join('|')})(/|$)`;
}

const noDevCode = {
  regex: folders('dev', 'bench', 'e2e', '__tests__'),
  message: 'Code that ships cannot import code that does not.',
};
const noServer = {
  regex: `${packages('@lagan/server')}|${folders('server')}`,
  message: 'Code that the app and the server share belongs in domain/.',
};
const noApp = {
  regex: folders('src'),
  message: 'Code that the app and the server share belongs in domain/.',
};
const noNode = { regex: '^node:', message: "A phone does not have Node's modules." };
const noAdapters = {
  regex: folders('native'),
  message: 'Only index.js imports src/native/. Use the Device that <App> is handed.',
};
const noPhoneLibraries = {
  regex: packages(
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-dialog',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-image-viewing',
    'react-native-keychain',
    'react-native-legal',
    'react-native-maps',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
  ),
  message: 'Only src/native/ imports a phone-only library.',
};
const noReact = {
  regex: packages('react', 'react-[^/]+', '@react-[^/]+', '@tanstack/react-query'),
  allowTypeImports: true,
  message: 'React belongs in hooks, components and screens.',
};
const noScreens = { regex: folders('screens'), message: 'Only navigators import screens.' };
const noInterface = {
  regex: folders('screens', 'navigation', 'components', 'contexts', 'hooks'),
  message: 'Imports run one way: screens, hooks, services, domain.',
};

const onThePhone = [noDevCode, noServer, noNode];
const aboveTheAdapters = [...onThePhone, noAdapters, noPhoneLibraries];

/** A later entry replaces an earlier one for the same file, so each lists all of its bans. */
function banImports(files, patterns) {
  return {
    files,
    ignores: tests,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const missingOnPhones = 'Node has this, but Hermes or React Native does not.';
const missingGlobals = ['Buffer', 'crypto', 'structuredClone', 'TextDecoder'];
const missingProperties = [
  { property: 'toSorted' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { property: 'throwIfAborted' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...missingGlobals.map(property => ({ object: 'globalThis', property })),
];

module.exports = defineConfig(
  globalIgnores(['.data', 'android', 'coverage', '**/dist', 'ios', 'test-results', 'vendor']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    plugins: { '@typescript-eslint': typescript.plugin, 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
  },
  { files: ['model-viewer/assemble.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['model-viewer/page/*.js'],
    languageOptions: { sourceType: 'script', globals: globals.browser },
  },
  { files: ['index.js'], languageOptions: { parser: typescript.parser } },
  {
    files: ['**/__tests__/**'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
  { files: ['**/__tests__/support/**'], rules: { 'jest/no-export': 'off' } },
  {
    // A Playwright fixture must destructure its first parameter, and its `use` is not React's.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },

  banImports(['src/**'], [...aboveTheAdapters, noScreens]),
  banImports(['App.tsx', 'src/navigation/**', 'src/screens/**'], aboveTheAdapters),
  banImports(['src/services/**'], [...aboveTheAdapters, noInterface, noReact]),
  banImports(['src/native/**', 'model-viewer/*.ts'], [...onThePhone, noInterface]),
  banImports(['index.js'], [...onThePhone, noPhoneLibraries]),
  banImports(['domain/**'], [...onThePhone, noApp, noReact]),
  banImports(['server/**'], [noDevCode, noApp, noReact]),

  {
    files: phoneCode,
    ignores: tests,
    rules: {
      'no-restricted-globals': [
        'error',
        ...missingGlobals.map(name => ({ name, message: missingOnPhones })),
        { name: 'URL', message: "React Native's URL accepts any text, so it checks nothing." },
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map(missing => ({ ...missing, message: missingOnPhones })),
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use absoluteFill.' },
      ],
    },
  },
);
