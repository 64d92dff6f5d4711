import type { AssetRequest } from '@fam/domain/approvals/requests';
import { formatInstant } from '@fam/domain/day';
import { View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { useReferences } from '@/hooks/useReferences';

/** Who asked and who decided, and when. */
export function Signatures({ request }: { request: AssetRequest }) {
  const { nameOf } = useReferences();
  const line = (did: string, memberId: string | null, at: string) => (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="caption" className="max-w-full text-ink">
        {did} by {nameOf('member', memberId) || 'a member'}
      </Text>
      <Text variant="caption">{formatInstant(at)}</Text>
    </View>
  );
  return (
    <View className="gap-1.5 border-t border-line pt-3">
      {line('Requested', request.requestedBy, request.requestedAt)}
      {request.decidedAt &&
        line(request.status === 'approved' ? 'Approved' : 'Rejected', request.decidedBy, request.decidedAt)}
    </View>
  );
}
