import { EventEmitter } from 'node:events';
import type { Device } from '../../src/device/Device';
import type { FakeHttp } from '../fake-api/fakeNetwork';
import { MemoryConfirmDialog } from './MemoryConfirmDialog';
import { createMemoryFiles } from './memoryFiles';
import { MemoryImageViewer } from './MemoryImageViewer';
import { MemoryMapView } from './MemoryMapView';
import { MemoryModelView } from './MemoryModelView';
import { MemoryPdfView } from './MemoryPdfView';
import { createMemoryPermissions } from './memoryPermissions';
import { createMemoryPickers } from './memoryPickers';
import { createMemorySharing } from './memorySharing';
import { createMemoryKeychain, createMemoryStorage } from './memoryStorage';
import { createMemoryTransfers } from './memoryTransfers';

export const PHONE_POSITION = { lat: 36.53, lon: -6.3 };

export type MemoryPhone = ReturnType<typeof createMemoryPhone>;

const failOffline = () => Promise.reject(new TypeError('Network request failed'));

/** A device for tests, and the things that its owner and the world can do to it. */
export function createMemoryPhone(network: FakeHttp) {
  const events = new EventEmitter().setMaxListeners(0);
  const storage = createMemoryStorage();
  const files = createMemoryFiles();
  const permissions = createMemoryPermissions();
  const { pickers, offerFiles, refusePhotos, removeCamera } = createMemoryPickers(files);
  const { sharing, shared } = createMemorySharing(files);
  let isOnline = true;

  function listen(event: 'connectivity' | 'return', listener: (isOnline: boolean) => void) {
    events.on(event, listener);
    return () => events.off(event, listener);
  }

  const device: Device = {
    storage,
    files,
    permissions,
    keychain: createMemoryKeychain(),
    http: { send: request => (isOnline ? network.send(request) : failOffline()) },
    transfers: createMemoryTransfers(files, request =>
      isOnline ? network.sendBytes(request) : failOffline(),
    ),
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return listen('connectivity', listener);
      },
    },
    lifecycle: { onReturn: listener => listen('return', listener) },
    locator: { currentPosition: async () => PHONE_POSITION },
    pickers,
    sharing,
    ImageViewer: MemoryImageViewer,
    ModelView: MemoryModelView,
    PdfView: MemoryPdfView,
    about: { version: '1.0.0', showLicences: () => {} },
    ConfirmDialog: MemoryConfirmDialog,
    MapView: MemoryMapView,
  };

  function setOnline(value: boolean) {
    isOnline = value;
    events.emit('connectivity', value);
  }

  return {
    device,
    storage,
    files,
    permissions,
    shared,
    offerFiles,
    refusePhotos,
    removeCamera,
    purgeTemporaryFiles: () => files.temporary.clear(),
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    returnToApp: () => events.emit('return'),
  };
}
