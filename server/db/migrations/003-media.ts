import { sql, type Kysely } from 'kysely';

const media = sql`
  create table media (
    id uuid primary key,
    record_id integer references records on delete cascade,
    owner_id uuid,
    case_id uuid,
    evidence_id text,
    uploaded_by uuid references users on delete set null,
    storage_key text not null unique,
    kind text not null check (kind in ('image', 'model', 'document')),
    mime text not null,
    size_bytes integer not null check (size_bytes > 0),
    width integer check (width > 0),
    height integer check (height > 0),
    caption text not null,
    credit text not null,
    position integer not null check (position >= 0),
    arrival bigint generated always as identity,
    -- Each kind of owner has its own column, so that each has a foreign key.
    constraint has_one_owner check (num_nonnulls(record_id, evidence_id) = 1)
  );

  create index media_by_record on media (record_id, position);
  create index media_by_uploader on media (uploaded_by);
  create unique index one_model_per_record on media (record_id) where kind = 'model';
`;

// A trigger notes a removal in the same transaction, even when it cascades from another table.
const removedMedia = sql`
  create table removed_media (
    id uuid primary key,
    owner_id uuid,
    storage_key text unique
  );

  create function note_removed_media() returns trigger language plpgsql as $$
    begin
      insert into removed_media (id, owner_id, storage_key)
        values (old.id, old.owner_id, old.storage_key);
      return null;
    end
  $$;

  create trigger note_removal after delete on media
    for each row execute function note_removed_media();
`;

const strayFiles = sql`
  create table stray_files (
    storage_key text primary key,
    noticed_at timestamptz not null
  );
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const statements of [media, removedMedia, strayFiles]) {
    await statements.execute(database);
  }
}
