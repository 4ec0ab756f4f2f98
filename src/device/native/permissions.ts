import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  // From Android 12, a request for fine location must include coarse location.
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
};

function getSystemPermissions(name: PermissionName): Permission[] {
  return Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];
}

/** Returns the most permissive of `results`, so coarse location alone counts as granted. */
function combineStatuses(results: Record<string, SystemStatus>): PermissionStatus {
  const statuses = Object.values(results);
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'requestable';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}

export const permissions: Permissions = {
  checkPermission: (name) => checkMultiple(getSystemPermissions(name)).then(combineStatuses),
  requestPermission: (name) => requestMultiple(getSystemPermissions(name)).then(combineStatuses),
  openSettings: () => openSettings('application'),
};
