const {zones} = require('./import-order');

const unshipped = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Shipped code never imports dev/ or test/.',
};
const phoneOnly = {
  group: ['**/native/*', '!@react-navigation/**'],
  message: 'Only index.js imports the phone adapters.',
};
const server = {
  group: ['**/functions/src/**', 'firebase-admin', 'firebase-admin/*'],
  message: 'The app reaches the server through callServer.',
};
const above = (...folders) => ({
  group: folders.map(folder => `**/${folder}/**`),
  message: 'Imports go one way: screens → store → services → domain.',
});
const firebase = {
  group: ['firebase/*'],
  message: 'Firebase access lives in src/services.',
};
const allIcons = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by its own path; the root adds megabytes.',
};

const WRONG_CLOCK =
  "A phone's clock can be wrong: use useNow or serverNow, and hand domain/ the time.";
const phoneClock = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map(selector => ({selector, message: WRONG_CLOCK}));

const forbid = (files, ...patterns) => ({
  files,
  parser: '@typescript-eslint/parser',
  plugins: ['@typescript-eslint'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {paths: [allIcons], patterns: [unshipped, ...patterns]},
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'lib/', 'android/', 'ios/', 'test-results/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['{src,domain}/**/*.ts'],
      // The idle lock measures time that has passed, and must notice the phone's clock being moved.
      excludedFiles: ['src/services/core/clock.ts', 'src/utils/idleness.ts'],
      rules: {'no-restricted-syntax': ['error', ...phoneClock]},
    },
    {
      files: ['App.tsx', 'src/**/*.tsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          ...phoneClock,
          {
            selector:
              ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > :matches(JSXText[value=/^ +$|\\S/], JSXExpressionContainer[expression.type="Literal"])',
            message: 'A phone cannot draw a string outside <Text>.',
          },
        ],
      },
    },
    {
      files: ['{domain,functions/src,src,scripts,dev,test}/**'],
      plugins: ['import'],
      settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx']}}},
      rules: {
        'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
      },
    },
    {
      files: ['functions/src/**'],
      excludedFiles: ['functions/src/collections/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'CallExpression[callee.property.name="collection"]',
            message: 'Use a handle from functions/src/collections.',
          },
        ],
      },
    },
    forbid(['index.js', 'src/native/**'], server),
    forbid(
      ['App.tsx', 'src/{components,context,navigation,screens,utils,i18n}/**'],
      phoneOnly,
      server,
      firebase,
    ),
    forbid(
      ['src/store/**'],
      phoneOnly,
      server,
      firebase,
      above('screens', 'components'),
    ),
    forbid(
      ['src/services/**'],
      phoneOnly,
      server,
      above('screens', 'components', 'store'),
    ),
    forbid(['functions/src/**'], above('src')),
    forbid(['domain/**'], above('src'), {
      group: ['react', 'react-*', 'firebase', 'firebase*'],
      message: 'domain/ is pure: no React and no Firebase.',
    }),
  ],
};
