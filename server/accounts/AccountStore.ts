export interface Account {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  emailVerified: boolean;
  isCurator: boolean;
  createdAt: Date;
}

export type NewAccount = Omit<Account, 'id' | 'emailVerified' | 'isCurator'>;

export interface StoredToken {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
}

export type LinkPurpose = 'verify' | 'reset';

export interface MailLink extends StoredToken {
  purpose: LinkPurpose;
}

interface LiveSession {
  account: Account;
  expiresAt: Date;
}

/** Each method is atomic. Those that take `now` treat an expired token as unknown. */
export interface AccountStore {
  /** Answers undefined when the email is taken. */
  create(account: NewAccount): Promise<Account | undefined>;
  findByEmail(email: string): Promise<Account | undefined>;
  setCurator(userId: string, isCurator: boolean): Promise<void>;
  setDisplayName(userId: string, displayName: string): Promise<void>;
  /**
   * Spends the account's reset links and ends all its sessions but one. Answers false when the
   * password is no longer the one that was checked.
   */
  changePassword(checked: Account, passwordHash: string, keptTokenHash: string): Promise<boolean>;
  /** Deletes all that the account owns. What it added to the Archive stays, without its id. */
  delete(userId: string): Promise<void>;

  /** Answers false when the password is no longer the one that was checked. */
  addSession(session: StoredToken, checkedPasswordHash: string): Promise<boolean>;
  findSession(tokenHash: string, now: Date): Promise<LiveSession | undefined>;
  extendSession(tokenHash: string, expiresAt: Date): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;

  addLink(link: MailLink): Promise<void>;
  hasLink(tokenHash: string, purpose: LinkPurpose, now: Date): Promise<boolean>;
  /** Spends all the account's verification links. Answers false for an unknown token. */
  verifyEmail(tokenHash: string, now: Date): Promise<boolean>;
  /** Spends all its reset links and ends its sessions. Answers false for an unknown token. */
  resetPassword(tokenHash: string, passwordHash: string, now: Date): Promise<boolean>;

  deleteExpired(now: Date): Promise<void>;
}
