const PHONE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-firebase/*',
  '@sbaiahmed1/react-native-biometrics',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-share',
  'react-native-vision-camera',
];

/** A directory of src/ imports only from those after it. docs/architecture.md describes each. */
const DIRECTORY_ORDER = [
  'providers',
  'navigation',
  'screens',
  'components',
  'hooks',
  'sync',
  'store',
  'api',
  'context',
  'services',
  'assets',
  'theme',
  'i18n',
  'utils',
  'config',
];

/** Nothing in src/ imports these files, so they rank above every directory. */
const TOP_LEVEL_FILES = ['src/services/native/**', '*.test.ts', '*.test.tsx'];

const ROUTE_TYPE_MODULES = ['**/navigation/types', '**/navigation/appLinks'];

/** Returns the override that forbids imports from the directories before `directory`. */
function createImportOrderOverride(directory) {
  const higherDirectories = DIRECTORY_ORDER.slice(
    0,
    DIRECTORY_ORDER.indexOf(directory),
  );
  const upwardImport = {
    group: [
      ...higherDirectories.map(name => `**/${name}/*`),
      ...ROUTE_TYPE_MODULES.map(pattern => `!${pattern}`),
    ],
    message: `src/${directory} imports only from the directories after it in DIRECTORY_ORDER.`,
  };
  const routeValueImport = {
    group: ROUTE_TYPE_MODULES,
    allowTypeImports: true,
    message: 'Only route parameter types may be imported upwards.',
  };

  return {
    files: [`src/${directory}/**`],
    excludedFiles: TOP_LEVEL_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [upwardImport, routeValueImport] },
      ],
    },
  };
}

const PROPS_TYPE = `:matches(${[
  'TSTypeAliasDeclaration[id.name=/Props$/]',
  'FunctionDeclaration[id.name=/^[A-Z]/] > .params > TSTypeAnnotation',
].join()})`;

const PROPS_WITHOUT_INTERFACE = {
  selector: `${PROPS_TYPE} > TSTypeLiteral, ${PROPS_TYPE} > TSIntersectionType`,
  message: 'Declare props as `interface <Component>Props`.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  reportUnusedDisableDirectives: true,
  ignorePatterns: [
    '/android',
    '/ios',
    '/server',
    '/out',
    '/vendor',
    'src/api/schema.d.ts',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.tsx'],
      rules: { 'no-restricted-syntax': ['error', PROPS_WITHOUT_INTERFACE] },
    },
    {
      files: ['*.mjs', '*.mts'],
      env: { node: true, es2022: true },
      parserOptions: { sourceType: 'module', ecmaVersion: 'latest' },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: TOP_LEVEL_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: [...PHONE_ONLY_LIBRARIES, '**/services/native/*'],
                message: 'Use the DeviceServices from useServices().',
              },
              {
                group: ['**/dev/*', '**/test/*'],
                message: 'Release code must not import stand-ins.',
              },
            ],
          },
        ],
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
        'no-restricted-properties': [
          'error',
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(
            property => ({
              object: 'Intl',
              property,
              message: 'Hermes does not implement it.',
            }),
          ),
        ],
      },
    },
    ...DIRECTORY_ORDER.slice(1).map(createImportOrderOverride),
  ],
};
