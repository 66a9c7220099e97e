import { randomUUID } from 'node:crypto';
import type { RegisterImport } from '@lagan/domain/imports';
import { twoWrecks } from '../../imports/importClient';
import { setUp, type Scene } from '../callRoute';

export function upload() {
  const body = new FormData();
  body.append('fileName', `${randomUUID()}.csv`);
  body.append('file', new Blob([twoWrecks]));
  return { body };
}

export async function previewed({ api, curator }: Scene) {
  const response = await setUp(api, curator, 'POST /v1/imports', upload());
  return { id: response.json<RegisterImport>().id };
}

export async function options(scene: Scene) {
  const { id } = await previewed(scene);
  const response = await setUp(scene.api, scene.curator, 'GET /v1/imports/:id', { id });
  return { id, body: response.json().options };
}

export async function stored(scene: Scene) {
  const { id } = await previewed(scene);
  await setUp(scene.api, scene.curator, 'POST /v1/imports/:id/run', { id });
  return { id };
}

export async function published(scene: Scene) {
  const { id } = await stored(scene);
  await setUp(scene.api, scene.curator, 'POST /v1/imports/:id/publish', { id });
  return { id };
}
