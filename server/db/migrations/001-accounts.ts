import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      password_hash text not null,
      display_name text not null,
      email_verified boolean not null default false,
      is_curator boolean not null default false,
      created_at timestamptz not null,
      constraint curators_are_verified check (email_verified or not is_curator)
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    create table mail_links (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      purpose text not null check (purpose in ('verify', 'reset')),
      expires_at timestamptz not null
    );
    create index on mail_links (user_id);

    create table counters (
      key text primary key,
      user_id uuid references users on delete cascade,
      count integer not null check (count >= 0),
      expires_at timestamptz not null
    );
    create index on counters (user_id);
  `.execute(database);
}
