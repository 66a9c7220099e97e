import type { Unsubscribe } from '../../device/sensors';
import { withoutOverlap } from '../withoutOverlap';
import type { CaseBook } from './caseBook';

/** After each sync, fetches the dossier records that this phone has never shown. */
export function keepDossierRecords(
  book: CaseBook,
  copies: { keep(recordIds: string[]): Promise<void> },
): Unsubscribe {
  const fetchMissing = withoutOverlap(() => {
    const cases = [...book.state.getState().cases.values()];
    const dossierItems = cases.flatMap(contents => contents.allOf('dossier'));
    return copies.keep(dossierItems.map(item => item.recordId));
  });

  return book.state.subscribe(({ mark }, before) => {
    if (before.isLoaded && mark !== before.mark) {
      // What cannot be fetched now is fetched after the next sync.
      fetchMissing().catch(() => {});
    }
  });
}
