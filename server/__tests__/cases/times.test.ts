import { describeApi } from '../support/describeApi';
import { addCase, caseClient, caseId } from './caseClient';

const now = '2026-05-01T12:00:00.000Z';

describeApi('the time of an edit', getApi => {
  const ada = caseClient(getApi);

  test.each([
    [
      'loses a fast clock’s lead',
      '2031-01-01T08:00:00Z',
      '2031-01-01T09:00:00Z',
      '2026-05-01T11:00:00.000Z',
    ],
    [
      'gains a slow clock’s lag',
      '2001-01-01T08:00:00Z',
      '2001-01-01T09:00:00Z',
      '2026-05-01T11:00:00.000Z',
    ],
    ['is never in the future', '9999-12-31T23:59:59Z', now, now],
    [
      'is never before 1970',
      '0001-01-01T00:00:00Z',
      '9999-01-01T00:00:00Z',
      '1970-01-01T00:00:00.000Z',
    ],
    ['is given to the millisecond', '2026-05-01T10:00:00.123456Z', now, '2026-05-01T10:00:00.123Z'],
  ])('%s', async (_name, madeAt, sentAt, createdAt) => {
    const { clock } = getApi();
    clock.now = () => new Date(now);

    await ada.post([{ ...addCase(), madeAt }], { sentAt });

    expect(await ada.find(caseId)).toMatchObject({ createdAt });
  });
});
