import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { copyFile, MainBundlePath } from '@dr.pogodin/react-native-fs';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import type { ModelHandle } from '../../src/device/viewers';
import { ModelView } from '../../src/native/model/ModelView';
import { DocumentDirectoryPath } from './libraries/reactNativeFs';
import { postMessage } from './libraries/reactNativeWebView';

jest.mock('react-native-webview', () => jest.requireActual('./libraries/reactNativeWebView'));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const library = jest.requireActual('./libraries/reactNativeFs');
  const MainBundlePath = `${library.DocumentDirectoryPath}/Lagan.app`;
  return { ...library, MainBundlePath, copyFile: jest.fn() };
});

const filesFolder = `${DocumentDirectoryPath}/files`;
const model = { uri: `file://${encodeURI(filesFolder)}/hull.glb`, label: 'A hull' };

async function installApp(page: string) {
  await mkdir(`${MainBundlePath}/model-viewer`, { recursive: true });
  await writeFile(`${MainBundlePath}/model-viewer/index.html`, page);
}

function mountView() {
  const ref = createRef<ModelHandle>();
  const handlers = { onProgress: jest.fn(), onLoad: jest.fn(), onError: jest.fn() };
  render(<ModelView ref={ref} {...model} {...handlers} />);
  return { ref, ...handlers };
}

const findWebView = () => screen.findByTestId('web view');

async function pageReports(report: object) {
  fireEvent(await findWebView(), 'message', { nativeEvent: { data: JSON.stringify(report) } });
}

const commandsSent = () => postMessage.mock.calls.map(([message]) => JSON.parse(message));

beforeEach(async () => {
  // iOS copies whole folders, but never onto one that exists.
  const asOnIos = { recursive: true, force: false, errorOnExist: true };
  jest.mocked(copyFile).mockImplementation((from, to) => cp(from, to, asOnIos));
  await installApp('version 1');
});

afterEach(async () => {
  postMessage.mockClear();
  await rm(DocumentDirectoryPath, { recursive: true });
});

test('names the model once the page is ready', async () => {
  mountView();
  await pageReports({ type: 'ready' });

  expect(commandsSent()).toEqual([{ type: 'show', ...model }]);
});

test("passes on the page's progress", async () => {
  const { onProgress } = mountView();
  await pageReports({ type: 'progress', fraction: 0.4 });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test.each([
  ['load', 'onLoad'],
  ['error', 'onError'],
] as const)("passes on the page's %s", async (type, handler) => {
  const view = mountView();
  await pageReports({ type });

  expect(view[handler]).toHaveBeenCalledTimes(1);
});

test.each(['zoomIn', 'zoomOut', 'rotate', 'reset'] as const)('sends %s to the page', async move => {
  const { ref } = mountView();
  await findWebView();
  ref.current?.[move]();

  expect(commandsSent()).toEqual([{ type: move }]);
});

test.each([
  ['the page cannot load', 'onError'],
  [
    'the renderer dies',
    Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone',
  ],
])('fails when %s', async (_name, event) => {
  const { onError } = mountView();
  (await findWebView()).props[event]();

  expect(onError).toHaveBeenCalledTimes(1);
});

test('lets the page read files', async () => {
  mountView();

  expect((await findWebView()).props).toMatchObject({
    allowFileAccess: true,
    allowFileAccessFromFileURLs: true,
  });
});

test('lets its own page load', async () => {
  mountView();
  const { source, onShouldStartLoadWithRequest } = (await findWebView()).props;

  expect(onShouldStartLoadWithRequest({ url: source.uri })).toBe(true);
});

test.each(['https://lagan.test/model-viewer/index.html', 'mailto:ana@lagan.test', model.uri])(
  'refuses to leave the page for %s',
  async url => {
    mountView();

    expect((await findWebView()).props.onShouldStartLoadWithRequest({ url })).toBe(false);
  },
);

if (Platform.OS === 'android') {
  test("opens the page in the app's assets", async () => {
    mountView();

    expect(await findWebView()).toHaveProp('source', {
      uri: 'file:///android_asset/model-viewer/index.html',
    });
  });
}

if (Platform.OS === 'ios') {
  test('opens a copy of the page in the folder that holds the models', async () => {
    mountView();
    const { source } = (await findWebView()).props;

    expect(fileURLToPath(source.uri)).toBe(`${filesFolder}/model-viewer/index.html`);
  });

  test('grants the page that folder and no more', async () => {
    mountView();
    const { allowingReadAccessToURL } = (await findWebView()).props;

    expect(fileURLToPath(allowingReadAccessToURL)).toBe(`${filesFolder}/`);
  });

  test('opens the new page after an app update', async () => {
    mountView();
    await findWebView();
    screen.unmount();

    await installApp('version 2');
    mountView();
    const { source } = (await findWebView()).props;

    expect(await readFile(fileURLToPath(source.uri), 'utf8')).toBe('version 2');
  });

  test('fails when the page cannot be copied', async () => {
    jest.mocked(copyFile).mockRejectedValue(new Error('There is not enough space.'));
    const { onError } = mountView();

    await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
  });
}
