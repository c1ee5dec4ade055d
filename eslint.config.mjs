import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];
const PRODUCTION_DIRECTORIES = ['core/src', 'server/src', 'mobile/src', 'mobile/index.tsx'];

/** Each zone forbids files in `target` to import files in `from`. */
const IMPORT_ZONES = [
  {
    target: PRODUCTION_DIRECTORIES,
    from: ['dev', 'bench', 'e2e', 'core/test', 'server/test', 'mobile/test'],
  },
  { target: 'core', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: 'server/src/db', from: 'server/src', except: ['db', 'paths.ts'] },
  { target: 'mobile', from: 'server' },
  { target: 'mobile/src/features', from: 'mobile/src/app' },
  { target: 'mobile/src/services', from: 'mobile/src', except: ['services', 'db'] },
  { target: 'mobile/src/db', from: 'mobile/src', except: ['db'] },
  { target: 'mobile/src/design', from: 'mobile/src', except: ['design'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this on every platform.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/migrations', 'e2e/output', 'dev/.data']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked, importX.flatConfigs.typescript],
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'mobile/tsconfig.json' }),
      ],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    name: 'code that runs on Hermes',
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Use expo-crypto.' },
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        ...['formatToParts', 'toSorted'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
        {
          selector:
            'JSXOpeningElement[name.name="Pressable"]:not(:has(JSXAttribute[name.name="role"]))',
          message: 'Pressable needs a role.',
        },
        {
          selector:
            'JSXOpeningElement[name.name="TextInput"]:not(:has(JSXAttribute[name.name="aria-label"]))',
          message: 'TextInput needs an aria-label.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', 'date-fns-tz', '@expo-google-fonts/manrope'].map(
          (name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the subpath: the index adds the whole package to the bundle.',
          }),
        ),
      ],
    },
  },
  {
    name: 'React',
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    plugins: { 'react-native': reactNative },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-raw-text': [
        'error',
        { skip: ['AppText', 'Caption', 'SvgText', 'ChartLabel'] },
      ],
      'react-native/no-unused-styles': 'error',
    },
  },
);
