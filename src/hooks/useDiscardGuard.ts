import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../contexts/ConfirmContext';
import { useCloseScreen } from './useCloseScreen';

/** Asks before a form with changes is left. Returns the way to leave once it is saved. */
export function useDiscardGuard(hasChanges: boolean, onLeave?: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const close = useCloseScreen();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirm(t('common.discard', { returnObjects: true })))) {
      onLeave?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
    close();
  };
}
