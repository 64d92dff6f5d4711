import type { AssetRequest } from '@fam/domain/approvals/requests';
import { formatInstant } from '@fam/domain/day';
import { View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { useReferences } from '@/hooks/useReferences';

/** Who asked and who decided, and when. */
export function Signatures({ request }: { request: AssetRequest }) {
  const { nameOf } = useReferences();
  const line = (did: string, memberId: string | null, at: string) => (
    <Text variant="caption">
      {did} by {nameOf('member', memberId) || 'a member'}, {formatInstant(at)}
    </Text>
  );
  return (
    <View className="gap-0.5 border-t border-line pt-3">
      {line('Requested', request.requestedBy, request.requestedAt)}
      {request.decidedAt &&
        line(request.status === 'approved' ? 'Approved' : 'Rejected', request.decidedBy, request.decidedAt)}
    </View>
  );
}
