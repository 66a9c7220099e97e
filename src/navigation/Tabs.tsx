import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ArchiveStack } from './ArchiveStack';
import { ExploreStack } from './ExploreStack';
import { ProfileStack } from './ProfileStack';
import { ResearchStack } from './ResearchStack';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="ExploreTab" component={ExploreStack} />
      <Tab.Screen name="ArchiveTab" component={ArchiveStack} />
      <Tab.Screen name="ResearchTab" component={ResearchStack} />
      <Tab.Screen name="ProfileTab" component={ProfileStack} />
    </Tab.Navigator>
  );
}
