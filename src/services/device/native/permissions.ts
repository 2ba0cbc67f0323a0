import { Platform } from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

type Need = 'camera' | 'location';

const { ANDROID, IOS } = PERMISSIONS;

const onIos: Record<Need, Permission[]> = {
  camera: [IOS.CAMERA],
  location: [IOS.LOCATION_WHEN_IN_USE],
};

const onAndroid: Record<Need, Permission[]> = {
  camera: [ANDROID.CAMERA],
  // Android 12 wants both asked for together, and may grant only the second.
  location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
};

const permissionsFor = (need: Need) =>
  (Platform.OS === 'ios' ? onIos : onAndroid)[need];

const anyGranted = (statuses: Record<string, PermissionStatus>) =>
  Object.values(statuses).includes(RESULTS.GRANTED);

export const isGranted = (need: Need) =>
  checkMultiple(permissionsFor(need)).then(anyGranted);

export const askFor = (need: Need) =>
  requestMultiple(permissionsFor(need)).then(anyGranted);
