import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './Text';

/** Words that a screen reader says as soon as they appear. */
export function AlertText(props: ComponentProps<typeof Text> & { children: string }) {
  const message = props.children;

  // Only Android has live regions, so VoiceOver has to be told.
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);

  return <Text role="alert" aria-live="polite" {...props} />;
}
