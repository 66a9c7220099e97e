import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

// Stands in for react-native-webview. Tests read its props and fire its events.

export const postMessage = jest.fn();

export function WebView({ ref, ...props }: { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ postMessage }));
  return <View testID="web view" {...props} />;
}
