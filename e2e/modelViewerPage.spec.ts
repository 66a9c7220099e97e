import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test, type Page } from '@playwright/test';
import { sampleGlb } from '../dev/samples/sampleGlb';
import { previewBuildFolder } from './support/buildPreview';
import { findChromium } from './support/findChromium';

// These tests open the 3D page from file://, as a phone's WebView does.
test.use({
  launchOptions: { executablePath: findChromium(), args: ['--allow-file-access-from-files'] },
  offline: true,
});

const pageUri = pathToFileURL(path.join(previewBuildFolder, 'model-viewer/index.html')).href;

const actLikeWebView = `
  window.reports = [];
  window.ReactNativeWebView = { postMessage: message => reports.push(JSON.parse(message).type) };
  window.fetch = () => Promise.reject(new TypeError('URL scheme "file" is not supported.'));
`;

async function showModel(page: Page, bytes: Buffer, target: 'document' | 'window') {
  const file = test.info().outputPath('model.glb');
  await writeFile(file, bytes);
  const data = JSON.stringify({ type: 'show', uri: pathToFileURL(file).href, label: 'A model' });

  await page.addInitScript(actLikeWebView);
  await page.goto(pageUri);
  await page.evaluate(
    message => window[message.target].dispatchEvent(new MessageEvent('message', message)),
    { data, target },
  );
}

async function expectReport(page: Page, type: string) {
  await expect.poll(() => page.evaluate('reports'), { timeout: 60_000 }).toContain(type);
}

test('the page loads a model that Android names on the document', async ({ page }) => {
  await showModel(page, sampleGlb(), 'document');

  await expectReport(page, 'load');
});

test('the page loads a model that iOS names on the window', async ({ page }) => {
  await showModel(page, sampleGlb(), 'window');

  await expectReport(page, 'load');
});

test('the page reports a model that is cut off', async ({ page }) => {
  await showModel(page, sampleGlb().subarray(0, 100), 'window');

  await expectReport(page, 'error');
});
