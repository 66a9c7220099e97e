import { hash, verify } from '@node-rs/argon2';

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  matches(password: string, passwordHash: string): Promise<boolean>;
}

// OWASP's advice for argon2id: 19 MiB and two passes.
const recommendedCost = { memoryCost: 19_456, timeCost: 2 };

/** Passwords are normalised, because keyboards spell an accented letter in different ways. */
export function createPasswordHasher(cost = recommendedCost): PasswordHasher {
  return {
    hash: password => hash(password.normalize('NFKC'), cost),
    matches: (password, passwordHash) => verify(passwordHash, password.normalize('NFKC')),
  };
}
