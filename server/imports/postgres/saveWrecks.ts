import { sql } from 'kysely';
import { pinOf } from '../../archive/pins';
import { renewPinPages } from '../../archive/postgres/pinPages';
import type { Database } from '../../db/Database';
import type {
  ChangedWreck,
  NewWreck,
  OnProgress,
  StoredImport,
  WreckChanges,
} from '../ImportStore';
import { inBatches } from '../inBatches';
import { foldRegisterName } from '../registerNames';
import { recordColumns, wreckColumns } from './wreckColumns';

// One JSON parameter costs far less to build and to parse than a parameter for each value.
function givenTable(wrecks: object[]) {
  return sql`
    given (id, reference, row_key, ${namesOf(recordColumns)}, ${namesOf(wreckColumns)}) as (
      select * from json_to_recordset(${JSON.stringify(wrecks)}) as (
        id integer, reference text, "rowKey" text,
        title text, "countryCode" text, "yearFrom" integer, "yearTo" integer, summary text,
        status text,
        lat float8, lon float8, "positionAccuracy" text, "isProtected" boolean, "vesselType" text,
        "builtYear" integer, "lostYear" integer, cause text, "lengthM" float8, tonnage float8,
        "depthM" float8, history text, sources jsonb
      )
    )
  `;
}

function namesOf(columns: readonly string[]) {
  return sql.join(columns.map(column => sql.ref(column)));
}

function givenValuesOf(columns: readonly string[]) {
  return namesOf(columns.map(column => `given.${column}`));
}

// RETURNING promises no order, so a batch takes its ids first to pair its rows in both tables.
async function takeIds(transaction: Database, count: number): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    select nextval('records_id_seq')::integer as id from generate_series(1, ${count})
  `.execute(transaction);
  return rows.map(row => row.id);
}

async function insertBatch(transaction: Database, job: StoredImport, batch: NewWreck[]) {
  const ids = await takeIds(transaction, batch.length);
  const wrecks = batch.map(({ reference, rowKey, content }, index) => ({
    id: ids[index],
    reference,
    rowKey,
    ...content,
  }));
  await sql`
    with ${givenTable(wrecks)}, new_records as (
      insert into records (id, type, created_by, updated_at, awaits_publishing, ${namesOf(recordColumns)})
      select id, 'wreck', ${job.createdBy}, ${job.touchedAt}, status = 'draft', ${givenValuesOf(recordColumns)}
      from given
    )
    insert into wrecks (record_id, register, reference, row_key, ${namesOf(wreckColumns)})
    select id, ${foldRegisterName(job.options.register)}, reference, row_key, ${givenValuesOf(wreckColumns)}
    from given
  `.execute(transaction);
  return { ids, pinIds: ids.filter((id, index) => pinOf(id, batch[index].content) !== null) };
}

async function updateBatch(transaction: Database, job: StoredImport, batch: ChangedWreck[]) {
  const wrecks = batch.map(({ id, content }) => ({ id, ...content }));
  await sql`
    with ${givenTable(wrecks)}, changed_records as (
      update records
      set (${namesOf(recordColumns)}) = (${givenValuesOf(recordColumns)}),
        version = version + 1, updated_at = ${job.touchedAt}
      from given where records.id = given.id
    )
    update wrecks set (${namesOf(wreckColumns)}) = (${givenValuesOf(wreckColumns)})
    from given where record_id = given.id
  `.execute(transaction);
}

export async function saveWrecks(
  transaction: Database,
  job: StoredImport,
  { added, changed, knownIds }: WreckChanges,
  onProgress: OnProgress,
): Promise<void> {
  const recordIds = [...knownIds];
  const pinIds = changed.filter(wreck => wreck.changesPin).map(wreck => wreck.id);
  let savedCount = 0;
  function noteSaved(count: number) {
    savedCount += count;
    onProgress(savedCount / (added.length + changed.length));
  }

  for (const batch of inBatches(changed)) {
    await updateBatch(transaction, job, batch);
    noteSaved(batch.length);
  }
  for (const batch of inBatches(added)) {
    const inserted = await insertBatch(transaction, job, batch);
    recordIds.push(...inserted.ids);
    pinIds.push(...inserted.pinIds);
    noteSaved(batch.length);
  }
  await transaction.insertInto('importWrecks').values({ importId: job.id, recordIds }).execute();
  // Without fresh statistics, the first searches would be planned for the Archive as it was.
  await sql`analyze records, wrecks`.execute(transaction);
  await renewPinPages(transaction, pinIds);
}
