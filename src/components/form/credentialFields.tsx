import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type FieldBinding } from './TextField';

type Props<Typed extends FieldValues, Valid> = FieldBinding<Typed, Valid> & {
  onSubmit?: () => void;
};

export function EmailField<Typed extends FieldValues, Valid>(props: Props<Typed, Valid>) {
  const { t } = useTranslation();
  return <TextField {...props} kind="email" icon="email-outline" label={t('account.email')} />;
}

export function PasswordField<Typed extends FieldValues, Valid>(
  props: Props<Typed, Valid> & { label?: string; isNew?: boolean },
) {
  const { t } = useTranslation();
  const { label = t('account.password'), isNew, ...field } = props;
  return (
    <TextField
      {...field}
      kind={isNew ? 'newPassword' : 'password'}
      icon="lock-outline"
      label={label}
      hint={isNew ? t('account.passwordRule') : undefined}
    />
  );
}
