import { createStackNavigator } from '@react-navigation/stack';
import { ArchiveScreen } from '../screens/ArchiveScreen/ArchiveScreen';
import { RecordDetailScreen } from '../screens/RecordDetailScreen/RecordDetailScreen';
import type { ArchiveRoutes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<ArchiveRoutes>();

export function ArchiveStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
    </Stack.Navigator>
  );
}
