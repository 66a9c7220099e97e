import { randomUUID } from 'node:crypto';
import type { RecordContent } from '@lagan/domain/archive/record';
import { adding } from '@lagan/domain/cases/intents';
import { dossierItemIdOf, type NewItem } from '@lagan/domain/cases/items';
import type { Position } from '@lagan/domain/positions';
import { strFromU8, unzipSync } from 'fflate';
import type { Role } from '../../../dev/fake-api/accounts';
import { archiveClient } from '../archive/archiveClient';
import { addCase, caseClient, caseId, edit } from '../cases/caseClient';
import { mediaRequests } from '../media/mediaClient';
import { addEvidence, fields } from '../media/sampleEvidence';
import type { TestApi } from '../support/describeApi';

export const exportUrl = `/v1/cases/${caseId}/export`;

/** Fills and exports the case "Endurance", whose owner is new in each test. */
export function exportClient(getApi: () => TestApi, role: Role = 'researcher') {
  const archive = archiveClient(getApi, 'curator');
  const cases = caseClient(getApi, role);
  const media = mediaRequests(getApi, cases.token);

  beforeEach(() => cases.send(addCase()));

  const add = (item: NewItem) => cases.send(edit(adding(caseId, item)));
  const download = () => media.download(exportUrl);
  const unpack = async () => unzipSync((await download()).rawPayload);
  const read = async (name: string) => strFromU8((await unpack())[name]);

  return {
    archive,
    send: cases.send,
    token: cases.token,
    add,
    download,
    unpack,
    read,
    readAll: async () => Buffer.concat(Object.values(await unpack())).toString(),
    features: async () => JSON.parse(await read('case.geojson')).features,

    addZone: (polygon: Position[], name = 'Shoal') =>
      add({ type: 'zone', id: randomUUID(), name, kind: 'search', polygon }),

    async addRecord(content: Partial<RecordContent> = {}) {
      const record = await archive.add(content);
      await add({ type: 'dossier', id: dossierItemIdOf(caseId, record.id), recordId: record.id });
      return record;
    },

    async addFile(bytes: Buffer, changes: Parameters<typeof addEvidence>[0] = {}) {
      const [id, mediaFileId] = [randomUUID(), randomUUID()];
      await cases.send(addEvidence({ id, mediaFileId, ...changes }));
      return media.add(bytes, { ...fields, id: mediaFileId, evidenceId: id });
    },
  };
}
