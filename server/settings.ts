import { z } from 'zod';
import { Refusal } from './http/Refusal';

// Part of such a password would be read as the host, which a connection error then quotes.
const hasEncodedPassword = z.refine<string>(
  url => !/\/\/[^/?#]*[/?#][^=]*@/.test(url),
  'must have its password percent-encoded, such as %2F for /',
);

const databaseSettings = z.object({
  DATABASE_URL: z
    .string("must be PostgreSQL's address, such as postgres://lagan:secret@localhost/lagan")
    .regex(/^postgres(ql)?:\/\//)
    .check(hasEncodedPassword),
});

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must list your proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
});

const serverSettings = databaseSettings.extend({
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: "must be a mail server's address, such as smtps://user:secret@mail.example.org",
    })
    .check(hasEncodedPassword),
  MAIL_FROM: z.string('must be a sender, such as "Lagan <lagan@example.org>"').includes('@'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be the address at which users reach this server, such as https://example.org',
    })
    .transform(url => url.replace(/\/+$/, '')),
  MEDIA_DIR: z.string('must be the folder that holds uploads, such as /var/lib/lagan/media'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a number from 1 to 65535').int().min(1).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(z.array(proxy))
    .optional(),
});

type Environment = Record<string, string | undefined>;

function read<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const filledIn = Object.entries(environment).filter(([, value]) => value !== '');
  const settings = schema.safeParse(Object.fromEntries(filledIn));
  if (!settings.success) {
    const faults = settings.error.issues.map(
      ({ path, message }) => `${String(path[0])} ${message}`,
    );
    throw new Refusal('invalid', faults.join('\n'));
  }
  return settings.data;
}

export const readDatabaseSettings = (environment: Environment) =>
  read(databaseSettings, environment);
export const readServerSettings = (environment: Environment) => read(serverSettings, environment);
