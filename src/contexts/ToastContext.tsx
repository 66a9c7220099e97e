import { createContext, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { sizes } from '../styles/spacing';
import { useProvided } from './useProvided';

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<string | null>(null);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <View style={styles.layer}>
          <Snackbar
            key={message}
            visible
            duration={Snackbar.DURATION_SHORT}
            onDismiss={() => setMessage(null)}
          >
            {message}
          </Snackbar>
        </View>
      )}
    </ToastContext>
  );
}

/** Confirms briefly that something worked. Failures belong in a notice, which stays. */
export const useToast = () => useProvided(ToastContext);

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, bottom: sizes.tabBar, pointerEvents: 'none' },
});
