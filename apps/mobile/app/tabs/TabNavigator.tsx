import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabName, TabParams } from '@/app/navigation';
import { useWide } from '@/components/kit/useWide';
import { TabBar } from '@/components/navigation/TabBar';
import { AssetsScreen } from './AssetsScreen';
import { AuditsScreen } from './AuditsScreen';
import { MoreScreen } from './MoreScreen';
import { ReportsScreen } from './ReportsScreen';
import { useTabs } from './tab-list';
import { TasksScreen } from './TasksScreen';

const Tabs = createBottomTabNavigator<TabParams>();

const SCREENS = {
  Assets: AssetsScreen,
  Tasks: TasksScreen,
  Audits: AuditsScreen,
  Reports: ReportsScreen,
  More: MoreScreen,
};

export function TabNavigator() {
  const tabs = useTabs();
  const wide = useWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        !wide && (
          <TabBar
            tabs={tabs}
            active={state.routeNames[state.index] as TabName}
            onSelect={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={SCREENS[name]} options={{ title: name }} />
      ))}
    </Tabs.Navigator>
  );
}
