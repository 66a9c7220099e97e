import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormPage } from '../../components/form/FormPage';
import { PositionFields } from '../../components/form/PositionFields';
import { TextField } from '../../components/form/TextField';
import { EvidenceThumbnail } from '../../components/media/EvidenceThumbnail';
import { Section } from '../../components/Section';
import { useEvidence } from '../../hooks/useEvidence';
import { useItemForm } from '../../hooks/useItemForm';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/spacing';
import { evidenceFormSchema, valuesOf } from './evidenceForm';

export function EvidenceEditorScreen({ route }: ScreenProps<'EvidenceEditor'>) {
  const { t } = useTranslation();
  const item = useEvidence(route.params);
  const { form, saving } = useItemForm(
    { ...route.params, type: 'evidence' },
    evidenceFormSchema,
    valuesOf,
  );
  const { control } = form;

  return (
    <FormPage title={t('evidence.edit')} saving={saving}>
      <View style={styles.captionRow}>
        {item && <EvidenceThumbnail item={item} />}
        <View style={styles.caption}>
          <TextField control={control} name="caption" kind="sentence" label={t('media.caption')} />
        </View>
      </View>
      <TextField
        control={control}
        name="date"
        kind="date"
        label={t('evidence.date')}
        hint={t('evidence.dateHint')}
      />
      <Section title={t('evidence.optionalPosition')}>
        <PositionFields control={control} names={{ lat: 'position.lat', lon: 'position.lon' }} />
      </Section>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  captionRow: { flexDirection: 'row', gap: spacing.medium },
  caption: { flex: 1 },
});
