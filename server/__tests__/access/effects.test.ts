import { callAs, type Prepare } from './callRoute';
import { draftCheck } from './requests/archive';
import { ownersCase, renaming } from './requests/cases';
import { createAccounts, type Accounts, type Role } from './roles';
import { sharedApi } from './sharedApi';

describe('where several roles get 200', () => {
  const getApi = sharedApi();
  let accounts: Accounts;

  beforeEach(async () => {
    accounts = await createAccounts(getApi());
  });

  const call = (role: Role, route: string, prepare?: Prepare) =>
    callAs(getApi(), accounts, role, route, prepare);

  test.each([
    ['guest', 'Endurance'],
    ['unverified user', 'Endurance'],
    ['another researcher', 'Endurance'],
    ['owner', 'Renamed'],
    ['curator', 'Endurance'],
  ] as const)('a renaming sent by %s leaves the case titled %s', async (role, title) => {
    await call(role, 'POST /v1/cases/edits', renaming);

    const changes = await call('owner', 'GET /v1/cases/changes');
    expect(changes.json().items).toMatchObject([{ title }]);
  });

  test.each([
    ['unverified user', 0],
    ['another researcher', 0],
    ['owner', 1],
    ['curator', 0],
  ] as const)("%s pulls %i of the owner's cases", async (role, count) => {
    const changes = await call(role, 'GET /v1/cases/changes', ownersCase);

    expect(changes.json().items).toHaveLength(count);
  });

  test.each([
    ['unverified user', 0],
    ['another researcher', 0],
    ['owner', 0],
    ['curator', 1],
  ] as const)('%s asks after one draft, and finds %i available', async (role, count) => {
    const availability = await call(role, 'GET /v1/records/available', draftCheck);

    expect(availability.json().ids).toHaveLength(count);
  });
});
