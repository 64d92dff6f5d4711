import { useNavigation } from '@react-navigation/native';
import { EventRow } from '@/components/activity/EventRow';
import { SectionCard } from '@/components/kit/SectionCard';
import { useTimeline } from '@/hooks/useAssetHistory';
import { SectionRows } from './SectionRows';

const SHOWN = 6;

export function TimelineSection({ assetId }: { assetId: string }) {
  const navigation = useNavigation();
  const timeline = useTimeline(assetId);
  const shown = timeline.items.slice(0, SHOWN);
  const viewAll = { label: 'View all', onPress: () => navigation.navigate('AssetTimeline', { id: assetId }) };
  return (
    <SectionCard
      testID="timeline"
      title="Timeline"
      icon="time-outline"
      action={timeline.items.length > SHOWN ? viewAll : undefined}
    >
      <SectionRows read={timeline} divided={false} empty="Events appear here once the server has them.">
        {shown.map((event) => (
          <EventRow key={event.id} event={event} threaded={event !== shown.at(-1)} />
        ))}
      </SectionRows>
    </SectionCard>
  );
}
