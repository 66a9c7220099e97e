import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAccount } from '../../contexts/AccountContext';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAction } from '../../hooks/useAction';
import { useCaseBook } from '../../hooks/useCases';
import { translateRule } from '../../i18n/describeFailure';
import type { RefusedEdit } from '../../services/cases/caseStorage';
import { saveAgain } from '../../services/cases/saveAgain';
import { hasCase, secondTry } from '../../services/cases/secondTry';
import { useEditWords } from './useEditWords';

export function RefusedCard({ refused }: { refused: RefusedEdit }) {
  const { t } = useTranslation();
  const { caseBook } = useAccount();
  const confirm = useConfirm();
  const { edit, reason } = refused;
  const { heading, caseTitle, content } = useEditWords(edit);
  const newTitle = t('attention.newTitle');
  const canSave = useCaseBook(state => secondTry(state.cases, refused, newTitle).length > 0);
  const hasLostItsCase = useCaseBook(
    state =>
      !hasCase(state.cases, edit.caseId) &&
      !state.refused.some(each => each.edit.action === 'add' && each.edit.item.id === edit.caseId),
  );

  const saving = useAction(() => saveAgain(caseBook, [refused], newTitle));
  const discarding = useAction(async () => {
    if (await confirm(t('attention.discardQuestion', { returnObjects: true }))) {
      await caseBook.discardRefused([edit.id]);
    }
  });

  return (
    <Card>
      <Text variant="headingSmall">{heading}</Text>
      {caseTitle !== undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {caseTitle}
        </Text>
      )}
      <Notice tone="caution" message={translateRule(t, reason)} />
      {content !== '' && <Text selectable>{content}</Text>}
      {canSave && hasLostItsCase && (
        <Text variant="bodySmall" color="textSecondary">
          {t('attention.goesToNewCase', { title: newTitle })}
        </Text>
      )}
      <FailureNotice error={saving.error ?? discarding.error} />
      <ButtonRow>
        <Button variant="outlined" label={t('attention.discard')} onPress={discarding.run} />
        {canSave && (
          <Button label={t('attention.saveAgain')} isBusy={saving.isRunning} onPress={saving.run} />
        )}
      </ButtonRow>
    </Card>
  );
}
