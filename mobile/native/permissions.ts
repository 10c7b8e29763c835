import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionState,
} from '../src/services';

const PERMISSION_STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

function getSystemPermission(name: 'camera' | 'microphone'): Permission {
  const { IOS, ANDROID } = PERMISSIONS;
  const permissions =
    Platform.OS === 'ios'
      ? { camera: IOS.CAMERA, microphone: IOS.MICROPHONE }
      : { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO };
  return permissions[name];
}

export function createPermissions(): Permissions {
  // Android reports `blocked` only as the result of a request, never of a check.
  const lastRequestStatus = new Map<PermissionName, PermissionStatus>();

  return {
    async checkPermission(name) {
      const status =
        name === 'notifications'
          ? (await checkNotifications()).status
          : await check(getSystemPermission(name));
      const isStillBlocked =
        status === 'denied' && lastRequestStatus.get(name) === 'blocked';
      return isStillBlocked ? 'denied' : PERMISSION_STATES[status];
    },
    async requestPermission(name) {
      const status =
        name === 'notifications'
          ? (await requestNotifications(['alert', 'sound'])).status
          : await request(getSystemPermission(name));
      lastRequestStatus.set(name, status);
      return PERMISSION_STATES[status];
    },
    openSystemSettings: () => openSettings('application'),
  };
}
