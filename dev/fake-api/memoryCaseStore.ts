import type {
  Answer,
  CaseSelection,
  CaseStore,
  CaseWriter,
  Entry,
  Revision,
} from '@lagan/server/cases/CaseStore';
import { outlineOf } from '@lagan/server/cases/outlines';
import type { MemoryMediaStore } from './memoryMediaStore';

function asSelected(entry: Entry, { caseIdsInFull, itemIdsInFull }: CaseSelection): Entry {
  const isInFull = caseIdsInFull.includes(entry.caseId) || itemIdsInFull.includes(entry.id);
  return entry.item && !isInFull ? { ...entry, item: outlineOf(entry.item) } : entry;
}

function createAccountCases(ownerId: string, media: MemoryMediaStore): CaseWriter {
  const revisions: Revision[] = [];
  const rows = new Map<string, Entry & { revision: Revision }>();
  const answersById = new Map<string, Answer>();

  const changedSince = (since: number) =>
    [...rows.values()]
      .filter(row => row.revision.number > since)
      .sort((first, second) => first.revision.number - second.revision.number);

  return {
    latestRevision: async () => revisions.at(-1),
    findRevision: async token => revisions.find(revision => revision.token === token),
    findRevisionReaching: async (count, since) => changedSince(since).at(count - 1)?.revision,
    listChanged: async (since, until) =>
      changedSince(since).filter(row => row.revision.number <= until),
    listEntries: async selection =>
      [...rows.values()]
        .filter(row => selection.caseIds.includes(row.caseId))
        .map(row => asSelected(row, selection)),
    findItem: async (caseId, id) => rows.get(`${caseId}/${id}`)?.item ?? undefined,
    listAnswers: async editIds => editIds.flatMap(editId => answersById.get(editId) ?? []),
    countCases: async () => [...rows.values()].filter(row => row.item?.type === 'case').length,
    countEvidenceBytes: async () =>
      media.listEvidenceFiles(ownerId).reduce((total, file) => total + file.sizeBytes, 0),
    addEvidenceFile: media.addEvidenceFile,

    async addRevision(revision, entries, answers) {
      revisions.push(revision);
      entries.forEach(entry => rows.set(`${entry.caseId}/${entry.id}`, { ...entry, revision }));
      answers.forEach(answer => answersById.set(answer.editId, answer));
      media
        .listEvidenceFiles(ownerId)
        .filter(file => !rows.get(`${file.caseId}/${file.evidenceId}`)?.item)
        .forEach(media.remove);
    },
  };
}

export function createMemoryCaseStore(media: MemoryMediaStore): CaseStore {
  const casesByOwner = new Map<string, CaseWriter>();
  let lastTurn: Promise<unknown> = Promise.resolve();

  // Taking turns stands in for both the database's lock and its snapshots.
  function inTurn<Result>(ownerId: string, work: (cases: CaseWriter) => Promise<Result>) {
    const cases = casesByOwner.get(ownerId) ?? createAccountCases(ownerId, media);
    casesByOwner.set(ownerId, cases);
    const result = lastTurn.then(() => work(cases));
    lastTurn = Promise.allSettled([result]);
    return result;
  }

  return { read: inTurn, write: inTurn };
}
