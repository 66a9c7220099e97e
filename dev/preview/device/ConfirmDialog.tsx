import { Button, Dialog, Portal, Text } from 'react-native-paper';
import type { ConfirmDialogProps } from '../../../src/device/ConfirmDialog';

export function ConfirmDialog(props: ConfirmDialogProps) {
  return (
    <Portal>
      <Dialog visible={props.visible} onDismiss={props.onCancel}>
        <Dialog.Title>{props.title}</Dialog.Title>
        <Dialog.Content>
          <Text variant="bodyMedium">{props.message}</Text>
        </Dialog.Content>
        <Dialog.Actions>
          <Button onPress={props.onCancel}>{props.cancelLabel}</Button>
          <Button onPress={props.onConfirm}>{props.confirmLabel}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}
