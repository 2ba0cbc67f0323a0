const { readdirSync } = require('node:fs');

const features = readdirSync(`${__dirname}/src/features`);

const deviceLibraries = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  '@sentry/react-native',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-webview',
];

/** Files in `target` may not import from `from`. See docs/architecture.md. */
const zones = [
  {
    target: ['src', 'App.tsx', 'index.js', 'server/src', 'contract/src'],
    from: ['dev', 'test', 'bench'],
  },
  { target: ['src', 'App.tsx', 'contract'], from: 'server' },
  { target: ['server', 'contract'], from: 'src' },
  {
    target: ['src/services', 'src/shared', 'src/theme'],
    from: ['src/features', 'src/app'],
  },
  { target: 'src/features', from: 'src/app' },
  {
    target: [
      'App.tsx',
      'src/!(services)/**',
      'src/services/*.ts',
      'src/services/!(device)/**',
      'src/services/device/*.ts',
    ],
    from: 'src/services/device/native',
  },
  ...features.map(feature => ({
    target: ['src/app/**', `src/features/!(${feature})/**`],
    from: `src/features/${feature}`,
    except: ['./index.ts'],
  })),
];

const forbid = packages => ({
  'no-restricted-imports': ['error', { paths: packages }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 2022 },
  ignorePatterns: ['android', 'ios', 'build', 'test-results'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones, basePath: __dirname }],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/services/device/native/**'],
      rules: {
        ...forbid(deviceLibraries),
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/services/**'],
      excludedFiles: ['src/services/{device,state}/**'],
      rules: forbid([...deviceLibraries, 'react', 'react-native', 'recoil']),
    },
  ],
};
