import type { UploadRequest } from '../../src/device/Transfers';
import { createTransfers } from '../../src/native/transfers';
import { acceptRequest, emit, networking, REQUEST_ID } from './libraries/reactNativeNetworking';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/my documents' }));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: jest.requireActual('./libraries/reactNativeNetworking').networking,
}));

Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
});

afterEach(() => jest.clearAllMocks());

function upload(changes: Partial<UploadRequest> = {}) {
  return createTransfers('https://api.lagan.test').upload({
    path: '/v1/media',
    headers: { Authorization: 'Bearer token' },
    fields: { caption: 'Señora' },
    filePath: 'uploads/1.jpg',
    mime: 'image/jpeg',
    signal: new AbortController().signal,
    onProgress: () => {},
    ...changes,
  });
}

test("posts to the API's address with the token", () => {
  upload();

  expect(acceptRequest()).toMatchObject({
    method: 'POST',
    url: 'https://api.lagan.test/v1/media',
    headers: { authorization: 'Bearer token' },
  });
});

test('sends the fields, and then the file by its address and type', () => {
  upload();

  expect(acceptRequest().parts).toMatchObject([
    { fieldName: 'caption', string: 'Señora' },
    { fieldName: 'file', uri: 'file:///my%20documents/files/uploads/1.jpg', type: 'image/jpeg' },
  ]);
});

test('reports the fraction sent', () => {
  const onProgress = jest.fn();
  upload({ onProgress });
  acceptRequest();

  emit('didSendNetworkData', 25, 100);

  expect(onProgress).toHaveBeenLastCalledWith(0.25);
});

test.each([201, 401, 413])('resolves with status %i and its body', async status => {
  const response = upload();
  acceptRequest();

  emit('didReceiveNetworkResponse', status, {});
  emit('didReceiveNetworkData', 'text');
  emit('didCompleteNetworkResponse', '', false);

  expect(await response).toEqual({ status, body: 'text' });
});

test.each([
  ['cut off', false],
  ['timed out', true],
])('rejects when the system says it was %s', async (reason, isTimeout) => {
  const response = upload();
  acceptRequest();

  emit('didCompleteNetworkResponse', 'Native error', isTimeout);

  await expect(response).rejects.toThrow(reason);
});

test('aborting stops the native request', async () => {
  const controller = new AbortController();
  const response = upload({ signal: controller.signal });
  acceptRequest();

  controller.abort();

  await expect(response).rejects.toThrow('stopped');
  expect(networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('sends nothing when already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(upload({ signal: controller.signal })).rejects.toThrow('stopped');
  expect(networking.sendRequest).not.toHaveBeenCalled();
});
