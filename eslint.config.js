import reactNative from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import imports from 'eslint-plugin-import-x';

// Imports run down this list, never up.
const layers = [
  ['test', 'bench'],
  ['dev'],
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/store'],
  ['src/services'],
  ['src/api'],
  ['src/device'],
  ['src/theme', 'src/i18n', 'src/utils'],
  ['server'],
  ['domain'],
];

const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() })),
  { target: 'src', from: 'server' },
  { target: layers.slice(2, 9).flat(), from: 'src/device/native' },
];

export default [
  { ignores: ['**/dist/', 'android/', 'ios/', '.data/', '.expo/', 'test-results/'] },
  // There is no Flow here.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    plugins: { imports },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
    },
    rules: {
      'imports/no-restricted-paths': ['error', { zones }],
      'imports/no-cycle': ['error', { ignoreExternal: true }],
      'react/react-in-jsx-scope': 'off',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', destructuredArrayIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import icons singly.',
              allowTypeImports: true,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['dev/browser/public/*.js'],
    languageOptions: { globals: { self: 'readonly', caches: 'readonly' } },
  },
];
