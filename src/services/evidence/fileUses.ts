import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import type { Edit } from '@lagan/domain/cases/edits';
import type { Evidence } from '@lagan/domain/cases/items';
import type { CaseBookState } from '../cases/caseBook';
import type { CaseMap } from '../cases/caseMaps';
import type { Upload } from '../media/uploadQueue';

// A case that changes becomes a new object, so an index cannot go stale.
const indexes = new WeakMap<CaseContents, Map<string, Evidence>>();

function evidenceByFileIn(contents: CaseContents): Map<string, Evidence> {
  let index = indexes.get(contents);
  if (!index) {
    index = new Map(contents.allOf('evidence').map(item => [item.mediaFileId, item]));
    indexes.set(contents, index);
  }
  return index;
}

export function findEvidenceOf(cases: CaseMap, fileId: string): Evidence | undefined {
  for (const contents of cases.values()) {
    const evidence = evidenceByFileIn(contents).get(fileId);
    if (evidence) {
      return evidence;
    }
  }
  return undefined;
}

export function fileIdsAddedBy(entries: { edit: Edit }[]): string[] {
  return entries.flatMap(({ edit }) =>
    edit.action === 'add' && edit.item.type === 'evidence' ? edit.item.mediaFileId : [],
  );
}

export const isForEvidence = (upload: Upload) => !('recordId' in upload.fields);

/**
 * Evidence is addressed only as it is sent, because "Save again" may give it another case.
 * Its file waits while the server has no row for it, and while that row's deletion is pending.
 * One that its row shows to have arrived is not sent again.
 */
export function fieldsToSend({ confirmed, cases }: CaseBookState, upload: Upload) {
  if (!isForEvidence(upload)) {
    return upload.fields;
  }
  const evidence = findEvidenceOf(confirmed, upload.file.id);
  return evidence?.file === null && cases.get(evidence.caseId)?.find(evidence.id)
    ? { caseId: evidence.caseId, evidenceId: evidence.id }
    : null;
}
