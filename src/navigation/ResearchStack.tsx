import { createStackNavigator } from '@react-navigation/stack';
import { RecordDetailScreen } from '../screens/RecordDetailScreen/RecordDetailScreen';
import { ResearchScreen } from '../screens/ResearchScreen/ResearchScreen';
import type { ResearchRoutes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<ResearchRoutes>();

export function ResearchStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Research" component={ResearchScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
    </Stack.Navigator>
  );
}
