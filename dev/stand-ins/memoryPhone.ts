import { EventEmitter } from 'node:events';
import type { Device } from '../../src/device/Device';
import type { Http } from '../../src/device/Http';
import { MemoryConfirmDialog } from './MemoryConfirmDialog';
import { createMemoryFiles } from './memoryFiles';
import { MemoryMapView } from './MemoryMapView';
import { createMemoryPermissions } from './memoryPermissions';
import { createMemoryKeychain, createMemoryStorage } from './memoryStorage';

export const PHONE_POSITION = { lat: 36.53, lon: -6.3 };

export type MemoryPhone = ReturnType<typeof createMemoryPhone>;

/** A device for tests, and the things that its owner and the world can do to it. */
export function createMemoryPhone(network: Http) {
  const events = new EventEmitter().setMaxListeners(0);
  const storage = createMemoryStorage();
  const files = createMemoryFiles();
  const permissions = createMemoryPermissions();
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
    http: {
      send: request =>
        isOnline ? network.send(request) : Promise.reject(new TypeError('Network request failed')),
    },
    connectivity: {
      subscribe(listener) {
        listener(isOnline);
        return listen('connectivity', listener);
      },
    },
    lifecycle: { onReturn: listener => listen('return', listener) },
    locator: { currentPosition: async () => PHONE_POSITION },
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
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    returnToApp: () => events.emit('return'),
  };
}
