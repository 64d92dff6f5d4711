import { backupStatus } from '@fam/domain/api/operations';
import { formatInstant, timeAgo } from '@fam/domain/day';
import { View } from 'react-native';
import { ListRow } from '@/components/kit/ListRow';
import { Notice } from '@/components/kit/Notice';
import { useRead } from '@/hooks/useRead';

export function BackupRow() {
  const { data, error } = useRead(backupStatus, {});
  const lastGood =
    data?.lastGoodAt && `Last good one ${timeAgo(data.lastGoodAt)}, on ${formatInstant(data.lastGoodAt)}`;
  const none = data && (data.enabled ? 'None has been taken yet' : 'This server takes none');
  return (
    <View>
      <ListRow
        icon="server-outline"
        tone={data?.failure ? 'danger' : lastGood ? 'good' : 'neutral'}
        title="Backups"
        description={lastGood ?? none ?? error?.message ?? 'Checking…'}
      />
      {data?.failure && (
        <Notice
          tone="danger"
          title={`The backup of ${formatInstant(data.failure.at)} failed`}
          message={data.failure.message}
          className="mb-3"
        />
      )}
    </View>
  );
}
