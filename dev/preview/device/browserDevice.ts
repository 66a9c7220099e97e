import type { Device } from '../../../src/device/Device';
import { LeafletMapView } from '../map/LeafletMapView';
import { ConfirmDialog } from './ConfirmDialog';
import { files } from './files';
import { http } from './http';
import { permissions } from './permissions';
import { connectivity, lifecycle, locator } from './sensors';
import { keychain, storage } from './storage';

export const browserDevice: Device = {
  http,
  keychain,
  storage,
  files,
  connectivity,
  lifecycle,
  permissions,
  locator,
  ConfirmDialog,
  MapView: LeafletMapView,
};
