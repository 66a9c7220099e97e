import type { Session } from '@lagan/domain/accounts';
import type { Device } from '../../device/Device';
import { createApi } from '../api/Api';
import { createArchive } from '../archive/archive';
import { watchConnection } from '../connection';
import { createPinIndex } from '../pins/pinIndex';
import { openAccountSpace } from './accountSpace';

/** The services of one signed-in account. They live from sign-in until `close`. */
export type Account = ReturnType<typeof openAccount>;

export function openAccount(device: Device, { token, user }: Session, onExpired: () => void) {
  const space = openAccountSpace(device, user.id);
  const { storage, files } = space;
  const connection = watchConnection(device);
  const api = createApi(device.http, { token, onExpired });
  const archive = createArchive({ api, storage });
  const pins = createPinIndex({ api, files });

  const stopCatchingUp = connection.onChance(archive.refresh);

  return {
    api,
    storage,
    connection,
    archive,
    pins,
    close() {
      stopCatchingUp();
      connection.close();
      archive.close();
      space.close();
    },
    erase: space.erase,
  };
}
