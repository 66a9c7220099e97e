import type { Session } from '@lagan/domain/accounts';
import { deleting } from '@lagan/domain/cases/intents';
import type { ItemType } from '@lagan/domain/cases/items';
import type { MediaSize } from '@lagan/domain/media';
import { waitFor } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { createAccount } from '../../../dev/fake-api/accounts';
import { createFakeApi, type FakeApi } from '../../../dev/fake-api/createFakeApi';
import { samplePng } from '../../../dev/samples/sampleImages';
import { createMemoryPhone } from '../../../dev/stand-ins/memoryPhone';
import { openAccount } from '../../../src/services/account/Account';
import { addingCase } from '../cases/testPhone';

export type ResearchersPhones = Awaited<ReturnType<typeof openResearchersPhones>>;

function openPhone(api: FakeApi, session: Session, caseId: string) {
  const phone = createMemoryPhone(api.http);
  const open = () => openAccount(phone.device, session, () => {});

  return {
    ...phone,
    account: open(),

    async restart() {
      this.account.close();
      this.account = open();
      await this.account.caseBook.load();
    },

    async reconnect() {
      phone.goOnline();
      await this.account.sync.now();
    },

    book() {
      return this.account.caseBook.state.getState();
    },

    allOf<Type extends ItemType>(type: Type) {
      return [...this.book().cases.values()].flatMap(contents => contents.allOf(type));
    },

    async stage(bytes: Uint8Array) {
      phone.offerFiles([{ name: 'picked', bytes }]);
      const [picked] = await phone.device.pickers.pickFile();
      return this.account.uploads.stage(picked, ['image', 'document']);
    },

    async addPhoto(caption = 'Bell') {
      return this.account.evidence.add(caseId, await this.stage(await samplePng()), caption);
    },

    async addUploadedPhoto() {
      await this.addPhoto();
      await this.fileArrives();
    },

    fileArrives(index = 0) {
      return waitFor(() => expect(this.allOf('evidence')[index].file).not.toBeNull());
    },

    async deleteFirst(type: ItemType) {
      const [contents] = this.book().cases.values();
      await this.account.caseBook.save(deleting(contents, this.allOf(type)[0]));
      await this.account.sync.now();
    },

    /** The bytes that a screen would show for the first evidence item. */
    async view(size: MediaSize = 'full') {
      const uri = await this.account.evidence.uriOf(this.allOf('evidence')[0], size);
      return uri && phone.files.read(uri.replace('file:///', ''));
    },

    mediaPaths: () =>
      [...phone.files.contents.keys()].filter(path => /\/(media|uploads)\//.test(path)),
  };
}

/** One researcher's services on two devices, which both hold one empty case. */
export async function openResearchersPhones() {
  const api = await createFakeApi();
  const session = await createAccount(api, { role: 'researcher' });
  const caseId = uuid();
  const phone = openPhone(api, session, caseId);
  const tablet = openPhone(api, session, caseId);
  await phone.account.caseBook.save(addingCase('Cádiz', caseId));
  await phone.account.sync.now();
  await tablet.account.sync.now();
  return { api, caseId, phone, tablet };
}
