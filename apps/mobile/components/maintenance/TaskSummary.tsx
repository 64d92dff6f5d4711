import { CONDITION_LABELS } from '@fam/domain/assets/asset';
import { formatDay } from '@fam/domain/day';
import type { Task } from '@fam/domain/maintenance/records';
import { useNavigation } from '@react-navigation/native';
import { Card, Divider } from '@/components/kit/Card';
import { FactGrid } from '@/components/kit/FactGrid';
import { joined } from '@/components/kit/joined';
import { ListRow } from '@/components/kit/ListRow';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { TaskBadges } from './TaskBadges';
import { repeatText } from './wording';

export function TaskSummary({ task }: { task: Task }) {
  const navigation = useNavigation();
  const { money } = useOrganization();
  const { nameOf, providers } = useReferences();
  const { dueDate, estCost, endedOn, cost, conditionAfter, notes } = task;
  const done = task.status === 'done';
  const repeats = repeatText(task);

  return (
    <Card className="gap-4 pt-2" testID="task-summary">
      <ListRow
        icon="cube-outline"
        title={task.assetTag}
        description={task.assetName}
        onPress={() => navigation.navigate('AssetDetail', { id: task.assetId })}
      />
      <Divider className="-mt-2" />
      <TaskBadges task={task} />
      <FactGrid
        wideColumns={3}
        facts={[
          { label: 'Due date', value: dueDate && formatDay(dueDate) },
          repeats !== null && { label: 'Repeats', value: repeats },
          estCost !== null && { label: 'Estimated cost', value: money(estCost), numeric: true },
          endedOn !== null && { label: done ? 'Completed on' : 'Cancelled on', value: formatDay(endedOn) },
          cost !== null && { label: 'Cost', value: money(cost), numeric: true },
          conditionAfter && { label: 'Condition after', value: CONDITION_LABELS[conditionAfter] },
          task.providerId !== null && {
            label: 'Provider',
            value: joined(nameOf('provider', task.providerId), providers.get(task.providerId)?.contact),
            full: true,
          },
          done
            ? { label: 'Completed by', value: nameOf('member', task.completedBy), full: true }
            : { label: 'Assignee', value: nameOf('member', task.assigneeId) || 'Unassigned', full: true },
          notes !== '' && { label: 'Work notes', value: notes, full: true },
        ]}
      />
    </Card>
  );
}
