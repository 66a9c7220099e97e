import type { PermissionName } from '../device/Permissions';
import type { IconName } from './Icon';

export const permissionIcons: Record<PermissionName, IconName> = {
  location: 'crosshairs-gps',
  camera: 'camera-outline',
};
