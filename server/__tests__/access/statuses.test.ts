import { accessTable } from './accessTable';
import { callAs } from './callRoute';
import { createAccounts, roles, type Accounts } from './roles';
import { sharedApi } from './sharedApi';

describe('access', () => {
  const getApi = sharedApi();

  describe.each(accessTable)('$route', ({ route, statuses, prepare }) => {
    const answers = roles.map((role, column) => ({ role, status: statuses[column] }));
    let accounts: Accounts;

    beforeAll(async () => {
      accounts = await createAccounts(getApi());
    });

    test.each(answers)('$role gets $status', async ({ role, status }) => {
      const response = await callAs(getApi(), accounts, role, route, prepare);

      expect(response.statusCode).toBe(status);
    });
  });

  test.each([
    ['guest', 'GET /v1/me', 'signed_out'],
    ['unverified user', 'POST /v1/cases/edits', 'unverified'],
    ['another researcher', 'GET /v1/imports', 'curators_only'],
  ] as const)('%s is refused %s with the code %s', async (role, route, code) => {
    const response = await callAs(getApi(), await createAccounts(getApi()), role, route);

    expect(response.json().code).toBe(code);
  });
});
