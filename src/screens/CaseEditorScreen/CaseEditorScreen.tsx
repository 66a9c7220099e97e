import { caseFieldsSchema, type Case } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { useItemForm } from '../../hooks/useItemForm';
import type { ScreenProps } from '../../navigation/routes';

function valuesOf(item?: Case): z.input<typeof caseFieldsSchema> {
  const { title = '', description = '', status = 'active' } = item ?? {};
  return { type: 'case', title, description, status };
}

export function CaseEditorScreen({ route }: ScreenProps<'CaseEditor'>) {
  const { t } = useTranslation();
  const { form, original, saving } = useItemForm(
    { ...route.params, type: 'case' },
    caseFieldsSchema,
    valuesOf,
  );

  return (
    <FormPage title={t(original ? 'research.editCase' : 'research.newCase')} saving={saving}>
      <TextField control={form.control} name="title" label={t('research.caseTitle')} />
      <TextField
        control={form.control}
        name="description"
        kind="paragraphs"
        label={t('research.description')}
        hint={t('research.descriptionHint')}
      />
    </FormPage>
  );
}
