import { randomUUID } from 'node:crypto';
import { namedIds } from '@lagan/server/archive/links';
import { changesPin, pageOf, pinOf } from '@lagan/server/archive/pins';
import type {
  ListPlace,
  RecordFilter,
  RecordStore,
  StoredRecord,
  StoredSummary,
} from '@lagan/server/archive/RecordStore';
import { toSummary } from '@lagan/server/archive/toSummary';

function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{Diacritic}'‘’]/gu, '')
    .toLowerCase();
}

function inListOrder(first: ListPlace, second: ListPlace): number {
  if (fold(first.title) === fold(second.title)) {
    return Number(first.id) - Number(second.id);
  }
  return fold(first.title) < fold(second.title) ? -1 : 1;
}

interface MemoryRecordStore extends RecordStore {
  forgetCurator(userId: string): void;
}

export function createMemoryRecordStore(): MemoryRecordStore {
  const records = new Map<string, StoredRecord>();
  const pageVersions = new Map<number, string>();

  function summaries({ type, country, status }: RecordFilter): StoredSummary[] {
    return [...records.values()]
      .filter(record => type === undefined || type.includes(record.type))
      .filter(record => country === undefined || country.includes(record.countryCode))
      .filter(record => status === 'any' || status === record.status)
      .map(record => toSummary(record, record.type === 'wreck' ? record : null))
      .sort(inListOrder);
  }

  function isPublished(id: string): boolean {
    return records.get(id)?.status === 'published';
  }

  async function listByIds(ids: string[]): Promise<StoredSummary[]> {
    return summaries({ status: 'any' }).filter(summary => ids.includes(summary.id));
  }

  function pinsOn(page: number) {
    return [...records.values()]
      .map(record => pinOf(Number(record.id), record))
      .filter(pin => pin !== null)
      .filter(pin => pageOf(pin.id) === page);
  }

  return {
    forgetCurator(userId) {
      for (const record of records.values()) {
        if (record.createdBy === userId) {
          record.createdBy = null;
        }
      }
    },

    async find(id) {
      return records.get(id) ?? null;
    },

    async create(content, { createdBy, updatedAt }) {
      const id = records.size + 1;
      const record = {
        ...content,
        id: String(id),
        version: 1,
        createdBy,
        updatedAt: updatedAt.toISOString(),
      };
      records.set(record.id, record);
      if (pinOf(id, record) !== null) {
        pageVersions.set(pageOf(id), randomUUID());
      }
      return record;
    },

    async update(id, { version, content }, updatedAt) {
      const before = records.get(id);
      if (before?.version !== version) {
        return null;
      }
      const after = {
        ...content,
        id,
        createdBy: before.createdBy,
        version: version + 1,
        updatedAt: updatedAt.toISOString(),
      };
      records.set(id, after);
      if (changesPin(Number(id), before, after)) {
        pageVersions.set(pageOf(Number(id)), randomUUID());
      }
      return after;
    },

    async list(filter, after, limit) {
      return summaries(filter)
        .filter(summary => after === null || inListOrder(summary, after) > 0)
        .slice(0, limit);
    },

    async search(filter, text, limit) {
      return summaries(filter)
        .filter(summary => fold(summary.title).includes(fold(text)))
        .slice(0, limit);
    },

    listByIds,

    listNaming(id) {
      const naming = [...records.values()].filter(record => namedIds(record).includes(id));
      return listByIds(naming.map(record => record.id));
    },

    async publishedCountryCodes() {
      return [...new Set(summaries({ status: 'published' }).map(summary => summary.countryCode))];
    },

    async publishedMapFeatures() {
      const published = [...records.values()].filter(({ id }) => isPublished(id)).sort(inListOrder);
      return {
        routes: published.filter(record => record.type === 'route'),
        trades: published.filter(record => record.type === 'trade'),
        expeditions: published
          .filter(record => record.type === 'expedition')
          .map(record => ({ ...record, wreckIds: record.wreckIds.filter(isPublished) })),
      };
    },

    async listPinPages() {
      return [...pageVersions]
        .map(([page, version]) => ({ page, version }))
        .filter(({ page }) => pinsOn(page).length > 0)
        .sort((first, second) => first.page - second.page);
    },

    async findPinPage(page) {
      const version = pageVersions.get(page);
      const pins = pinsOn(page);
      return version === undefined || pins.length === 0 ? null : { version, pins };
    },
  };
}
