import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/contexts/ConfirmContext';
import { DeviceContext } from './src/contexts/DeviceContext';
import { SessionProvider } from './src/contexts/SessionContext';
import { ToastProvider } from './src/contexts/ToastContext';
import type { Device } from './src/device/Device';
import { i18n } from './src/i18n/i18n';
import { SessionNavigator } from './src/navigation/SessionNavigator';
import { paperTheme } from './src/styles/theme';

export function App({ device }: { device: Device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={paperTheme}>
            <DeviceContext value={device}>
              <SessionProvider>
                <ConfirmProvider>
                  <ToastProvider>
                    <SessionNavigator />
                  </ToastProvider>
                </ConfirmProvider>
              </SessionProvider>
            </DeviceContext>
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
