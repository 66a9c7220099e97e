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
    const count = await account.countUnsentWork().catch(() => null);
    const isConfirmed = await confirm({
      title: t('account.signOutTitle'),
      message:
        count === null ? t('account.signOutUnchecked') : t('account.signOutMessage', { count }),
      confirmLabel: t(count === 0 ? 'account.signOutNow' : 'account.signOutAnyway'),
    });
    if (isConfirmed) {
      await keeper.signOut(account);
    }
  };
}
