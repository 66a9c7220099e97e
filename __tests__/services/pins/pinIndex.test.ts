import { createPinServer } from '../../../bench/pinServer';
import { createMemoryFiles } from '../../../dev/stand-ins/memoryFiles';
import { createPinIndex, type PinIndex } from '../../../src/services/pins/pinIndex';
import { aPin } from './samplePins';

const onFirstPage = aPin({ id: '1', title: 'Mercedes' });
const onSecondPage = aPin({ id: '5001', title: 'Vasa' });

function titlesIn(index: PinIndex): string[] {
  return index.store.getState().pages.flatMap(page => page.title);
}

function newPhone() {
  const { api, replacePins } = createPinServer([onFirstPage, onSecondPage]);
  const files = createMemoryFiles();

  async function launch() {
    const index = createPinIndex({ api, files });
    await index.refresh();
    return index;
  }

  const goOffline = () => jest.spyOn(api, 'get').mockRejectedValue(new Error('Offline'));
  return { api, files, replacePins, launch, goOffline };
}

async function phoneWithStoredPages() {
  const phone = newPhone();
  return { ...phone, index: await phone.launch() };
}

test('a first launch downloads every page', async () => {
  expect(titlesIn(await newPhone().launch())).toEqual(['Mercedes', 'Vasa']);
});

test('stored pages show before the server is asked', async () => {
  const { api, files } = await phoneWithStoredPages();
  const index = createPinIndex({ api, files });
  let shownWhenAsked: string[] = [];
  jest.spyOn(api, 'get').mockImplementation(async () => {
    shownWhenAsked = titlesIn(index);
    return { pages: [] };
  });

  await index.refresh();

  expect(shownWhenAsked).toEqual(['Mercedes', 'Vasa']);
});

test('the index is still complete after a restart offline', async () => {
  const { launch, goOffline } = await phoneWithStoredPages();
  goOffline();

  expect((await launch()).store.getState().isComplete).toBe(true);
});

test('only the page that changed is downloaded', async () => {
  const { api, index, replacePins } = await phoneWithStoredPages();
  const download = jest.spyOn(api, 'getText');
  replacePins([onFirstPage, { ...onSecondPage, title: 'Wasa' }]);

  await index.refresh();

  expect(download.mock.calls).toEqual([['map/pages/1']]);
});

test('a page that the server no longer lists stays gone after a restart offline', async () => {
  const { index, replacePins, launch, goOffline } = await phoneWithStoredPages();
  replacePins([onFirstPage]);
  await index.refresh();
  goOffline();

  expect(titlesIn(await launch())).toEqual(['Mercedes']);
});

test.each(['', '{"page":1,"id":[50', 'null', '{"page":1,"id":[5001],"lat":[]}'])(
  'a page damaged into %j is downloaded again',
  async damaged => {
    const { files, launch } = await phoneWithStoredPages();
    await files.writeText('pins/pages/1.json', damaged);

    expect(titlesIn(await launch())).toEqual(['Mercedes', 'Vasa']);
  },
);

test('offline, a damaged page makes the index incomplete', async () => {
  const { files, launch, goOffline } = await phoneWithStoredPages();
  await files.writeText('pins/pages/1.json', '');
  goOffline();

  expect((await launch()).store.getState().isComplete).toBe(false);
});

test('a phone that cannot write still shows every pin', async () => {
  const { files, launch } = newPhone();
  jest.spyOn(files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  expect(titlesIn(await launch())).toEqual(['Mercedes', 'Vasa']);
});

test("a Wi-Fi portal's web page does not replace a stored page", async () => {
  const { api, index, replacePins, launch } = await phoneWithStoredPages();
  replacePins([onFirstPage, { ...onSecondPage, title: 'Wasa' }]);
  jest.spyOn(api, 'getText').mockResolvedValue('<html>Welcome to the marina</html>');

  await index.refresh();

  expect(titlesIn(await launch())).toEqual(['Mercedes', 'Vasa']);
});

test('a download that is cut short leaves the index incomplete', async () => {
  const { api, launch } = newPhone();
  jest.spyOn(api, 'getText').mockRejectedValue(new Error('Offline'));

  expect((await launch()).store.getState()).toMatchObject({ isComplete: false, hasFailed: true });
});

test('a refresh asked for during another sees what changed meanwhile', async () => {
  const { files, index, replacePins } = await phoneWithStoredPages();
  let laterRefresh = Promise.resolve();
  jest.spyOn(files, 'writeText').mockImplementationOnce(async () => {
    replacePins([onFirstPage]);
    laterRefresh = index.refresh();
  });

  await index.refresh();
  await laterRefresh;

  expect(titlesIn(index)).toEqual(['Mercedes']);
});
