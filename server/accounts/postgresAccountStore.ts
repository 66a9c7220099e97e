import type { Database } from '../db/Database';
import type { AccountStore, LinkPurpose } from './AccountStore';

function selectLink(database: Database, tokenHash: string, purpose: LinkPurpose, now: Date) {
  return database
    .selectFrom('mailLinks')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now);
}

function deleteLinks(database: Database, userId: string, purpose: LinkPurpose) {
  return database
    .deleteFrom('mailLinks')
    .where('userId', '=', userId)
    .where('purpose', '=', purpose);
}

function deleteSessions(database: Database, userId: string) {
  return database.deleteFrom('sessions').where('userId', '=', userId);
}

/** Answers the link's owner, unless the link is unknown or another request spent it first. */
async function spendLink(
  transaction: Database,
  tokenHash: string,
  purpose: LinkPurpose,
  now: Date,
) {
  const owner = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', selectLink(transaction, tokenHash, purpose, now))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!owner) {
    return undefined;
  }
  const spent = await deleteLinks(transaction, owner.id, purpose)
    .returning(['tokenHash', 'userId'])
    .execute();
  return spent.find(link => link.tokenHash === tokenHash)?.userId;
}

function updateUser(database: Database, userId: string) {
  return database.updateTable('users').where('id', '=', userId);
}

export function createPostgresAccountStore(database: Database): AccountStore {
  return {
    create: account =>
      database
        .insertInto('users')
        .values(account)
        .onConflict(conflict => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirst(),

    findByEmail: email =>
      database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst(),

    async setCurator(userId, isCurator) {
      await updateUser(database, userId).set({ isCurator }).execute();
    },

    async setDisplayName(userId, displayName) {
      await updateUser(database, userId).set({ displayName }).execute();
    },

    changePassword: (checked, passwordHash, keptTokenHash) =>
      database.transaction().execute(async transaction => {
        const changed = await updateUser(transaction, checked.id)
          .where('passwordHash', '=', checked.passwordHash)
          .set({ passwordHash })
          .returning('id')
          .executeTakeFirst();
        if (!changed) {
          return false;
        }
        await deleteLinks(transaction, checked.id, 'reset').execute();
        await deleteSessions(transaction, checked.id)
          .where('tokenHash', '<>', keptTokenHash)
          .execute();
        return true;
      }),

    async delete(userId) {
      await database.deleteFrom('users').where('id', '=', userId).execute();
    },

    addSession: (session, checkedPasswordHash) =>
      database.transaction().execute(async transaction => {
        // The lock makes a reset come wholly before this session or wholly after it.
        const owner = await transaction
          .selectFrom('users')
          .select('passwordHash')
          .where('id', '=', session.userId)
          .forShare()
          .executeTakeFirst();
        if (owner?.passwordHash !== checkedPasswordHash) {
          return false;
        }
        await transaction.insertInto('sessions').values(session).execute();
        return true;
      }),

    async findSession(tokenHash, now) {
      const row = await database
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .selectAll('users')
        .select('expiresAt')
        .where('tokenHash', '=', tokenHash)
        .where('expiresAt', '>', now)
        .executeTakeFirst();
      if (!row) {
        return undefined;
      }
      const { expiresAt, ...account } = row;
      return { account, expiresAt };
    },

    async extendSession(tokenHash, expiresAt) {
      await database
        .updateTable('sessions')
        .set({ expiresAt })
        .where('tokenHash', '=', tokenHash)
        .execute();
    },

    async deleteSession(tokenHash) {
      await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },

    async addLink(link) {
      await database.insertInto('mailLinks').values(link).execute();
    },

    async hasLink(tokenHash, purpose, now) {
      const link = await selectLink(database, tokenHash, purpose, now).executeTakeFirst();
      return link !== undefined;
    },

    verifyEmail: (tokenHash, now) =>
      database.transaction().execute(async transaction => {
        const userId = await spendLink(transaction, tokenHash, 'verify', now);
        if (!userId) {
          return false;
        }
        await updateUser(transaction, userId).set({ emailVerified: true }).execute();
        return true;
      }),

    resetPassword: (tokenHash, passwordHash, now) =>
      database.transaction().execute(async transaction => {
        const userId = await spendLink(transaction, tokenHash, 'reset', now);
        if (!userId) {
          return false;
        }
        await updateUser(transaction, userId).set({ passwordHash }).execute();
        await deleteSessions(transaction, userId).execute();
        return true;
      }),

    async deleteExpired(now) {
      await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
      await database.deleteFrom('mailLinks').where('expiresAt', '<=', now).execute();
    },
  };
}
