import { ROLE_LABELS } from '@fam/domain/roles';
import { getFocusedRouteNameFromRoute, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { EmptyState } from '@/components/kit/EmptyState';
import { SheetProvider } from '@/components/kit/SheetFrame';
import { useWide } from '@/components/kit/useWide';
import { documentTitle, Header } from '@/components/navigation/Header';
import { ScreenBoundary } from '@/components/navigation/ScreenBoundary';
import { SideRail } from '@/components/navigation/TabBar';
import { useNavigationTheme } from '@/components/navigation/useNavigationTheme';
import { useOrganization } from '@/context/organization';
import { linking } from './linking';
import { navigationRef, type StackParams, type TabName } from './navigation';
import { SCREENS } from './stack/all-screens';
import { SyncHost } from './stack/sync/SyncHost';
import { AlertsHost } from './stack/work/AlertsHost';
import { useTabs } from './tabs/tab-list';
import { TabNavigator } from './tabs/TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const tabOf = (route?: Parameters<typeof getFocusedRouteNameFromRoute>[0]) =>
  ((route && getFocusedRouteNameFromRoute(route)) ?? 'Assets') as TabName;

const openTab = (screen: TabName) => navigationRef.navigate('Tabs', { screen, merge: true }, { pop: true });

export function SignedInNavigator() {
  const { can } = useOrganization();
  const tabs = useTabs();
  const wide = useWide();

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={documentTitle}
    >
      <SheetProvider>
        <SyncHost />
        <AlertsHost />
        <Stack.Navigator
          screenOptions={{ header: (props) => <Header {...props} /> }}
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
          layout={({ state, children }) => (
            <View className="flex-1 flex-row">
              {wide && <SideRail tabs={tabs} active={tabOf(state.routes[0])} onSelect={openTab} />}
              <View role="main" className="flex-1">
                {children}
              </View>
            </View>
          )}
        >
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={({ route }) => ({ title: tabOf(route) })}
          />
          {SCREENS.map(([name, { component, title, permission, options }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={!permission || can(permission) ? component : NotForRole}
              options={{ title, ...options }}
            />
          ))}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}

function NotForRole() {
  const { member } = useOrganization();
  return (
    <View className="px-5">
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title="Not part of your role"
        message={`You are signed in as ${ROLE_LABELS[member.role]}. An administrator can change that.`}
      />
    </View>
  );
}
