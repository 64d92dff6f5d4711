import type { ActivityEvent, ConditionSource } from '@fam/domain/activity/events';
import { type Asset, CONDITIONS } from '@fam/domain/assets/asset';
import { formatInstant } from '@fam/domain/day';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { useConditionHistory } from '@/hooks/useAssetHistory';
import { ConditionBadge } from '../badges';
import { SectionRows } from '../detail/SectionRows';

const SOURCES: Record<ConditionSource, string> = {
  check: 'Checked',
  edit: 'Set in an edit',
  task: 'After a task',
  audit: 'In an audit',
};

function ConditionRow({ event: { type, after, actorEmail, at } }: { event: ActivityEvent }) {
  const condition = CONDITIONS.find((known) => known === after?.condition);
  const source = type === 'asset.created' ? 'When registered' : SOURCES[after?.source as ConditionSource];
  return (
    <View testID="condition-entry" className="flex-row items-start gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{source}</Text>
        <Text variant="caption">
          {formatInstant(at)} · {actorEmail}
        </Text>
        {after?.note ? <Text className="text-[14px] leading-[20px]">{String(after.note)}</Text> : null}
      </View>
      {condition && <ConditionBadge condition={condition} />}
    </View>
  );
}

export function ConditionHistory({ asset }: { asset: Asset }) {
  const history = useConditionHistory(asset.id);
  return (
    <>
      <SectionRows read={history} empty="Nothing recorded yet.">
        {history.items.map((event) => (
          <ConditionRow key={event.id} event={event} />
        ))}
      </SectionRows>
      {history.hasMore && (
        <Button
          label="Show earlier"
          variant="plain"
          small
          loading={history.isLoadingMore}
          onPress={history.loadMore}
        />
      )}
    </>
  );
}
