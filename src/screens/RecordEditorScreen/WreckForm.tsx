import { zodResolver } from '@hookform/resolvers/zod';
import type { WreckRecord } from '@lagan/domain/archive/record';
import { positionAccuracySchema } from '@lagan/domain/archive/wreck';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckField } from '../../components/form/CheckField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldRow } from '../../components/form/FieldRow';
import { PositionFields } from '../../components/form/PositionFields';
import { TextField } from '../../components/form/TextField';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { PeriodFields } from './CommonFields';
import { RecordForm } from './RecordForm';
import { SourcesField } from './SourcesField';
import { wreckFormSchema, wreckValuesOf } from './wreckValues';

export function WreckForm({ wreck }: { wreck?: WreckRecord }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(wreckFormSchema),
    defaultValues: wreckValuesOf(wreck),
  });
  const { control } = form;
  const accuracy = useWatch({ control, name: 'positionAccuracy' });

  return (
    <RecordForm form={form} type="wreck" record={wreck}>
      <Section title={t('records.position')}>
        <ChoiceField
          control={control}
          name="positionAccuracy"
          label={t('editor.fields.accuracy')}
          choices={positionAccuracySchema.options}
          labelOf={choice => t(`editor.fields.accuracies.${choice}`)}
        />
        {accuracy !== 'unknown' && (
          <PositionFields control={control} names={{ lat: 'lat', lon: 'lon' }} />
        )}
        <CheckField
          control={control}
          name="isProtected"
          label={t('records.protectedSite')}
          hint={t('editor.fields.protectedHint')}
        />
      </Section>
      <Section title={t('records.technicalData')}>
        <TextField control={control} name="vesselType" label={t('records.vesselType')} />
        <FieldRow>
          <TextField
            control={control}
            name="builtYear"
            kind="signedNumber"
            label={t('editor.fields.builtYear')}
            hint={t('editor.fields.yearHint')}
          />
          <TextField
            control={control}
            name="lostYear"
            kind="signedNumber"
            label={t('editor.fields.lostYear')}
          />
        </FieldRow>
        <FieldRow>
          <TextField
            control={control}
            name="lengthM"
            kind="decimal"
            label={t('editor.fields.lengthM')}
          />
          <TextField control={control} name="tonnage" kind="decimal" label={t('records.tonnage')} />
          <TextField
            control={control}
            name="depthM"
            kind="decimal"
            label={t('editor.fields.depthM')}
          />
        </FieldRow>
        <TextField control={control} name="cause" label={t('records.cause')} />
      </Section>
      <TextField control={control} name="history" kind="paragraphs" label={t('records.history')} />
      <Section title={t('editor.fields.period')}>
        <Text variant="bodySmall" color="textSecondary">
          {t('editor.fields.wreckPeriodHint')}
        </Text>
        <PeriodFields />
      </Section>
      <SourcesField />
    </RecordForm>
  );
}
