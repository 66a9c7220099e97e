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
import { saveAgain, secondTry } from '../../services/cases/saveAgain';
import { useEditWords } from './useEditWords';

export function RefusedCard({ refused }: { refused: RefusedEdit }) {
  const { t } = useTranslation();
  const { caseBook } = useAccount();
  const confirm = useConfirm();
  const { edit, reason } = refused;
  const { heading, caseTitle, content } = useEditWords(edit);
  const canSave = useCaseBook(state => secondTry(state.cases, edit) !== null);

  const saving = useAction(() => saveAgain(caseBook, [refused]));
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
