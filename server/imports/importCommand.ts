import { readFile } from 'node:fs/promises';
import { formatNumber } from '@lagan/domain/numbers';
import { Command, InvalidArgumentError } from 'commander';
import { createPostgresAccountStore } from '../accounts/postgresAccountStore';
import { withDatabase } from '../admin/withDatabase';
import { systemClock } from '../clock';
import type { Database } from '../db/Database';
import { Refusal } from '../http/Refusal';
import { cellReaders, isImportField } from './cellReaders';
import type { ColumnMapping } from './columns';
import { readRegister, type ImportProblem } from './readRegister';
import type { ImportedWreck } from './readWreck';
import { storeWrecks } from './storeWrecks';

interface ImportOptions {
  map?: ColumnMapping;
  as?: string;
  publish?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

const fieldList = `The fields are ${Object.keys(cellReaders).join(', ')}.`;

function addToMapping(pair: string, mapping: ColumnMapping = new Map()): ColumnMapping {
  const match = /^(\w+)=(.+)$/.exec(pair);
  if (match === null) {
    throw new InvalidArgumentError('Write field=column, such as title=name.');
  }
  const [, field, header] = match;
  if (!isImportField(field)) {
    throw new InvalidArgumentError(fieldList);
  }
  if (mapping.has(field)) {
    throw new InvalidArgumentError(`The field ${field} is mapped twice.`);
  }
  return mapping.set(field, header.trim());
}

function describeProblem({ row, field, cell, message }: ImportProblem): string {
  return `Row ${row}: ${field} ${JSON.stringify(cell)} is left out. ${message}`;
}

function printJsonLines(wrecks: ImportedWreck[]): void {
  // A reader such as `head` closes the pipe early, which is no failure.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') {
      throw error;
    }
  });
  console.log(wrecks.map(wreck => JSON.stringify(wreck)).join('\n'));
}

async function readBytes(file: string): Promise<Buffer> {
  try {
    return await readFile(file);
  } catch (error) {
    throw new Refusal('not_found', `Cannot read ${file}. ${error}`);
  }
}

async function findCuratorId(database: Database, email: string): Promise<string> {
  const account = await createPostgresAccountStore(database).findByEmail(email.toLowerCase());
  if (!account?.isCurator) {
    throw new Refusal('curators_only', `${email} is not a curator. Run grant-curator first.`);
  }
  return account.id;
}

async function storeAs(email: string | undefined, wrecks: ImportedWreck[]): Promise<void> {
  if (email === undefined) {
    throw new Refusal('invalid', 'Name a curator with --as EMAIL, or try the file with --dry-run.');
  }
  await withDatabase(async database => {
    const createdBy = await findCuratorId(database, email);
    await storeWrecks(database, wrecks, { createdBy, updatedAt: systemClock.now() }, count => {
      console.error(`Storing: ${formatNumber(count)} of ${formatNumber(wrecks.length)}`);
    });
  });
}

async function importFile(file: string, options: ImportOptions): Promise<void> {
  const status = options.publish ? 'published' : 'draft';
  const { wrecks, problems } = readRegister(await readBytes(file), {
    status,
    mapping: options.map,
  });
  problems.forEach(problem => console.error(describeProblem(problem)));

  if (!options.dryRun) {
    await storeAs(options.as, wrecks);
  }

  const outcome = options.dryRun ? 'Dry run, so nothing was stored.' : `Imported as ${status}.`;
  const summary = `${outcome} Wrecks: ${formatNumber(wrecks.length)}. Cells left out: ${formatNumber(problems.length)}.`;
  if (options.json) {
    printJsonLines(wrecks);
    console.error(summary);
  } else {
    console.log(summary);
  }
}

export const importCommand = new Command('import')
  .description('add the wrecks in a CSV file to the Archive')
  .argument('<file>', 'a comma-separated UTF-8 file with a row of headers')
  .option('--map <field=column...>', 'read only these columns, into these fields', addToMapping)
  .option('--as <email>', 'the curator who adds the wrecks')
  .option('--publish', 'publish the wrecks instead of storing drafts')
  .option('--dry-run', 'read the file and store nothing; needs no database')
  .option('--json', 'print each wreck as a line of JSON')
  .addHelpText('after', `\nWithout --map, columns named after a field are read.\n${fieldList}`)
  .action(importFile);
