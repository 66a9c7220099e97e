import { createStackNavigator } from '@react-navigation/stack';
import { CuratorRecordsScreen } from '../screens/CuratorRecordsScreen/CuratorRecordsScreen';
import { ProfileScreen } from '../screens/ProfileScreen/ProfileScreen';
import { ImportsScreen } from '../screens/ImportsScreen/ImportsScreen';
import { ImportScreen } from '../screens/ImportScreen/ImportScreen';
import type { ProfileRoutes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<ProfileRoutes>();

export function ProfileStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="CuratorRecords" component={CuratorRecordsScreen} />
      <Stack.Screen name="Imports" component={ImportsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </Stack.Navigator>
  );
}
