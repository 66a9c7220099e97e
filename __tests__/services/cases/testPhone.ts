import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import type { Edit } from '@lagan/domain/cases/edits';
import { adding, deleting, updating } from '@lagan/domain/cases/intents';
import type { CaseItem, ChangedFields, ItemType, Note } from '@lagan/domain/cases/items';
import { v4 as uuid } from 'uuid';
import { createAccount } from '../../../dev/fake-api/accounts';
import { createFakeApi, type FakeApi } from '../../../dev/fake-api/createFakeApi';
import { createMemoryStorage } from '../../../dev/stand-ins/memoryStorage';
import type { Http } from '../../../src/device/Http';
import { createApi, type Api } from '../../../src/services/api/Api';
import { isUnreachable } from '../../../src/services/api/ApiError';
import { createCaseBook, type CaseBook } from '../../../src/services/cases/caseBook';
import { delivered, replyLost, requestLost, type Fate } from './fates';

export const textsOf = (note: Note) => [note.body, ...note.earlierVersions.map(({ body }) => body)];

function textsWrittenBy(edit: Edit): string[] {
  if (edit.action === 'add' && edit.item.type === 'note') {
    return [edit.item.body];
  }
  if (edit.action === 'update' && edit.fields.type === 'note' && edit.fields.body) {
    return [edit.fields.body];
  }
  return [];
}

export function addingCase(title: string, id = uuid()) {
  return adding(id, { type: 'case', id, title, description: '', status: 'active' });
}

/** The real case book on a phone of its own, which syncs only when it is told to. */
export class TestPhone {
  readonly storage = createMemoryStorage();
  readonly api: Api;
  book: CaseBook;
  private fates: Fate[] = [];

  constructor(
    private readonly server: FakeApi,
    token: string,
    private readonly clockErrorMs = 0,
  ) {
    const http: Http = {
      send: request => (this.fates.shift() ?? delivered)(() => server.http.send(request)),
    };
    this.api = createApi(http, { token, onExpired: () => {} });
    this.book = this.openBook();
  }

  private openBook() {
    const now = () => new Date(this.server.clock.now().getTime() + this.clockErrorMs);
    return createCaseBook({ api: this.api, storage: this.storage, now });
  }

  restart() {
    this.book = this.openBook();
    return this.book.load();
  }

  /** Each request meets the next of these fates. A sync that they cut short ends quietly. */
  async sync(...fates: Fate[]) {
    const isCutShort = fates.some(fate => fate === requestLost || fate === replyLost);
    this.fates = fates;
    try {
      await this.book.sync();
    } catch (error) {
      if (!isCutShort || !isUnreachable(error)) {
        throw error;
      }
    } finally {
      this.fates = [];
    }
  }

  get state() {
    return this.book.state.getState();
  }

  items(): CaseItem[] {
    return [...this.state.cases.values()].flatMap(contents => contents.all());
  }

  allOf<Type extends ItemType>(type: Type) {
    return [...this.state.cases.values()].flatMap(contents => contents.allOf(type));
  }

  noteBodies(): string[] {
    return this.allOf('note')
      .map(({ body }) => body)
      .sort();
  }

  textsNeedingAttention(): string[] {
    return this.state.refused.flatMap(({ edit }) => textsWrittenBy(edit));
  }

  addNotes(caseId: string, ...bodies: string[]) {
    return this.book.save(
      ...bodies.map(body =>
        adding(caseId, { type: 'note', id: uuid(), body, dossierItemId: null }),
      ),
    );
  }

  /** Changes the first item of the fields' type. */
  change(fields: ChangedFields) {
    return this.book.save(updating(this.allOf(fields.type)[0], fields));
  }

  delete(item: CaseItem) {
    return this.book.save(deleting(this.state.cases.get(item.caseId) as CaseContents, item));
  }
}

export async function syncInTurn(...phones: TestPhone[]) {
  for (const phone of phones) {
    await phone.sync();
  }
}

/** One owner's two devices, which both hold a case with the note "Original". */
export async function twoPhones({ clockErrorMs = 0 } = {}) {
  const server = await createFakeApi();
  const { token } = await createAccount(server, { role: 'researcher' });
  const phone = new TestPhone(server, token, clockErrorMs);
  const tablet = new TestPhone(server, token);
  const caseId = uuid();
  await phone.book.save(addingCase('Cádiz', caseId));
  await phone.addNotes(caseId, 'Original');
  await syncInTurn(phone, tablet);
  return { server, token, phone, tablet, caseId };
}
