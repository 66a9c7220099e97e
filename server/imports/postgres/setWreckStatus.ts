import type { RecordStatus } from '@lagan/domain/archive/commonFields';
import { sql } from 'kysely';
import { renewPinPages } from '../../archive/postgres/pinPages';
import type { Database } from '../../db/Database';
import type { StoredImport } from '../ImportStore';

export async function setWreckStatus(
  transaction: Database,
  job: StoredImport,
  status: RecordStatus,
): Promise<void> {
  const isDue = status === 'published' ? sql`awaits_publishing` : sql`status = 'published'`;
  const { rows: pinned } = await sql<{ id: number }>`
    with changed as (
      update records
      set status = ${status}, awaits_publishing = ${status === 'draft'},
        version = version + 1, updated_at = ${job.touchedAt}
      where ${isDue}
        and id in (select unnest(record_ids) from import_wrecks where import_id = ${job.id})
      returning id
    )
    select id from changed join wrecks on record_id = id where lat is not null
  `.execute(transaction);
  await renewPinPages(
    transaction,
    pinned.map(wreck => wreck.id),
  );
}
