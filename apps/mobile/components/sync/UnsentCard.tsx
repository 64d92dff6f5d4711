import { editAsset } from '@fam/domain/api/assets';
import { endpointKey } from '@fam/domain/api/endpoint';
import type { Asset } from '@fam/domain/assets/asset';
import { timeAgo } from '@fam/domain/day';
import { counted } from '@fam/domain/text';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { confirm } from '@/components/kit/confirm';
import { Notice } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import { useAction } from '@/hooks/useAction';
import { useUnsentItem } from '@/hooks/useUnsentItem';
import { dependentsOf, type OutboxItem } from '@/lib/outbox/item';
import type { Device } from '@/lib/sync/device';
import { ConflictDiff } from './ConflictDiff';
import { FieldLines } from './FieldLines';
import { fixableFields, FixSheet } from './FixSheet';
import type { Fields } from './useFieldText';

/** What others changed on the asset since this device last saw it, apart from what the write itself sets. */
function changedMeanwhile({ effect }: OutboxItem, theirs: Asset): Fields {
  const { record = null, set = {} } = effect.changes.find(({ key }) => key === theirs.id) ?? {};
  const differs = ([field, value]: [string, unknown]) =>
    record && !(field in set) && typeof value !== 'object' && value !== (record as Fields)[field];
  const { bookValue, ...fields } = theirs;
  return Object.fromEntries(Object.entries(fields).filter(differs));
}

function askToDiscard(device: Device, item: OutboxItem) {
  const later = dependentsOf(item, device.outbox.items).length;
  return confirm({
    title: 'Discard this change?',
    message: `It is removed from this device for good${later > 0 ? `, with ${counted(later, 'later change')} to the same record` : ''}.`,
    confirmLabel: 'Discard',
    destructive: true,
  });
}

function StateBadge({ item, held }: { item: OutboxItem; held: boolean }) {
  if (item.state === 'waiting') return <Badge tone="warning" label={held ? 'On hold' : 'Pending sync'} />;
  return <Badge tone="danger" label={item.lastError?.code === 'version_conflict' ? 'Conflict' : 'Refused'} />;
}

/** One change that the server does not have: what was typed, why it waits, and what the user can do about it. */
export function UnsentCard({ device, item, held }: { device: Device; item: OutboxItem; held: boolean }) {
  const { body, isLoaded, theirs, resend } = useUnsentItem(device, item);
  const { busy, run } = useAction();
  const [fixing, setFixing] = useState(false);
  const { effect, lastError, attempts } = item;
  const refused = item.state === 'refused';
  const isEdit = item.op === endpointKey(editAsset);
  const tries = !refused && attempts > 0 ? ` · ${counted(attempts, 'try', 'tries')}` : '';
  const discard = async () => (await askToDiscard(device, item)) && device.discard(item);

  return (
    <Card testID="unsent-change" className="gap-3">
      <View className="gap-1.5">
        <Text variant="heading" level={2}>
          {effect.subject || effect.label}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <StateBadge item={item} held={held} />
          <Text
            variant="caption"
            className="shrink"
          >{`${effect.label} · ${timeAgo(item.createdAt)}${tries}`}</Text>
        </View>
      </View>
      {held && <Text variant="caption">It waits for an earlier change that needs your attention.</Text>}
      {lastError && (refused || lastError.code !== 'offline') && (
        <Notice
          tone={refused ? 'danger' : 'warning'}
          message={
            theirs ? 'Someone else changed this asset first, and their version was kept.' : lastError.message
          }
        />
      )}
      {theirs && <FieldLines title="Changed meanwhile" fields={changedMeanwhile(item, theirs)} />}
      {theirs && isEdit && body ? (
        <ConflictDiff
          theirs={theirs}
          mine={body}
          onReapply={resend}
          onKeepTheirs={() => device.discard(item)}
        />
      ) : (
        <>
          {refused && isLoaded && (
            <View className="flex-row flex-wrap justify-end gap-2">
              <Button small variant="danger" label="Discard" disabled={busy} onPress={() => run(discard)} />
              <Button
                small
                variant="secondary"
                label={theirs ? 'Re-apply' : 'Try again'}
                loading={busy}
                onPress={() => run(() => (theirs ? resend(body) : device.retry(item)))}
              />
              {body && fixableFields(item, body).length > 0 && (
                <Button small label="Fix" disabled={busy} onPress={() => setFixing(true)} />
              )}
            </View>
          )}
          {body && (
            <FieldLines title={theirs && 'Yours'} fields={body} showBlank={item.op.startsWith('PATCH')} />
          )}
        </>
      )}
      {fixing && body && (
        <FixSheet item={item} body={body} onResend={resend} onClose={() => setFixing(false)} />
      )}
    </Card>
  );
}
