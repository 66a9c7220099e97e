import pLimit from 'p-limit';
import type { Unsubscribe } from '../../device/sensors';
import type { CaseBook } from './caseBook';

/** After each sync, fetches the dossier records that this phone has never shown. */
export function keepDossierRecords(
  book: CaseBook,
  copies: { keep(recordIds: string[]): Promise<void> },
): Unsubscribe {
  const inTurn = pLimit(1);
  return book.state.subscribe(({ mark, cases }, before) => {
    if (before.isLoaded && mark !== before.mark) {
      const dossierItems = [...cases.values()].flatMap(contents => contents.allOf('dossier'));
      // What cannot be fetched now is fetched after the next sync.
      inTurn(() => copies.keep(dossierItems.map(item => item.recordId))).catch(() => {});
    }
  });
}
