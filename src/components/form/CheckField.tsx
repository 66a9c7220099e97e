import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { CheckRow } from '../CheckRow';
import { Text } from '../Text';
import type { FieldBinding } from './TextField';

export function CheckField<Typed extends FieldValues, Valid>(
  props: FieldBinding<Typed, Valid> & { label: string; hint: string },
) {
  const { control, name, label, hint } = props;
  const { value, onChange } = useController({ control, name }).field;
  return (
    <View>
      <CheckRow label={label} isChecked={value} onPress={() => onChange(!value)} />
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    </View>
  );
}
