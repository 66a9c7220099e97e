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

export function createMemoryAccountStore(): AccountStore {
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

  function spendLink(tokenHash: string, purpose: LinkPurpose, now: Date) {
    const spent = findLive(links, tokenHash, now);
    if (spent?.purpose !== purpose) {
      return undefined;
    }
    links = links.filter(link => link.userId !== spent.userId || link.purpose !== purpose);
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
