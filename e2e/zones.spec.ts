import { expect, type Page } from '@playwright/test';
import { card, createCase, openCase } from './support/caseSteps';
import { test } from './support/fixtures';
import { button, field, heading, text } from './support/steps';

const drawingMap = (phone: Page) => phone.getByRole('region', { name: 'Map to draw on' });

/** The map starts with the only wreck at its centre. */
async function drawAroundWreck(phone: Page) {
  await createCase(phone);
  await openCase(phone, 'Zones');
  await button(phone, 'Draw zone').click();
  await drawingMap(phone).getByRole('button', { name: 'Santa Clara' }).waitFor();
  const center = await drawingMap(phone).evaluate(map => ({
    x: map.clientWidth / 2,
    y: map.clientHeight / 2,
  }));
  for (const [across, down] of [
    [-90, -70],
    [90, -70],
    [90, 110],
    [-90, 110],
  ]) {
    await drawingMap(phone).click({ position: { x: center.x + across, y: center.y + down } });
  }
  await text(phone, '4 points').waitFor();
}

test.beforeEach(async ({ curatorApi }) => {
  await curatorApi.publishWreck({
    title: 'Santa Clara',
    countryCode: 'ES',
    lat: 36.5,
    lon: -6.6,
    positionAccuracy: 'exact',
    lostYear: 1804,
  });
});

test('Acceptance check 6: zone contents', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await drawAroundWreck(phone);

  await button(phone, 'Next').click();
  await field(phone, 'Name').fill('Western approaches');
  await button(phone, 'Save').click();

  await expect(text(phone, /^7,\d{3}\.\d\d$/)).toBeVisible();
  await expect(text(phone, /^km²$/)).toBeVisible();
  await expect(card(phone, 'Santa Clara · 1804')).toBeVisible();
});

test('dragging a point changes the area and adds no point', async ({ signedInAs }) => {
  const phone = await signedInAs('researcher');
  await drawAroundWreck(phone);
  const areaBefore = await heading(phone, /km²/).innerText();

  await button(phone, 'Point 1').dragTo(drawingMap(phone), {
    targetPosition: { x: 40, y: 180 },
    steps: 5,
  });

  await expect(heading(phone, /km²/)).not.toHaveText(areaBefore);
  await expect(text(phone, '4 points')).toBeVisible();
});
