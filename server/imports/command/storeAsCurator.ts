import type { ImportPreview } from '@lagan/domain/imports';
import { createPostgresAccountStore } from '../../accounts/postgresAccountStore';
import { withDatabase } from '../../admin/withDatabase';
import { systemClock } from '../../clock';
import type { Database } from '../../db/Database';
import { Refusal } from '../../http/Refusal';
import type { StoredImport } from '../ImportStore';
import { newImport } from '../newImport';
import { createPostgresImportStore } from '../postgresImportStore';
import type { ReadRegister } from '../readRegister';
import { storeRegister } from '../storeRegister';

async function findCuratorId(database: Database, email: string): Promise<string> {
  const account = await createPostgresAccountStore(database).findByEmail(email.toLowerCase());
  if (!account?.isCurator) {
    throw new Refusal('curators_only', `${email} is not a curator. Run grant-curator first.`);
  }
  return account.id;
}

/** Leaves the same import behind as the app does, so that it can be published from there. */
export function storeAsCurator(
  email: string,
  { fileName, options, columns }: Pick<StoredImport, 'fileName' | 'options' | 'columns'>,
  register: ReadRegister,
): Promise<ImportPreview> {
  const { status, mapping } = register.options;
  return withDatabase(async database => {
    const createdBy = await findCuratorId(database, email);
    const job = newImport({ fileName, options, createdBy, createdAt: systemClock.now() });

    return createPostgresImportStore(database).transaction(async transaction => {
      await transaction.create(job);
      const preview = await storeRegister(transaction, job, register, fraction =>
        console.error(`Storing: ${Math.round(fraction * 100)}%`),
      );
      if (status === 'published') {
        await transaction.setWreckStatus(job, status);
      }
      await transaction.update(job, { stage: status, progress: 1, columns, mapping, preview });
      return preview;
    });
  });
}
