import type { ReactNode } from 'react';
import {
  useFieldArray,
  type ArrayPath,
  type Control,
  type FieldArray,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits } from '@lagan/domain/limits';
import { Button } from '../Button';
import { Section } from '../Section';
import { MovableRow } from './MovableRow';

interface Props<Typed extends FieldValues, Valid, Name extends ArrayPath<Typed>> {
  control: Control<Typed, unknown, Valid>;
  name: Name;
  title: string;
  /** What one row is called, such as "Team member". */
  rowName: string;
  blankRow: FieldArray<Typed, Name>;
  renderRow: (index: number) => ReactNode;
}

/** A list whose rows can be added, removed and reordered. */
export function RowsField<Typed extends FieldValues, Valid, Name extends ArrayPath<Typed>>(
  props: Props<Typed, Valid, Name>,
) {
  const { control, name, title, rowName, blankRow, renderRow } = props;
  const { t } = useTranslation();
  const rows = useFieldArray({ control, name });

  return (
    <Section title={title}>
      {rows.fields.map((row, index) => (
        <MovableRow key={row.id} rows={rows} index={index} rowName={rowName}>
          {renderRow(index)}
        </MovableRow>
      ))}
      <Button
        variant="outlined"
        icon="plus"
        label={t('editor.rows.add', { row: rowName.toLowerCase() })}
        disabled={rows.fields.length >= limits.rowsInList}
        onPress={() => rows.append(blankRow)}
      />
    </Section>
  );
}
