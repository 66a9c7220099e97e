import { Button, Text, View } from 'react-native';
import type { ConfirmDialogProps } from '../../src/device/ConfirmDialog';

export function MemoryConfirmDialog(props: ConfirmDialogProps) {
  return (
    props.visible && (
      <View aria-modal role="alertdialog">
        <Text>{props.title}</Text>
        <Text>{props.message}</Text>
        <Button title={props.cancelLabel} onPress={props.onCancel} />
        <Button title={props.confirmLabel} onPress={props.onConfirm} />
      </View>
    )
  );
}
