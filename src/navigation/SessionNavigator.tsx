import { NavigationContainer } from '@react-navigation/native';
import { AccountProvider } from '../contexts/AccountContext';
import { useSessionState } from '../contexts/SessionContext';
import { SheetHost } from '../contexts/SheetContext';
import { LaunchScreen } from '../screens/LaunchScreen/LaunchScreen';
import { navigationTheme } from '../styles/theme';
import { AccountStack } from './AccountStack';
import { GuestStack } from './GuestStack';

export function SessionNavigator() {
  const session = useSessionState();

  if (session.status === 'loading') {
    return <LaunchScreen />;
  }
  if (session.status === 'signedOut') {
    return (
      <NavigationContainer theme={navigationTheme}>
        <GuestStack />
      </NavigationContainer>
    );
  }
  // Sheets render at this host, where they can reach the account and cover the tab bar.
  return (
    <AccountProvider session={session}>
      <NavigationContainer theme={navigationTheme}>
        <SheetHost>
          <AccountStack />
        </SheetHost>
      </NavigationContainer>
    </AccountProvider>
  );
}
