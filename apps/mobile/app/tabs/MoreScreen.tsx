import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { StackParams } from '@/app/navigation';
import { Badge } from '@/components/kit/Badge';
import { Button } from '@/components/kit/Button';
import { Grid } from '@/components/kit/Grid';
import type { IconName } from '@/components/kit/Icon';
import { ListRow } from '@/components/kit/ListRow';
import { Screen } from '@/components/kit/Screen';
import { AccountCard } from '@/components/people/AccountCard';
import { BackupRow } from '@/components/people/BackupRow';
import { AppLockToggle, ThemeSwitch } from '@/components/people/DeviceSettings';
import { Group } from '@/components/people/Group';
import { useOrganization } from '@/context/organization';
import { useSignOut } from '@/hooks/useAccount';
import { useRequests } from '@/hooks/useRequests';
import { useUnsentCount } from '@/hooks/useSync';

type PlainScreen = {
  [Name in keyof StackParams]: StackParams[Name] extends undefined ? Name : never;
}[keyof StackParams];

interface LinkProps {
  to: PlainScreen;
  icon: IconName;
  title: string;
  description?: string;
  /** Things waiting there. */
  count?: number;
}

// Requests are counted from their first page.
const MANY = 50;

function Link({ to, count, ...row }: LinkProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...row}
      value={!!count && <Badge label={count >= MANY ? `${MANY}+` : String(count)} tone="warning" />}
      onPress={() => navigation.navigate(to)}
    />
  );
}

function ApprovalsLink() {
  const pending = useRequests({ status: 'pending' });
  return (
    <Link
      to="Approvals"
      icon="checkmark-done-outline"
      title="Approvals"
      description="Transfers and disposals"
      count={pending.items.length}
    />
  );
}

export function MoreScreen() {
  const { can } = useOrganization();
  const { signOut, busy } = useSignOut();
  const unsent = useUnsentCount();
  const admin = can('administer');

  const work = (
    <Group title="Register">
      {can('manageAssets') && <ApprovalsLink />}
      {can('readActivity') && (
        <Link
          to="Activity"
          icon="time-outline"
          title="Activity log"
          description="Who changed what, and when"
        />
      )}
      {admin && (
        <Link
          to="ImportExport"
          icon="swap-vertical-outline"
          title="Import/Export"
          description="CSV files to and from other systems"
        />
      )}
      <Link to="Locations" icon="location-outline" title="Locations" />
      {admin && <Link to="Departments" icon="people-circle-outline" title="Departments" />}
      {admin && <Link to="Categories" icon="pricetags-outline" title="Categories" />}
      {can('doTasks') && <Link to="Providers" icon="hammer-outline" title="Providers" />}
    </Group>
  );

  return (
    <Screen title="More" subtitle="Your organization, your account and this device">
      <Grid columns={1} wideColumns={2} gap={20}>
        <View className="gap-5">
          <AccountCard />
          {work}
        </View>
        <View className="gap-5">
          {admin && (
            <Group title="Organization">
              <Link to="Members" icon="people-outline" title="Members and invites" />
              <Link
                to="OrganizationSettings"
                icon="settings-outline"
                title="Settings"
                description="Currency, fiscal year, closing the books"
              />
              <BackupRow />
            </Group>
          )}
          <Group title="You and this device">
            <ThemeSwitch />
            <Link to="Passkeys" icon="finger-print" title="Passkeys" description="Sign in without a code" />
            <AppLockToggle />
            <Link to="UnsentChanges" icon="cloud-upload-outline" title="Unsent changes" count={unsent} />
          </Group>
          <Button label="Sign out" icon="log-out-outline" variant="danger" loading={busy} onPress={signOut} />
        </View>
      </Grid>
    </Screen>
  );
}
