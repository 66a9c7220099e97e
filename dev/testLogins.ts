import type { Credentials } from '@lagan/domain/accounts';

export const testLogins = {
  curator: { email: 'curator@lagan.test', password: 'lagan-dev-1' },
  researcher: { email: 'researcher@lagan.test', password: 'lagan-dev-1' },
} satisfies Record<string, Credentials>;

export type TestRole = keyof typeof testLogins;
