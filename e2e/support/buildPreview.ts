import { spawnSync } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const previewBuildFolder = path.resolve('.data', `preview-${process.env.E2E_RUN_ID}`);

function runViteBuild() {
  const command = `vite build dev/preview --logLevel error --outDir "${previewBuildFolder}"`;
  return spawnSync(command, { shell: true, encoding: 'utf8' });
}

/** Playwright's global setup, which must be the default export. It returns its own teardown. */
export default async function buildPreview() {
  let build = runViteBuild();
  while (build.stderr.includes('Found another Vite build')) {
    console.log('Waiting for another build of the preview to finish.');
    await sleep(3_000);
    build = runViteBuild();
  }
  if (build.status !== 0) {
    throw new Error(`The preview did not build.\n${build.stderr}`);
  }
  return () => rm(previewBuildFolder, { recursive: true });
}
