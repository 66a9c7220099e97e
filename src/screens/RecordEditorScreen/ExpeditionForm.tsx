import { zodResolver } from '@hookform/resolvers/zod';
import { expeditionSchema } from '@lagan/domain/archive/expedition';
import type { ExpeditionRecord } from '@lagan/domain/archive/record';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { RowsField } from '../../components/form/RowsField';
import { TextField } from '../../components/form/TextField';
import { checkedBy } from '../../components/form/typedValues';
import { PeriodFields } from './CommonFields';
import { commonValuesOf, typedCommonFields } from './commonValues';
import { LinkedRecordsField } from './LinkedRecordsField';
import { RecordForm } from './RecordForm';
import {
  linkRowsOf,
  sourceRowsOf,
  textRowsOf,
  typedLinks,
  typedSources,
  typedTextRows,
} from './rowValues';
import { SourcesField } from './SourcesField';
import { TextRowsField } from './TextRowsField';

const typedExpedition = typedCommonFields.extend({
  type: z.literal('expedition'),
  team: z.array(z.object({ name: z.string(), role: z.string() })),
  objectives: typedTextRows,
  technology: typedTextRows,
  chronology: z.array(z.object({ date: z.string(), event: z.string() })),
  wreckIds: typedLinks,
  sources: typedSources,
});

const resolver = zodResolver(checkedBy(typedExpedition, expeditionSchema));

function valuesOf(expedition?: ExpeditionRecord): z.input<typeof typedExpedition> {
  return {
    ...commonValuesOf(expedition),
    type: 'expedition',
    team: expedition?.team ?? [],
    objectives: textRowsOf(expedition?.objectives),
    technology: textRowsOf(expedition?.technology),
    chronology: expedition?.chronology ?? [],
    wreckIds: linkRowsOf(expedition?.linked),
    sources: sourceRowsOf(expedition?.sources),
  };
}

export function ExpeditionForm({ expedition }: { expedition?: ExpeditionRecord }) {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: valuesOf(expedition) });
  const { control } = form;

  return (
    <RecordForm form={form} type="expedition" record={expedition}>
      <PeriodFields />
      <RowsField
        control={control}
        name="team"
        title={t('records.team')}
        rowName={t('editor.rows.team')}
        blankRow={{ name: '', role: '' }}
        renderRow={index => (
          <>
            <TextField
              control={control}
              name={`team.${index}.name`}
              label={t('editor.fields.name')}
            />
            <TextField
              control={control}
              name={`team.${index}.role`}
              label={t('editor.fields.role')}
            />
          </>
        )}
      />
      <TextRowsField name="objectives" />
      <TextRowsField name="technology" />
      <RowsField
        control={control}
        name="chronology"
        title={t('records.chronology')}
        rowName={t('editor.rows.chronology')}
        blankRow={{ date: '', event: '' }}
        renderRow={index => (
          <>
            <TextField
              control={control}
              name={`chronology.${index}.date`}
              kind="date"
              label={t('editor.fields.date')}
              hint={t('editor.fields.dateHint')}
            />
            <TextField
              control={control}
              name={`chronology.${index}.event`}
              kind="sentence"
              label={t('editor.fields.event')}
            />
          </>
        )}
      />
      <LinkedRecordsField type="wreck" title={t('records.wrecksStudied')} />
      <SourcesField />
    </RecordForm>
  );
}
