import { pinPageListSchema, type PinPageList } from '@lagan/domain/archive/pinPages';
import type { Files } from '../../device/Files';
import { indexPage, type IndexedPage } from './indexedPage';
import { createPacer } from '../pacing';

const LIST_PATH = 'pins/list.json';
const PAGES_FOLDER = 'pins/pages';

function pagePath(page: number): string {
  return `${PAGES_FOLDER}/${page}.json`;
}

// The files only copy what the server has, so a damaged or unwritable one is downloaded again.
function orNull<Result>(attempt: Promise<Result>): Promise<Result | null> {
  return attempt.catch(() => null);
}

/** The phone's copy of the pin pages, and of the server's list of them. No call rejects. */
export function createPinFiles(files: Files) {
  async function readPages(): Promise<IndexedPage[]> {
    const pace = createPacer();
    const pages: IndexedPage[] = [];
    for (const { name } of (await orNull(files.list(PAGES_FOLDER))) ?? []) {
      const page = await orNull(files.readText(`${PAGES_FOLDER}/${name}`).then(indexPage));
      if (page) {
        pages.push(page);
      }
      await pace();
    }
    return pages;
  }

  return {
    readPages,
    writePage: (page: number, text: string) => orNull(files.writeText(pagePath(page), text)),
    removePage: (page: number) => orNull(files.remove(pagePath(page))),
    readList: () =>
      orNull(files.readText(LIST_PATH).then(text => pinPageListSchema.parse(JSON.parse(text)))),
    writeList: (list: PinPageList) => orNull(files.writeText(LIST_PATH, JSON.stringify(list))),
  };
}
