import { counted } from '@fam/domain/text';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/kit/Button';
import { confirm } from '@/components/kit/confirm';
import { EmptyState } from '@/components/kit/EmptyState';
import { PagedList } from '@/components/kit/PagedList';
import { CopyStatus } from '@/components/sync/CopyStatus';
import { UnsentCard } from '@/components/sync/UnsentCard';
import { useAction } from '@/hooks/useAction';
import { useUnsent } from '@/hooks/useSync';
import { heldBack } from '@/lib/outbox/item';
import { current } from '@/lib/sync/current';

export function UnsentChangesScreen() {
  const device = useStore(current, (state) => state.device);
  const withoutStore = useStore(current, (state) => state.withoutStore);
  const unsent = useUnsent();
  const held = useMemo(() => heldBack(unsent), [unsent]);
  const { busy, run } = useAction();
  const refused = unsent.filter(({ state }) => state === 'refused');
  const waiting = unsent.filter(({ state }) => state === 'waiting');

  const sendNow = async () => {
    await device?.flush();
    if (device?.outbox.items.some(({ lastError }) => lastError?.code === 'offline'))
      throw new Error('The server cannot be reached. Your changes are kept, and go when it is back.');
  };
  const discardRefused = async () => {
    const agreed = await confirm({
      title: `Discard ${counted(refused.length, 'refused change')}?`,
      message:
        'They are removed from this device for good, with any later changes to records that they would add.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (agreed) for (const item of refused) await device?.discard(item);
  };

  return (
    <PagedList
      title="Unsent changes"
      subtitle="Kept on this device until the server has them"
      width="narrow"
      items={[...refused, ...waiting]}
      keyOf={({ id }) => id}
      renderItem={(item) => device && <UnsentCard device={device} item={item} held={held.has(item)} />}
      isLoading={!device && !withoutStore}
      onRefresh={() => device?.flush()}
      header={
        <>
          {refused.length === 0 && <CopyStatus />}
          {device && waiting.length > held.size && (
            <Button
              variant="secondary"
              icon="sync"
              label="Send now"
              loading={busy}
              onPress={() => run(sendNow)}
            />
          )}
          {refused.length > 2 && (
            <Button
              small
              variant="secondary"
              className="self-end"
              label="Discard all refused"
              disabled={busy}
              onPress={() => run(discardRefused)}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          icon="cloud-done-outline"
          title={device ? 'Everything is sent' : 'Nothing is kept here'}
          message={
            device
              ? 'Changes that you make offline wait here until you reconnect.'
              : 'Each change goes straight to the server.'
          }
        />
      }
    />
  );
}
