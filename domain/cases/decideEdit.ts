import { decideMove } from './board';
import type { CaseContents } from './CaseContents';
import { decideAdd } from './decideAdd';
import { decideDelete } from './decideDelete';
import { decideDismissal, decideUpdate } from './decideUpdate';
import type { Decision } from './decision';
import type { Edit } from './edits';
import { laterEditWins } from './lastWrite';

/** What an edit does to its case, or why it is refused. Phone and server both ask here. */
export function decideEdit(contents: CaseContents, edit: Edit, wins = laterEditWins): Decision {
  switch (edit.action) {
    case 'add':
      return decideAdd(contents, edit);
    case 'update':
      return decideUpdate(contents, edit, wins);
    case 'delete':
      return decideDelete(contents, edit);
    case 'move':
      return decideMove(contents, edit, wins);
    case 'dismissVersion':
      return decideDismissal(contents, edit);
  }
}
