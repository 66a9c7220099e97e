import { randomUUID } from 'node:crypto';
import type { Edit } from '@lagan/domain/cases/edits';
import { addCase, update } from '../../cases/caseClient';
import { setUp, type Scene } from '../callRoute';

export const batchOf = (...edits: Edit[]) => ({
  body: { sentAt: new Date().toISOString(), edits },
});

export async function ownersCase({ api, owner }: Scene) {
  const id = randomUUID();
  await setUp(api, owner, 'POST /v1/cases/edits', batchOf(addCase({ id, title: 'Endurance' })));
  return { id };
}

export async function renaming(scene: Scene) {
  const { id } = await ownersCase(scene);
  return batchOf(update(id, { type: 'case', title: 'Renamed' }, id));
}
