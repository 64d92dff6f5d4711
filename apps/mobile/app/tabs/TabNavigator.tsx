import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TabName, TabParams } from '@/app/navigation';
import { useWide } from '@/components/kit/useWide';
import { ScreenBoundary } from '@/components/navigation/ScreenBoundary';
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

/** In a browser the other tabs only lie behind the open one, where the keyboard would still reach them. */
function TabPage({ children }: { children: ReactNode }) {
  return (
    <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

export function TabNavigator() {
  const tabs = useTabs();
  const wide = useWide();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        !wide && (
          <TabBar
            tabs={tabs}
            active={state.routeNames[state.index] as TabName}
            onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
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
