import { ROLE_LABELS } from '@fam/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { IconButton } from '@/components/kit/IconButton';
import { IconTile } from '@/components/kit/IconTile';
import { ListRow } from '@/components/kit/ListRow';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useCramped } from '@/components/kit/useWide';
import { useOrganization } from '@/context/organization';
import { refreshAccount } from '@/lib/account';
import { switchOrganization, useSessionStore } from '@/lib/session';

/** Who is signed in, where and as what, with the way to their other organizations. */
export function AccountCard() {
  const { organization, member } = useOrganization();
  const [switching, setSwitching] = useState(false);
  const open = () => {
    setSwitching(true);
    // Offline, the sheet lists the memberships already known.
    refreshAccount().catch(() => undefined);
  };
  return (
    <Card hero className="flex-row items-center gap-3 px-4">
      {!useCramped() && <IconTile icon="business" tone="brand" size={52} />}
      <View className="flex-1 items-start gap-1">
        <Text variant="heading" className="max-w-full">
          {organization.name}
        </Text>
        <Text variant="caption" className="max-w-full">
          {member.email}
        </Text>
        <Badge label={ROLE_LABELS[member.role]} tone="good" />
      </View>
      <IconButton icon="swap-horizontal" label="Switch organization" className="bg-ground" onPress={open} />
      {switching && <OrganizationSheet openId={organization.id} onClose={() => setSwitching(false)} />}
    </Card>
  );
}

function OrganizationSheet({ openId, onClose }: { openId: string; onClose: () => void }) {
  const navigation = useNavigation();
  const memberships = useSessionStore((session) => session.memberships);
  const create = () => {
    onClose();
    navigation.navigate('CreateOrganization');
  };
  return (
    <Sheet title="Organizations" subtitle="Each has its own register" onClose={onClose}>
      {memberships.map((membership) => (
        <ListRow
          key={membership.id}
          card
          icon="business-outline"
          title={membership.organization.name}
          description={ROLE_LABELS[membership.role] + (membership.orgId === openId ? ' · open now' : '')}
          value={membership.orgId === openId && <Icon name="checkmark-circle" size={22} color="good" />}
          onPress={membership.orgId === openId ? undefined : () => switchOrganization(membership)}
        />
      ))}
      <Button label="Create another organization" icon="add" variant="secondary" onPress={create} />
    </Sheet>
  );
}
