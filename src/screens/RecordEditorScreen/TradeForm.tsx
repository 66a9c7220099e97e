import { zodResolver } from '@hookform/resolvers/zod';
import type { TradeRecord } from '@lagan/domain/archive/record';
import { tradeSchema } from '@lagan/domain/archive/trade';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PositionFields } from '../../components/form/PositionFields';
import { RowsField } from '../../components/form/RowsField';
import { TextField } from '../../components/form/TextField';
import {
  checkedBy,
  numberText,
  typedLatitude,
  typedLongitude,
} from '../../components/form/typedValues';
import { PeriodFields } from './CommonFields';
import { commonValuesOf, typedCommonFields } from './commonValues';
import { LinkedRecordsField } from './LinkedRecordsField';
import { RecordForm } from './RecordForm';
import { linkRowsOf, textRowsOf, typedLinks, typedTextRows } from './rowValues';
import { TextRowsField } from './TextRowsField';

const typedTrade = typedCommonFields.extend({
  type: z.literal('trade'),
  narrative: z.string(),
  routeIds: typedLinks,
  cargoes: typedTextRows,
  ports: z.array(z.object({ name: z.string(), lat: typedLatitude, lon: typedLongitude })),
  context: z.string(),
  curiosities: typedTextRows,
});

const resolver = zodResolver(checkedBy(typedTrade, tradeSchema));

function valuesOf(trade?: TradeRecord): z.input<typeof typedTrade> {
  return {
    ...commonValuesOf(trade),
    type: 'trade',
    narrative: trade?.narrative ?? '',
    routeIds: linkRowsOf(trade?.linked),
    cargoes: textRowsOf(trade?.cargoes),
    ports: (trade?.ports ?? []).map(({ name, lat, lon }) => ({
      name,
      lat: numberText(lat),
      lon: numberText(lon),
    })),
    context: trade?.context ?? '',
    curiosities: textRowsOf(trade?.curiosities),
  };
}

export function TradeForm({ trade }: { trade?: TradeRecord }) {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: valuesOf(trade) });
  const { control } = form;

  return (
    <RecordForm form={form} type="trade" record={trade}>
      <PeriodFields />
      <TextField
        control={control}
        name="narrative"
        kind="paragraphs"
        label={t('records.narrative')}
      />
      <LinkedRecordsField type="route" title={t('records.routes')} />
      <TextRowsField name="cargoes" />
      <RowsField
        control={control}
        name="ports"
        title={t('records.ports')}
        rowName={t('editor.rows.ports')}
        blankRow={{ name: '', lat: '', lon: '' }}
        renderRow={index => (
          <>
            <TextField
              control={control}
              name={`ports.${index}.name`}
              label={t('editor.fields.name')}
            />
            <PositionFields
              control={control}
              names={{ lat: `ports.${index}.lat`, lon: `ports.${index}.lon` }}
            />
          </>
        )}
      />
      <TextField control={control} name="context" kind="paragraphs" label={t('records.context')} />
      <TextRowsField name="curiosities" />
    </RecordForm>
  );
}
