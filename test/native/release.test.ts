import { strayModules } from '../../scripts/strayModules';
import {
  assertFitForRelease,
  parsePhoneSettings,
} from '../../src/config/phoneSettings';

const API_URL = 'https://jobs.example.com';

test.each([`${API_URL}/`, ` ${API_URL} `, 'HTTPS://Jobs.Example.com:443'])(
  'the address "%s" is tidied, and blank settings are unset',
  typed => {
    expect(
      parsePhoneSettings({ API_URL: typed, IOS_MAPS_KEY: '', SENTRY_DSN: ' ' }),
    ).toEqual({ apiUrl: API_URL });
  },
);

test.each([
  ['API_URL', ''],
  ['API_URL', 'jobs.example.com'],
  ['API_URL', 'ftp://jobs.example.com'],
  ['API_URL', `${API_URL};`],
  ['API_URL', 'https://me:secret@jobs.example.com'],
  ['ANDROID_MAPS_KEY', '<your key>'],
  ['SENTRY_DSN', 'https://sentry.example.com/projects/fluebook'],
  ['SENTRY_DNS', 'https://key@sentry.example.com/1'],
])('%s=%s stops the build, by name', (name, value) => {
  expect(() => parsePhoneSettings({ API_URL, [name]: value })).toThrow(name);
});

test('plain HTTP is for debug builds only', () => {
  const onTheDesk = parsePhoneSettings({ API_URL: 'http://10.0.2.2:3000' });

  expect(() => assertFitForRelease(onTheDesk)).toThrow(
    'needs an https API_URL',
  );
  expect(() => assertFitForRelease({ apiUrl: API_URL })).not.toThrow();
});

test('a release may hold nothing from dev/, test/ or react-native-web', () => {
  const root = '/home/dev/test';
  const strays = [
    'dev/logins.ts',
    'test/api/memory.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/a/node_modules/react-native-web/index.js',
  ];
  const welcome = [
    'src/services/device/index.ts',
    'node_modules/a/dev/index.js',
    'node_modules/react-native-webview/index.js',
  ];
  const sources = [...welcome, ...strays].map(name => `${root}/${name}`);

  expect(strayModules(['__prelude__', ...sources], root)).toEqual(strays);
});
