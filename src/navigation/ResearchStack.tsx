import { createStackNavigator } from '@react-navigation/stack';
import { RecordDetailScreen } from '../screens/RecordDetailScreen/RecordDetailScreen';
import { ResearchScreen } from '../screens/ResearchScreen/ResearchScreen';
import { CaseDetailScreen } from '../screens/CaseDetailScreen/CaseDetailScreen';
import { NeedsAttentionScreen } from '../screens/NeedsAttentionScreen/NeedsAttentionScreen';
import { ZoneDetailScreen } from '../screens/ZoneDetailScreen/ZoneDetailScreen';
import { EvidenceDetailScreen } from '../screens/EvidenceDetailScreen/EvidenceDetailScreen';
import { CaseToGoScreen } from '../screens/CaseToGoScreen/CaseToGoScreen';
import type { ResearchRoutes } from './routes';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator<ResearchRoutes>();

export function ResearchStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Research" component={ResearchScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
      <Stack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
      <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
      <Stack.Screen name="EvidenceDetail" component={EvidenceDetailScreen} />
      <Stack.Screen name="CaseToGo" component={CaseToGoScreen} />
    </Stack.Navigator>
  );
}
