import { GROUP_LABELS, groupOf } from '@fam/domain/maintenance/due';
import type { Task } from '@fam/domain/maintenance/records';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { cn } from '@/components/kit/cn';
import { EmptyState } from '@/components/kit/EmptyState';
import { PagedList } from '@/components/kit/PagedList';
import { Text } from '@/components/kit/Text';
import { AlertsBanner } from '@/components/maintenance/AlertsBanner';
import { TaskCard } from '@/components/maintenance/TaskCard';
import { GROUP_TONES } from '@/components/maintenance/wording';
import { SavedAt } from '@/components/sync/SavedAt';
import { useOrganization } from '@/context/organization';
import { useOpenTasks, useTaskCounts } from '@/hooks/useTasks';

export function TasksScreen() {
  const { today, can } = useOrganization();
  const tasks = useOpenTasks();
  const counts = useTaskCounts();

  const renderTask = (task: Task, index: number) => {
    const group = groupOf(task, today);
    const previous = tasks.items[index - 1];
    const count = counts.data?.[group];
    return (
      <View className="gap-2">
        {(!previous || groupOf(previous, today) !== group) && (
          <View testID={`group-${group}`} className={cn('flex-row items-center gap-2', previous && 'pt-3')}>
            <Text variant="heading" level={2}>
              {GROUP_LABELS[group]}
            </Text>
            {count ? <Badge label={count.toLocaleString('en-US')} tone={GROUP_TONES[group]} /> : null}
          </View>
        )}
        <TaskCard task={task} />
      </View>
    );
  };

  return (
    <PagedList
      title="Tasks"
      subtitle={can('allTasks') ? 'Maintenance and services to be done' : 'The work assigned to you'}
      header={
        <>
          <AlertsBanner />
          <SavedAt at={tasks.savedAt} />
        </>
      }
      items={tasks.items}
      keyOf={({ id }) => id}
      renderItem={renderTask}
      isLoading={tasks.isLoading}
      isLoadingMore={tasks.isLoadingMore}
      error={tasks.error}
      onEndReached={tasks.loadMore}
      onRefresh={() => Promise.all([tasks.refetch(), counts.refetch()])}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="No open tasks"
          message={
            can('manageAssets')
              ? 'Open an asset and choose Schedule maintenance or Schedule service.'
              : 'Tasks appear here when a manager assigns them to you.'
          }
        />
      }
    />
  );
}
