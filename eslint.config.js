import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const HERMES_MESSAGE =
  'Hermes lacks this built-in: it passes every test on V8 and then crashes on the phone.';
const MISSING_HERMES_METHODS = ['toSorted', 'formatRange', 'formatRangeToParts', 'formatToParts'];
const MISSING_HERMES_STATICS = [
  'Array.fromAsync',
  'RegExp.escape',
  'Intl.RelativeTimeFormat',
  'Intl.PluralRules',
  'Intl.ListFormat',
  'Intl.Segmenter',
  'Intl.DurationFormat',
  'Intl.supportedValuesOf',
  'globalThis.crypto',
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    '.data/',
    'apps/mobile/{ios,android}/',
    'dev/preview/public/',
  ]),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-duplicate-imports': 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.{test,spec}.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['apps/mobile/**', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/index.tsx', 'apps/mobile/src/**', 'packages/domain/src/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        'Buffer',
        'window',
        'document',
        'localStorage',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_HERMES_STATICS.map((name) => name.split('.')).map(([object, property]) => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: 'Hermes ignores compact notation on iOS.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The preview hands in its own services; the app has no web branches.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The root import adds 2 MB; import from lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
