// The real SDK runs here. Only its native half is replaced, to catch what it would send.
import { AxiosError } from 'axios';
import { Buffer } from 'node:buffer';
import { NativeModules } from 'react-native';

const address = '14 Mill Lane';
const token = 'tok3nOfTheSession';
const signature = '/9j/4AAQSkZJRg';
const job = { purpose: 'Boiler losing pressure', address, signature };
const link = `https://jobs.example.com/track/${token}`;

const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  fetchModules: async () => null,
  fetchNativeSdkInfo: async () => null,
  fetchNativeRelease: async () => ({ id: 'app', version: '1.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: token },
    contexts: { os: { name: 'iOS' } },
    breadcrumbs: [{ type: 'http', data: { url: link } }],
  }),
};
NativeModules.RNSentry = native;
global.__DEV__ = false;
global.HermesInternal = {
  hasPromise: () => true,
  enablePromiseRejectionTracker() {},
};
jest.useFakeTimers();

const Sentry = require('@sentry/react-native');
const {
  createCrashReports,
} = require('../../src/services/device/native/crashReports');

async function sent() {
  await jest.advanceTimersByTimeAsync(120_000);
  return native.captureEnvelope.mock.calls.map(([bytes]) =>
    Buffer.from(bytes, 'base64').toString(),
  );
}

let reports;
beforeAll(() => {
  reports = createCrashReports('https://key@sentry.invalid/1');
});
beforeEach(() => {
  native.captureEnvelope.mockClear();
});

test.each([
  ['an error that quotes a job', new TypeError(JSON.stringify(job))],
  ['a message of several lines', new Error(`Failed\n at ${address}\n${link}`)],
  ['an error with a cause', new Error('Failed', { cause: new Error(link) })],
  ['a thrown object', { ...job, [token]: true }],
  ['a thrown string', `${address} ${token}`],
  [
    'a failed request',
    new AxiosError(link, 'ERR_NETWORK', {
      url: link,
      data: job,
      headers: { Authorization: `Bearer ${token}` },
    }),
  ],
])('%s is reported with nothing personal in it', async (_name, error) => {
  Sentry.addBreadcrumb({ message: `Tapped ${address}` });
  reports.capture(error);

  const envelopes = await sent();
  expect(envelopes).toHaveLength(1);
  for (const secret of [...Object.values(job), token]) {
    expect(envelopes[0]).not.toContain(secret);
  }
  expect(native.addBreadcrumb).not.toHaveBeenCalled();
});

test('a report still says what broke, where, and in which release', async () => {
  const issueRecord = () => new RangeError(address);
  reports.capture(issueRecord());

  const [envelope] = await sent();
  const event = JSON.parse(envelope.split('\n')[2]);
  const [{ type, stacktrace }] = event.exception.values;
  expect(type).toBe('RangeError');
  expect(stacktrace.frames.at(-1).function).toBe('issueRecord');
  expect(event.release).toBe('app@1.0+1');
  expect(event.contexts.os.name).toBe('iOS');
});

test('an event that is not an error is not sent', async () => {
  Sentry.captureEvent({ message: 'Usage', level: 'info' });
  expect(await sent()).toEqual([]);
});

test('the native side gathers no trail, picture, session or sample', () => {
  const [options] = native.initNativeSdk.mock.lastCall;

  expect(options).toMatchObject({
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
  });
  expect(JSON.stringify(options)).not.toMatch(/SampleRate/i);
});

test('with no DSN nothing starts and nothing is sent', async () => {
  createCrashReports(undefined).capture(new Error('Unheard'));

  expect(await sent()).toEqual([]);
  expect(native.initNativeSdk).toHaveBeenCalledTimes(1);
});
