import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../signals';

export function createConnectivity(apiUrl: string): Connectivity {
  // Left alone, the library polls Google on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 204,
  });

  return {
    onChange(listener) {
      let reported: boolean | undefined;
      return NetInfo.addEventListener(state => {
        const connected = state.isConnected && state.isInternetReachable;
        if (typeof connected === 'boolean' && connected !== reported) {
          reported = connected;
          listener(connected);
        }
      });
    },
  };
}
