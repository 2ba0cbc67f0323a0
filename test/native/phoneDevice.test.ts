import { Platform } from 'react-native';
import { createPhoneDevice } from '../../src/services/device/native';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {},
}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => require('./support/permissions'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));

test.each([
  ['ios', 'iosMapsKey', true],
  ['ios', 'androidMapsKey', false],
  ['android', 'androidMapsKey', true],
  ['android', 'iosMapsKey', false],
])('on %s with only %s, there is a map: %s', (platform, key, hasMap) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const device = createPhoneDevice({
    apiUrl: 'https://jobs.example.com',
    pdfPage: '',
    [key]: 'a key',
  });

  expect(device.JobMap !== undefined).toBe(hasMap);
});
