import { expect, type Locator, type Page } from '@playwright/test';
import type { WreckFacts } from '../dev/seed/ApiClient';
import { test } from './support/fixtures';
import { button, checkbox, field, radio, tab, text } from './support/steps';

function wreckAt(title: string, countryCode: string, lat: number, lon: number): WreckFacts {
  return { title, countryCode, lat, lon, positionAccuracy: 'approximate' };
}

const wreckInPortugal = wreckAt('Océan', 'PT', 37.06, -8.82);

function pin(phone: Page, title: string) {
  return phone.getByRole('region', { name: 'Map of wrecks' }).getByRole('button', { name: title });
}

/** Taps well to the right of a marker and a little below it, once the map has stopped moving. */
async function tapBeside(marker: Locator) {
  await marker.hover();
  await marker.click({ position: { x: 110, y: 36 }, force: true });
}

async function publishWreckInSpain(phone: Page, title: string) {
  await tab(phone, 'Profile').click();
  await button(phone, /Curator editor/).click();
  await button(phone, 'New record').click();
  await button(phone, 'New wreck').click();
  await field(phone, 'Title').fill(title);
  await button(phone, 'Country: Choose a country').click();
  await phone.getByRole('searchbox', { name: 'Search countries' }).fill('Spain');
  await radio(phone, 'Spain').click();
  await field(phone, 'Latitude').fill('37.66');
  await field(phone, 'Longitude').fill('-0.64');
  await button(phone, 'Publish').click();
  await expect(text(phone, 'Saved and published.')).toBeVisible();
}

async function toggleCountryFilters(phone: Page, countries: string[]) {
  await button(phone, 'Filters').click();
  for (const country of countries) {
    await checkbox(phone, country).click();
  }
  await button(phone, 'Apply filters').click();
}

test('Acceptance check 3: publish a wreck', async ({ signedInAs, curatorApi }) => {
  // The filter lists only countries that have records.
  await curatorApi.publishWreck(wreckInPortugal);
  await publishWreckInSpain(await signedInAs('curator'), 'Sirio');

  const researcher = await signedInAs('researcher');
  await expect(pin(researcher, 'Sirio')).toBeInViewport();

  await toggleCountryFilters(researcher, ['Spain']);
  await expect(pin(researcher, 'Océan')).toBeHidden();
  await expect(pin(researcher, 'Sirio')).toBeInViewport();

  await toggleCountryFilters(researcher, ['Spain', 'Portugal']);
  await expect(pin(researcher, 'Océan')).toBeInViewport();
  await expect(pin(researcher, 'Sirio')).toBeHidden();
});

test('Acceptance check 10: location refused', async ({ signedInAs, curatorApi }) => {
  await curatorApi.publishWreck(wreckInPortugal);
  const phone = await signedInAs('researcher');

  // With nobody to answer its prompt, Chromium refuses.
  await button(phone, 'My location').click();
  await button(phone, 'Continue').click();

  await expect(button(phone, 'My location, permission refused')).toHaveCSS('opacity', '0.45');
  await expect(pin(phone, 'Océan')).toBeInViewport();
});

test('a cluster on the 180th meridian opens to both sides of it', async ({
  signedInAs,
  curatorApi,
}) => {
  await curatorApi.publishWreck(wreckAt('Western schooner', 'FJ', -17, 179.5));
  await curatorApi.publishWreck(wreckAt('Eastern schooner', 'FJ', -17, -179.5));
  const phone = await signedInAs('researcher');

  await pin(phone, '2 wrecks').click();

  await expect(pin(phone, 'Western schooner')).toBeInViewport();
  await expect(pin(phone, 'Eastern schooner')).toBeInViewport();
});

test('a route shown from the Archive crosses the Pacific, and a tap near its line opens it', async ({
  signedInAs,
  curatorApi,
}) => {
  const points = [
    { lat: 14.6, lon: 120.97 },
    { lat: 16.85, lon: -99.9 },
  ];
  await curatorApi.publish({ type: 'route', title: 'Manila galleon', countryCode: 'PH', points });
  await curatorApi.publishWreck(wreckAt('Whaler off Midway', 'US', 28.2, -177.4));
  const phone = await signedInAs('researcher');

  await tab(phone, 'Archive').click();
  await radio(phone, 'Trade').click();
  await button(phone, /Manila galleon/).click();
  await button(phone, 'Show on map').click();
  await expect(pin(phone, 'Route: Manila galleon')).toBeInViewport();
  await expect(pin(phone, 'Whaler off Midway')).toBeInViewport();

  await button(phone, 'Close').click();
  await tapBeside(pin(phone, 'Route: Manila galleon'));
  await button(phone, 'Open record').click();
  await expect(button(phone, 'Show on map')).toBeVisible();
});
