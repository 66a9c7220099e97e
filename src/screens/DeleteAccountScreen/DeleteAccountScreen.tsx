import { zodResolver } from '@hookform/resolvers/zod';
import { accountDeletionSchema } from '@lagan/domain/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PasswordField } from '../../components/form/credentialFields';
import { HeaderBand } from '../../components/HeaderBand';
import { Notice } from '../../components/Notice';
import { Page, PageBody, PageFooter } from '../../components/Page';
import { Text } from '../../components/Text';
import { useSignedIn } from '../../contexts/AccountContext';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useSessionKeeper } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { useSubmit } from '../../hooks/useSubmit';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const keeper = useSessionKeeper();
  const { account, user } = useSignedIn();
  const confirm = useConfirm();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { password: '' },
  });
  const deleting = useSubmit(form, async ({ password }) => {
    if (await confirm(t('profile.deletion.question', { returnObjects: true }))) {
      await keeper.deleteAccount(account, password);
      toast(t('profile.deletion.done'));
    }
  });

  return (
    <Page>
      <HeaderBand title={t('profile.deletion.title')} subtitle={user.email} />
      <PageBody>
        <Notice tone="caution" icon="alert-outline" message={t('profile.deletion.warning')} />
        {user.isCurator && <Text color="textSecondary">{t('profile.deletion.recordsStay')}</Text>}
        <PasswordField control={form.control} name="password" />
      </PageBody>
      <PageFooter>
        <SubmitButton
          variant="destructive"
          label={t('profile.deletion.submit')}
          action={deleting}
        />
      </PageFooter>
    </Page>
  );
}
