import type { Settings } from '../config/settings';
import type { Device } from '../device/Device';
import { ConfirmDialog } from './ConfirmDialog';
import { createConnectivity } from './connectivity';
import { files } from './files';
import { createHttp } from './http';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { createLocator } from './locator';
import { GoogleMap } from './map/GoogleMap';
import { permissions } from './permissions';
import { storage } from './storage';

export function createPhoneDevice({ apiUrl, hasMapsKey }: Settings): Device {
  return {
    http: createHttp(apiUrl),
    keychain,
    storage,
    files,
    connectivity: createConnectivity(),
    lifecycle,
    permissions,
    locator: createLocator(),
    ConfirmDialog,
    MapView: hasMapsKey ? GoogleMap : null,
  };
}
