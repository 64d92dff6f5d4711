import { formatDay } from '@fam/domain/day';
import { nextAlertDay } from '@fam/domain/maintenance/alerts';
import { groupOf } from '@fam/domain/maintenance/due';
import type { Task } from '@fam/domain/maintenance/records';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { PendingMark } from '@/components/sync/PendingMark';
import { useOrganization } from '@/context/organization';
import { useAlertState } from '@/lib/alerts/alerts';
import { dueText, GROUP_TONES } from './wording';

/** Where a task stands: when it is due and next alerts, or how it ended. */
export function TaskBadges({ task }: { task: Task }) {
  const { today } = useOrganization();
  const from = useAlertState((state) => state.from);
  const alertDay = nextAlertDay(task, from);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {task.status === 'open' && (
        <Badge label={dueText(task, today)} tone={GROUP_TONES[groupOf(task, today)]} />
      )}
      {task.status === 'done' && <Badge label="Completed" tone="good" icon="checkmark" />}
      {task.status === 'cancelled' && <Badge label="Cancelled" />}
      {task.orderStatus === 'in_progress' && <Badge label="In progress" tone="info" />}
      {alertDay && <Badge label={`Alert ${formatDay(alertDay, 'D MMM')}`} icon="notifications-outline" />}
      <PendingMark id={task.id} />
    </View>
  );
}
