import type { Database } from '../db/Database';
import type { MediaStore } from './MediaStore';
import {
  forgetDeletedOwners,
  listRemovedKeys,
  noteFilesDeleted,
  noteStrays,
} from './postgres/leftovers';
import { addMedia, changeMedia, findMedia, listMedia } from './postgres/mediaRows';

export function createPostgresMediaStore(database: Database): MediaStore {
  return {
    find: id => findMedia(database, id),
    listForRecords: recordIds => listMedia(database, recordIds.map(Number)),
    add: (media, position) => addMedia(database, media, position),
    applyChanges: (recordId, changes) => changeMedia(database, Number(recordId), changes),
    listRemovedKeys: () => listRemovedKeys(database),
    noteStrays: (storageKeys, now) => noteStrays(database, storageKeys, now),
    noteFilesDeleted: storageKey => noteFilesDeleted(database, storageKey),
    forgetDeletedOwners: () => forgetDeletedOwners(database),
  };
}
