import { limits } from '@lagan/domain/limits';
import type { MediaStore, StoredMedia } from '@lagan/server/media/MediaStore';

type Row = StoredMedia & { position: number };

/** With what other stores need, which in PostgreSQL they get from sharing a database. */
export interface MemoryMediaStore extends MediaStore {
  listEvidenceFiles(ownerId: string): StoredMedia[];
  addEvidenceFile(media: StoredMedia): Promise<'added' | 'id-taken'>;
  remove(media: StoredMedia): void;
  deleteAccount(userId: string): void;
}

export function createMemoryMediaStore(): MemoryMediaStore {
  const rows = new Map<string, Row>();
  const ownersByUsedId = new Map<string, string | null>();
  const removedKeys = new Set<string>();
  const idsOfDeletedOwners = new Set<string>();
  const strays = new Map<string, Date>();

  function rowsOf(recordId: string) {
    return [...rows.values()].filter(row => row.recordId === recordId);
  }

  function insert(row: Row) {
    rows.set(row.id, row);
    ownersByUsedId.set(row.id, row.ownerId);
  }

  function remove({ id, storageKey }: StoredMedia) {
    rows.delete(id);
    removedKeys.add(storageKey);
  }

  function makeRoom(images: Row[], wanted?: number) {
    const taken = images.map(image => image.position);
    const position = wanted ?? Math.max(-1, ...taken) + 1;
    if (taken.includes(position)) {
      for (const later of images.filter(image => image.position >= position)) {
        later.position += 1;
      }
    }
    return position;
  }

  return {
    remove,
    find: async id => rows.get(id) ?? null,
    listEvidenceFiles: ownerId => [...rows.values()].filter(row => row.ownerId === ownerId),

    deleteAccount(userId) {
      for (const row of rows.values()) {
        if (row.ownerId === userId) {
          remove(row);
          idsOfDeletedOwners.add(row.id);
        } else if (row.uploadedBy === userId) {
          row.uploadedBy = null;
        }
      }
    },

    async addEvidenceFile(media) {
      const isOwnRemoved = !rows.has(media.id) && ownersByUsedId.get(media.id) === media.ownerId;
      if (ownersByUsedId.has(media.id) && !isOwnRemoved) {
        return 'id-taken';
      }
      insert({ ...media, position: 0 });
      return 'added';
    },

    async listForRecords(recordIds) {
      return [...rows.values()]
        .filter(row => row.recordId !== null && recordIds.includes(row.recordId))
        .sort((first, second) => first.position - second.position);
    },

    async add(media, wantedPosition) {
      if (ownersByUsedId.has(media.id)) {
        return 'id-taken';
      }
      const ofSameKind = rowsOf(media.recordId).filter(row => row.kind === media.kind);
      if (ofSameKind.length >= limits.imagesPerRecord) {
        return 'gallery-full';
      }
      if (media.kind === 'model') {
        ofSameKind.forEach(remove);
      }
      const position = media.kind === 'image' ? makeRoom(ofSameKind, wantedPosition) : 0;
      insert({ ...media, position });
      return 'added';
    },

    async applyChanges(recordId, { images, removedMediaIds }) {
      rowsOf(recordId)
        .filter(row => removedMediaIds.includes(row.id))
        .forEach(remove);
      images.forEach(({ id, caption, credit }, position) => {
        const row = rows.get(id);
        if (row?.recordId === recordId) {
          rows.set(id, { ...row, caption, credit, position });
        }
      });
    },

    listRemovedKeys: async () => [...removedKeys],

    async noteStrays(storageKeys, now) {
      const keysInUse = new Set([...rows.values()].map(row => row.storageKey));
      const found = storageKeys
        .filter(storageKey => !keysInUse.has(storageKey))
        .map(storageKey => ({ storageKey, noticedAt: strays.get(storageKey) ?? now }));
      found.forEach(({ storageKey, noticedAt }) => strays.set(storageKey, noticedAt));
      return found;
    },

    async noteFilesDeleted(storageKey) {
      removedKeys.delete(storageKey);
      strays.delete(storageKey);
    },

    async forgetDeletedOwners() {
      idsOfDeletedOwners.forEach(id => ownersByUsedId.delete(id));
      idsOfDeletedOwners.clear();
    },
  };
}
