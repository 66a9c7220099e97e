import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLabelInRow } from '../../contexts/RowContext';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/spacing';
import { typography } from '../../styles/typography';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Field } from './Field';
import { fieldBox } from './fieldBox';
import { keyboards } from './keyboards';

export interface FieldBinding<Typed extends FieldValues, Valid> {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
}

interface Props<Typed extends FieldValues, Valid> extends FieldBinding<Typed, Valid> {
  label: string;
  kind?: keyof typeof keyboards;
  hint?: string;
  icon?: IconName;
  onSubmit?: () => void;
}

export function TextField<Typed extends FieldValues, Valid>(props: Props<Typed, Valid>) {
  const { control, name, label, kind = 'text', hint, icon, onSubmit } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const spokenLabel = useLabelInRow(label);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  const isLong = kind === 'paragraphs' || kind === 'page';

  return (
    <Field label={label} hint={hint} problem={fieldState.error?.message}>
      <View style={[fieldBox, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        {icon && <Icon name={icon} size={sizes.iconMedium} />}
        <TextInput
          {...keyboards[kind]}
          ref={field.ref}
          aria-label={spokenLabel}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          secureTextEntry={isPassword && !isRevealed}
          style={[
            styles.input,
            isLong && styles[kind],
            isLong && isFocused && styles.aboveKeyboard,
          ]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hideTyping' : 'common.showTyping')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.medium,
    paddingLeft: 0,
    paddingRight: spacing.medium,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  paragraphs: { minHeight: sizes.textArea, verticalAlign: 'top' },
  page: { minHeight: sizes.textArea * 2, verticalAlign: 'top' },
  // Past this height the field scrolls by itself, which keeps the caret above the keyboard.
  aboveKeyboard: { maxHeight: sizes.textArea * 2 },
});
