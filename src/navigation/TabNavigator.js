import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/layout/TabBar';
import { LastSync } from '../components/sync/LastSync';
import { IconButton } from '../components/ui/IconButton';
import {
  CalendarDaysIcon,
  RefreshCwIcon,
  SettingsIcon,
} from '../components/ui/icons';
import { useAccount } from '../contexts/account-context';
import { PlanningScreen } from '../screens/main/PlanningScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import { renderScreenFrame, SHARED_SCREEN_OPTIONS } from './navigator-options';

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

function SyncButton() {
  const { connectionStore } = useAccount();
  return (
    <IconButton
      testID="sync"
      icon={RefreshCwIcon}
      label="Sync"
      onPress={() => connectionStore.getState().syncNow()}
    />
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={SHARED_SCREEN_OPTIONS}
      screenLayout={renderScreenFrame}
    >
      <Tab.Screen
        name="Planning"
        component={PlanningScreen}
        options={{
          title: 'Planning',
          Icon: CalendarDaysIcon,
          Subtitle: LastSync,
          Action: SyncButton,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: 'Settings', Icon: SettingsIcon }}
      />
    </Tab.Navigator>
  );
}
