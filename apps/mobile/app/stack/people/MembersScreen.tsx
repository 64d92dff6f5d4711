import { listMembers } from '@fam/domain/api/members';
import type { Member } from '@fam/domain/people/records';
import { ROLE_LABELS } from '@fam/domain/roles';
import { fold } from '@fam/domain/text';
import { useState } from 'react';
import { EmptyState } from '@/components/kit/EmptyState';
import { joined } from '@/components/kit/joined';
import { ListRow } from '@/components/kit/ListRow';
import { PagedList } from '@/components/kit/PagedList';
import { SearchField } from '@/components/kit/SearchField';
import { InviteSheet } from '@/components/people/InviteSheet';
import { MemberSheet } from '@/components/people/MemberSheet';
import { ROLE_DETAILS } from '@/components/people/roles';
import { SavedAt } from '@/components/sync/SavedAt';
import { useOrganization } from '@/context/organization';
import { useRead } from '@/hooks/useRead';

const SEARCH_FROM = 10;

export function MembersScreen() {
  const { organization, member: me } = useOrganization();
  const { data, isLoading, error, refetch, savedAt } = useRead(listMembers, {});
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<'invite' | Member>();
  const members = data?.items ?? [];
  const close = () => setSheet(undefined);

  return (
    <>
      <PagedList
        title="Members"
        subtitle={`Who can use ${organization.name}`}
        width="narrow"
        add={{ label: 'Invite', onPress: () => setSheet('invite') }}
        header={
          <>
            <SavedAt at={savedAt} />
            {members.length >= SEARCH_FROM && (
              <SearchField label="Search members" value={search} onChange={setSearch} />
            )}
          </>
        }
        items={members.filter(({ email }) => email.includes(fold(search)))}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <ListRow
            card
            icon={member.status === 'invited' ? 'mail-unread-outline' : ROLE_DETAILS[member.role].icon}
            tone={member.status === 'invited' ? 'warning' : 'good'}
            title={member.email}
            description={joined(
              member.status === 'invited' && 'Invited',
              ROLE_LABELS[member.role],
              member.id === me.id && 'you',
            )}
            onPress={() => setSheet(member)}
          />
        )}
        empty={
          <EmptyState
            icon="search-outline"
            title="Nobody matches"
            message="Try another part of the e-mail address."
          />
        }
        isLoading={isLoading}
        error={error}
        onRefresh={refetch}
      />
      {sheet === 'invite' ? (
        <InviteSheet onClose={close} />
      ) : (
        sheet && <MemberSheet member={sheet} onClose={close} />
      )}
    </>
  );
}
