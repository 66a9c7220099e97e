import { expect } from '@playwright/test';
import { ApiClient } from '../dev/seed/ApiClient';
import { galleries } from '../dev/seed/pictures/galleries';
import { renderPicture } from '../dev/seed/pictures/Picture';
import { seedCase } from '../dev/seed/seedCase';
import { seedOnce } from '../dev/seed/seedOnce';
import { testLogins } from '../dev/testLogins';
import { test } from './support/fixtures';

const endurance = { title: 'Endurance', countryCode: 'AQ', positionAccuracy: 'unknown' } as const;

test('the seed publishes every type of record', async ({ urls, databaseUrl, curatorApi }) => {
  await seedOnce(urls.api, databaseUrl);

  const types = (await curatorApi.search('')).map(record => record.type);
  expect(new Set(types)).toEqual(new Set(['wreck', 'expedition', 'trade', 'route']));
});

test('a seed that was cut short completes the record it had begun', async ({
  urls,
  databaseUrl,
  curatorApi,
}) => {
  const { id } = await curatorApi.publishWreck(endurance);
  await curatorApi.upload({ recordId: id, bytes: await renderPicture(galleries.Endurance[0], '') });

  await seedOnce(urls.api, databaseUrl);

  const { images, model } = await curatorApi.read(id);
  expect(images).toHaveLength(galleries.Endurance.length);
  expect(model).not.toBeNull();
});

test('seeding the worked case again adds nothing', async ({ urls, databaseUrl }) => {
  await seedOnce(urls.api, databaseUrl);
  const researcher = new ApiClient(urls.api);
  await researcher.signIn(testLogins.researcher);
  const seeded = await researcher.readCaseItems();

  await seedCase(researcher);

  expect(await researcher.readCaseItems()).toHaveLength(seeded.length);
});

test('a finished seed does not run again', async ({ urls, databaseUrl, curatorApi }) => {
  await seedOnce(urls.api, databaseUrl, { accountsOnly: true });

  await seedOnce(urls.api, databaseUrl);

  expect(await curatorApi.search('')).toEqual([]);
});
