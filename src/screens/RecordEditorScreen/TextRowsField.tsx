import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowsField } from '../../components/form/RowsField';
import { TextField } from '../../components/form/TextField';

type ListName = 'objectives' | 'technology' | 'cargoes' | 'curiosities';

export function TextRowsField({ name }: { name: ListName }) {
  const { t } = useTranslation();
  const { control } = useFormContext<Record<ListName, { text: string }[]>>();
  return (
    <RowsField
      control={control}
      name={name}
      title={t(`records.${name}`)}
      rowName={t(`editor.rows.${name}`)}
      blankRow={{ text: '' }}
      renderRow={index => (
        <TextField
          control={control}
          name={`${name}.${index}.text`}
          kind="sentence"
          label={t('editor.fields.description')}
        />
      )}
    />
  );
}
