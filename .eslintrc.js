/** The phone app's layers. A layer imports only from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['usecases'],
  ['sync'],
  ['repositories', 'store'],
  ['database', 'api'],
  ['services'],
];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Only dev/ and tests import from dev/ or test/.',
};
const NATIVE_IMPORTS = {
  group: ['**/services/native', '**/services/native/**'],
  message: 'Only index.js imports the native services.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const layerOverrides = LAYERS.slice(1).map((directories, index) =>
  restrictImports(
    directories.map(directory => `src/${directory}/**`),
    [
      DEVELOPMENT_IMPORTS,
      NATIVE_IMPORTS,
      {
        group: LAYERS.slice(0, index + 1)
          .flat()
          .map(directory => `**/../${directory}/*`),
        message: `Imports run one way: ${LAYERS.join(' → ')}.`,
      },
    ],
  ),
);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/server',
    '/android',
    '/ios',
    '/.development',
    'dist',
    'schema.d.ts',
  ],
  rules: { 'no-void': 'off' },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        'no-undef': 'off',
        'no-unused-vars': 'off',
        '@typescript-eslint/no-unused-vars': 'error',
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['backoffice/**'],
      rules: { 'react-native/no-inline-styles': 'off' },
    },
    restrictImports(
      ['index.js', 'backoffice/src/**', 'packages/**'],
      [DEVELOPMENT_IMPORTS],
    ),
    restrictImports(
      ['App.tsx', 'src/**'],
      [DEVELOPMENT_IMPORTS, NATIVE_IMPORTS],
    ),
    ...layerOverrides,
  ],
};
