import { Platform, StyleSheet } from 'react-native';
import Dialog from 'react-native-dialog';
import type { ConfirmDialogProps } from '../device/ConfirmDialog';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { fonts } from '../styles/typography';

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Dialog.Container visible={visible} onBackdropPress={onCancel} onRequestClose={onCancel}>
      <Dialog.Title accessibilityRole="header" style={styles.title}>
        {title}
      </Dialog.Title>
      <Dialog.Description style={styles.message}>{message}</Dialog.Description>
      <Dialog.Button
        accessibilityRole="button"
        label={cancelLabel}
        color={colors.primary}
        style={styles.button}
        onPress={onCancel}
      />
      <Dialog.Button
        accessibilityRole="button"
        label={confirmLabel}
        color={colors.error}
        style={styles.button}
        onPress={onConfirm}
      />
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  title: { color: colors.text, fontFamily: fonts.semiBold },
  message: { color: colors.text, fontFamily: fonts.regular },
  button: {
    fontFamily: fonts.semiBold,
    fontWeight: '600',
    // On Android a button is only as large as its label.
    ...Platform.select({ android: { padding: spacing.regular } }),
  },
});
