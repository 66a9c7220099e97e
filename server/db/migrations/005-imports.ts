import { sql, type Kysely } from 'kysely';

// A file's own text is kept as json, because jsonb refuses some characters that a cell can hold.
const imports = sql`
  create table imports (
    id uuid primary key,
    version integer not null,
    file_name text not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    touched_at timestamptz not null,
    options json not null,
    stage text not null check (stage in (
      'reading', 'previewed', 'importing', 'draft', 'publishing', 'published', 'unpublishing'
    )),
    progress double precision not null,
    failure text,
    columns json not null,
    mapping json not null,
    preview json
  );

  create index imports_by_age on imports (created_at, id);
  create index imports_by_stage on imports (stage);

  create table import_problems (
    import_id uuid not null references imports on delete cascade,
    page integer not null,
    problems json not null,
    primary key (import_id, page)
  );

  create table import_wrecks (
    import_id uuid primary key references imports,
    record_ids integer[] not null
  );
`;

const registers = sql`
  alter table wrecks add column register text, add column row_key text collate "C";

  create unique index wrecks_by_register_row on wrecks (row_key, register);
`;

// Publishing clears the mark, whoever does it, and only an import sets it. So an imported draft
// without the mark is one that a curator withdrew by hand.
const publishing = sql`
  alter table records add column awaits_publishing boolean not null default false;

  create function stop_awaiting_publishing() returns trigger language plpgsql as $$
    begin
      new.awaits_publishing := false;
      return new;
    end
  $$;

  create trigger stop_awaiting_publishing before update of status on records
    for each row when (new.status = 'published' and new.awaits_publishing)
    execute function stop_awaiting_publishing();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const statements of [imports, registers, publishing]) {
    await statements.execute(database);
  }
}
