import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CountryField } from '../../components/form/CountryField';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';
import type { CommonValues } from './commonValues';

export function CommonFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<CommonValues>();
  return (
    <>
      <TextField control={control} name="title" label={t('editor.fields.title')} />
      <CountryField control={control} name="countryCode" hint={t('editor.fields.countryHint')} />
      <TextField
        control={control}
        name="summary"
        kind="paragraphs"
        label={t('editor.fields.summary')}
      />
    </>
  );
}

export function PeriodFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<CommonValues>();
  return (
    <FieldRow>
      <TextField
        control={control}
        name="yearFrom"
        kind="signedNumber"
        label={t('editor.fields.yearFrom')}
        hint={t('editor.fields.yearHint')}
      />
      <TextField
        control={control}
        name="yearTo"
        kind="signedNumber"
        label={t('editor.fields.yearTo')}
      />
    </FieldRow>
  );
}
