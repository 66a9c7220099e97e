import { zoneFieldsSchema } from '@lagan/domain/cases/items';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import type { Action } from '../../hooks/useAction';
import { spacing } from '../../styles/spacing';
import type { ZoneForm } from './useZoneForm';

interface Props {
  form: ZoneForm;
  saving: Action;
  onClose: () => void;
}

export function DetailsSheet({ form, saving, onClose }: Props) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('zones.editor.details')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <TextField control={form.control} name="name" label={t('zones.editor.name')} />
        <ChoiceField
          control={form.control}
          name="kind"
          label={t('zones.editor.kind')}
          choices={zoneFieldsSchema.shape.kind.options}
          labelOf={kind => t(`zones.kinds.${kind}`)}
        />
      </ScrollView>
      <SubmitButton label={t('common.save')} action={saving} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.regular },
});
