import { randomUUID } from 'node:crypto';
import type {
  Account,
  AccountStore,
  LinkPurpose,
  MailLink,
  StoredToken,
} from '@lagan/server/accounts/AccountStore';

function findLive<Token extends StoredToken>(tokens: Token[], tokenHash: string, now: Date) {
  return tokens.find(token => token.tokenHash === tokenHash && token.expiresAt > now);
}

/** `cascade` does the work of the database's foreign keys. */
export function createMemoryAccountStore(cascade: (deletedUserId: string) => void): AccountStore {
  const accounts = new Map<string, Account>();
  let sessions: StoredToken[] = [];
  let links: MailLink[] = [];

  function findByEmail(email: string) {
    return [...accounts.values()].find(account => account.email === email);
  }

  function update(userId: string, changes: Partial<Account>) {
    const account = accounts.get(userId);
    if (account) {
      accounts.set(userId, { ...account, ...changes });
    }
  }

  function deleteLinks(userId: string, purpose: LinkPurpose) {
    links = links.filter(link => link.userId !== userId || link.purpose !== purpose);
  }

  function spendLink(tokenHash: string, purpose: LinkPurpose, now: Date) {
    const spent = findLive(links, tokenHash, now);
    if (spent?.purpose !== purpose) {
      return undefined;
    }
    deleteLinks(spent.userId, purpose);
    return spent.userId;
  }

  return {
    async create(details) {
      if (findByEmail(details.email)) {
        return undefined;
      }
      const account = { ...details, id: randomUUID(), emailVerified: false, isCurator: false };
      accounts.set(account.id, account);
      return account;
    },
    findByEmail: async email => findByEmail(email),
    setCurator: async (userId, isCurator) => update(userId, { isCurator }),
    setDisplayName: async (userId, displayName) => update(userId, { displayName }),
    async changePassword(checked, passwordHash, keptTokenHash) {
      if (accounts.get(checked.id)?.passwordHash !== checked.passwordHash) {
        return false;
      }
      update(checked.id, { passwordHash });
      deleteLinks(checked.id, 'reset');
      sessions = sessions.filter(
        session => session.userId !== checked.id || session.tokenHash === keptTokenHash,
      );
      return true;
    },
    async delete(userId) {
      accounts.delete(userId);
      sessions = sessions.filter(session => session.userId !== userId);
      links = links.filter(link => link.userId !== userId);
      cascade(userId);
    },

    async addSession(session, checkedPasswordHash) {
      if (accounts.get(session.userId)?.passwordHash !== checkedPasswordHash) {
        return false;
      }
      sessions.push(session);
      return true;
    },
    async findSession(tokenHash, now) {
      const session = findLive(sessions, tokenHash, now);
      const account = session && accounts.get(session.userId);
      return account && { account, expiresAt: session.expiresAt };
    },
    async extendSession(tokenHash, expiresAt) {
      sessions = sessions.map(session =>
        session.tokenHash === tokenHash ? { ...session, expiresAt } : session,
      );
    },
    async deleteSession(tokenHash) {
      sessions = sessions.filter(session => session.tokenHash !== tokenHash);
    },

    async addLink(link) {
      links.push(link);
    },
    hasLink: async (tokenHash, purpose, now) =>
      findLive(links, tokenHash, now)?.purpose === purpose,
    async verifyEmail(tokenHash, now) {
      const userId = spendLink(tokenHash, 'verify', now);
      if (!userId) {
        return false;
      }
      update(userId, { emailVerified: true });
      return true;
    },
    async resetPassword(tokenHash, passwordHash, now) {
      const userId = spendLink(tokenHash, 'reset', now);
      if (!userId) {
        return false;
      }
      update(userId, { passwordHash });
      sessions = sessions.filter(session => session.userId !== userId);
      return true;
    },

    async deleteExpired(now) {
      sessions = sessions.filter(session => session.expiresAt > now);
      links = links.filter(link => link.expiresAt > now);
    },
  };
}
