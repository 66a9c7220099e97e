import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionState } from '../device/Permissions';

const systemNames: Record<PermissionName, Permission> = {
  location:
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
      : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
};

const states: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'refused',
  unavailable: 'refused',
};

export const permissions: Permissions = {
  async check(name) {
    const status = await check(systemNames[name]);
    return states[status];
  },

  async request(name) {
    const status = await request(systemNames[name]);
    return states[status] === 'granted' ? 'granted' : 'refused';
  },

  openSettings: () => openSettings('application'),
};
