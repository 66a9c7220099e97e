import type { Case } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/form/SubmitButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useAccount } from '../../contexts/AccountContext';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAction } from '../../hooks/useAction';
import { useTransfer } from '../../hooks/useTransfer';
import { TaskCard } from './TaskCard';

export function ExportCard({ item }: { item: Case }) {
  const { t } = useTranslation();
  const { caseExports, sync } = useAccount();
  const confirm = useConfirm();
  const { progress, follow } = useTransfer();

  const acceptsLeavingOut = (count: number) =>
    confirm({
      title: t('caseToGo.export.incompleteTitle'),
      message: t('caseToGo.export.incomplete', { count }),
      confirmLabel: t('caseToGo.export.anyway'),
    });

  const exporting = useAction(async () => {
    await sync.now();
    const leftOut = caseExports.countLeftOut(item.id);
    if (leftOut === 0 || (await acceptsLeavingOut(leftOut))) {
      await follow(controls => caseExports.share(item, controls));
    }
  });

  return (
    <TaskCard
      icon="export-variant"
      title={t('caseToGo.export.title')}
      explanation={t('caseToGo.export.explanation')}
    >
      {progress !== null && (
        <ProgressBar label={t('caseToGo.export.preparing')} fraction={progress} />
      )}
      <SubmitButton label={t('caseToGo.export.title')} action={exporting} />
    </TaskCard>
  );
}
