import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';
import { useCaseBook } from '../../hooks/useCases';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenForm } from '../../hooks/useOpenForm';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../Notice';

function SyncNotice() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const hasFailed = useStore(sync.state, state => state.error !== null);
  const count = useCaseBook(state => state.outbox.length);

  if (!isOnline) {
    return (
      <Notice tone="caution" icon="cloud-off-outline" message={t('research.offline', { count })} />
    );
  }
  return (
    hasFailed && (
      <Notice
        tone="caution"
        icon="sync-alert"
        message={t('research.syncFailed', { count })}
        action={{ label: t('common.retry'), onPress: sync.now }}
      />
    )
  );
}

function AttentionNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useCaseBook(state => state.refused.length);
  const review = {
    label: t('attention.review'),
    onPress: () => navigation.navigate('NeedsAttention'),
  };

  return (
    count > 0 && (
      <Notice
        tone="error"
        icon="alert-circle-outline"
        message={t('attention.notice', { count })}
        action={review}
      />
    )
  );
}

function DraftNotices({ caseId }: { caseId?: string }) {
  const { t } = useTranslation();
  const { edit } = useOpenForm();
  const { drafts } = useStore(useAccount().drafts.state);

  return drafts
    .filter(draft => caseId === undefined || draft.caseId === caseId)
    .map(draft => (
      <Notice
        key={draft.itemId}
        icon="pencil-outline"
        message={t(`research.unsaved.${draft.type}`)}
        action={{
          label: t('research.continue'),
          onPress: () => edit({ ...draft, id: draft.itemId }),
        }}
      />
    ));
}

/** What has not reached the server yet, and why. */
export function CaseNotices({ caseId }: { caseId?: string }) {
  return (
    <>
      <SyncNotice />
      <AttentionNotice />
      <DraftNotices caseId={caseId} />
    </>
  );
}
