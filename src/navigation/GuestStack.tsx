import { createStackNavigator } from '@react-navigation/stack';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen/ForgotPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen/SignUpScreen';
import type { GuestRoutes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<GuestRoutes>();

export function GuestStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}
