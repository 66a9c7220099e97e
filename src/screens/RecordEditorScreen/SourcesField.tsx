import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { RowsField } from '../../components/form/RowsField';
import { TextField } from '../../components/form/TextField';
import type { typedSources } from './rowValues';

export function SourcesField() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ sources: z.input<typeof typedSources> }>();
  return (
    <RowsField
      control={control}
      name="sources"
      title={t('records.sources')}
      rowName={t('editor.rows.sources')}
      blankRow={{ label: '', url: '' }}
      renderRow={index => (
        <>
          <TextField
            control={control}
            name={`sources.${index}.label`}
            kind="sentence"
            label={t('editor.fields.citation')}
          />
          <TextField
            control={control}
            name={`sources.${index}.url`}
            kind="link"
            label={t('editor.fields.link')}
          />
        </>
      )}
    />
  );
}
