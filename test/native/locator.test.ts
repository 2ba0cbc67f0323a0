import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { createLocator } from '../../src/services/device/native/locator';
import { grantOnly, requestMultiple } from './support/permissions';

jest.mock('react-native-permissions', () => require('./support/permissions'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const leeds = { lat: 53.8, lng: -1.55 };
const findLeeds = (ageMs = 0) =>
  Geolocation.watchPosition.mock.lastCall[0]({
    coords: { latitude: leeds.lat, longitude: leeds.lng },
    timestamp: Date.now() - ageMs,
  });
const losePosition = () =>
  Geolocation.watchPosition.mock.lastCall[1]({ code: 2 });

let locator, listener;
beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  locator = createLocator();
  listener = jest.fn();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('checking never prompts', async () => {
  grantOnly('ios when in use');
  expect(await locator.isAllowed()).toBe(true);
  grantOnly();
  expect(await locator.isAllowed()).toBe(false);
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('Android asks for both accuracies and accepts the approximate one', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  grantOnly('android coarse');

  expect(await locator.askPermission()).toBe(true);
  expect(requestMultiple).toHaveBeenCalledWith([
    'android fine',
    'android coarse',
  ]);
});

test('the watch is foreground only, unfiltered, and leaves prompting to us', () => {
  locator.watch(listener);

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

test('listeners share one watch, and a late one gets the current fix', async () => {
  const stopFirst = locator.watch(jest.fn());
  findLeeds();
  const stopSecond = locator.watch(listener);
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[leeds]]);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  stopFirst();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  stopSecond();
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});

test("the last job's position is never given as this one's", async () => {
  const stop = locator.watch(jest.fn());
  findLeeds();
  stop();
  locator.watch(listener);
  findLeeds(3_600_000);
  await Promise.resolve();

  expect(listener).not.toHaveBeenCalled();
});

test('a lost position is reported, and the watch restarts until it is found', () => {
  locator.watch(listener);
  losePosition();
  jest.runOnlyPendingTimers();
  losePosition();
  findLeeds();
  jest.runOnlyPendingTimers();

  expect(listener.mock.calls).toEqual([[null], [null], [leeds]]);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('a watch stopped by its own failure stays stopped', () => {
  const stop = locator.watch(() => stop());
  losePosition();
  jest.runOnlyPendingTimers();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});
