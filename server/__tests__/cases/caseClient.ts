import { randomUUID } from 'node:crypto';
import type { Edit, Intent } from '@lagan/domain/cases/edits';
import { adding } from '@lagan/domain/cases/intents';
import type { ChangedFields } from '@lagan/domain/cases/items';
import type { Changes, EditAnswers, EditBatch } from '@lagan/domain/cases/sync';
import { limits } from '@lagan/domain/limits';
import { inBatches } from '@lagan/domain/lists';
import { createAccount, type Role, type TestAccount } from '../../../dev/fake-api/accounts';
import type { TestApi } from '../support/describeApi';
import { request } from '../support/request';

export const caseId: string = randomUUID();
export const noteId: string = randomUUID();

export function edit(intent: Intent): Edit {
  return { ...intent, id: randomUUID(), madeAt: new Date().toISOString() };
}

export function addCase({ id = caseId, title = 'Endurance' } = {}): Edit {
  return edit(adding(id, { type: 'case', id, title, description: '', status: 'active' }));
}

export function addCases(count: number): Edit[] {
  return Array.from({ length: count }, () => addCase({ id: randomUUID() }));
}

export function addNote(changes = {}, toCaseId = caseId): Edit {
  const note = { id: noteId, body: 'Crushed by ice', dossierItemId: null, ...changes };
  return edit(adding(toCaseId, { type: 'note', ...note }));
}

export function update(itemId: string, fields: ChangedFields, inCaseId = caseId): Edit {
  return edit({ action: 'update', caseId: inCaseId, itemId, fields, seen: {} });
}

export const rename = (title: string) => update(caseId, { type: 'case', title });

export function remove(itemId: string, seen: Edit[] = [], inCaseId = caseId): Edit {
  const seenEditIds = seen.map(({ id }) => id);
  return edit({ action: 'delete', caseId: inCaseId, itemId, seenEditIds });
}

/** The sync requests, made by an account that is new in each test. */
export function caseClient(getApi: () => TestApi, role: Role = 'researcher') {
  let account: TestAccount;

  beforeEach(async () => {
    account = await createAccount(getApi(), { role });
  });

  function post(edits: object[], changes: Partial<EditBatch> = {}) {
    const body = { sentAt: new Date().toISOString(), edits, ...changes };
    return request(getApi(), 'POST', '/v1/cases/edits', { token: account.token, body });
  }

  function get(query: Record<string, string> = {}) {
    const url = `/v1/cases/changes?${new URLSearchParams(query)}`;
    return request(getApi(), 'GET', url, { token: account.token });
  }

  async function send(...edits: object[]) {
    const response = await post(edits);
    expect(response.status).toBe(200);
    const { answers, cursor }: EditAnswers = response.body;
    return { refusals: answers.map(answer => answer.refusal), cursor };
  }

  async function sendInBatches(edits: Edit[], size: number = limits.editsInBatch) {
    for (const batch of inBatches(edits, size)) {
      await send(...batch);
    }
  }

  async function pull(since?: string | null): Promise<Changes> {
    const response = await get(since ? { since } : {});
    expect(response.status).toBe(200);
    return response.body;
  }

  const find = async (id: string) => (await pull()).items.find(item => item.id === id);

  return {
    userId: () => account.user.id,
    account: () => account,
    token: () => account.token,
    post,
    get,
    send,
    sendInBatches,
    pull,
    find,
  };
}
