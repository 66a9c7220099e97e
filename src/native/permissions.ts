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

const systemNames: Record<PermissionName, Permission | null> = {
  location:
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
      : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  // Android's own camera app takes the photo, so Lagan needs no permission there.
  camera: Platform.OS === 'android' ? null : PERMISSIONS.IOS.CAMERA,
};

const states: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'refused',
  unavailable: 'refused',
};

async function stateFrom(ask: typeof check, name: PermissionName): Promise<PermissionState> {
  const systemName = systemNames[name];
  return systemName ? states[await ask(systemName)] : 'granted';
}

export const permissions: Permissions = {
  check: name => stateFrom(check, name),

  async request(name) {
    const state = await stateFrom(request, name);
    return state === 'granted' ? 'granted' : 'refused';
  },

  openSettings: () => openSettings('application'),
};
