import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// An app folder may import only from the folders after it.
const layers = [
  'navigation',
  'screens',
  'features',
  'components',
  'api',
  'state',
  'platform',
  'theme',
  'locales',
];

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons one by one from lucide-react-native/icons/…; the index adds 2 MB.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: [iconBarrel], patterns }],
  },
});

export default tseslint.config(
  { ignores: ['**/dist/', '**/test-results/', 'apps/mobile/android/', 'apps/mobile/ios/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/tests/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > * > [object.name="fc"][property.name="assert"]',
          message: 'Await fc.assert, or the test ends before the property is checked.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
          message: 'Colours live in packages/design.',
        },
      ],
    },
  },
  ...layers.map((layer, index) =>
    restrictImports(
      [`apps/mobile/src/${layer}/**`],
      layers.slice(0, index).map((upper) => ({
        regex: `^(\\.\\./)+${upper}(/|$)`,
        message: `${layer}/ may not import from ${upper}/.`,
      })),
    ),
  ),
  restrictImports(
    ['packages/*/src/**'],
    [
      {
        regex: '^node:|^react|/apps/',
        message: 'Packages stay pure, so that they run on the phone.',
      },
    ],
  ),
);
