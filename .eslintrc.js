const PHONE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-firebase/*',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-share',
  'react-native-vision-camera',
];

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
      files: ['*.mjs', '*.mts'],
      env: { node: true, es2022: true },
      parserOptions: { sourceType: 'module', ecmaVersion: 'latest' },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/services/native/**', '*.test.ts', '*.test.tsx'],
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
  ],
};
