import { execSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';

export const previewBuildFolder = path.resolve('dist', `preview-${process.env.E2E_RUN_ID}`);

/** Playwright's global setup, which must be the default export. It returns its own teardown. */
export default function buildPreview() {
  execSync(`vite build dev/preview --logLevel error --outDir "${previewBuildFolder}"`, {
    stdio: 'inherit',
  });
  return () => rmSync(previewBuildFolder, { recursive: true, force: true });
}
