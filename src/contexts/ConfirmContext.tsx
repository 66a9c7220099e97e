import { createContext, useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from './DeviceContext';
import { useProvided } from './useProvided';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface Asked extends Question {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<((question: Question) => Promise<boolean>) | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { ConfirmDialog } = useDevice();
  // The question outlives its answer, so that the dialog keeps its words while it fades.
  const [asked, setAsked] = useState<Asked | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const confirm = useCallback((question: Question) => {
    setIsVisible(true);
    return new Promise<boolean>(resolve => setAsked({ ...question, resolve }));
  }, []);

  function answer(isConfirmed: boolean) {
    setIsVisible(false);
    asked?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <ConfirmDialog
          visible={isVisible}
          title={asked.title}
          message={asked.message}
          confirmLabel={asked.confirmLabel}
          cancelLabel={asked.cancelLabel ?? t('common.cancel')}
          onConfirm={() => answer(true)}
          onCancel={() => answer(false)}
        />
      )}
    </ConfirmContext>
  );
}

export const useConfirm = () => useProvided(ConfirmContext);
