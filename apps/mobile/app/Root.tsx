import { OrganizationProvider } from '@/context/organization';
import { useSessionStore } from '@/lib/session';
import { SignedInNavigator } from './SignedInNavigator';

export function Root() {
  const { token, membership } = useSessionStore();
  if (!token || !membership) return null;
  return (
    <OrganizationProvider key={membership.id} membership={membership}>
      <SignedInNavigator />
    </OrganizationProvider>
  );
}
