import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { fieldBox } from './fieldBox';

interface Props {
  label: string;
  value: string;
  hint?: string;
  problem?: string;
  onPress: () => void;
}

/** A field whose value is chosen from a sheet. */
export function PickerField({ label, value, hint, problem, onPress }: Props) {
  return (
    <Field label={label} hint={hint} problem={problem}>
      <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={[fieldBox, styles.box]}>
        <Text numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: spacing.small },
  value: { flex: 1 },
});
