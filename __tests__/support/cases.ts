import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import type { Intent } from '@lagan/domain/cases/edits';
import { adding, addingToDossier } from '@lagan/domain/cases/intents';
import type { NewItem } from '@lagan/domain/cases/items';
import { screen } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { createAccount } from '../../dev/fake-api/accounts';
import { createMemoryStorage } from '../../dev/stand-ins/memoryStorage';
import { createApi } from '../../src/services/api/Api';
import { createCaseBook } from '../../src/services/cases/caseBook';
import { fillIn, openTab, tap } from './actions';
import { launch, phoneSignedInAs } from './app';
import { startArchive } from './records';

export const CASE_TITLE = 'Gulf of Cádiz';

export function newNote(body: string): NewItem {
  return { type: 'note', id: uuid(), body, dossierItemId: null };
}

interface CaseSetUp {
  items?: NewItem[];
  /** Published, and put in the dossier. */
  dossier?: object[];
  /** Only published. */
  records?: object[];
}

/** Opens the app for a researcher who made one case on another phone. */
export async function launchWithCase({ items = [], dossier = [], records = [] }: CaseSetUp = {}) {
  const archive = await startArchive();
  const account = await createAccount(archive.api, { role: 'researcher' });
  const api = createApi(archive.api.http, { token: account.token, onExpired: () => {} });
  const book = createCaseBook({ api, storage: createMemoryStorage(), now: () => new Date() });
  const caseId = uuid();

  const dossierRecords = await Promise.all(dossier.map(archive.publish));
  await Promise.all(records.map(archive.publish));
  await book.save(
    adding(caseId, {
      type: 'case',
      id: caseId,
      title: CASE_TITLE,
      description: '',
      status: 'active',
    }),
    ...dossierRecords.map(record => addingToDossier(caseId, record.id)),
    ...items.map(item => adding(caseId, item)),
  );
  await book.sync();

  const otherPhone = {
    async sees() {
      await book.sync();
      return book.state.getState().cases.get(caseId) as CaseContents;
    },
    async does(intentFor: (contents: CaseContents) => Intent) {
      await book.save(intentFor(await otherPhone.sees()));
      await book.sync();
    },
  };

  const phone = await phoneSignedInAs(archive.api, account);
  launch(phone);
  return { ...archive, account, phone, otherPhone, caseId, dossierRecords };
}

export async function goToCase(subTab: string) {
  await openTab('Research');
  await tap(CASE_TITLE);
  await openTab(subTab);
}

export async function openCaseAt(subTab: string, setUp?: CaseSetUp) {
  const launched = await launchWithCase(setUp);
  await goToCase(subTab);
  return launched;
}

export async function chooseFromMenu(name: string, action: string) {
  await tap(`Options for ${name}`);
  await tap(action);
}

export async function saveForm() {
  await tap('Save');
  await screen.findByRole('tab', { name: 'Research' });
}

export async function addNote(text: string) {
  await tap('New note');
  await fillIn({ Note: text });
  await saveForm();
}
