import { Platform } from 'react-native';
import { AppLock } from '@/components/people/AppLock';
import { DataProvider } from '@/components/sync/DataProvider';
import { OrganizationProvider } from '@/context/organization';
import { useAccountRefresh } from '@/hooks/useAccount';
import { useSessionStore } from '@/lib/session';
import { AuthNavigator } from './auth/AuthNavigator';
import { SignedInNavigator } from './SignedInNavigator';

// The address names a screen of the organization that was just left.
useSessionStore.subscribe(({ membership }, previous) => {
  if (Platform.OS === 'web' && previous.membership && membership?.id !== previous.membership.id)
    history.replaceState(null, '', '/app/');
});

export function Root() {
  const { token, membership } = useSessionStore();
  useAccountRefresh();
  return (
    <DataProvider>
      <AppLock>
        {token && membership ? (
          <OrganizationProvider key={membership.id} membership={membership}>
            <SignedInNavigator />
          </OrganizationProvider>
        ) : (
          <AuthNavigator key={token} signedIn={token !== null} />
        )}
      </AppLock>
    </DataProvider>
  );
}
