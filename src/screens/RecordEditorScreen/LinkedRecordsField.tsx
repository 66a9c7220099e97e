import type { RecordSummary } from '@lagan/domain/archive/listing';
import { limits } from '@lagan/domain/limits';
import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '../../components/Button';
import { MovableRow } from '../../components/form/MovableRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { RecordPicker } from './RecordPicker';
import type { typedLinks } from './rowValues';

export function LinkedRecordsField({ type, title }: { type: 'wreck' | 'route'; title: string }) {
  const { t } = useTranslation();
  const { control } = useFormContext<Record<'wreckIds' | 'routeIds', z.input<typeof typedLinks>>>();
  const rows = useFieldArray({ control, name: `${type}Ids` });
  const [isPicking, setIsPicking] = useState(false);

  function link(record: RecordSummary) {
    if (!rows.fields.some(row => row.record.id === record.id)) {
      rows.append({ record });
    }
    setIsPicking(false);
  }

  return (
    <Section title={title}>
      {rows.fields.map((row, index) => (
        <MovableRow key={row.id} rows={rows} index={index} rowName={t(`records.types.${type}`)}>
          <Text variant="headingSmall">{row.record.title}</Text>
        </MovableRow>
      ))}
      <Button
        variant="outlined"
        icon="link-variant"
        label={t(`editor.link.${type}`)}
        disabled={rows.fields.length >= limits.rowsInList}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <RecordPicker type={type} onPick={link} onClose={() => setIsPicking(false)} />}
    </Section>
  );
}
