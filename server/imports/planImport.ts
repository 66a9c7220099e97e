import { isDeepStrictEqual } from 'node:util';
import { wreckSchema, type WreckContent } from '@lagan/domain/archive/wreck';
import { foldText } from '@lagan/domain/folding';
import { changesPin } from '../archive/pins';
import { Refusal } from '../http/Refusal';
import type { ChangedWreck, ImportStore, KnownWreck, WreckChanges } from './ImportStore';
import { inBatches } from './inBatches';
import { mergeWreck } from './mergeWreck';
import { previewOf } from './previewOf';
import type { ReadRegister, RegisterRow } from './readRegister';
import { nameClashMessage } from './registerNames';

/** What a row does to the wreck that the register already has for it. */
export interface Match {
  id: number;
  row: RegisterRow;
  /** Null if the wreck stays as it is. */
  change: ChangedWreck | null;
  hasOtherTitle: boolean;
  isWithdrawn: boolean;
}

function toMatch(known: KnownWreck, row: RegisterRow, content: WreckContent): Match {
  const { id, content: before, isWithdrawn } = known;
  const change = isDeepStrictEqual(before, content)
    ? null
    : { id, content, changesPin: changesPin(id, before, content) };
  const hasOtherTitle = foldText(before.title) !== foldText(content.title);
  return { id, row, change, hasOtherTitle, isWithdrawn };
}

async function matchRows(imports: ImportStore, { rows, options }: ReadRegister) {
  const added: RegisterRow[] = [];
  const matches: Match[] = [];
  for (const batch of inBatches(rows)) {
    const knownWrecks = await imports.findWrecks(
      options.register,
      batch.map(row => row.rowKey),
    );
    for (const row of batch) {
      const known = knownWrecks.get(row.rowKey);
      if (known) {
        matches.push(toMatch(known, row, mergeWreck(known.content, row, options)));
      } else {
        added.push(row);
      }
    }
  }
  return { added, matches };
}

/** Unrelated files are often both called wrecks.csv, and both number their rows from 1. */
function refuseUnrelatedFile(matches: Match[], register: string) {
  const named = matches.filter(
    ({ row }) => row.reference !== null && row.heldFields.includes('title'),
  );
  if (named.filter(match => match.hasOtherTitle).length > named.length / 2) {
    throw new Refusal('conflict', nameClashMessage(register));
  }
}

/** A year from the file can contradict another year that only the Archive holds. */
function refuseContradictions(matches: Match[]) {
  for (const { row, change } of matches) {
    const issue = change && wreckSchema.safeParse(change.content).error?.issues[0];
    if (issue) {
      throw new Refusal(
        'conflict',
        `Row ${row.row} does not fit what the Archive holds on "${change.content.title}". ${issue.message} Correct the row or the wreck.`,
      );
    }
  }
}

/** Without a reference, an edited row looks like one wreck gone from the file and another added. */
async function refuseDoubling(
  imports: ImportStore,
  { options, rows }: ReadRegister,
  added: RegisterRow[],
) {
  const known = await imports.countWrecks(options.register);
  const isAnyGone = known.total > rows.length - added.length;
  const doubtful = added.find(row => row.reference === null || known.referenced === 0);
  if (isAnyGone && doubtful) {
    throw new Refusal(
      'conflict',
      `Row ${doubtful.row} could double a wreck of "${options.register}", because without references only identical rows are recognised. If these are other wrecks, give the file a register name of its own.`,
    );
  }
}

/** Works out what importing would do, and stores nothing. */
export async function planImport(imports: ImportStore, register: ReadRegister) {
  const { added, matches } = await matchRows(imports, register);
  if (register.options.isNamedByDefault) {
    refuseUnrelatedFile(matches, register.options.register);
  }
  refuseContradictions(matches);
  await refuseDoubling(imports, register, added);

  const changes: WreckChanges = {
    added,
    changed: matches.flatMap(match => match.change ?? []),
    knownIds: matches.map(match => match.id),
  };
  return { changes, preview: previewOf(register, matches) };
}
