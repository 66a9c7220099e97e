import { createPasswordHasher } from '@lagan/server/accounts/passwordHasher';
import type { Database } from '@lagan/server/db/Database';
import { testLogins } from '../testLogins';

/** Adds each test login as a verified account, unless it exists. */
export async function createTestAccounts(database: Database): Promise<void> {
  const passwords = createPasswordHasher();
  for (const [role, { email, password }] of Object.entries(testLogins)) {
    await database
      .insertInto('users')
      .values({
        email,
        passwordHash: await passwords.hash(password),
        displayName: role,
        emailVerified: true,
        isCurator: role === 'curator',
        createdAt: new Date(),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
