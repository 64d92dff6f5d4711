import { type Asset, CONDITION_LABELS } from '@fam/domain/assets/asset';
import { formatDay } from '@fam/domain/day';
import { useState } from 'react';
import { View } from 'react-native';
import { SectionRows } from '@/components/assets/detail/SectionRows';
import { Button } from '@/components/kit/Button';
import { joined } from '@/components/kit/joined';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { useServiceHistory } from '@/hooks/useTasks';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_PRESS = 20;

/** All the maintenance and services done on an asset, latest first. */
export function ServiceHistory({ asset }: { asset: Asset }) {
  const { money } = useOrganization();
  const { nameOf } = useReferences();
  const history = useServiceHistory(asset.id);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const showMore = () => {
    setShown(shown + SHOWN_PER_PRESS);
    if (shown + SHOWN_PER_PRESS > history.items.length) history.loadMore();
  };

  return (
    <SectionCard title="Service history" icon="construct-outline" testID="service-history" collapsible>
      <SectionRows read={history} empty="No work has been completed yet.">
        {history.items.slice(0, shown).map((work) => (
          <View key={work.id} testID="work-done">
            <View className="flex-row gap-3">
              <Text variant="strong" className="flex-1">
                {work.title}
              </Text>
              {work.cost !== null && (
                <Text variant="strong" numeric>
                  {money(work.cost)}
                </Text>
              )}
            </View>
            <Text variant="caption">
              {joined(
                work.endedOn && formatDay(work.endedOn),
                nameOf('provider', work.providerId) || nameOf('member', work.completedBy),
              )}
            </Text>
            {work.conditionAfter && (
              <Text variant="caption">Condition after: {CONDITION_LABELS[work.conditionAfter]}</Text>
            )}
            {work.notes ? <Text className="pt-1">{work.notes}</Text> : null}
          </View>
        ))}
      </SectionRows>
      {(history.hasMore || history.items.length > shown) && (
        <Button
          label="Show earlier work"
          variant="plain"
          small
          loading={history.isLoadingMore}
          onPress={showMore}
        />
      )}
    </SectionCard>
  );
}
