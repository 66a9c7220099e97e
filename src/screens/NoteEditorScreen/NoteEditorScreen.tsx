import { noteFieldsSchema, type Note } from '@lagan/domain/cases/items';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { useItemForm } from '../../hooks/useItemForm';
import type { ScreenProps } from '../../navigation/routes';
import { DossierLinkField } from './DossierLinkField';

function valuesOf(note?: Note): z.input<typeof noteFieldsSchema> {
  return { type: 'note', body: note?.body ?? '', dossierItemId: note?.dossierItemId ?? null };
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { t } = useTranslation();
  const { form, original, saving } = useItemForm(
    { ...route.params, type: 'note' },
    noteFieldsSchema,
    valuesOf,
  );
  const link = useController({ control: form.control, name: 'dossierItemId' }).field;

  return (
    <FormPage title={t(original ? 'notes.editNote' : 'notes.newNote')} saving={saving}>
      <TextField control={form.control} name="body" kind="page" label={t('research.items.note')} />
      <DossierLinkField
        caseId={route.params.caseId}
        linkedId={link.value}
        onChange={link.onChange}
      />
    </FormPage>
  );
}
