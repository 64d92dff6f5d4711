import type { Share } from '@fam/domain/api/reports';
import type { AttentionKind } from '@fam/domain/register/standing';
import { counted } from '@fam/domain/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { IconName } from '@/components/kit/Icon';
import { ListRow } from '@/components/kit/ListRow';
import { SectionCard } from '@/components/kit/SectionCard';
import type { Tone } from '@/components/kit/tones';
import { useOrganization } from '@/context/organization';

const LOOKS: Record<AttentionKind, { icon: IconName; tone: Tone }> = {
  fully_depreciated: { icon: 'battery-dead-outline', tone: 'info' },
  ending_soon: { icon: 'hourglass-outline', tone: 'warning' },
  poor_with_value: { icon: 'bandage-outline', tone: 'danger' },
};

export function AttentionCard({ attention }: { attention: readonly Share[] }) {
  const navigation = useNavigation();
  const { money } = useOrganization();
  // Assets with no depreciation left matter for what they cost; the others for what is left.
  const amountOf = ({ key, totalCost, totalBookValue }: Share) =>
    key === 'fully_depreciated' ? `${money(totalCost)} cost` : `${money(totalBookValue)} left`;

  return (
    <SectionCard title="Needs attention" icon="flag-outline" testID="attention" className="grow">
      <View className="-my-2">
        {attention.map((share) =>
          share.assetCount === 0 ? (
            <ListRow key={share.key} title={share.label} description="None" icon="checkmark" />
          ) : (
            <ListRow
              key={share.key}
              title={share.label}
              description={`${counted(share.assetCount, 'asset')} · ${amountOf(share)}`}
              {...LOOKS[share.key as AttentionKind]}
              onPress={() => navigation.navigate('AssetSelection', { title: share.label, ...share.filter })}
            />
          ),
        )}
      </View>
    </SectionCard>
  );
}
