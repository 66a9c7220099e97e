import type { TestApi } from './describeApi';

export function failNextMail({ backend }: TestApi) {
  jest.spyOn(backend.mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));
}

export async function whileMailHangs<Result>({ backend }: TestApi, work: () => Promise<Result>) {
  const result = Promise.resolve().then(work);
  // A request that waited for its mail would now be waiting for itself.
  jest.spyOn(backend.mailer, 'send').mockImplementation(async () => {
    await result;
  });
  return result;
}
