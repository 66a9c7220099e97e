import type { Settings } from '../config/settings';
import type { Device } from '../device/Device';
import { about } from './about';
import { ConfirmDialog } from './ConfirmDialog';
import { createConnectivity } from './connectivity';
import { files } from './files';
import { createHttp } from './http';
import { ImageViewer } from './ImageViewer';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { createLocator } from './locator';
import { GoogleMap } from './map/GoogleMap';
import { ModelView } from './model/ModelView';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { storage } from './storage';
import { createTransfers } from './transfers';

export function createPhoneDevice({ apiUrl, hasMapsKey }: Settings): Device {
  return {
    http: createHttp(apiUrl),
    transfers: createTransfers(apiUrl),
    keychain,
    storage,
    files,
    connectivity: createConnectivity(),
    lifecycle,
    permissions,
    locator: createLocator(),
    pickers,
    sharing,
    about,
    ImageViewer,
    ModelView,
    PdfView,
    ConfirmDialog,
    MapView: hasMapsKey ? GoogleMap : null,
  };
}
