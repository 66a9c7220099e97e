import { randomUUID } from 'node:crypto';
import { recordSummarySchema, type RecordSummary } from '@lagan/domain/archive/listing';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { changesPin, pageOf, pinOf } from '@lagan/server/archive/pins';
import type { ListPlace, RecordFilter, RecordStore } from '@lagan/server/archive/RecordStore';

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

function toSummary({ lat, lon, ...fields }: ArchiveRecord): RecordSummary {
  return recordSummarySchema.parse({ ...fields, position: lat === null ? null : { lat, lon } });
}

export function createMemoryRecordStore(): RecordStore {
  const records = new Map<string, ArchiveRecord>();
  const pageVersions = new Map<number, string>();

  function summaries({ type, country, status }: RecordFilter): RecordSummary[] {
    return [...records.values()]
      .filter(record => type === undefined || type.includes(record.type))
      .filter(record => country === undefined || country.includes(record.countryCode))
      .filter(record => status === 'any' || status === record.status)
      .map(toSummary)
      .sort(inListOrder);
  }

  function pinsOn(page: number) {
    return [...records.values()]
      .map(record => pinOf(Number(record.id), record))
      .filter(pin => pin !== null)
      .filter(pin => pageOf(pin.id) === page);
  }

  return {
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

    async update(id, { version, ...content }, updatedAt) {
      const before = records.get(id);
      if (before?.version !== version) {
        return null;
      }
      const after = {
        ...before,
        ...content,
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

    async publishedCountryCodes() {
      return [...new Set(summaries({ status: 'published' }).map(summary => summary.countryCode))];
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
