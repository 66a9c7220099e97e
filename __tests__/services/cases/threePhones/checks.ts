import type { CaseItem } from '@lagan/domain/cases/items';
import type { Changes } from '@lagan/domain/cases/sync';
import { zoneAreaKm2 } from '@lagan/domain/geometry/zoneArea';
import { textsOf } from '../testPhone';
import type { World } from './world';

type Check = (world: World, onServer: CaseItem[]) => void;

const byId = (items: CaseItem[]) => Object.fromEntries(items.map(item => [item.id, item]));
const notesIn = (items: CaseItem[]) => items.filter(item => item.type === 'note');
const cardsIn = (items: CaseItem[]) => items.filter(item => item.type === 'card');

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

const noEvidenceIsLost: Check = ({ phones, wantedFileIds }, onServer) => {
  const needingAttention = phones
    .flatMap(phone => phone.state.refused)
    .flatMap(({ edit }) => (edit.action === 'add' ? edit.item : []));
  const kept = [...onServer, ...needingAttention]
    .filter(item => item.type === 'evidence')
    .map(evidence => evidence.mediaFileId);
  expect([...wantedFileIds].filter(id => !kept.includes(id))).toEqual([]);
};

const nothingRefersToWhatIsGone: Check = (_world, onServer) => {
  const items = byId(onServer);
  const references = [
    ...onServer.map(item => item.caseId),
    ...notesIn(onServer).flatMap(note => note.dossierItemId ?? []),
    ...cardsIn(onServer).map(card => card.refId),
  ];
  expect(references.filter(id => !items[id])).toEqual([]);
};

const columnsHaveNoGaps: Check = (_world, onServer) => {
  const cards = cardsIn(onServer).sort((first, second) => first.position - second.position);
  for (const card of cards) {
    const itsColumn = cards.filter(
      ({ caseId, column }) => caseId === card.caseId && column === card.column,
    );
    expect(card.position).toBe(itsColumn.indexOf(card));
  }
};

const areasMatchShapes: Check = (_world, onServer) => {
  const zones = onServer.filter(item => item.type === 'zone');
  zones.forEach(zone => expect(zone.areaKm2).toBe(zoneAreaKm2(zone.polygon)));
};

const checks = [
  nothingWaits,
  phonesEqualServer,
  noTextIsLost,
  noEvidenceIsLost,
  nothingRefersToWhatIsGone,
  columnsHaveNoGaps,
  areasMatchShapes,
];

/** What must hold once every phone has sent its edits and pulled the others'. */
export async function expectAllIsWell(world: World) {
  const { items } = await world.phones[0].api.get<Changes>('cases/changes');
  checks.forEach(check => check(world, items));
}
