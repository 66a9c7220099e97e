import type { MediaKind } from '@lagan/domain/media';
import { createAccount } from '../../../dev/fake-api/accounts';
import { samplePng } from '../../../dev/samples/sampleImages';
import { createMemoryPhone } from '../../../dev/stand-ins/memoryPhone';
import { openAccount } from '../../../src/services/account/Account';
import type { Upload } from '../../../src/services/media/uploadQueue';
import { startArchive } from '../../support/records';

export type CuratorsPhone = Awaited<ReturnType<typeof openCuratorsPhone>>;

/** A curator's services, with no screens above them, and one record to add media to. */
export async function openCuratorsPhone() {
  const { api, publish, read } = await startArchive();
  const { id: recordId } = await publish();
  const session = await createAccount(api, { role: 'curator' });
  const phone = createMemoryPhone(api.http);
  const onExpired = jest.fn();
  const open = () => openAccount(phone.device, session, onExpired);

  return {
    ...phone,
    api,
    onExpired,
    account: open(),

    restart() {
      this.account.close();
      this.account = open();
    },

    async stage(bytes: Uint8Array, kind: MediaKind = 'image', name = 'picked') {
      phone.offerFiles([{ name, bytes }]);
      const [picked] = await phone.device.pickers.pickFile();
      return this.account.uploads.stage(picked, [kind]);
    },

    async queue(bytes: Uint8Array, kind: MediaKind, fields: Upload['fields'] = {}) {
      const file = await this.stage(bytes, kind);
      await this.account.uploads.add([{ file, fields: { recordId, position: '0', ...fields } }]);
      return file;
    },

    async queueImage(fields?: Upload['fields']) {
      return this.queue(await samplePng(), 'image', fields);
    },

    imagesOnServer: async () => (await read(recordId)).images,
    filePaths: () => [...phone.files.contents.keys(), ...phone.files.temporary.keys()],
  };
}
