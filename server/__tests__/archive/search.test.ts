import { limits } from '@lagan/domain/limits';
import { describeApi, describePostgresApi } from '../support/describeApi';
import { archiveClient } from './archiveClient';

describeApi('search', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  test.each([
    ['senora', 'Nuestra Señora de Atocha'],
    ['SEÑORA', 'Nuestra Senora de Atocha'],
    ["anne's", 'Queen Anne’s Revenge'],
    ['l’orient', "L'Orient"],
    ['%', '90% Angel'],
    ['_', 'Target_12'],
    ['\\', 'Barge A\\B'],
  ])('%s finds %s and nothing else', async (q, title) => {
    await curator.addTitles([title, 'Vasa']);

    expect(await researcher.listTitles({ q })).toEqual([title]);
  });

  test('a draft is not found', async () => {
    await curator.add({ title: 'Vasa', status: 'draft' });

    expect(await researcher.listTitles({ q: 'vasa' })).toEqual([]);
  });

  test('the country filter applies', async () => {
    await curator.add({ title: 'Vasa', countryCode: 'SE' });

    expect(await researcher.listTitles({ q: 'vasa', country: 'ES' })).toEqual([]);
  });

  test('the results stop at the limit', async () => {
    await curator.addTitles(Array(limits.searchResults + 1).fill('Barge'));

    expect(await researcher.listTitles({ q: 'barge' })).toHaveLength(limits.searchResults);
  });
});

describePostgresApi('search ranking', getApi => {
  const curator = archiveClient(getApi, 'curator');
  const researcher = archiveClient(getApi, 'researcher');

  test.each([
    'atocah',
    'senora de atohca',
    'nuestrasenora',
    'senor ade atocha',
    'nuestra senora galleon',
  ])('the typo in "%s" is forgiven', async q => {
    await curator.addTitles(['Nuestra Señora de Atocha', 'Vasa']);

    expect(await researcher.listTitles({ q })).toEqual(['Nuestra Señora de Atocha']);
  });

  test('a typo is forgiven in a title that was changed', async () => {
    await curator.addTitles(['Bismark']);
    const record = await curator.add({ title: 'Battleship' });
    await curator.put(record, { title: 'Bismarck' });

    expect(await researcher.listTitles({ q: 'bismark' })).toEqual(['Bismark', 'Bismarck']);
  });

  test('a typo does not find a draft', async () => {
    await curator.add({ title: 'Bismarck', status: 'draft' });

    expect(await researcher.listTitles({ q: 'bismark' })).toEqual([]);
  });

  test('a mistyped name leaves out ships that share only its common words', async () => {
    await curator.addTitles(['Nuestra Señora de Atocha', 'Nuestra Señora de la Luz']);

    expect(await researcher.listTitles({ q: 'nuestra senora de atohca' })).toEqual([
      'Nuestra Señora de Atocha',
    ]);
  });

  test('the exact title comes first, then those that start with it, hold it and resemble it', async () => {
    await curator.addTitles(['Bismark', 'Admiral Bismarck', 'Bismarck II', 'Bismarck']);

    expect(await researcher.listTitles({ q: 'bismarck' })).toEqual([
      'Bismarck',
      'Bismarck II',
      'Admiral Bismarck',
      'Bismark',
    ]);
  });

  test('weaker matches do not crowd out the exact title', async () => {
    await curator.addTitles([...Array(limits.searchResults).fill('Anna Mary'), 'Mary']);

    const [best] = await researcher.listTitles({ q: 'mary' });

    expect(best).toBe('Mary');
  });
});
