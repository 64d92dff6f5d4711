import type { ListEntry } from '@fam/domain/references/records';
import type { IconName } from '@/components/kit/Icon';
import { IconButton } from '@/components/kit/IconButton';
import { ListRow } from '@/components/kit/ListRow';
import { PendingMark } from '@/components/sync/PendingMark';

interface EntryRowProps {
  entry: ListEntry;
  icon: IconName;
  description?: string;
  onPress?: () => void;
  onEdit?: () => void;
}

export const EditEntryButton = ({ entry, onPress }: { entry: ListEntry; onPress: () => void }) => (
  <IconButton bare icon="create-outline" color="quiet" label={`Edit ${entry.name}`} onPress={onPress} />
);

export function EntryRow({ entry, onEdit, ...row }: EntryRowProps) {
  return (
    <ListRow
      card
      {...row}
      title={entry.name}
      tone={entry.archived ? 'neutral' : 'good'}
      value={<PendingMark id={entry.id} />}
      control={onEdit && <EditEntryButton entry={entry} onPress={onEdit} />}
    />
  );
}
