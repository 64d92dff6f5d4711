import type { Asset } from '@fam/domain/assets/asset';
import { useQuery } from '@tanstack/react-query';
import type { OutboxItem } from '@/lib/outbox/item';
import { withVersion } from '@/lib/outbox/versions';
import { writeFor } from '@/lib/outbox/writes/registry';
import type { Device } from '@/lib/sync/device';

/** What was typed for an item of the outbox, and the ways to settle one that was refused. */
export function useUnsentItem(device: Device, item: OutboxItem) {
  const { data: input } = useQuery({
    queryKey: ['unsent', item.id],
    queryFn: () => device.outbox.inputOf(item),
    // A waiting photo is megabytes that nobody needs to see.
    enabled: item.state === 'refused' || !item.op.endsWith('/attachments'),
    gcTime: 0,
  });
  const theirs = item.lastError?.code === 'version_conflict' ? (item.lastError.current as Asset) : undefined;
  const version = theirs?.version ?? item.effect.basis?.version;
  return {
    body: input?.body as Record<string, unknown> | undefined,
    isLoaded: input !== undefined,
    theirs,
    /** Sends the write with this body instead, based on the server's copy if there was a conflict. */
    resend: (body: unknown) =>
      device.submit(writeFor(item.op).endpoint, withVersion({ ...input, body }, version), item),
  };
}
