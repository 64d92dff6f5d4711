import { selfApprovalProblems } from '@fam/domain/approvals/requests';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { confirm } from '@/components/kit/confirm';
import { Text } from '@/components/kit/Text';
import { toast, toastError } from '@/components/kit/toast';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { decide, isDisposal, type Request, type Verdict } from '@/hooks/useRequests';
import { useOnline, useUnsentState } from '@/hooks/useSync';

const confirmDisposal = (tag: string) =>
  confirm({
    title: `Dispose of ${tag}?`,
    message: 'Its record becomes read-only and its open tasks are cancelled. This cannot be undone.',
    confirmLabel: 'Approve disposal',
    destructive: true,
  });

/** Approve and Reject, for a member who may decide a pending request. */
export function Decision({ request }: { request: Request }) {
  const { member } = useOrganization();
  const { lists } = useReferences();
  const online = useOnline();
  const unsent = useUnsentState(request.id) !== null;
  const [running, setRunning] = useState<Verdict>();
  const [ownRequest] = selfApprovalProblems(request, member.id, lists.members);
  const what = `${isDisposal(request) ? 'disposal' : 'transfer'} of ${request.assetTag}`;

  const give = async (verdict: Verdict) => {
    if (verdict === 'approve' && isDisposal(request) && !(await confirmDisposal(request.assetTag))) return;
    setRunning(verdict);
    try {
      await decide(request, verdict);
      toast(`The ${what} was ${verdict === 'approve' ? 'approved' : 'rejected'}.`);
    } catch (error) {
      // A toast, since this card goes away when someone else has decided first.
      toastError(error);
    } finally {
      setRunning(undefined);
    }
  };
  const button = (verdict: Verdict, label: string) => (
    <Button
      small
      className="flex-1"
      variant={verdict === 'approve' ? 'primary' : 'danger'}
      label={label}
      aria-label={`${label} ${what}`}
      loading={running === verdict}
      disabled={!online || unsent || !!running || (verdict === 'approve' && !!ownRequest)}
      onPress={() => void give(verdict)}
    />
  );

  return (
    <View className="gap-2">
      {ownRequest && <Text variant="caption">{ownRequest.message}</Text>}
      <View className="w-full max-w-sm flex-row gap-3 self-end">
        {button('reject', 'Reject')}
        {button('approve', 'Approve')}
      </View>
    </View>
  );
}
