import { createStackNavigator } from '@react-navigation/stack';
import { useSessionState } from '../contexts/SessionContext';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen/ForgotPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen/SignUpScreen';
import { GuideScreen } from '../screens/GuideScreen/GuideScreen';
import type { GuestRoutes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<GuestRoutes>();

export function GuestStack() {
  const session = useSessionState();
  const needsGuide = session.status === 'signedOut' && session.needsGuide;

  return (
    <Stack.Navigator
      initialRouteName={needsGuide ? 'Guide' : 'SignIn'}
      screenOptions={stackOptions}
    >
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
    </Stack.Navigator>
  );
}
