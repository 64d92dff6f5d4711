import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DisposalFacts } from '@/components/disposals/DisposalFacts';
import { Card } from '@/components/kit/Card';
import { PendingMark } from '@/components/sync/PendingMark';
import { TransferFacts } from '@/components/transfers/TransferFacts';
import { useOrganization } from '@/context/organization';
import { isDisposal, type Request } from '@/hooks/useRequests';
import { Decision } from './Decision';
import { Signatures } from './Signatures';

export const requestIcon = (disposal: boolean) => (disposal ? 'archive-outline' : 'swap-horizontal');

/** A transfer or disposal in full, under a heading of the caller's, with the decision if it is open. */
export function RequestCard({ request, children }: { request: Request; children: ReactNode }) {
  const { can } = useOrganization();
  return (
    <Card testID="request" className="gap-3 pt-2">
      <View>
        {children}
        <PendingMark id={request.id} className="self-start" />
      </View>
      {isDisposal(request) ? (
        <DisposalFacts disposal={request} wideColumns={4} />
      ) : (
        <TransferFacts transfer={request} />
      )}
      <Signatures request={request} />
      {request.status === 'pending' && can('manageAssets') && <Decision request={request} />}
    </Card>
  );
}
