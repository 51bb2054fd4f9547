const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');

const TOOLING = ['dev', 'test', 'e2e', 'server'];
const LAYERS = ['native', 'navigation', 'screens', 'hooks', 'redux', 'api'];

function forbidImports(files, directories) {
  const patterns = [
    {
      regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})(/|$)`,
      message: 'A layer imports only lower layers; see docs/architecture.md.',
      allowTypeImports: true,
    },
  ];
  const paths = [
    {
      name: 'lucide-react-native',
      message: 'Import each icon from lucide-react-native/icons/<name>.',
      allowTypeImports: true,
    },
  ];
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns, paths}]},
  };
}

function getLayersAbove(layer) {
  return [...TOOLING, ...LAYERS.slice(0, LAYERS.indexOf(layer))];
}

module.exports = [
  {ignores: ['server', 'android', 'ios', 'build', '.expo', 'test-results']},
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {files: ['src/api/generated*'], rules: {'dot-notation': 'off'}},
  forbidImports(['dev/**'], ['test', 'e2e']),
  forbidImports(['App.tsx'], getLayersAbove('navigation')),
  ...LAYERS.map(layer =>
    forbidImports([`src/${layer}/**`], getLayersAbove(layer)),
  ),
  forbidImports(
    ['src/{components,theme,i18n,utils,types}/**'],
    [...TOOLING, ...LAYERS],
  ),
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    plugins: {i18next},
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'react-native/no-raw-text': ['error', {skip: ['AppText']}],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              '.*[mM]essage',
              'hint',
              'accessibilityHint',
              'placeholder',
              'detail',
              'eyebrow',
            ],
          },
        },
      ],
    },
  },
];
