import type { ComponentType } from 'react';
import type { ConfirmDialogProps } from './ConfirmDialog';
import type { FileStore } from './Files';
import type { Http } from './Http';
import type { MapViewProps } from './MapView';
import type { Permissions } from './Permissions';
import type { Pickers } from './Pickers';
import type { Connectivity, Lifecycle, Locator } from './sensors';
import type { Sharing } from './Sharing';
import type { Keychain, Storage } from './storage';
import type { Transfers } from './Transfers';
import type { ImageViewerProps, ModelViewProps, PdfViewProps } from './viewers';

/** All that the app needs from the phone. The entry point hands it to `<App>`. */
export interface Device {
  http: Http;
  transfers: Transfers;
  keychain: Keychain;
  storage: Storage;
  files: FileStore;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  permissions: Permissions;
  locator: Locator;
  pickers: Pickers;
  ImageViewer: ComponentType<ImageViewerProps>;
  ModelView: ComponentType<ModelViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  sharing: Sharing;
  about: { version: string; showLicences(title: string): void };
  ConfirmDialog: ComponentType<ConfirmDialogProps>;
  /** Null in a build with no Maps key, where mounting Google's map would crash. */
  MapView: ComponentType<MapViewProps> | null;
}
