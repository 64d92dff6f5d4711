import type { Asset } from '@fam/domain/assets/asset';
import { useNavigation } from '@react-navigation/native';
import { SectionCard } from '@/components/kit/SectionCard';
import { useUsageLog } from '@/hooks/useAssetHistory';
import { SectionRows } from '../detail/SectionRows';
import { ReadingRow } from './ReadingRow';
import { UsageOverview } from './UsageOverview';

const SHOWN = 4;

export function UsageSection({ asset }: { asset: Asset }) {
  const navigation = useNavigation();
  const log = useUsageLog(asset);
  const viewAll = { label: 'View all', onPress: () => navigation.navigate('AssetUsage', { id: asset.id }) };
  return (
    <SectionCard
      testID="usage"
      title="Usage"
      icon="speedometer-outline"
      action={log.items.length > SHOWN ? viewAll : undefined}
    >
      <UsageOverview asset={asset} log={log} />
      <SectionRows read={log} empty="No readings yet.">
        {log.items.slice(0, SHOWN).map((entry) => (
          <ReadingRow key={entry.id} asset={asset} entry={entry} latest={entry.id === log.latestId} />
        ))}
      </SectionRows>
    </SectionCard>
  );
}
