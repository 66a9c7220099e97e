import { randomUUID } from 'node:crypto';
import type { MediaFile } from '@lagan/domain/media';
import type { TestAccount } from '../../../../dev/fake-api/accounts';
import { samplePng } from '../../../../dev/samples/sampleImages';
import { formType, wholeForm, type UploadFields } from '../../media/mediaClient';
import { addEvidence } from '../../media/sampleEvidence';
import { setUp, type Prepare, type Scene } from '../callRoute';
import { draft, published } from './archive';
import { batchOf, ownersCase } from './cases';

async function imageForm(fields: UploadFields) {
  return { headers: { 'content-type': formType }, body: wholeForm(await samplePng(), fields) };
}

export async function recordUpload(scene: Scene) {
  return imageForm({ recordId: (await published(scene)).id });
}

async function draftUpload(scene: Scene) {
  return imageForm({ recordId: (await draft(scene)).id });
}

export async function evidenceUpload(scene: Scene) {
  const { id: caseId } = await ownersCase(scene);
  const evidenceId = randomUUID();
  const mediaFileId = randomUUID();
  const edit = { ...addEvidence({ id: evidenceId, mediaFileId }), caseId };
  await setUp(scene.api, scene.owner, 'POST /v1/cases/edits', batchOf(edit));
  return imageForm({ id: mediaFileId, caseId, evidenceId, recordId: undefined });
}

async function uploaded(scene: Scene, uploader: TestAccount, prepare: Prepare) {
  const response = await setUp(scene.api, uploader, 'POST /v1/media', await prepare(scene));
  return { id: response.json<MediaFile>().id };
}

export const publishedFile = (scene: Scene) => uploaded(scene, scene.curator, recordUpload);
export const draftFile = (scene: Scene) => uploaded(scene, scene.curator, draftUpload);
export const evidenceFile = (scene: Scene) => uploaded(scene, scene.owner, evidenceUpload);
