import type { ImportProblem } from '@lagan/domain/imports';
import type { RecordStore } from '@lagan/server/archive/RecordStore';
import type { ImportStore, StoredImport } from '@lagan/server/imports/ImportStore';

/** Every row adds a wreck. Updating by reference, withdrawals and rolling back need PostgreSQL. */
export function createMemoryImportStore(records: RecordStore): ImportStore {
  const jobs = new Map<string, StoredImport>();
  const problemPages = new Map<string, ImportProblem[][]>();
  const wreckIds = new Map<string, string[]>();

  const store: ImportStore = {
    async create(job) {
      jobs.set(job.id, job);
    },
    find: async id => jobs.get(id) ?? null,
    async list(afterId, limit) {
      const newestFirst = [...jobs.values()].reverse();
      const start = newestFirst.findIndex(job => job.id === afterId) + 1;
      return newestFirst.slice(start, start + limit);
    },
    listUntouched: async (stage, since) =>
      [...jobs.values()].filter(job => job.stage === stage && job.touchedAt < since),
    async update({ id, version }, changes) {
      const newest = jobs.get(id);
      if (newest?.version !== version) {
        return false;
      }
      jobs.set(id, { ...newest, ...changes });
      return true;
    },
    remove: async ({ id, version }) => jobs.get(id)?.version === version && jobs.delete(id),

    async replaceProblems(id, pages) {
      problemPages.set(id, pages);
    },
    findProblems: async (id, page) => problemPages.get(id)?.[page] ?? [],

    transaction: work => work(store),
    findWrecks: async () => new Map(),
    countWrecks: async () => ({ total: 0, referenced: 0 }),
    async saveWrecks({ id, createdBy, touchedAt }, { added }) {
      if (createdBy === null) {
        throw new Error('The fake stores wrecks only for a curator who still has an account.');
      }
      const wrecks = await Promise.all(
        added.map(({ content }) => records.create(content, { createdBy, updatedAt: touchedAt })),
      );
      wreckIds.set(
        id,
        wrecks.map(wreck => wreck.id),
      );
    },
    async setWreckStatus(job, status) {
      for (const id of wreckIds.get(job.id) ?? []) {
        const wreck = await records.find(id);
        if (wreck && wreck.status !== status) {
          await records.update(
            id,
            { version: wreck.version, content: { ...wreck, status } },
            job.touchedAt,
          );
        }
      }
    },
  };
  return store;
}
