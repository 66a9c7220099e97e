import type { RegisterImport } from '@lagan/domain/imports';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useImport } from '../../hooks/useImport';
import type { ImportStep } from '../../services/imports/registerImports';

export function useImportSteps({ id, stage }: RegisterImport) {
  const { t } = useTranslation();
  const close = useCloseScreen();
  const { imports, archive } = useAccount();
  const confirm = useConfirm();
  const { show } = useImport(id);

  // The lists and country filters in the other tabs are out of date once a step has changed wrecks.
  useEffect(() => {
    if (stage === 'draft' || stage === 'published') {
      archive.refresh();
    }
  }, [archive, stage]);

  return useAction(async (step: ImportStep | 'discard') => {
    if (step === 'discard') {
      await imports.discard(id);
      close();
    } else if (
      step !== 'publish' ||
      (await confirm(t('imports.publishQuestion', { returnObjects: true })))
    ) {
      show(await imports.take(id, step));
    }
  });
}
