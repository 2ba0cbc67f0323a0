import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../src/services/device/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const connectivity = createConnectivity('https://jobs.example.com');

test("only our /health is polled, and a Wi-Fi login page's 200 doesn't count", async () => {
  const [{ reachabilityUrl, reachabilityTest }] =
    NetInfo.configure.mock.lastCall;

  expect(reachabilityUrl).toBe('https://jobs.example.com/health');
  expect(await reachabilityTest({ status: 204 })).toBe(true);
  expect(await reachabilityTest({ status: 200 })).toBe(false);
});

test('only a known state is reported, and only when it changes', () => {
  const heard = [];
  connectivity.onChange(connected => heard.push(connected));
  const [emit] = NetInfo.addEventListener.mock.lastCall;

  emit({ isConnected: null, isInternetReachable: null });
  emit({ isConnected: true, isInternetReachable: null });
  expect(heard).toEqual([]);
  emit({ isConnected: true, isInternetReachable: true });
  emit({ isConnected: true, isInternetReachable: false });
  emit({ isConnected: false, isInternetReachable: null });
  emit({ isConnected: true, isInternetReachable: true });
  expect(heard).toEqual([true, false, true]);
});
