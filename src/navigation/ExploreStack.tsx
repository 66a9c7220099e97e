import { createStackNavigator } from '@react-navigation/stack';
import { ExploreScreen } from '../screens/ExploreScreen/ExploreScreen';
import { RecordDetailScreen } from '../screens/RecordDetailScreen/RecordDetailScreen';
import type { ExploreRoutes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<ExploreRoutes>();

export function ExploreStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Explore" component={ExploreScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
    </Stack.Navigator>
  );
}
