import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { publishedWreck } from '../../archive/archiveClient';
import { setUp, type Scene } from '../callRoute';

async function addWreck({ api, curator }: Scene, status: ArchiveRecord['status']) {
  const body = { ...publishedWreck, status };
  const response = await setUp(api, curator, 'POST /v1/records', { body });
  return response.json<ArchiveRecord>();
}

export const newRecord = () => ({ body: publishedWreck });
export const draftListing = () => ({ query: { status: 'draft' } });
export const draftSearch = () => ({ query: { status: 'any', q: publishedWreck.title } });
export const firstPinPage = () => ({ id: '0' });

export async function published(scene: Scene) {
  const { id } = await addWreck(scene, 'published');
  return { id };
}

export async function draft(scene: Scene) {
  const { id } = await addWreck(scene, 'draft');
  return { id };
}

export async function draftCheck(scene: Scene) {
  const { id } = await addWreck(scene, 'draft');
  return { query: { ids: id } };
}

export async function recordEdit(scene: Scene) {
  const record = await addWreck(scene, 'published');
  return { id: record.id, body: { ...record, title: 'Vasa' } };
}
