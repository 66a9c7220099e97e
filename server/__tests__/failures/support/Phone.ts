import { randomUUID } from 'node:crypto';
import type { Session } from '@lagan/domain/accounts';
import type { Intent } from '@lagan/domain/cases/edits';
import { adding, deleting } from '@lagan/domain/cases/intents';
import type { ItemType } from '@lagan/domain/cases/items';
import { createMemoryFiles } from '../../../../dev/stand-ins/memoryFiles';
import { createMemoryStorage } from '../../../../dev/stand-ins/memoryStorage';
import { createMemoryTransfers } from '../../../../dev/stand-ins/memoryTransfers';
import type { Device } from '../../../../src/device/Device';
import { openAccount, type Account } from '../../../../src/services/account/Account';
import { inOrderOfSaving, saveAgain } from '../../../../src/services/cases/saveAgain';
import { createNetwork } from './network';
import type { ServerProcess } from '../../support/ServerProcess';
import { until } from '../../support/until';

const neverReport = () => () => {};

/** The app's real services, on a phone that stays online and in the foreground. */
export class Phone {
  readonly network: ReturnType<typeof createNetwork>;
  private readonly files = createMemoryFiles();
  private readonly account: Account;

  constructor(server: ServerProcess, session: Session) {
    this.network = createNetwork(server);
    const screenless: Partial<Device> = {
      storage: createMemoryStorage(),
      files: this.files,
      http: this.network,
      transfers: createMemoryTransfers(this.files, this.network.sendBytes),
      connectivity: { subscribe: neverReport },
      lifecycle: { onReturn: neverReport },
    };
    this.account = openAccount(screenless as Device, session, () => {});
  }

  get book() {
    return this.account.caseBook.state.getState();
  }

  get uploads() {
    return this.account.uploads.state.getState().uploads;
  }

  allOf<Type extends ItemType>(type: Type) {
    return [...this.book.cases.values()].flatMap(contents => contents.allOf(type));
  }

  noteBodies() {
    return this.allOf('note')
      .map(({ body }) => body)
      .sort();
  }

  /** What each evidence item shows when it is opened. */
  evidenceFiles() {
    return Promise.all(
      this.allOf('evidence').map(async evidence => {
        const uri = await this.account.evidence.uriOf(evidence, 'full');
        return uri && this.files.read(uri.replace('file:///', ''));
      }),
    );
  }

  save(...intents: Intent[]) {
    return this.account.caseBook.save(...intents);
  }

  async addCase(title: string) {
    const id = randomUUID();
    await this.save(adding(id, { type: 'case', id, title, description: '', status: 'active' }));
    return id;
  }

  deleteFirstCase() {
    const [contents] = this.book.cases.values();
    return this.save(deleting(contents, contents.allOf('case')[0]));
  }

  addNote(caseId: string, body: string) {
    return this.save(adding(caseId, { type: 'note', id: randomUUID(), body, dossierItemId: null }));
  }

  async addEvidence(caseId: string, bytes: Buffer) {
    const picked = { uri: 'file:///picked', name: 'picked' };
    this.files.temporary.set(picked.uri, bytes);
    const file = await this.account.uploads.stage(picked, ['image', 'document']);
    await this.account.evidence.add(caseId, file, 'Bell');
  }

  sync() {
    return this.account.sync.now();
  }

  /** Syncs, and waits until the server has every edit and every evidence file. */
  async sendEverything() {
    await this.sync();
    await until(() => this.book.outbox.length === 0);
    await until(() => this.allOf('evidence').every(({ file }) => file !== null));
  }

  resumeUploads() {
    return this.account.uploads.resume();
  }

  untilUploadFails() {
    return until(() => this.uploads.some(({ status }) => status === 'failed'));
  }

  needsAttention() {
    return inOrderOfSaving(this.book.refused);
  }

  async saveAllAgain() {
    await saveAgain(this.account.caseBook, this.book.refused, 'Recovered');
    await this.sendEverything();
  }

  close() {
    this.account.close();
  }
}
