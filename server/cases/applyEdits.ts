import type { Edit } from '@lagan/domain/cases/edits';
import type { EditAnswers, EditBatch } from '@lagan/domain/cases/sync';
import type { Backend } from '../Backend';
import { tidyAfterRemoval } from '../media/sweep';
import type { Answer, CaseReader } from './CaseStore';
import { correctTime } from './correctTime';
import { EditedCases } from './EditedCases';
import { selectionFor } from './outlines';
import { nextRevision, requireKnownRevision } from './revisions';

type SentEdit = EditBatch['edits'][number];

/** Of an edit that does not match its schema, only the id arrives here. */
function isReadable(edit: SentEdit): edit is Edit {
  return 'action' in edit;
}

function onServerClock({ edits, sentAt }: EditBatch, now: Date): SentEdit[] {
  return edits.map(edit =>
    isReadable(edit) ? { ...edit, madeAt: correctTime(edit.madeAt, sentAt, now) } : edit,
  );
}

function applyEdit(cases: EditedCases, edit: SentEdit): Answer {
  if (!isReadable(edit)) {
    return { editId: edit.id, refusal: 'The server could not read this change.' };
  }
  const decision = cases.apply(edit);
  return { editId: edit.id, refusal: decision.ok ? null : decision.reason };
}

async function applyEachOnce(reader: CaseReader, edits: SentEdit[]) {
  const remembered = await reader.listAnswers(edits.map(edit => edit.id));
  const answersById = new Map(remembered.map(answer => [answer.editId, answer]));
  const newEdits = edits.filter(isReadable).filter(edit => !answersById.has(edit.id));
  const entries = await reader.listEntries(selectionFor(newEdits));
  const cases = new EditedCases(entries, await reader.countCases());

  const answers: Answer[] = [];
  const newAnswers: Answer[] = [];
  for (const edit of edits) {
    let answer = answersById.get(edit.id);
    if (!answer) {
      answer = applyEdit(cases, edit);
      answersById.set(edit.id, answer);
      newAnswers.push(answer);
    }
    answers.push(answer);
  }
  return { answers, newAnswers, changed: cases.changedEntries() };
}

export async function applyEdits(
  backend: Backend,
  ownerId: string,
  batch: EditBatch,
): Promise<EditAnswers> {
  // The clock is read first, so that a wait for the account's lock makes no edit look newer.
  const edits = onServerClock(batch, backend.clock.now());

  const result = await backend.cases.write(ownerId, async writer => {
    await requireKnownRevision(writer, batch.after);
    const { answers, newAnswers, changed } = await applyEachOnce(writer, edits);
    const revision = await nextRevision(writer);
    await writer.addRevision(revision, changed, newAnswers);
    return { answers, cursor: revision.token };
  });

  if (edits.filter(isReadable).some(edit => edit.action === 'delete')) {
    await tidyAfterRemoval(backend);
  }
  return result;
}
