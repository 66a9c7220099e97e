import type { Device } from '../../../src/device/Device';
import { LeafletMapView } from '../map/LeafletMapView';
import { about } from './about';
import { ConfirmDialog } from './ConfirmDialog';
import { files } from './files';
import { http } from './http';
import { ImageViewer } from './ImageViewer';
import { ModelView } from './ModelView';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { connectivity, lifecycle, locator } from './sensors';
import { sharing } from './sharing';
import { keychain, storage } from './storage';
import { transfers } from './transfers';

export const browserDevice: Device = {
  http,
  transfers,
  keychain,
  storage,
  files,
  connectivity,
  lifecycle,
  permissions,
  locator,
  pickers,
  sharing,
  about,
  ImageViewer,
  ModelView,
  PdfView,
  ConfirmDialog,
  MapView: LeafletMapView,
};
