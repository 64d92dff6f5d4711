import { listTransfers } from '@fam/domain/api/transfers';
import type { Asset } from '@fam/domain/assets/asset';
import { formatDay } from '@fam/domain/day';
import { counted } from '@fam/domain/text';
import { type Stay, staysOf } from '@fam/domain/transfers/stays';
import { View } from 'react-native';
import { SectionState } from '@/components/assets/detail/SectionState';
import { Button } from '@/components/kit/Button';
import { cn } from '@/components/kit/cn';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { usePagedRead } from '@/hooks/usePagedRead';
import { useReferences } from '@/hooks/useReferences';

function StayRow({ stay, last }: { stay: Stay; last: boolean }) {
  const { nameOf } = useReferences();
  const dates = stay.to
    ? `${formatDay(stay.from)} to ${formatDay(stay.to)}`
    : `Since ${formatDay(stay.from)}`;
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="w-5 items-center pt-1">
        <View className={cn('h-3 w-3 rounded-full', stay.to ? 'border-2 border-quiet' : 'bg-brand')} />
        {!last && <View className="mt-1 w-0.5 flex-1 rounded-full bg-line" />}
      </View>
      <View className={cn('flex-1', !last && 'pb-4')}>
        <Text variant="strong">{nameOf('location', stay.locationId)}</Text>
        <Text variant="caption">
          {nameOf('department', stay.departmentId)} · {dates}
        </Text>
        {stay.transfer && (
          <Text variant="caption" numberOfLines={3}>
            {stay.transfer.reason}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Where the asset has been, with dates. */
export function LocationHistory({ asset }: { asset: Asset }) {
  const hasMoved = asset.movedOn !== null;
  const query = { assetId: asset.id, status: 'approved', limit: 10 } as const;
  const moves = usePagedRead(listTransfers, { query }, { enabled: hasMoved });
  const stays = hasMoved && moves.items.length === 0 ? [] : staysOf(asset, moves.items, moves);
  return (
    <SectionCard
      collapsible
      testID="location-history"
      icon="location-outline"
      title="Location history"
      summary={moves.items.length > 0 && !moves.hasMore ? counted(moves.items.length, 'move') : undefined}
    >
      {stays.length === 0 ? (
        <SectionState read={moves} empty="Its moves appear here once the server has them." />
      ) : (
        <View role="list">
          {stays.map((stay, index) => (
            <StayRow key={stay.transfer?.id ?? 'origin'} stay={stay} last={index === stays.length - 1} />
          ))}
        </View>
      )}
      {moves.hasMore && (
        <Button
          small
          variant="plain"
          label="Show earlier moves"
          loading={moves.isLoadingMore}
          onPress={moves.loadMore}
        />
      )}
    </SectionCard>
  );
}
