import type { HttpRequest } from '../../src/device/Http';
import { createHttp } from '../../src/native/http';

const phoneFetch = jest.spyOn(globalThis, 'fetch');
const http = createHttp('https://api.lagan.test');
const request: HttpRequest = {
  method: 'POST',
  path: '/v1/records',
  headers: { authorization: 'Bearer token' },
  body: '{}',
  signal: new AbortController().signal,
};

test("sends the whole request to the API's address", async () => {
  phoneFetch.mockResolvedValue(new Response('{}'));

  await http.send(request);

  expect(phoneFetch).toHaveBeenLastCalledWith('https://api.lagan.test/v1/records', {
    method: 'POST',
    headers: { authorization: 'Bearer token' },
    body: '{}',
    signal: request.signal,
  });
});

test.each([200, 401, 503])('resolves with status %i and its body', async status => {
  phoneFetch.mockResolvedValue(new Response('text', { status }));

  expect(await http.send(request)).toEqual({ status, body: 'text' });
});

test('rejects when no answer arrives', async () => {
  phoneFetch.mockRejectedValue(new TypeError('Network request failed'));

  await expect(http.send(request)).rejects.toThrow('Network request failed');
});
