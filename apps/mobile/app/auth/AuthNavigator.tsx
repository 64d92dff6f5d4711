import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CreateOrganizationScreen } from '@/app/stack/people/CreateOrganizationScreen';
import { SheetProvider } from '@/components/kit/SheetFrame';
import { BrandHeader, documentTitle } from '@/components/navigation/Header';
import { useNavigationTheme } from '@/components/navigation/useNavigationTheme';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator();

/** Before an organization is open. It leaves the address alone, so a link still leads on after signing in. */
export function AuthNavigator({ signedIn }: { signedIn: boolean }) {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={documentTitle}>
      <SheetProvider>
        <Stack.Navigator>
          {signedIn ? (
            <Stack.Screen
              name="CreateOrganization"
              component={CreateOrganizationScreen}
              options={{ title: 'Create organization', header: () => <BrandHeader /> }}
            />
          ) : (
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ title: 'Sign in', headerShown: false }}
            />
          )}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
