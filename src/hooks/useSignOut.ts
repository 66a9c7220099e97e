import { useTranslation } from 'react-i18next';
import { useAccount } from '../contexts/AccountContext';
import { useConfirm } from '../contexts/ConfirmContext';
import { useSessionKeeper } from '../contexts/SessionContext';

export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const keeper = useSessionKeeper();
  const account = useAccount();
  const confirm = useConfirm();

  return async () => {
    if (await confirm(t('account.signOutQuestion', { returnObjects: true }))) {
      await keeper.signOut(account);
    }
  };
}
