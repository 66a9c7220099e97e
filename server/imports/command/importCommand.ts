import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { formatNumber } from '@lagan/domain/numbers';
import { Command, Option } from 'commander';
import { Refusal } from '../../http/Refusal';
import { matchColumns } from '../reading/matchColumns';
import { readTable } from '../reading/readTable';
import { readRegister, type ReadRegister } from '../readRegister';
import { refuseIfTooLarge } from '../uploads';
import {
  addToMapping,
  fieldList,
  toCountryCode,
  toOptions,
  unitsByName,
  type ImportFlags,
} from './flags';
import { printColumns, printJsonLines, printProblems, printWarnings } from './output';
import { storeAsCurator } from './storeAsCurator';

async function readBytes(file: string): Promise<Buffer> {
  function refuseAsUnreadable(error: unknown): never {
    throw new Refusal('not_found', `Cannot read ${file}. ${error}`);
  }
  const { size } = await stat(file).catch(refuseAsUnreadable);
  refuseIfTooLarge(size);
  return readFile(file).catch(refuseAsUnreadable);
}

async function readRegisterFile(file: string, flags: ImportFlags) {
  const fileName = basename(file);
  const table = await readTable(await readBytes(file));
  const options = toOptions(flags, fileName, table);
  const mapping = options.mapping ?? matchColumns(table);
  printColumns(table, mapping);

  const register = readRegister(table, {
    ...options,
    mapping,
    status: flags.publish ? 'published' : 'draft',
    isNamedByDefault: flags.register === undefined,
  });
  printProblems(register.problems);
  return { origin: { fileName, options, columns: table.columns }, register };
}

function printOutcome(outcome: string, { rows, problems }: ReadRegister, flags: ImportFlags) {
  const summary = `${outcome} Wrecks: ${formatNumber(rows.length)}. Cells left out: ${formatNumber(problems.length)}.`;
  if (flags.json) {
    printJsonLines(rows);
    console.error(summary);
  } else {
    console.log(summary);
  }
}

async function tryFile(file: string, flags: ImportFlags) {
  const { register } = await readRegisterFile(file, flags);
  printWarnings(register.warnings);
  printOutcome('Dry run, so nothing was stored.', register, flags);
}

async function importFile(file: string, flags: ImportFlags) {
  if (flags.as === undefined) {
    throw new Refusal('invalid', 'Name a curator with --as EMAIL, or try the file with --dry-run.');
  }
  const { origin, register } = await readRegisterFile(file, flags);
  const { counts, warnings } = await storeAsCurator(flags.as, origin, register);
  printWarnings(warnings);
  const known = `Already in the register: ${formatNumber(counts.updated)}.`;
  printOutcome(`Imported as ${register.options.status}. ${known}`, register, flags);
}

export const importCommand = new Command('import')
  .description("add a register's wrecks to the Archive, or update them")
  .argument('<file>', 'a CSV, TSV, XLSX or GeoJSON file')
  .option('--map <field=column...>', 'read only these columns, into these fields', addToMapping)
  .option('--country <name or code>', 'the country, where the file does not say', toCountryCode)
  .addOption(
    new Option('--units <units>', 'of depths and lengths, where the file does not say').choices(
      Object.keys(unitsByName),
    ),
  )
  .option('--register <name>', "credited on each wreck; by default the file's name")
  .option('--register-url <link>', "the register's web page")
  .option('--protected', 'mark every wreck as a protected site')
  .option('--as <email>', 'the curator who adds the wrecks')
  .option('--publish', 'publish the wrecks instead of storing drafts')
  .option('--dry-run', 'read the file and store nothing; needs no database')
  .option('--json', 'print each wreck as a line of JSON')
  .addHelpText('after', `\nWithout --map, columns are matched by their headers.\n${fieldList}`)
  .action((file: string, flags: ImportFlags) =>
    flags.dryRun ? tryFile(file, flags) : importFile(file, flags),
  );
