import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReminders } from '../hooks/useReminders';
import { useStayingInStep } from '../hooks/useStayingInStep';
import HouseholdScreen from '../screens/HouseholdScreen';
import MapScreen from '../screens/MapScreen';
import MyShelfScreen from '../screens/MyShelfScreen';
import RequestsScreen from '../screens/RequestsScreen';
import ScanScreen from '../screens/ScanScreen';
import FloatingTabs from './FloatingTabs';

const Tabs = createBottomTabNavigator();

export default function HomeTabs() {
  useStayingInStep();
  useReminders();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <FloatingTabs {...bar} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="MyShelf" component={MyShelfScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Requests" component={RequestsScreen} />
      <Tabs.Screen name="Family" component={HouseholdScreen} />
    </Tabs.Navigator>
  );
}
