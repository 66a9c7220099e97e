import type { PinPageList } from '@lagan/domain/archive/pinPages';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Files } from '../../device/Files';
import type { Api } from '../api/Api';
import { indexPage, type IndexedPage } from './indexedPage';
import { createPinFiles } from './pinFiles';

export interface PinIndexState {
  pages: IndexedPage[];
  /** Whether the pages hold every pin that the server had when it last answered. */
  isComplete: boolean;
  /** Whether the latest refresh ended early. The pages that are held still work. */
  hasFailed: boolean;
}

/** Every published wreck that has a position, kept on the phone. */
export interface PinIndex {
  store: StoreApi<PinIndexState>;
  /** Shows the stored pages first, and then fetches those that changed. It never rejects. */
  refresh(): Promise<void>;
}

interface PinSources {
  api: Pick<Api, 'get' | 'getText'>;
  files: Files;
}

export function createPinIndex({ api, files }: PinSources): PinIndex {
  const pinFiles = createPinFiles(files);
  const store = createStore<PinIndexState>(() => ({
    pages: [],
    isComplete: false,
    hasFailed: false,
  }));
  const held = new Map<number, IndexedPage>();
  let queue: Promise<void> | null = null;
  let isRefreshWaiting = false;

  // In page order, so that the same pins give the same clusters however they arrived.
  function showHeldPages() {
    store.setState({ pages: [...held.values()].sort((one, other) => one.page - other.page) });
  }

  function outdatedIn(list: PinPageList) {
    return list.pages.filter(({ page, version }) => held.get(page)?.version !== version);
  }

  function vanishedFrom(list: PinPageList) {
    return [...held.keys()].filter(page => !list.pages.some(listed => listed.page === page));
  }

  async function loadStoredPages() {
    const list = await pinFiles.readList();
    for (const stored of await pinFiles.readPages()) {
      held.set(stored.page, stored);
    }
    showHeldPages();
    store.setState({ isComplete: list !== null && outdatedIn(list).length === 0 });
  }

  async function fetchChanges() {
    const list = await api.get<PinPageList>('map/pages');
    const outdated = outdatedIn(list);
    store.setState({ isComplete: outdated.length === 0 });
    await pinFiles.writeList(list);

    for (const page of vanishedFrom(list)) {
      held.delete(page);
      showHeldPages();
      await pinFiles.removePage(page);
    }
    for (const { page } of outdated) {
      const text = await api.getText(`map/pages/${page}`);
      held.set(page, indexPage(text));
      showHeldPages();
      await pinFiles.writePage(page, text);
    }
    store.setState({ isComplete: true });
  }

  // A refresh that is under way may have missed a change, so one more can wait behind it.
  function refresh(): Promise<void> {
    queue ??= loadStoredPages();
    if (!isRefreshWaiting) {
      isRefreshWaiting = true;
      queue = queue.then(() => {
        isRefreshWaiting = false;
        store.setState({ hasFailed: false });
        return fetchChanges().catch(() => store.setState({ hasFailed: true }));
      });
    }
    return queue;
  }

  return { store, refresh };
}
