import { useController, type FieldValues } from 'react-hook-form';
import { Segments } from '../Segments';
import { Field } from './Field';
import type { FieldBinding } from './TextField';

interface Props<Choice> {
  label: string;
  choices: readonly Choice[];
  labelOf: (choice: Choice) => string;
}

export function ChoiceField<Typed extends FieldValues, Valid, Choice extends string>(
  props: FieldBinding<Typed, Valid> & Props<Choice>,
) {
  const { control, name, label, choices, labelOf } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} problem={fieldState.error?.message}>
      <Segments<Choice>
        choices={choices}
        chosen={field.value}
        labelOf={labelOf}
        onChoose={field.onChange}
      />
    </Field>
  );
}
