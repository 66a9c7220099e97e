import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { sampleGlb } from '../dev/samples/sampleGlb';
import type { WreckFacts } from '../dev/seed/ApiClient';
import { test as testWithPhones } from './support/fixtures';
import { button, heading, tab } from './support/steps';

const wreck: WreckFacts = { title: 'Santa Clara', countryCode: 'ES', positionAccuracy: 'unknown' };

const redTriangle = sampleGlb({
  gltf: {
    meshes: [{ primitives: [{ attributes: { POSITION: 0 }, material: 0 }] }],
    materials: [{ pbrMetallicRoughness: { baseColorFactor: [1, 0, 0, 1] }, doubleSided: true }],
  },
});

async function openWreck(phone: Page) {
  await tab(phone, 'Archive').click();
  await button(phone, new RegExp(wreck.title)).click();
  await heading(phone, wreck.title).waitFor();
}

/** Nothing else on the screen is red, so this is the model's size as drawn. */
async function countRedPixels(phone: Page): Promise<number> {
  const screenshot = await phone.screenshot();
  const channels = await sharp(screenshot).removeAlpha().raw().toBuffer();
  let count = 0;
  for (let start = 0; start < channels.length; start += 3) {
    const [red, green] = [channels[start], channels[start + 1]];
    count += red - green > 120 ? 1 : 0;
  }
  return count;
}

async function expectModelDrawn(phone: Page) {
  await expect.poll(() => countRedPixels(phone), { timeout: 60_000 }).toBeGreaterThan(5_000);
}

async function viewModel(phone: Page) {
  await button(phone, 'View 3D').click();
  await expectModelDrawn(phone);
  const sizeAtFirst = await countRedPixels(phone);
  return { relativeSize: async () => (await countRedPixels(phone)) / sizeAtFirst };
}

/** `phone` shows the detail of a wreck that has a model. */
const test = testWithPhones.extend<{ phone: Page }>({
  phone: async ({ curatorApi, signedInAs }, use) => {
    const { id } = await curatorApi.publishWreck(wreck);
    await curatorApi.upload({ recordId: id, bytes: redTriangle });
    const phone = await signedInAs('researcher');
    await openWreck(phone);
    await use(phone);
  },
});

test('Acceptance check 4: "View 3D" draws the model', async ({ phone }) => {
  await button(phone, 'View 3D').click();

  await expectModelDrawn(phone);
});

test('Acceptance check 4: no model, no "View 3D"', async ({ curatorApi, signedInAs }) => {
  await curatorApi.publishWreck(wreck);
  const phone = await signedInAs('researcher');
  await openWreck(phone);

  await expect(button(phone, 'View 3D')).toBeHidden();
});

test('"Zoom in" draws the model larger', async ({ phone }) => {
  const model = await viewModel(phone);
  await button(phone, 'Zoom in').click();

  await expect.poll(model.relativeSize).toBeGreaterThan(1.2);
});

test('"Zoom out" draws the model smaller', async ({ phone }) => {
  const model = await viewModel(phone);
  await button(phone, 'Zoom out').click();

  await expect.poll(model.relativeSize).toBeLessThan(0.8);
});

test('"Reset view" undoes a rotation', async ({ phone }) => {
  const model = await viewModel(phone);
  // This turns the triangle edge-on.
  await button(phone, 'Rotate').click();
  await expect.poll(model.relativeSize).toBeLessThan(0.1);

  await button(phone, 'Reset view').click();

  await expect.poll(model.relativeSize).toBeCloseTo(1, 1);
});

test('a phone without WebGL gets an error, not a blank view', async ({ phone }) => {
  await phone.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await button(phone, 'View 3D').click();

  await expect(heading(phone, 'Could not show this model')).toBeVisible();
});
