import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** The app's layers, top first. Each may import only those after it. */
const LAYERS = ['navigation', 'screens', 'components', 'store', 'repositories', 'device', 'theme'];

const folders = (names, message) => ({ regex: `^(\\.\\.?/)+(${names.join('|')})(/|$)`, message });

const wholePackages = {
  regex: '^(phosphor-react-native|date-fns|date-fns/locale|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import each icon, weight or function by its own path: the root brings the whole package.',
};
const devOnly = folders(['dev', 'test', 'bench'], 'The release must build with this folder deleted.');
const serverCode = folders(['functions/src'], 'Share code with the server through domain/.');
const appCode = folders(['src'], 'Share code with the app through domain/.');
const firebase = {
  regex: '^@?firebase(/|$)',
  allowTypeImports: true,
  message: 'Only src/repositories talks to Firebase.',
};
const platforms = {
  regex: '^(@?firebase|@?react|@?expo|node:)',
  message: 'domain/ is pure: it runs in the app and on the server.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [wholePackages, ...patterns] }] },
});

const layerRules = LAYERS.map((layer, depth) =>
  forbid([`src/${layer}/**`], devOnly, serverCode, ...(layer === 'repositories' ? [] : [firebase]), {
    regex: `^(\\.\\./)+(${['App', ...LAYERS.slice(0, depth)].join('|')})(/|$)`,
    message: `Imports run downward only: ${LAYERS.join(' → ')}.`,
  }),
);

export default defineConfig(
  globalIgnores(['**/.expo/', '**/dist/', '.local/', 'functions/lib/']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['test/**', '*.mts'],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.jest, understudy: 'readonly' },
    },
    rules: { 'no-undef': 'error' },
  },
  forbid(['**/*.{ts,tsx}']),
  forbid(['index.ts', 'app.config.ts'], devOnly, serverCode),
  forbid(['src/**'], devOnly, serverCode, firebase),
  layerRules,
  forbid(['functions/src/**'], devOnly, appCode),
  forbid(['domain/**'], devOnly, appCode, serverCode, platforms),
);
