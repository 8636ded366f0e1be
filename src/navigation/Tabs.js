import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ReturnsStack } from './ReturnsStack';
import { SettingsStack } from './SettingsStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="ReturnsTab" component={ReturnsStack} />
      <Tab.Screen name="SettingsTab" component={SettingsStack} />
    </Tab.Navigator>
  );
}
