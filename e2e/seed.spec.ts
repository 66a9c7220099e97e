import { expect } from '@playwright/test';
import { seedOnce } from '../dev/seed/seedOnce';
import { wellKnownWrecks } from '../dev/seed/wellKnownWrecks';
import { test } from './support/fixtures';

test('a seed that was cut short ends with each wreck once', async ({
  urls,
  databaseUrl,
  curatorApi,
}) => {
  await curatorApi.publishWreck(wellKnownWrecks[0]);

  await seedOnce(urls.api, databaseUrl, wellKnownWrecks);

  expect(await curatorApi.search('')).toHaveLength(wellKnownWrecks.length);
});

test('a finished seed does not run again', async ({ urls, databaseUrl, curatorApi }) => {
  await seedOnce(urls.api, databaseUrl, []);

  await seedOnce(urls.api, databaseUrl, wellKnownWrecks);

  expect(await curatorApi.search('')).toEqual([]);
});
