import type { CaseItem } from '@lagan/domain/cases/items';
import type { Changes } from '@lagan/domain/cases/sync';
import { textsOf } from '../testPhone';
import type { World } from './world';

type Check = (world: World, onServer: CaseItem[]) => void;

const byId = (items: CaseItem[]) => Object.fromEntries(items.map(item => [item.id, item]));
const notesIn = (items: CaseItem[]) => items.filter(item => item.type === 'note');

const nothingWaits: Check = ({ phones }) => {
  expect(phones.flatMap(phone => phone.state.outbox)).toEqual([]);
};

const phonesEqualServer: Check = ({ phones }, onServer) => {
  phones.forEach(phone => expect(byId(phone.items())).toEqual(byId(onServer)));
};

const noTextIsLost: Check = ({ phones, wantedTexts }, onServer) => {
  const kept = new Set([
    ...notesIn(onServer).flatMap(textsOf),
    ...phones.flatMap(phone => phone.textsNeedingAttention()),
  ]);
  expect([...wantedTexts].filter(text => !kept.has(text))).toEqual([]);
};

const nothingRefersToWhatIsGone: Check = (_world, onServer) => {
  const items = byId(onServer);
  const references = [
    ...onServer.map(item => item.caseId),
    ...notesIn(onServer).flatMap(note => note.dossierItemId ?? []),
  ];
  expect(references.filter(id => !items[id])).toEqual([]);
};

const checks = [nothingWaits, phonesEqualServer, noTextIsLost, nothingRefersToWhatIsGone];

/** What must hold once every phone has sent its edits and pulled the others'. */
export async function expectAllIsWell(world: World) {
  const { items } = await world.phones[0].api.get<Changes>('cases/changes');
  checks.forEach(check => check(world, items));
}
