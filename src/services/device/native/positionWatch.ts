import type { Point } from '@fluebook/contract';
import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../signals';

const OLDEST_FIX_MS = 30_000;
const RESTART_AFTER_MS = 15_000;

/** Opens the phone's one position watch. Reports null when the position is lost. */
export function watchPosition(
  report: (fix: Point | null) => void,
): Unsubscribe {
  let restart: ReturnType<typeof setTimeout> | undefined;

  function onFix({ coords, timestamp }: GeolocationResponse) {
    // iOS ignores `maximumAge` in a watch, and opens with its last fix of any age.
    if (Platform.OS === 'ios' && Date.now() - timestamp > OLDEST_FIX_MS) {
      return;
    }
    clearTimeout(restart);
    report({ lat: coords.latitude, lng: coords.longitude });
  }

  function onLoss() {
    // An Android watch begun with location switched off stays dead once it is on.
    clearTimeout(restart);
    restart = setTimeout(() => {
      Geolocation.clearWatch(watchId);
      watchId = start();
    }, RESTART_AFTER_MS);
    report(null);
  }

  const start = () =>
    Geolocation.watchPosition(onFix, onLoss, {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
      maximumAge: OLDEST_FIX_MS,
    });

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The default provider is GPS alone, which finds nothing indoors.
    locationProvider: 'playServices',
  });
  let watchId = start();

  return () => {
    clearTimeout(restart);
    Geolocation.clearWatch(watchId);
  };
}
