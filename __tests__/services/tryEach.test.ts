import { ApiError } from '../../src/services/api/ApiError';
import { tryEach } from '../../src/services/api/tryEach';

test.each([
  ['goes on after', 'failed', 2],
  ['stops at', 'timedOut', 1],
] as const)('%s a request that ends as %s', async (_outcome, kind, requestCount) => {
  const request = jest.fn().mockRejectedValue(new ApiError(kind));

  await tryEach(['first', 'second'], request);

  expect(request).toHaveBeenCalledTimes(requestCount);
});
