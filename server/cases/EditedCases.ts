import { CaseContents } from '@lagan/domain/cases/CaseContents';
import { decideEdit } from '@lagan/domain/cases/decideEdit';
import { refused, type Decision } from '@lagan/domain/cases/decision';
import type { Edit } from '@lagan/domain/cases/edits';
import { limits } from '@lagan/domain/limits';
import { formatNumber } from '@lagan/domain/numbers';
import type { Entry } from './CaseStore';

/** The cases that a batch edits, held in memory so that its changes can be written at once. */
export class EditedCases {
  private contentsByCase = new Map<string, CaseContents>();
  private changed = new Map<string, Entry>();
  private casesInAccount: number;

  constructor(entries: Entry[], casesInAccount: number) {
    this.casesInAccount = casesInAccount;
    for (const { caseId, id, item } of entries) {
      this.contentsOf(caseId).apply({ saved: item ? [item] : [], deletedIds: item ? [] : [id] });
    }
  }

  apply(edit: Edit): Decision {
    const { caseId } = edit;
    const contents = this.contentsOf(caseId);
    const decision = decideEdit(contents, edit);
    if (!decision.ok) {
      return decision;
    }

    const casesBefore = contents.countOf('case');
    const addsCase = casesBefore === 0 && decision.saved.some(item => item.type === 'case');
    if (addsCase && this.casesInAccount >= limits.casesInAccount) {
      return refused(`An account holds at most ${formatNumber(limits.casesInAccount)} cases.`);
    }

    contents.apply(decision);
    this.casesInAccount += contents.countOf('case') - casesBefore;
    decision.deletedIds.forEach(id => this.noteChange({ caseId, id, item: null }));
    decision.saved.forEach(item => this.noteChange({ caseId, id: item.id, item }));
    return decision;
  }

  changedEntries(): Entry[] {
    return [...this.changed.values()];
  }

  private noteChange(entry: Entry) {
    this.changed.set(`${entry.caseId}/${entry.id}`, entry);
  }

  private contentsOf(caseId: string): CaseContents {
    const contents = this.contentsByCase.get(caseId) ?? new CaseContents();
    this.contentsByCase.set(caseId, contents);
    return contents;
  }
}
