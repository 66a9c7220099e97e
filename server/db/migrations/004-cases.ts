import { sql, type Kysely } from 'kysely';

const revisions = sql`
  create table case_revisions (
    owner_id uuid references users on delete cascade,
    number integer check (number > 0),
    token uuid not null unique,
    primary key (owner_id, number)
  );
`;

// Phones choose the ids, so each key starts with the owner, and two accounts' ids never meet.
const items = sql`
  create table cases (
    owner_id uuid references users on delete cascade,
    id uuid,
    primary key (owner_id, id)
  );

  create table case_items (
    owner_id uuid,
    case_id uuid,
    id text,
    type text not null,
    revision integer not null,
    item jsonb not null,
    outline jsonb not null,
    primary key (owner_id, case_id, id),
    constraint has_case foreign key (owner_id, case_id) references cases on delete cascade,
    foreign key (owner_id, revision) references case_revisions on delete cascade,
    constraint matches_its_row
      check (item @> jsonb_build_object('caseId', case_id, 'id', id, 'type', type)),
    constraint only_case_has_case_id check ((type = 'case') = (id = case_id::text)),
    -- Saving an item that was read as an outline would lose its text or shape.
    constraint note_has_text check (type <> 'note' or item ->> 'body' <> ''),
    constraint zone_has_shape check (type <> 'zone' or item -> 'polygon' <> '[]')
  );

  create index case_items_by_revision on case_items (owner_id, revision);
`;

// A marker outlives its case, so it has no foreign key to one.
const deletedItems = sql`
  create table deleted_case_items (
    owner_id uuid,
    case_id uuid,
    id text,
    revision integer not null,
    primary key (owner_id, case_id, id),
    foreign key (owner_id, revision) references case_revisions on delete cascade
  );

  create index deleted_case_items_by_revision on deleted_case_items (owner_id, revision);

  create view case_entries as
    select owner_id, case_id, id, revision, item, outline from case_items
    union all
    select owner_id, case_id, id, revision, null::jsonb, null::jsonb from deleted_case_items;
`;

const answers = sql`
  create table case_edit_answers (
    owner_id uuid references users on delete cascade,
    edit_id uuid,
    refusal text,
    primary key (owner_id, edit_id)
  );
`;

const evidenceFiles = sql`
  alter table media
    add constraint one_file_per_evidence unique (owner_id, case_id, evidence_id),
    add constraint has_evidence foreign key (owner_id, case_id, evidence_id)
      references case_items match full on delete cascade;
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const statements of [revisions, items, deletedItems, answers, evidenceFiles]) {
    await statements.execute(database);
  }
}
