import type { Intent } from '@lagan/domain/cases/edits';
import { deleting } from '@lagan/domain/cases/intents';
import type { CaseItem } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../contexts/AccountContext';
import { useConfirm } from '../contexts/ConfirmContext';
import { describeFailure } from '../i18n/describeFailure';

/** Changes that have no form to show a failure in. Each tells whether it was saved. */
export function useCaseActions() {
  const { t } = useTranslation();
  const { caseBook } = useAccount();
  const confirm = useConfirm();

  async function save(...intents: Intent[]): Promise<boolean> {
    try {
      await caseBook.save(...intents);
      return true;
    } catch (error) {
      const wantsRetry = await confirm({
        title: t('research.notSaved'),
        message: describeFailure(t, error),
        confirmLabel: t('common.retry'),
      });
      return wantsRetry && save(...intents);
    }
  }

  async function askAndDelete(item: CaseItem): Promise<boolean> {
    const contents = caseBook.state.getState().cases.get(item.caseId);
    if (!contents) {
      return false;
    }
    // Made before the question, so that work which arrives while it is open counts as unseen.
    const intent = deleting(contents, item);
    const question = t(`research.deleteQuestions.${item.type}`, { returnObjects: true });
    return (await confirm(question)) && save(intent);
  }

  return { save, askAndDelete };
}
