import { zodResolver } from '@hookform/resolvers/zod';
import type { RouteRecord } from '@lagan/domain/archive/record';
import { routeSchema } from '@lagan/domain/archive/route';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '../../components/form/TextField';
import { checkedBy, positionsText, typedPositions } from '../../components/form/typedValues';
import { PeriodFields } from './CommonFields';
import { commonValuesOf, typedCommonFields } from './commonValues';
import { RecordForm } from './RecordForm';
import { RoutePointsField } from './RoutePointsField';

const typedRoute = typedCommonFields.extend({
  type: z.literal('route'),
  period: z.string(),
  points: typedPositions,
});

const resolver = zodResolver(checkedBy(typedRoute, routeSchema));

function valuesOf(route?: RouteRecord): z.input<typeof typedRoute> {
  return {
    ...commonValuesOf(route),
    type: 'route',
    period: route?.period ?? '',
    points: positionsText(route?.points ?? []),
  };
}

export function RouteForm({ route }: { route?: RouteRecord }) {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: valuesOf(route) });

  return (
    <RecordForm form={form} type="route" record={route}>
      <PeriodFields />
      <TextField
        control={form.control}
        name="period"
        label={t('records.inUse')}
        hint={t('editor.fields.inUseHint')}
      />
      <RoutePointsField />
    </RecordForm>
  );
}
